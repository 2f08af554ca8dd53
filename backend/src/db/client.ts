import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../config';

const CONNECTION_TIMEOUT_MS = 20_000;
const POOL_SIZE = 10;

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createConnectionError(cause: unknown): StartupError {
  const detail = cause instanceof Error && cause.message !== '' ? cause.message : 'connection refused';
  return new StartupError(`Cannot connect to PostgreSQL (${detail}): start the server or correct DATABASE_URL.`, {
    cause,
  });
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<{ db: Database; pool: Pool }> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: POOL_SIZE,
    options: '-c TimeZone=UTC',
  });
  // An unhandled 'error' event ends the process. The pool only listens while a client is idle.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
  pool.on('error', (error) => logger.debug({ error }, 'Idle database client removed'));

  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConnectionError(error);
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}

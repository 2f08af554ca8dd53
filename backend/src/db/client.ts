import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../config';

const CONNECTION_TIMEOUT_MS = 20_000;
// Releases the row locks of a server process that stopped responding during a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const POOL_SIZE = 10;
// With the default of 4 MB, grouping 50,000 transactions by day sorts them on disk.
const WORK_MEMORY = '16MB';
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createConnectionError(cause: unknown): StartupError {
  const detail = cause instanceof Error && cause.message !== '' ? cause.message : 'connection refused';
  return new StartupError(`Cannot connect to PostgreSQL (${detail}): start the server or correct DATABASE_URL.`, {
    cause,
  });
}

/** Checks out transaction clients itself: Drizzle never releases a pool client whose `begin` fails. */
function createPoolDatabase(pool: Pool): Database {
  const databasesByClient = new WeakMap<PoolClient, Database>();
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<{ db: Database; pool: Pool }> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: POOL_SIZE,
    options: `-c TimeZone=UTC -c DateStyle=ISO -c work_mem=${WORK_MEMORY}`,
  });
  // An unhandled 'error' event ends the process. The pool only listens while a client is idle.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
  pool.on('error', (error) => logger.debug({ error }, 'Idle database client removed'));

  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConnectionError(error);
  }
  return { db: createPoolDatabase(pool), pool };
}

import { StartupError } from '@roadtally/backend/config';
import { createConnectionError } from '@roadtally/backend/db/client';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(error);
  });
  await client.query(statement).finally(() => client.end());
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof DatabaseError && error.code === code;
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!hasErrorCode(error, INSUFFICIENT_PRIVILEGE)) throw error;
    throw new StartupError('The role in DATABASE_URL cannot create databases: grant it CREATEDB or use another role.');
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof StartupError && hasErrorCode(error.cause, UNKNOWN_DATABASE))) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}

import type { Entity } from '@roadtally/domain/records/entities';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '@/device/sqlite';

export type Database = SqliteRemoteDatabase;

/** A name for a set of rows. Writes report the topics they change, and queries list the topics they read. */
export type Topic = Entity | 'outbox' | 'upload' | 'scanDraft' | 'routePoint' | `localValue:${string}`;

export function createDatabase(execute: SqliteConnection['execute']): Database {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await execute(sql, params);
      // For 'get', Drizzle expects the first row (or undefined) in place of the row list.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is an optional batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', []);
  try {
    const result = await work();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}

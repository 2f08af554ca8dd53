import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Sqlite, SqliteConnection } from './sqlite';

const MAX_CACHED_STATEMENTS = 200;

/** Reuses prepared statements, which saves two native calls per query. Calls must not overlap. */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    // finalizeAsync() only throws after a failed statement, where it would hide the original error.
    await Promise.allSettled([...statementsBySql.values()].map((statement) => statement.finalizeAsync()));
    statementsBySql.clear();
  }

  return {
    execute: async (sql, params) => {
      if (statementsBySql.size >= MAX_CACHED_STATEMENTS) await finalizeStatements();
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await finalizeStatements();
        throw error;
      }
    },
    close: async () => {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const expoSqlite: Sqlite = {
  // On Android, a shared handle breaks when any of its wrappers is garbage-collected.
  openDatabase: async (fileName) => createConnection(await openDatabaseAsync(fileName, { useNewConnection: true })),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};

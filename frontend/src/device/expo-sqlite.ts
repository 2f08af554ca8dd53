import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './sqlite';

export const expoSqlite: Sqlite = {
  openDatabase: async (fileName) => {
    // On Android, a shared handle breaks when any of its wrappers is garbage-collected.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      execute: async (sql, params) => {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
          return await result.getAllAsync();
        } finally {
          // finalizeAsync() only throws after a failed statement, where it would hide the original error.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};

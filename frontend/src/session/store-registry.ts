import { Mutex } from 'async-mutex';

import { openStore, type Store } from '@/db/store';
import type { Sqlite } from '@/device/sqlite';

/** Keeps one open store per account, which screens and the location task share. */
export interface StoreRegistry {
  getStore: (userId: string) => Promise<Store>;
  /** Closes the store and deletes its file. */
  deleteStore: (userId: string) => Promise<void>;
}

function getFileName(userId: string): string {
  return `account-${userId}.db`;
}

export function createStoreRegistry(sqlite: Sqlite, createId: () => string): StoreRegistry {
  const stores = new Map<string, Store>();
  const queue = new Mutex();

  return {
    getStore: (userId) =>
      queue.runExclusive(async () => {
        const store =
          stores.get(userId) ??
          (await openStore(await sqlite.openDatabase(getFileName(userId)), { getNow: () => new Date(), createId }));
        stores.set(userId, store);
        return store;
      }),
    deleteStore: (userId) =>
      queue.runExclusive(async () => {
        await stores.get(userId)?.close();
        stores.delete(userId);
        await sqlite.deleteDatabase(getFileName(userId));
      }),
  };
}

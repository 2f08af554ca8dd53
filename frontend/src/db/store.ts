import { Mutex } from 'async-mutex';

import type { SqliteConnection } from '@/device/sqlite';

import { createDatabase, type Database, runInTransaction, type Topic } from './database';
import { migrateStore } from './migrate';
import { Writer } from './writer';

// The 32 MB page cache holds the date index of about 200,000 transactions.
const PRAGMAS = ['journal_mode = wal', 'busy_timeout = 5000', 'cache_size = -32000', 'temp_store = memory'];

export interface StoreChange {
  topics: ReadonlySet<Topic>;
  /** True when the write added outbox entries. */
  hasQueuedChanges: boolean;
}

/** One account's SQLite database. All statements share one queue, so transactions never overlap. */
export interface Store {
  /** For reads outside `write`. */
  db: Database;
  /** Runs `work` in a transaction and notifies subscribers after the commit. */
  write: <Result>(work: (writer: Writer) => Promise<Result>) => Promise<Result>;
  subscribe: (listener: (change: StoreChange) => void) => () => void;
  close: () => Promise<void>;
}

interface StoreOptions {
  getNow: () => Date;
  createId: () => string;
}

export async function openStore(connection: SqliteConnection, { getNow, createId }: StoreOptions): Promise<Store> {
  try {
    for (const pragma of PRAGMAS) await connection.execute(`pragma ${pragma}`, []);
    await migrateStore(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const queue = new Mutex();
  const listeners = new Set<(change: StoreChange) => void>();
  const tx = createDatabase(connection.execute);

  return {
    db: createDatabase((sql, params) => queue.runExclusive(() => connection.execute(sql, params))),
    write: async (work) => {
      const writer = new Writer(tx, getNow(), createId);
      const result = await queue.runExclusive(() => runInTransaction(connection, () => work(writer)));
      const change = { topics: writer.changedTopics, hasQueuedChanges: writer.hasQueuedChanges };
      if (change.topics.size > 0) listeners.forEach((listener) => listener(change));
      return result;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => queue.runExclusive(() => connection.close()),
  };
}

import { randomUUID } from 'node:crypto';

import type { Change } from '@roadtally/domain/sync/protocol';
import initSqlJs from 'sql.js';

import { createApiClient, createHttpClient } from '@/api/client';
import { openStore, type Store } from '@/db/store';
import type { FileDirectory } from '@/device/files';
import type { SqliteConnection, SqlValue } from '@/device/sqlite';
import { syncRecords } from '@/sync/sync-records';

const sqlJs = initSqlJs();

/** Opens real SQLite in memory, from the bytes of a database file when given. */
export async function openTestConnection(fileContent?: Uint8Array) {
  const database = new (await sqlJs).Database(fileContent);
  return {
    execute: async (sql: string, params: SqlValue[]): Promise<unknown[][]> =>
      database.exec(sql, params)[0]?.values ?? [],
    close: async () => database.close(),
    exportFile: () => database.export(),
  };
}

interface StoreOptions {
  connection?: SqliteConnection;
  getNow?: () => Date;
}

export async function openTestStore({ connection, getNow = () => new Date() }: StoreOptions = {}) {
  return openStore(connection ?? (await openTestConnection()), { getNow, createId: randomUUID });
}

/** Writes built changes through the phone's write path, keeping their ids and timestamps. */
export function insertChanges(store: Store, changes: Change[]) {
  return store.write(async (writer) => {
    for (const { entity, record } of changes) await writer.insertIfAbsent(entity, record);
  });
}

/** `importFile` reads data: and blob: URIs. */
export function createMemoryDirectory(): FileDirectory {
  const files = new Map<string, Blob>();
  return {
    importFile: async (sourceUri, fileName) => void files.set(fileName, await (await fetch(sourceUri)).blob()),
    writeFile: async (fileName, content) => void files.set(fileName, new Blob([content])),
    getFileUri: async (fileName) => (files.has(fileName) ? `memory:${fileName}` : null),
    getFormFile: async (fileName) => files.get(fileName) ?? null,
    listFileNames: async () => [...files.keys()],
    removeFile: async (fileName) => void files.delete(fileName),
    removeAllFiles: async () => files.clear(),
  };
}

interface SignedInAccount {
  serverUrl: string;
  token: string;
}

export function createTestClients(account: SignedInAccount) {
  const http = createHttpClient(account.serverUrl);
  http.defaults.proxy = false;
  return { http, api: createApiClient(http, () => account.token) };
}

/** The phone's real data layer, signed in to `account`. It syncs only when `sync` is called. */
export async function createTestPhone(account: SignedInAccount, options?: StoreOptions) {
  const store = await openTestStore(options);
  const { http, api } = createTestClients(account);
  return { store, http, api, directory: createMemoryDirectory(), sync: () => syncRecords(store, api) };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

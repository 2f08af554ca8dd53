import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import type { FileDirectory } from '@/device/files';
import { openAccount } from '@/session/account';
import type { Services } from '@/session/services';
import { createSessionManager } from '@/session/session-manager';
import { signOut } from '@/session/sign-out';
import { createStoreRegistry } from '@/session/store-registry';
import { pushOutbox } from '@/sync/push';
import { countUnsynced } from '@/sync/unsynced';

import { callApi, createAccount, type TestAccount } from '../support/api';
import { queuePhoto } from '../support/queued-photo';
import { listAmounts, saveIncome, waitUntil } from '../support/sync-steps';
import { createMemoryDirectory, createTestPhone, openTestConnection } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

/** The app's real session layer on an in-memory device, signed in to a new account, with sync stopped. */
async function startApp() {
  const owner = await createAccount(server.url);
  const directories: Record<string, FileDirectory> = {};
  const secureValues = new Map<string, string>();
  const secureStore = {
    getItem: async (key: string) => secureValues.get(key) ?? null,
    setItem: async (key: string, value: string) => void secureValues.set(key, value),
    removeItem: async (key: string) => void secureValues.delete(key),
  };
  const services = {
    device: {
      secureStore,
      files: { getDirectory: (name: string) => (directories[name] ??= createMemoryDirectory()) },
      location: { stopUpdates: async () => undefined },
      notifications: { cancelAll: async () => undefined },
    },
    http: (await createTestPhone(owner)).http,
    sessions: createSessionManager(secureStore),
    stores: createStoreRegistry(
      { openDatabase: () => openTestConnection(), deleteDatabase: async () => undefined },
      randomUUID,
    ),
    createExtraction: () => undefined,
  } as unknown as Services;

  async function signIn({ email, password, user }: TestAccount) {
    const { body } = await callApi(server.url, 'POST', '/auth/sign-in', { body: { email, password } });
    await services.sessions.startSession(body);
    const account = await openAccount(services, user.id);
    onTestFinished(account.sync.stop);
    return account;
  }

  const account = await signIn(owner);
  await account.sync.stop();
  return { services, owner, account, signIn };
}

test('unsynced records and photos are counted separately', async () => {
  const { account } = await startApp();

  await saveIncome(account, 100);
  await saveIncome(account, 200);
  await queuePhoto(account);

  expect(await countUnsynced(account.store.db)).toMatchObject({ recordCount: 2, fileCount: 1 });
});

test('unsynced records and photos are sent when their account signs in again', async () => {
  const { services, owner, account, signIn } = await startApp();
  await saveIncome(account, 100);
  const photoId = await queuePhoto(account);
  await signOut(services, account);

  await (await signIn(owner)).sync.syncNow();

  expect(await listAmounts(owner)).toEqual([100]);
  await waitUntil(async () => expect((await owner.call('GET', `/media/${photoId}`)).status).toBe(200));
});

test('unsynced records never reach the next account, even through a late request', async () => {
  const { services, account, signIn } = await startApp();
  await saveIncome(account, 100);
  await signOut(services, account);
  const nextOwner = await createAccount(server.url);

  await (await signIn(nextOwner)).sync.syncNow();
  await expect(pushOutbox(account.store, account.api)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await nextOwner.pullAllChanges()).toEqual([]);
});

test('signing out with everything synced removes the records from the phone', async () => {
  const { services, account } = await startApp();
  await saveIncome(account, 100);
  await pushOutbox(account.store, account.api);

  await signOut(services, account);

  expect(await listAmounts({ store: await services.stores.getStore(account.userId) })).toEqual([]);
});

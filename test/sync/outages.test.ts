import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { connectDatabase } from '@roadtally/backend/db/client';
import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { refreshSession } from '@/api/auth-api';
import { ConnectionError } from '@/api/client';
import { uploadQueuedFiles } from '@/sync/uploads';

import { createAccount, type TestAccount } from '../support/api';
import { buildIncome } from '../support/builders';
import { lockAccount, startDatabaseOutage } from '../support/database-faults';
import { queuePhoto } from '../support/queued-photo';
import {
  dropNextResponse,
  listAmounts,
  listOutbox,
  saveIncome,
  startSyncEngine,
  waitUntil,
} from '../support/sync-steps';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { DATABASE_URL, MEDIA_DIR } = server.config;
afterAll(server.close);

let account: TestAccount;
let phone: TestPhone;
beforeEach(async () => {
  account = await createAccount(server.url);
  phone = await createTestPhone(account);
});

function uploadFiles() {
  return uploadQueuedFiles(phone.store, phone.api, phone.directory);
}

/** Answers the phone's requests with a login page until the returned function is called. */
async function startCaptivePortal(status: number) {
  const portal = createServer((request, response) => {
    response.writeHead(request.url === '/login' ? 200 : status, { 'Content-Type': 'text/html', Location: '/login' });
    response.end('<h1>Log in to use this Wi-Fi</h1>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  const { baseURL } = phone.http.defaults;
  phone.http.defaults.baseURL = `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
  return () => Object.assign(phone.http.defaults, { baseURL });
}

/** Replaces MEDIA_DIR with a regular file, which stops root too, until the returned function is called. */
async function startStorageOutage() {
  await rename(MEDIA_DIR, `${MEDIA_DIR}.moved`);
  await writeFile(MEDIA_DIR, '');
  return async () => {
    await rm(MEDIA_DIR);
    await rename(`${MEDIA_DIR}.moved`, MEDIA_DIR);
  };
}

test.each([200, 302, 401, 511])(
  'a Wi-Fi login page with status %i reads as offline and keeps the queue',
  async (status) => {
    await startCaptivePortal(status);
    await saveIncome(phone, 100);
    const engine = startSyncEngine(phone);

    await expect(engine.syncNow()).rejects.toThrow(ConnectionError);

    expect(engine.getStatus().failure).toBe('offline');
    expect(await listOutbox(phone)).toHaveLength(1);
  },
);

test('sync resumes by itself after a Wi-Fi login page', async () => {
  const stopPortal = await startCaptivePortal(200);
  const engine = startSyncEngine(phone);
  await saveIncome(phone, 100);
  await waitUntil(() => expect(engine.getStatus().failure).toBe('offline'));

  stopPortal();

  await waitUntil(() => expect(engine.getStatus().failure).toBeNull());
  expect(await listAmounts(account)).toEqual([100]);
});

test('the token stays valid when the response to a refresh is lost', async () => {
  dropNextResponse(phone);
  await expect(refreshSession(phone.api)).rejects.toThrow(ConnectionError);

  await expect(phone.sync()).resolves.toBeUndefined();
});

test('a push whose database connection drops is retried by itself', async () => {
  const lock = await lockAccount(DATABASE_URL, account.user.id);
  const engine = startSyncEngine(phone);
  await saveIncome(phone, 100);
  await lock.waitForBlockedQuery();

  const endOutage = await startDatabaseOutage(DATABASE_URL);
  await waitUntil(() => expect(engine.getStatus().failure).toBe('server')).finally(endOutage);

  await waitUntil(() => expect(engine.getStatus().failure).toBeNull());
  expect(await listAmounts(account)).toEqual([100]);
});

test('health fails only while the database is unreachable', async () => {
  const endOutage = await startDatabaseOutage(DATABASE_URL);

  const response = await account.call('GET', '/health').finally(endOutage);

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'database_unavailable' } } });
  await waitUntil(async () => expect((await account.call('GET', '/health')).status).toBe(200));
});

test('a connection that drops before its transaction begins leaves the pool', async () => {
  const { db, pool } = await connectDatabase(DATABASE_URL, server.context.logger);
  pool.once('acquire', (client) => void client.end());

  await expect(db.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
  await pool.end();
});

test('while MEDIA_DIR is unwritable records sync, and the photo follows by itself', async () => {
  const endOutage = await startStorageOutage();
  const engine = startSyncEngine(phone);
  const id = await queuePhoto(phone);

  await waitUntil(() => expect(engine.getStatus()).toMatchObject({ failure: null, uploadFailure: 'server' })).finally(
    endOutage,
  );

  expect(await account.listRecords('attachment')).toMatchObject([{ id }]);
  await waitUntil(() => expect(engine.getStatus().uploadFailure).toBeNull());
  expect((await account.call('GET', `/media/${id}`)).status).toBe(200);
});

test('an upload that the server fails to store does not count toward the daily limit', async () => {
  await server.context.rateLimiter.consume(
    'uploadsPerAccount',
    account.user.id,
    RATE_LIMITS.uploadsPerAccount.points - 1,
  );
  const id = await queuePhoto(phone);
  const endOutage = await startStorageOutage();
  await expect(uploadFiles().finally(endOutage)).rejects.toMatchObject({ code: 'storage_unavailable' });

  await uploadFiles();

  expect((await account.call('GET', `/media/${id}`)).status).toBe(200);
});

test('a file that always times out does not block the next file', async () => {
  const [failingId, nextId] = [await queuePhoto(phone), await queuePhoto(phone)];
  phone.http.interceptors.request.use((config) =>
    config.url?.includes(failingId) ? Promise.reject(new Error('Timeout')) : config,
  );

  await expect(uploadFiles()).rejects.toThrow(ConnectionError);
  await expect(uploadFiles()).rejects.toThrow(ConnectionError);

  expect((await account.call('GET', `/media/${nextId}`)).status).toBe(200);
});

test('a pull onto a full phone reports a storage failure and completes once there is space', async () => {
  await account.pushChanges(Array.from({ length: 200 }, () => buildIncome(100)));
  // SQLite raises the limit to the file's current size.
  await phone.store.db.run(sql`pragma max_page_count = 1`);
  const engine = startSyncEngine(phone);
  engine.requestSync();
  await waitUntil(() => expect(engine.getStatus().failure).toBe('storage'));

  await phone.store.db.run(sql`pragma max_page_count = 100000`);

  await waitUntil(() => expect(engine.getStatus().failure).toBeNull());
  expect(await listAmounts(phone)).toHaveLength(200);
});

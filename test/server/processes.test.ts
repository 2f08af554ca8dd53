import { RATE_LIMITS } from '@roadtally/backend/services/rate-limiter';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import journal from '../../backend/src/db/migrations/meta/_journal.json';
import { callApi, createAccount, createCredentials } from '../support/api';
import { buildIncome, buildShift } from '../support/builders';
import { connectClient, lockAccount } from '../support/database-faults';
import { createFileForm } from '../support/multipart';
import { createBlankJpeg } from '../support/photo-images';
import { startServerProcess } from '../support/server-process';
import { listAmounts, listOutbox, startSyncEngine, waitUntil } from '../support/sync-steps';
import { createTestPhone, insertChanges } from '../support/test-phone';
import { createTestEnvironment } from '../support/test-server';

const { config, inbox, dispose } = await createTestEnvironment();
// Both start at once on an empty database.
const [first, second] = await Promise.all([startServerProcess(config), startServerProcess(config)]);
afterAll(async () => {
  await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')]);
  await dispose();
});

function getAlternatingUrl(index: number) {
  return index % 2 === 0 ? first.url : second.url;
}

async function startTemporaryProcess(port = 0) {
  const serverProcess = await startServerProcess({ ...config, PORT: port });
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  return serverProcess;
}

test('two processes that start together apply each migration once', async () => {
  const client = await connectClient(config.DATABASE_URL);

  expect((await client.query('select from drizzle.__drizzle_migrations')).rowCount).toBe(journal.entries.length);
});

test('parallel pushes through two processes all arrive', async () => {
  const { token, listRecords } = await createAccount(first.url);

  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      callApi(getAlternatingUrl(index), 'POST', '/sync/push', { token, body: { changes: [buildIncome(100)] } }),
    ),
  );

  expect(await listRecords('transaction')).toHaveLength(40);
});

test('a sign-out through one process applies to the other at once', async () => {
  const { token, call } = await createAccount(first.url);
  expect((await call('GET', '/sync/pull')).status).toBe(200);

  await callApi(second.url, 'POST', '/auth/sign-out', { token });

  expect((await call('GET', '/sync/pull')).status).toBe(401);
});

test('a code sent by one process is accepted by the other', async () => {
  const { email } = createCredentials();
  await callApi(first.url, 'POST', '/auth/request-code', { body: { email } });
  const code = inbox.messages[0]?.text.match(/\d{6}/)?.[0];

  expect((await callApi(second.url, 'POST', '/auth/verify-code', { body: { email, code } })).status).toBe(200);
});

test('a file stored by one process is served by the other', async () => {
  const { token, user, call } = await createAccount(first.url);
  const jpeg = await createBlankJpeg();

  await call('PUT', `/media/${user.id}`, createFileForm('file', jpeg));

  expect((await callApi(second.url, 'GET', `/media/${user.id}`, { token })).body).toEqual(jpeg);
});

test('two processes share one rate limit', async () => {
  const body = createCredentials();
  const { points } = RATE_LIMITS.passwordAttemptsPerEmail;

  const responses = await Promise.all(
    Array.from({ length: points * 2 }, (_, index) =>
      callApi(getAlternatingUrl(index), 'POST', '/auth/sign-in', { body }),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(points);
});

test('SIGTERM, even when repeated, lets a running request finish', async () => {
  const serverProcess = await startTemporaryProcess();
  const account = await createAccount(serverProcess.url);
  const lock = await lockAccount(config.DATABASE_URL, account.user.id);
  const push = account.call('POST', '/sync/push', { changes: [buildIncome(100)] });
  await lock.waitForBlockedQuery();

  void serverProcess.stop('SIGTERM');
  await waitUntil(() => expect(account.call('GET', '/health')).rejects.toThrow());
  const exitCode = serverProcess.stop('SIGTERM');
  await lock.release();

  expect((await push).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a push that SIGKILL interrupts completes by itself after a restart', { timeout: 120_000 }, async () => {
  const serverProcess = await startTemporaryProcess();
  const account = await createAccount(serverProcess.url);
  const phone = await createTestPhone(account);
  await insertChanges(phone.store, [buildShift(), buildIncome(100)]);
  const lock = await lockAccount(config.DATABASE_URL, account.user.id);
  const engine = startSyncEngine(phone);
  engine.requestSync();
  await lock.waitForBlockedQuery();

  await serverProcess.stop('SIGKILL');
  await lock.release();
  await waitUntil(() => expect(engine.getStatus().failure).toBe('offline'));
  expect(await listOutbox(phone)).toHaveLength(2);
  await startTemporaryProcess(serverProcess.port);

  await waitUntil(() => expect(engine.getStatus().failure).toBeNull());
  expect(await listAmounts(account)).toEqual([100]);
  expect(await account.listRecords('shift')).toHaveLength(1);
});

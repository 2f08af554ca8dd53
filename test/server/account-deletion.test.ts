import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { runCleanup } from '@roadtally/backend/services/cleanup';
import { appendServerRecords } from '@roadtally/backend/services/sync/server-writes';
import { ENTITIES } from '@roadtally/domain/records/entities';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { callApi, createAccount } from '../support/api';
import { buildChange, buildExpense, buildOnboardingChanges, buildShift } from '../support/builders';
import { createBlankJpeg } from '../support/photo-images';
import { startTestServer, type TestServer } from '../support/test-server';
import { buildDocument, buildMaintenanceFields, buildVehicle } from '../support/vehicle-builders';

const PHOTO_ID = randomUUID();

let server: TestServer;

function buildChangesOfEveryEntity(userId: string) {
  const date = '2026-03-01T12:00:00Z';
  const goal = buildChange('savingsGoal', { name: 'Tires', targetMinor: 40_000 });
  const shift = buildShift();
  return [
    ...buildOnboardingChanges(userId),
    goal,
    shift,
    buildExpense(3000),
    buildVehicle(),
    buildDocument(),
    buildChange('maintenanceRecord', buildMaintenanceFields()),
    buildChange('shiftRoute', { id: shift.record.id, polyline: '_p~iF~ps|U' }),
    buildChange('budget', { period: 'month', limitMinor: 10_000 }),
    buildChange('goalContribution', { goalId: goal.record.id, amountMinor: 2000, date }),
    buildChange('sentAlert', { key: 'example' }),
    buildChange('attachment', { id: PHOTO_ID, kind: 'receipt', mime: 'image/jpeg' }),
    buildChange('report', {
      periodStart: '2026-02-01',
      periodEnd: '2026-02-28',
      generatedAt: date,
      verifyCode: 'ABCDEFGH2345',
      snapshot: { income: 0, expense: 0, net: 0, miles: 0, shiftCount: 0, txCount: 0 },
      snapshotHash: 'example',
    }),
  ];
}

/** An account with a record of every entity, a file, a pending email code and rate limit counters. */
async function createPopulatedAccount() {
  const account = await createAccount(server.url);
  await account.pushChanges(buildChangesOfEveryEntity(account.user.id));
  const { record: chatMessage } = buildChange('chatMessage', { role: 'user', text: 'How much did I earn today?' });
  await appendServerRecords(server.context.db, account.user.id, 'chatMessage', [chatMessage]);
  const photo = await createBlankJpeg();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(photo)]), 'photo.jpg');
  const responses = [
    await account.call('PUT', `/media/${PHOTO_ID}`, form),
    await account.call('POST', '/auth/request-code', { email: account.email }),
  ];

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
  expect(new Set((await account.pullAllChanges()).map((change) => change.entity))).toEqual(new Set(ENTITIES));
  return account;
}

/** Reads the table names from PostgreSQL, so that a new table is covered without a change here. */
async function countRowsByTable() {
  const { db } = server.context;
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rowCounts: Record<string, number> = {};
  for (const { name } of rows) rowCounts[name] = await db.$count(sql`${sql.identifier(name)}`);
  return rowCounts;
}

function listMediaDirectories() {
  return readdir(server.config.MEDIA_DIR);
}

beforeAll(async () => {
  server = await startTestServer();
  // The first sign-up creates the counter of the IP address, which belongs to no account.
  await createAccount(server.url);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

describe('DELETE /account', () => {
  it('leaves no row in any table', async () => {
    const initialRowCounts = await countRowsByTable();
    const account = await createPopulatedAccount();
    await account.call('DELETE', '/account');
    expect(await countRowsByTable()).toEqual(initialRowCounts);
  });

  it('leaves no file', async () => {
    const account = await createPopulatedAccount();
    expect(await listMediaDirectories()).toContain(account.user.id);
    await account.call('DELETE', '/account');
    expect(await listMediaDirectories()).not.toContain(account.user.id);
  });

  it('retries a failed file removal until it succeeds', async () => {
    const account = await createPopulatedAccount();
    const removal = vi.spyOn(server.context.mediaStore, 'removeAllFiles').mockRejectedValue(new Error('EIO'));
    expect((await account.call('DELETE', '/account')).status).toBe(200);
    await runCleanup(server.context);
    expect(await listMediaDirectories()).toContain(account.user.id);

    removal.mockRestore();
    await runCleanup(server.context);
    expect(await listMediaDirectories()).not.toContain(account.user.id);
    expect((await countRowsByTable()).file_removals).toBe(0);
  });

  it("ends the sessions of the account's other phones", async () => {
    const { email, password, call } = await createAccount(server.url);
    const { token } = (await callApi(server.url, 'POST', '/auth/sign-in', { body: { email, password } })).body;
    await call('DELETE', '/account');
    expect((await callApi(server.url, 'GET', '/sync/pull', { token })).status).toBe(401);
  });

  it('keeps the records and files of another account with the same record ids', async () => {
    const [deletedAccount, otherAccount] = [await createPopulatedAccount(), await createPopulatedAccount()];
    const expectedChanges = await otherAccount.pullAllChanges();
    await deletedAccount.call('DELETE', '/account');
    expect(await otherAccount.pullAllChanges()).toEqual(expectedChanges);
    expect((await otherAccount.call('GET', `/media/${PHOTO_ID}`)).status).toBe(200);
  });
});

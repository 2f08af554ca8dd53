import { randomUUID } from 'node:crypto';

import { MAX_POLYLINE_LENGTH } from '@roadtally/domain/records/shifts';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { ConnectionError } from '@/api/client';
import { transactions } from '@/db/schema/ledger';
import { listRejectedItems } from '@/sync/unsynced';

import { createAccount, type TestAccount } from '../support/api';
import { buildChange, buildIncome } from '../support/builders';
import {
  dropNextResponse,
  editAmount,
  interceptNextResponse,
  listAmounts,
  listOutbox,
  saveIncome,
} from '../support/sync-steps';
import { createTestPhone, insertChanges, type TestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

let account: TestAccount;
let phone: TestPhone;
beforeEach(async () => {
  account = await createAccount(server.url);
  phone = await createTestPhone(account);
});

/** Makes every insert into `tableName` fail until the returned function is called. */
async function failInserts(tableName: string) {
  await phone.store.db.run(
    sql.raw(`create trigger failure before insert on ${tableName} begin select raise(abort, 'failure'); end`),
  );
  return () => phone.store.db.run(sql`drop trigger failure`);
}

/** Stands for a record that this release accepts and a stricter server refuses. */
async function saveInvalidIncome() {
  const { id } = await saveIncome(phone, 1);
  await phone.store.db.update(transactions).set({ amountMinor: 0 }).where(eq(transactions.id, id));
  return id;
}

test('a record is not saved when its outbox entry cannot be', async () => {
  await failInserts('outbox');

  await expect(saveIncome(phone, 100)).rejects.toThrow();

  expect(await listAmounts(phone)).toEqual([]);
});

test('saving twice gives the server one record', async () => {
  const id = randomUUID();
  const submitForm = () => phone.store.write((writer) => writer.save('transaction', id, buildIncome(100).record));

  await Promise.all([submitForm(), submitForm()]);
  await phone.sync();

  expect(await listAmounts(account)).toEqual([100]);
});

test('a retry after a lost response gives one record and no error', async () => {
  await saveIncome(phone, 100);
  dropNextResponse(phone);
  await expect(phone.sync()).rejects.toThrow(ConnectionError);
  expect(await listOutbox(phone)).toHaveLength(1);

  await phone.sync();

  expect(await listAmounts(account)).toEqual([100]);
  expect(await listOutbox(phone)).toEqual([]);
});

test('an edit made while the push is in flight is pushed too', async () => {
  const { id } = await saveIncome(phone, 100);
  interceptNextResponse(phone, () => editAmount(phone, id, 200));

  await phone.sync();

  expect(await listAmounts(account)).toEqual([200]);
});

test('an edit made while a pull is in flight is not overwritten', async () => {
  const { id } = await saveIncome(phone, 100);
  interceptNextResponse(phone, () => interceptNextResponse(phone, () => editAmount(phone, id, 200)));

  await phone.sync();

  expect(await listAmounts(phone)).toEqual([200]);
  expect(await listOutbox(phone)).toHaveLength(1);
});

test.each(['transactions', 'local_values'])('a page and its cursor roll back together when %s fails', async (table) => {
  await account.pushChanges([buildIncome(100)]);
  const endFailure = await failInserts(table);
  await expect(phone.sync()).rejects.toThrow();
  expect(await listAmounts(phone)).toEqual([]);

  await endFailure();
  await phone.sync();

  expect(await listAmounts(phone)).toEqual([100]);
});

test('a refused record stays on the phone, marked with its reason', async () => {
  const id = await saveInvalidIncome();

  await phone.sync();

  expect(await listAmounts(phone)).toEqual([0]);
  expect(await listRejectedItems(phone.store.db)).toMatchObject([
    { id, rejectionReason: expect.stringContaining('amountMinor') },
  ]);
});

test('a refused record does not hold up the queue', async () => {
  await saveInvalidIncome();
  await saveIncome(phone, 100);
  await phone.sync();

  await saveIncome(phone, 200);
  await phone.sync();

  expect(await listAmounts(account)).toEqual([100, 200]);
});

test('editing a refused record sends it again', async () => {
  const id = await saveInvalidIncome();
  await phone.sync();

  await editAmount(phone, id, 100);
  await phone.sync();

  expect(await listAmounts(account)).toEqual([100]);
  expect(await listOutbox(phone)).toEqual([]);
});

test.each([
  ['count', 600, () => buildIncome(100)],
  ['size', 5, () => buildChange('shiftRoute', { polyline: '\\'.repeat(MAX_POLYLINE_LENGTH) })],
])('an outbox above the %s limit of one push is sent in batches', async (_limit, length, buildRecord) => {
  await insertChanges(phone.store, Array.from({ length }, buildRecord));

  await phone.sync();

  expect((await account.pullAllChanges()).length).toBe(length);
});

import { afterAll, beforeEach, expect, test } from 'vitest';

import { pushOutbox } from '@/sync/push';
import { uploadQueuedFiles } from '@/sync/uploads';

import { backUpAccount } from '../support/account-backup';
import { createAccount, type TestAccount } from '../support/api';
import { queuePhoto } from '../support/queued-photo';
import { listAmounts, saveIncome } from '../support/sync-steps';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

let account: TestAccount;
let phone: TestPhone;
let backedUpId: string;
let restoreBackup: () => Promise<void>;

beforeEach(async () => {
  account = await createAccount(server.url);
  phone = await createTestPhone(account);
  backedUpId = (await saveIncome(phone, 100)).id;
  await phone.sync();
  restoreBackup = await backUpAccount(server.context.db, account.user.id);
});

test('a record synced after the backup returns to the server', async () => {
  await saveIncome(phone, 200);
  await phone.sync();
  await restoreBackup();
  expect(await listAmounts(account)).toEqual([100]);

  await phone.sync();

  expect(await listAmounts(account)).toEqual([100, 200]);
});

test('a record that was acknowledged but never pulled returns to the server', async () => {
  await saveIncome(phone, 200);
  await pushOutbox(phone.store, phone.api);
  await restoreBackup();

  await saveIncome(phone, 300);
  await phone.sync();

  expect(await listAmounts(account)).toEqual([100, 200, 300]);
});

test('the restore is detected after another phone has pushed', async () => {
  await saveIncome(phone, 200);
  await phone.sync();
  await restoreBackup();
  const secondPhone = await createTestPhone(account);
  await saveIncome(secondPhone, 300);

  for (const nextPhone of [secondPhone, phone, secondPhone]) await nextPhone.sync();

  expect(await listAmounts(phone)).toEqual([100, 200, 300]);
  expect(await listAmounts(secondPhone)).toEqual([100, 200, 300]);
});

test('a record deleted after the backup is deleted again', async () => {
  await phone.store.write((writer) => writer.delete('transaction', backedUpId));
  await phone.sync();
  await restoreBackup();

  await phone.sync();

  expect(await listAmounts(account)).toEqual([]);
});

test('a photo uploaded after the backup is uploaded again', async () => {
  const id = await queuePhoto(phone);
  await uploadQueuedFiles(phone.store, phone.api, phone.directory);
  await phone.sync();
  await restoreBackup();
  expect((await account.call('GET', `/media/${id}`)).status).toBe(404);

  await phone.sync();
  await uploadQueuedFiles(phone.store, phone.api, phone.directory);

  expect((await account.call('GET', `/media/${id}`)).status).toBe(200);
});

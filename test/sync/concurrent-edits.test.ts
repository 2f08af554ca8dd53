import { randomUUID } from 'node:crypto';

import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { afterAll, expect, test } from 'vitest';

import { createAttachment } from '@/db/record-files';
import { findRecord } from '@/db/records';
import { deleteCategory } from '@/features/settings/data/categories';
import { endShift } from '@/features/shifts/data/shift-writes';

import { createAccount } from '../support/api';
import { buildExpense, buildOnboardingChanges, buildShift, FUEL_ID } from '../support/builders';
import { createTestPhone, insertChanges, type TestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

const expense = buildExpense(5500);
const expenseId = expense.record.id;

/** By default the second phone's clock is ahead, so its edits are the later ones. */
async function createSyncedPhones(changes: Change[], clockOffsetMinutes = 5) {
  const account = await createAccount(server.url);
  await account.pushChanges([...buildOnboardingChanges(account.user.id), ...changes]);
  const first = await createTestPhone(account);
  const second = await createTestPhone(account, { getNow: () => addMinutes(new Date(), clockOffsetMinutes) });

  async function syncPhones() {
    for (const phone of [first, second, first, second, first]) await phone.sync();
  }

  await syncPhones();
  return { account, first, second, syncPhones };
}

async function addPhoto({ store }: TestPhone) {
  const attachmentId = randomUUID();
  await store.write(async (writer) => {
    await createAttachment(writer, attachmentId, { kind: 'receipt' });
    await writer.update('transaction', expenseId, { attachmentId });
  });
  return attachmentId;
}

test('a later edit of the open copy does not reopen an ended shift', async () => {
  const shift = buildShift({ startOdometer: 100 });
  const { first, second, syncPhones } = await createSyncedPhones([shift]);
  await first.store.write((writer) => endShift(writer, shift.record, { endOdometer: 240 }));
  await second.store.write((writer) => writer.update('shift', shift.record.id, { platformIds: [] }));
  await syncPhones();
  expect(await findRecord(second.store.db, 'shift', shift.record.id)).toMatchObject({
    status: 'closed',
    endOdometer: 240,
  });
});

test('an expense added to a category that another phone deleted moves to the last replacement', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([]);
  const [foodId, otherId] = [getDefaultCategoryId('food'), getDefaultCategoryId('other')];
  await first.store.write((writer) => deleteCategory(writer, FUEL_ID, foodId));
  await first.store.write((writer) => deleteCategory(writer, foodId, otherId));
  await insertChanges(second.store, [expense]);
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ categoryId: otherId }]);
});

test('a replaced photo survives a later edit of the note on another phone', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([expense]);
  await addPhoto(first);
  await syncPhones();
  const attachmentId = await addPhoto(first);
  await second.store.write((writer) => writer.update('transaction', expenseId, { note: 'Shell' }));
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ note: 'Shell', attachmentId }]);
});

test('a photo added to a record that another phone deleted is deleted too', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([expense]);
  await addPhoto(first);
  await second.store.write((writer) => writer.delete('transaction', expenseId));
  await syncPhones();
  expect(await account.listRecords('attachment')).toEqual([]);
});

test('a removed photo is not restored', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([expense]);
  await addPhoto(first);
  await syncPhones();
  await second.store.write((writer) => writer.update('transaction', expenseId, { attachmentId: null }));
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ attachmentId: null }]);
});

test('two phones that repair competing photos keep the same one', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([expense], 0);
  await addPhoto(first);
  await first.sync();
  const newerPhotoId = await addPhoto(second);
  await second.sync();
  // The second phone's repair is still queued when this edit links the older photo again.
  await first.store.write((writer) => writer.update('transaction', expenseId, { note: 'Shell' }));
  await syncPhones();
  expect(await account.listRecords('attachment')).toMatchObject([{ id: newerPhotoId }]);
  expect(await account.listRecords('transaction')).toMatchObject([{ note: 'Shell', attachmentId: newerPhotoId }]);
});

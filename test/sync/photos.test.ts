import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { removeDeletedRecordFiles } from '@/db/record-files';
import { findRecord } from '@/db/records';
import { deleteTransaction, saveTransaction } from '@/db/transactions';
import type { Writer } from '@/db/writer';
import { writeWithPhoto } from '@/features/photos/data/photo-value';
import { resolveRecordFile } from '@/sync/downloads';
import { createSyncEngine } from '@/sync/sync-engine';
import { listRejectedItems } from '@/sync/unsynced';
import { uploadQueuedFiles } from '@/sync/uploads';

import { createAccount } from '../support/api';
import { createBlankJpeg, encodeDataUri } from '../support/photo-images';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function saveExpenseWithPhoto(phone: TestPhone, content: Buffer) {
  const photo = { attachmentId: randomUUID(), temporaryUri: encodeDataUri(content) };
  const expense = await writeWithPhoto(phone, photo, 'receipt', (writer, attachmentId) =>
    saveTransaction(writer, randomUUID(), {
      type: 'expense',
      amountMinor: 3000,
      date: writer.now.toISOString(),
      attachmentId,
    }),
  );
  return { transactionId: expense.id, attachmentId: photo.attachmentId };
}

async function createPhoneWithPhoto() {
  const account = await createAccount(server.url);
  const phone = await createTestPhone(account);
  const content = await createBlankJpeg();
  return { account, phone, content, ...(await saveExpenseWithPhoto(phone, content)) };
}

async function syncRecordsAndFiles({ store, api, directory, sync }: TestPhone) {
  await uploadQueuedFiles(store, api, directory);
  await sync();
  await removeDeletedRecordFiles(store.db, directory);
}

test('a failed upload is retried without user action', async () => {
  const { account, phone, attachmentId } = await createPhoneWithPhoto();
  let attemptCount = 0;
  phone.http.interceptors.request.use((config) => {
    if (config.method !== 'put') return config;
    attemptCount += 1;
    if (attemptCount === 1) throw new Error('Connection reset');
    return config;
  });
  const engine = createSyncEngine({ ...phone, onUserReceived: () => {} });
  onTestFinished(engine.stop);

  engine.requestSync();

  await expect
    .poll(() => account.call('GET', `/media/${attachmentId}`), { timeout: 30_000 })
    .toMatchObject({ status: 200 });
  expect(attemptCount).toBe(2);
});

test('a refused file is marked and does not block the next upload', async () => {
  const phone = await createTestPhone(await createAccount(server.url));
  const refused = await saveExpenseWithPhoto(phone, Buffer.from('not an image'));
  const accepted = await saveExpenseWithPhoto(phone, await createBlankJpeg());

  await syncRecordsAndFiles(phone);

  expect(await listRejectedItems(phone.store.db)).toMatchObject([{ id: refused.attachmentId }]);
  expect(await findRecord(phone.store.db, 'attachment', accepted.attachmentId)).toMatchObject({
    storageKey: accepted.attachmentId,
  });
});

test('a second phone downloads the same bytes on demand', async () => {
  const { account, phone, content, attachmentId } = await createPhoneWithPhoto();
  const secondPhone = await createTestPhone(account);
  await syncRecordsAndFiles(phone);
  await syncRecordsAndFiles(secondPhone);
  expect(await secondPhone.directory.listFileNames()).toEqual([]);

  await resolveRecordFile(secondPhone.api, secondPhone.directory, 'attachment', attachmentId);

  const file = (await secondPhone.directory.getFormFile(`${attachmentId}.jpg`, 'image/jpeg')) as Blob;
  expect(Buffer.from(await file.arrayBuffer())).toEqual(content);
});

test('a download before the upload fails and caches nothing', async () => {
  const { account, attachmentId } = await createPhoneWithPhoto();
  const { api, directory } = await createTestPhone(account);

  await expect(resolveRecordFile(api, directory, 'attachment', attachmentId)).rejects.toThrow();

  expect(await directory.listFileNames()).toEqual([]);
});

test.each([
  ['deleting the transaction', deleteTransaction],
  ['removing the photo', (writer: Writer, id: string) => writer.update('transaction', id, { attachmentId: null })],
])('%s deletes the file on both phones and the server', async (_name, applyChange) => {
  const { account, phone, transactionId, attachmentId } = await createPhoneWithPhoto();
  const secondPhone = await createTestPhone(account);
  await syncRecordsAndFiles(phone);
  await resolveRecordFile(secondPhone.api, secondPhone.directory, 'attachment', attachmentId);

  await phone.store.write(async (writer) => applyChange(writer, transactionId));
  await syncRecordsAndFiles(phone);
  await syncRecordsAndFiles(secondPhone);

  expect(await phone.directory.listFileNames()).toEqual([]);
  expect(await secondPhone.directory.listFileNames()).toEqual([]);
  expect((await account.call('GET', `/media/${attachmentId}`)).status).toBe(404);
});

test('a save that fails leaves no file', async () => {
  const phone = await createTestPhone(await createAccount(server.url));
  const photo = { attachmentId: randomUUID(), temporaryUri: encodeDataUri(await createBlankJpeg()) };

  await expect(writeWithPhoto(phone, photo, 'receipt', () => Promise.reject(new Error('Disk full')))).rejects.toThrow(
    'Disk full',
  );

  expect(await phone.directory.listFileNames()).toEqual([]);
});

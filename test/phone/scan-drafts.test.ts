import { expect, test } from 'vitest';

import { removeOrphanPhotos } from '@/db/record-files';
import { listRecords } from '@/db/records';
import { attachDraft, confirmDraft } from '@/features/scan/data/confirm-draft';
import { discardDraft, findDraft, listDrafts, mergeDraftEdits } from '@/features/scan/data/scan-drafts';
import { countUnsynced } from '@/sync/unsynced';

import { buildExpense } from '../support/builders';
import { CAPTURED_AT, createScanPhone } from '../support/scan-phone';
import { insertChanges } from '../support/test-phone';

const EXPENSE = { type: 'expense', amountMinor: 4567, date: CAPTURED_AT } as const;

test('a draft queues nothing for sync or upload', async () => {
  const phone = await createScanPhone();
  await phone.captureDraft();
  expect(await countUnsynced(phone.store.db)).toMatchObject({ scanDraftCount: 1, recordCount: 0, fileCount: 0 });
});

test('a draft that cannot be stored leaves no file', async () => {
  const phone = await createScanPhone();
  await phone.store.close();

  await expect(phone.captureDraft()).rejects.toBeDefined();

  expect(await phone.directory.listFileNames()).toEqual([]);
});

test('confirming replaces the draft with a queued transaction and photo', async () => {
  const { store, directory, captureDraft } = await createScanPhone();
  const id = await captureDraft();

  await store.write((writer) => confirmDraft(writer, id, EXPENSE));

  expect(await listRecords(store.db, 'transaction')).toMatchObject([{ ...EXPENSE, attachmentId: id, source: 'scan' }]);
  expect(await countUnsynced(store.db)).toMatchObject({ scanDraftCount: 0, recordCount: 1, fileCount: 1 });
  expect(await directory.listFileNames()).toEqual([`${id}.jpg`]);
});

test('confirming twice writes one transaction', async () => {
  const { store, captureDraft } = await createScanPhone();
  const id = await captureDraft();

  await store.write((writer) => confirmDraft(writer, id, EXPENSE));
  await store.write((writer) => confirmDraft(writer, id, EXPENSE));

  expect(await listRecords(store.db, 'transaction')).toHaveLength(1);
});

test('a failed confirmation keeps the draft and writes nothing', async () => {
  const { store, captureDraft } = await createScanPhone();
  const id = await captureDraft();

  await expect(store.write((writer) => confirmDraft(writer, id, { ...EXPENSE, amountMinor: 0 }))).rejects.toThrow();

  expect(await countUnsynced(store.db)).toMatchObject({ scanDraftCount: 1, recordCount: 0, fileCount: 0 });
});

test('discarding leaves no row and no file', async () => {
  const phone = await createScanPhone();

  await discardDraft(phone, await phone.captureDraft());

  expect(await listDrafts(phone.store.db)).toEqual([]);
  expect(await phone.directory.listFileNames()).toEqual([]);
});

test("discarding after confirming keeps the transaction's photo", async () => {
  const phone = await createScanPhone();
  const id = await phone.captureDraft();
  await phone.store.write((writer) => confirmDraft(writer, id, EXPENSE));

  await discardDraft(phone, id);

  expect(await phone.directory.listFileNames()).toEqual([`${id}.jpg`]);
});

test('a retake inherits the edits of the earlier draft', async () => {
  const { store, captureDraft } = await createScanPhone();
  const replacedId = await captureDraft();
  await store.write((writer) => mergeDraftEdits(writer, replacedId, { amount: '12,' }));

  const id = await captureDraft({ replacedId });

  expect(await findDraft(store.db, id)).toMatchObject({ edits: { amount: '12,' } });
});

test('attaching a draft to an existing expense creates no second one', async () => {
  const { store, captureDraft } = await createScanPhone();
  const expense = buildExpense(4567);
  await insertChanges(store, [expense]);
  const id = await captureDraft();

  await store.write((writer) => attachDraft(writer, id, expense.record.id));

  expect(await listRecords(store.db, 'transaction')).toMatchObject([{ id: expense.record.id, attachmentId: id }]);
  expect(await listDrafts(store.db)).toEqual([]);
});

test('the startup cleanup removes only photos without an owner', async () => {
  const { store, directory, captureDraft } = await createScanPhone();
  const draftId = await captureDraft();
  const confirmedId = await captureDraft();
  await store.write((writer) => confirmDraft(writer, confirmedId, EXPENSE));
  await directory.writeFile('orphan.jpg', 'photo');
  await directory.writeFile('report.pdf', 'report');

  await removeOrphanPhotos(store.db, directory);

  expect(await directory.listFileNames()).toEqual([`${draftId}.jpg`, `${confirmedId}.jpg`, 'report.pdf']);
});

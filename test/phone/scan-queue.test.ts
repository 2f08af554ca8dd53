import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { ApiError, ConnectionError } from '@/api/client';
import type { Extraction } from '@/api/extraction-api';
import { listRecords } from '@/db/records';
import { confirmDraft } from '@/features/scan/data/confirm-draft';
import { discardDraft, findDraft, listDrafts, mergeDraftEdits, requeueDraft } from '@/features/scan/data/scan-drafts';
import { extractPendingDrafts, startScanQueue } from '@/features/scan/data/scan-queue';

import { CAPTURED_AT, createScanPhone } from '../support/scan-phone';

const MONEY = { locale: 'en-US', currency: 'USD' };
const FIELDS = { amountMinor: { value: 4567, confidence: 0.95 } };

async function createQueuePhone() {
  const extractFields = vi.fn<Extraction['extractFields']>().mockResolvedValue(FIELDS);
  return { ...(await createScanPhone()), extractFields, extraction: { extractFields } };
}

afterEach(() => void vi.useRealTimers());

test('the request carries the local capture day and the last reading', async () => {
  const phone = await createQueuePhone();
  await phone.captureDraft({ kind: 'odometer', lastOdometer: 10_000 });

  await extractPendingDrafts(phone, MONEY);

  expect(phone.extractFields.mock.lastCall?.[0]).toMatchObject({
    ...MONEY,
    kind: 'odometer',
    today: '2026-06-10',
    lastOdometer: 10_000,
  });
});

test('the newest draft is extracted first', async () => {
  const phone = await createQueuePhone();
  await phone.captureDraft({ kind: 'receipt' });
  phone.clock.now = '2026-06-11T03:00:00.000Z';
  await phone.captureDraft({ kind: 'fuel' });

  await extractPendingDrafts(phone, MONEY);

  expect(phone.extractFields.mock.calls.map(([request]) => request.kind)).toEqual(['fuel', 'receipt']);
});

test.each([
  ['offline', new ConnectionError()],
  ['busy', new ApiError(503, 'reader_busy', '')],
  ['busy', new ApiError(429, 'rate_limited', '')],
  ['sessionExpired', new ApiError(401, 'unauthorized', '')],
])('the temporary failure %s keeps every draft pending', async (failure, error) => {
  const phone = await createQueuePhone();
  await phone.captureDraft();
  await phone.captureDraft();
  phone.extractFields.mockRejectedValueOnce(error);

  await expect(extractPendingDrafts(phone, MONEY)).rejects.toThrow(failure);

  const expected = { status: 'pending', failure };
  expect(await listDrafts(phone.store.db)).toMatchObject([expected, expected]);
});

test('an unreadable photo does not block the next draft', async () => {
  const phone = await createQueuePhone();
  await phone.captureDraft();
  await phone.captureDraft();
  phone.extractFields.mockRejectedValueOnce(new ApiError(422, 'unreadable', ''));

  await extractPendingDrafts(phone, MONEY);

  expect(await listDrafts(phone.store.db, 'failed')).toMatchObject([{ failure: 'unreadable' }]);
  expect(await listDrafts(phone.store.db, 'done')).toMatchObject([{ fields: FIELDS }]);
});

test('a result does not overwrite an amount typed during the request', async () => {
  const phone = await createQueuePhone();
  const id = await phone.captureDraft();
  phone.extractFields.mockImplementation(async () => {
    await phone.store.write((writer) => mergeDraftEdits(writer, id, { amount: '50' }));
    return FIELDS;
  });

  await extractPendingDrafts(phone, MONEY);

  expect(await findDraft(phone.store.db, id)).toMatchObject({ fields: FIELDS, edits: { amount: '50' } });
});

test('a result that arrives after Confirm changes nothing and adds no record', async () => {
  const phone = await createQueuePhone();
  const id = await phone.captureDraft();
  const typedExpense = { type: 'expense', amountMinor: 5000, date: CAPTURED_AT } as const;
  phone.extractFields.mockImplementation(async () => {
    await phone.store.write((writer) => confirmDraft(writer, id, typedExpense));
    return FIELDS;
  });

  await extractPendingDrafts(phone, MONEY);

  expect(await listRecords(phone.store.db, 'transaction')).toMatchObject([typedExpense]);
  expect(await listRecords(phone.store.db, 'attachment')).toMatchObject([{ extracted: null }]);
  expect(await listDrafts(phone.store.db)).toEqual([]);
});

test('a result that arrives after Discard does not restore the draft', async () => {
  const phone = await createQueuePhone();
  const id = await phone.captureDraft();
  phone.extractFields.mockImplementation(async () => {
    await discardDraft(phone, id);
    return FIELDS;
  });

  await extractPendingDrafts(phone, MONEY);

  expect(await listDrafts(phone.store.db)).toEqual([]);
});

test('the queue retries a busy reader after a delay', async () => {
  const phone = await createQueuePhone();
  const id = await phone.captureDraft();
  phone.extractFields.mockRejectedValueOnce(new ApiError(503, 'reader_busy', ''));
  vi.useFakeTimers();
  onTestFinished(startScanQueue(phone, MONEY).stop);

  await vi.advanceTimersByTimeAsync(1000);
  expect(await findDraft(phone.store.db, id)).toMatchObject({ status: 'pending', failure: 'busy' });

  await vi.advanceTimersByTimeAsync(2000);
  expect(await findDraft(phone.store.db, id)).toMatchObject({ status: 'done', failure: null });
});

test('the queue extracts a failed draft once it is requeued', async () => {
  const phone = await createQueuePhone();
  phone.extractFields.mockRejectedValueOnce(new ApiError(422, 'unreadable', ''));
  onTestFinished(startScanQueue(phone, MONEY).stop);
  const id = await phone.captureDraft();
  await expect.poll(() => findDraft(phone.store.db, id)).toMatchObject({ status: 'failed' });

  await phone.store.write((writer) => requeueDraft(writer, id));

  await expect.poll(() => findDraft(phone.store.db, id)).toMatchObject({ status: 'done', fields: FIELDS });
});

test.each([
  [2, 'done'],
  [3, 'failed'],
])('after %i reader crashes a draft ends as %s', async (crashCount, status) => {
  const phone = await createQueuePhone();
  await phone.captureDraft();
  for (let index = 0; index < crashCount; index += 1)
    phone.extractFields.mockRejectedValueOnce(new ApiError(503, 'reader_unavailable', ''));

  await expect(extractPendingDrafts(phone, MONEY)).rejects.toThrow('deferred');
  await expect(extractPendingDrafts(phone, MONEY)).rejects.toThrow('deferred');
  await extractPendingDrafts(phone, MONEY);

  expect(await listDrafts(phone.store.db)).toMatchObject([{ status }]);
});

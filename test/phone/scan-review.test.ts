import { randomUUID } from 'node:crypto';

import type { ExtractedFields, ScanKind } from '@roadtally/domain/scan/extraction';
import { getStatementRange } from '@roadtally/domain/scan/reconciliation';
import type { Change } from '@roadtally/domain/sync/protocol';
import { expect, test } from 'vitest';

import { readCatalog } from '@/db/catalog';
import { getNewTransactionValues } from '@/features/ledger/data/transaction-defaults';
import { findDuplicateTransaction, sumLoggedIncome } from '@/features/scan/data/ledger-matches';
import { findCaptureShift, suggestReviewValues } from '@/features/scan/data/review-values';
import { listDrafts, updateDraft } from '@/features/scan/data/scan-drafts';
import { getStatementReview } from '@/features/scan/data/statement-review';
import { createFormat } from '@/i18n/format';

import {
  buildExpense,
  buildIncome,
  buildOnboardingChanges,
  buildShift,
  DOORDASH_ID,
  UBER_ID,
} from '../support/builders';
import { CAPTURED_AT, createScanPhone } from '../support/scan-phone';
import { insertChanges, openTestStore } from '../support/test-phone';

const FORMAT = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });
const OPEN_SHIFT = buildShift({ startAt: '2026-06-10T20:00:00Z' });

async function openReview(kind: ScanKind, fields: ExtractedFields | null, changes: Change[] = []) {
  const { store, captureDraft } = await createScanPhone();
  await insertChanges(store, [...buildOnboardingChanges(randomUUID()), ...changes]);
  const id = await captureDraft({ kind });
  await store.write((writer) => updateDraft(writer, id, { fields }));
  const [draft] = await listDrafts(store.db);
  const catalog = await readCatalog(store.db);
  const defaults = {
    shift: await findCaptureShift(store.db, draft),
    values: await getNewTransactionValues(store.db, catalog, { type: kind === 'statement' ? 'income' : 'expense' }),
  };
  return { draft, ...suggestReviewValues(draft, defaults, catalog, FORMAT) };
}

test('a receipt without a date keeps its amount and merchant, and highlights the capture day', async () => {
  const { values, warnings } = await openReview('receipt', {
    amountMinor: { value: 4567, confidence: 1 },
    merchant: { value: 'Harbor Fuel', confidence: 1 },
  });

  expect(values).toMatchObject({ amount: '45.67', note: 'Harbor Fuel', date: CAPTURED_AT });
  expect(warnings).toMatchObject({
    amount: undefined,
    note: undefined,
    date: expect.stringContaining('No date found'),
  });
});

test('a draft that has not been read highlights nothing', async () => {
  expect((await openReview('receipt', null)).warnings).toEqual({});
});

test.each([
  ['an unknown platform', { value: 'Lyft', confidence: 1 }],
  ['no platform', undefined],
])('a statement that names %s preselects none', async (_name, platform) => {
  const { values } = await openReview('statement', { platform });
  expect(values.platformId).toBeNull();
});

test.each([
  ['receipt', '2026-06-10', OPEN_SHIFT.record.id],
  ['receipt', '2026-06-09', null],
  ['statement', '2026-06-10', null],
] as const)(
  'a %s dated %s is linked to the open shift only when it is a cost of that shift',
  async (kind, day, expected) => {
    const { values } = await openReview(kind, { date: { value: day, confidence: 1 } }, [OPEN_SHIFT]);
    expect(values.shiftId).toBe(expected);
  },
);

test('a first day after the last day is an error', async () => {
  const { draft } = await openReview('statement', {});
  const statement = getStatementReview(draft, { periodStart: '2026-06-11' }, CAPTURED_AT, {});
  expect(statement.periodError).toBe("The first day can't be after the statement's date.");
});

test("logged income counts only the statement's platform and local days", async () => {
  const store = await openTestStore();
  await insertChanges(store, [
    buildIncome(30_000, { date: '2026-06-01T00:00:00-04:00' }),
    buildIncome(31_200, { date: '2026-06-07T23:59:00-04:00' }),
    buildIncome(1, { date: '2026-05-31T23:59:00-04:00' }),
    buildIncome(2, { date: '2026-06-08T00:00:00-04:00' }),
    buildIncome(4, { date: '2026-06-03T12:00:00Z', platformId: DOORDASH_ID }),
    buildIncome(8, { date: '2026-06-03T12:00:00Z', deletedAt: CAPTURED_AT }),
  ]);

  const range = getStatementRange('2026-06-01', '2026-06-07T16:00:00.000Z');
  expect(await sumLoggedIncome(store.db, UBER_ID, range)).toBe(61_200);
});

test('a deleted expense is not a duplicate', async () => {
  const store = await openTestStore();
  await insertChanges(store, [buildExpense(4567, { date: CAPTURED_AT, deletedAt: CAPTURED_AT })]);

  expect(
    await findDuplicateTransaction(store.db, { type: 'expense', amountMinor: 4567, date: CAPTURED_AT }),
  ).toBeNull();
});

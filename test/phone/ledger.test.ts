import type { Change } from '@roadtally/domain/sync/protocol';
import { getPeriod, PERIOD_KINDS } from '@roadtally/domain/time/periods';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readHomeSummary } from '@/features/home/data/home-summary';
import { type LedgerPage, readLedgerPage } from '@/features/ledger/data/ledger-page';

import { buildExpense, buildIncome, buildShift } from '../support/builders';
import { insertChanges, openTestStore } from '../support/test-phone';

const NOW = new Date('2027-03-14T18:00');
const NOTES = ['=1+1', '<b>x</b>', "O'Neil", '50%', '500', 'a_b', 'a*b?', '[draft] ^', '⛽️ Tankstelle München'];

async function openStoreWith(changes: Change[]) {
  const store = await openTestStore();
  await insertChanges(store, changes);
  return store;
}

test.each([
  ['=1+1', '=1+1'],
  ['<b>', '<b>x</b>'],
  ['o’neil', "O'Neil"],
  ['50%', '50%'],
  ['_', 'a_b'],
  ['*', 'a*b?'],
  ['[draft] ^', '[draft] ^'],
  ['⛽', '⛽️ Tankstelle München'],
  [' MÜNCHEN  tank', '⛽️ Tankstelle München'],
])('searching for %j finds only %j', async (noteSearch, expectedNote) => {
  const store = await openStoreWith(NOTES.map((note) => buildExpense(100, { note })));
  const { transactions } = await readLedgerPage(store.db, { noteSearch });
  expect(transactions.map((transaction) => transaction.note)).toEqual([expectedNote]);
});

test('paging returns every transaction once when they share a date', async () => {
  const changes = Array.from({ length: 95 }, () => buildIncome(100, { date: NOW.toISOString() }));
  const store = await openStoreWith(changes);
  const ids: string[] = [];
  let page: LedgerPage | undefined;
  do {
    page = await readLedgerPage(store.db, {}, page?.transactions.at(-1));
    ids.push(...page.transactions.map((transaction) => transaction.id));
  } while (page.hasMore);
  expect(ids.sort()).toEqual(changes.map((change) => change.record.id).sort());
});

test("a day's net includes its rows on later pages", async () => {
  const store = await openStoreWith(Array.from({ length: 95 }, () => buildIncome(100, { date: NOW.toISOString() })));
  expect((await readLedgerPage(store.db, {})).netByDay).toEqual({ '2027-03-14': 9500 });
});

test('a night shift counts on the day it started', async () => {
  const times = {
    startAt: new Date('2027-03-12T22:00').toISOString(),
    endAt: new Date('2027-03-13T03:00').toISOString(),
  };
  const store = await openStoreWith([buildShift(times)]);
  const summaries = await Promise.all(
    [times.startAt, times.endAt].map((instant) => readHomeSummary(store.db, getPeriod('day', new Date(instant)), NOW)),
  );
  expect(summaries.map((summary) => summary.totals.durationMs)).toEqual([5 * 3_600_000, 0]);
});

test("Home's net, chart and breakdowns equal a direct sum of the period", async () => {
  const dateArbitrary = fc.integer({ min: -400, max: 30 }).map((hours) => new Date(NOW.getTime() + hours * 3_600_000));
  const entryArbitrary = fc.record({
    date: dateArbitrary,
    signedMinor: fc.integer({ min: -1e10, max: 1e10 }).filter((amount) => amount !== 0),
  });
  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 5, maxLength: 25 }),
      fc.constantFrom(...PERIOD_KINDS),
      async (entries, kind) => {
        const store = await openStoreWith(
          entries.map(({ date, signedMinor }) =>
            (signedMinor > 0 ? buildIncome : buildExpense)(Math.abs(signedMinor), { date: date.toISOString() }),
          ),
        );
        const period = getPeriod(kind, NOW);
        const expectedNet = sumValues(
          entries.filter(({ date }) => date >= period.start && date < period.end).map((entry) => entry.signedMinor),
        );

        const { totals, buckets, incomeByPlatform, expenseByCategory } = await readHomeSummary(store.db, period, NOW);
        expect(totals.netMinor).toBe(expectedNet);
        expect(sumValues(buckets.map((bucket) => bucket.netMinor))).toBe(expectedNet);
        expect(
          sumValues([
            ...incomeByPlatform.map((entry) => entry.amountMinor),
            ...expenseByCategory.map((entry) => -entry.amountMinor),
          ]),
        ).toBe(expectedNet);
      },
    ),
    { numRuns: 30 },
  );
});

test('Home separates the net of shifts without a distance', async () => {
  const date = NOW.toISOString();
  const measured = buildShift({ startAt: date, endAt: date, manualDistance: 10 });
  const unmeasured = buildShift({ startAt: date, endAt: date });
  const store = await openStoreWith([
    measured,
    unmeasured,
    buildIncome(2000, { date, shiftId: measured.record.id }),
    buildIncome(20_000, { date, shiftId: unmeasured.record.id }),
  ]);
  expect((await readHomeSummary(store.db, getPeriod('day', NOW), NOW)).unmeasuredNetMinor).toBe(20_000);
});

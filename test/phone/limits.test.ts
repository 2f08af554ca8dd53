import { randomUUID } from 'node:crypto';

import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import { expect, test } from 'vitest';

import { listLimitStatuses } from '@/db/limits';
import { listLimitBaselines, listLimitImpacts } from '@/features/limits/data/limit-impact';
import { readLimitDetails } from '@/features/limits/data/limit-queries';

import { buildExpense, FUEL_ID } from '../support/builders';
import { buildBudget } from '../support/planning-builders';
import { insertChanges, openTestStore } from '../support/test-phone';

const FOOD_ID = getDefaultCategoryId('food');
const NOW = new Date('2027-03-10T12:00');
const toInstant = (localTime: string) => new Date(localTime).toISOString();

const createdAt = toInstant('2027-02-24T12:00');
const weeklyFuel = buildBudget({ period: 'week', categoryId: FUEL_ID, limitMinor: 5000, createdAt });
const monthlyTotal = buildBudget({ createdAt, previousLimits: [{ replacedOn: '2027-03-01', limitMinor: 7000 }] });
const mondayFuel = buildExpense(3000, { date: toInstant('2027-03-08T00:00') });

async function openStoreWithLimits() {
  const store = await openTestStore();
  await insertChanges(store, [
    weeklyFuel,
    monthlyTotal,
    mondayFuel,
    buildExpense(1000, { date: toInstant('2027-03-07T23:59') }),
    buildExpense(500, { date: toInstant('2027-03-09T12:00'), categoryId: FOOD_ID }),
  ]);
  return store;
}

async function listRemainders(transactionId: string, amountMinor: number, categoryId: string, date = NOW) {
  const baselines = await listLimitBaselines((await openStoreWithLimits()).db, transactionId, date, NOW);
  return listLimitImpacts(baselines, categoryId, amountMinor).map(({ remainingMinor }) => remainingMinor);
}

test('each limit sums its own category and period', async () => {
  const limits = await listLimitStatuses((await openStoreWithLimits()).db, NOW);
  expect(limits).toMatchObject([
    { budget: weeklyFuel.record, spentMinor: 3000 },
    { budget: monthlyTotal.record, spentMinor: 4500 },
  ]);
});

test('the details hold a total for each day of the period', async () => {
  const details = await readLimitDetails((await openStoreWithLimits()).db, weeklyFuel.record.id, NOW);
  expect(details?.dailyMinor).toEqual([3000, 0, 0, 0, 0, 0, 0]);
});

test('earlier periods carry the limit that held then', async () => {
  const details = await readLimitDetails((await openStoreWithLimits()).db, monthlyTotal.record.id, NOW);
  expect(details?.earlierPeriods).toMatchObject([{ spentMinor: 0, limitMinor: 7000 }]);
});

test('a new expense counts against every limit that covers its category', async () => {
  expect(await listRemainders(randomUUID(), 2500, FUEL_ID)).toEqual([-500, 3000]);
});

test('an edited expense is not counted twice', async () => {
  expect(await listRemainders(mondayFuel.record.id, 3500, FUEL_ID)).toEqual([1500, 5000]);
});

test('an expense moved to another category leaves its old limit', async () => {
  expect(await listRemainders(mondayFuel.record.id, 3000, FOOD_ID)).toEqual([5500]);
});

test('a backdated expense counts against the limit that held then', async () => {
  expect(await listRemainders(mondayFuel.record.id, 3000, FOOD_ID, new Date('2027-02-25T12:00'))).toEqual([4000]);
});

test('an expense dated before a limit existed does not touch it', async () => {
  expect(await listRemainders(randomUUID(), 3000, FUEL_ID, new Date('2027-01-25T12:00'))).toEqual([]);
});

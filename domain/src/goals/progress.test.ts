import { expect, test } from 'vitest';

import { type SavingsGoal, savingsGoalSchema } from '../records/planning';
import { getGoalProgress, getLowestBalance } from './progress';

// Ten weeks to save 1,000.00.
const GOAL = savingsGoalSchema.parse({
  id: '00000000-0000-4000-8000-000000000001',
  createdAt: '2027-03-01T17:00:00Z',
  updatedAt: '2027-03-01T17:00:00Z',
  name: 'New tyres',
  targetMinor: 100_000,
  dueDate: '2027-05-10',
});

function getProgress(date: string, savedMinor: number, fields: Partial<SavingsGoal> = {}, openingMinor = 0) {
  return getGoalProgress({ ...GOAL, ...fields }, { savedMinor, openingMinor }, new Date(`${date}T13:00`));
}

test.each([
  [99_999, 'active', 99],
  [100_000, 'reached', 100],
  [120_000, 'reached', 120],
  [-500, 'active', 0],
])('%i of 100000 is %s at %i percent', (savedMinor, status, percent) => {
  expect(getProgress('2027-03-08', savedMinor)).toMatchObject({ status, percent });
});

test('an archived goal stays archived at its target', () => {
  expect(getProgress('2027-03-08', 100_000, { status: 'archived' }).status).toBe('archived');
});

test.each([
  ['2027-03-01', 0, 'onTrack'],
  ['2027-03-07', 0, 'onTrack'],
  ['2027-03-08', 9999, 'behind'],
  ['2027-03-08', 10_000, 'onTrack'],
  ['2027-03-08', 10_001, 'ahead'],
  ['2027-05-10', 99_999, 'behind'],
  ['2027-05-11', 99_999, 'pastDue'],
])('on %s with %i saved the pace is %s', (date, savedMinor, pace) => {
  expect(getProgress(date, savedMinor).schedule?.pace).toBe(pace);
});

test('an opening balance does not count as being ahead', () => {
  expect(getProgress('2027-03-15', 50_000, {}, 50_000).schedule).toMatchObject({ pace: 'behind', leadMinor: -10_000 });
});

test.each([
  ['2027-03-01', 10_000],
  ['2027-04-19', 33_334],
  ['2027-05-02', 50_000],
  ['2027-05-10', 100_000],
])('on %s the amount per week is %i', (date, perWeekMinor) => {
  expect(getProgress(date, 0).schedule?.perWeekMinor).toBe(perWeekMinor);
});

test('a reached goal is not past due', () => {
  expect(getProgress('2027-06-01', 100_000).schedule).toBeNull();
});

test('a goal shorter than a week is behind when nothing is saved on its due date', () => {
  expect(getProgress('2027-03-07', 0, { dueDate: '2027-03-07' }).schedule?.pace).toBe('behind');
});

test.each([
  ['2027-03-02T09:00', 0],
  ['2027-03-01T09:00', 0],
  ['2027-01-05T09:00', -400],
])('after 500 added on 1 March, withdrawing 400 on %s gives a lowest balance of %i', (date, expected) => {
  expect(
    getLowestBalance([
      { amountMinor: 500, date: '2027-03-01T12:00' },
      { amountMinor: -400, date },
    ]),
  ).toBe(expected);
});

test('a goal that was given its due date today is on track', () => {
  expect(getProgress('2027-04-12', 0, { paceStartAt: '2027-04-12T15:00:00.000Z' }).schedule?.pace).toBe('onTrack');
});

import { describe, expect, test } from 'vitest';

import { type Budget, budgetSchema } from '../records/planning';
import { getPeriod } from '../time/periods';
import { parseAlertPercent } from './alert-percent';
import { getLimitForPeriod, getPreviousLimitsAfterEdit } from './history';
import { computeAlertMinor, getLimitStatus, getLimitUsage } from './status';

const CREATED_AT = '2027-01-15T12:00:00Z';
const BUDGET = budgetSchema.parse({
  id: '00000000-0000-4000-8000-000000000001',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  period: 'month',
  limitMinor: 10_000,
});

describe('limit status', () => {
  test.each([
    [7999, 'within', 79],
    [8000, 'near', 80],
    [9999, 'near', 99],
    [10_000, 'reached', 100],
    [10_001, 'over', 100],
  ])('%i of 10000 is %s at %i percent', (spentMinor, state, percent) => {
    expect(getLimitUsage(BUDGET, spentMinor)).toMatchObject({ state, percent });
  });

  test('the alert amount is the smallest total that alerts, at every percentage', () => {
    for (let alertAtPct = 1; alertAtPct <= 100; alertAtPct += 1) {
      const limit = { limitMinor: 3333, alertAtPct };
      const alertMinor = computeAlertMinor(limit.limitMinor, alertAtPct);
      expect(getLimitUsage(limit, alertMinor - 1).state).toBe('within');
      expect(getLimitUsage(limit, alertMinor).state).not.toBe('within');
    }
  });

  test('the amount per day counts today and rounds down', () => {
    const status = getLimitStatus(BUDGET, 8000, new Date('2027-03-29T23:59'));
    expect(status).toMatchObject({ daysLeft: 3, remainingPerDayMinor: 666 });
  });

  test('nothing is left per day over the limit', () => {
    expect(getLimitStatus(BUDGET, 12_000, new Date('2027-03-10T12:00')).remainingPerDayMinor).toBe(0);
  });

  test.each([
    ['month', '2027-03-06T23:59', null],
    ['month', '2027-03-07T00:00', 9300],
    ['week', '2027-03-09T12:00', null],
    ['week', '2027-03-10T12:00', 4900],
    ['week', '2027-03-14T23:59', 2100],
  ] as const)('a %s with 2100 spent by %s projects %s', (period, now, expected) => {
    expect(getLimitStatus({ ...BUDGET, period }, 2100, new Date(now)).projectedMinor).toBe(expected);
  });
});

describe('limit history', () => {
  function editBudget(budget: Budget, fields: Partial<Budget>, date: string) {
    const edited = { ...budget, ...fields };
    return { ...edited, previousLimits: getPreviousLimitsAfterEdit(budget, edited, new Date(`${date}T12:00`)) };
  }

  /** December 2026 to April 2027, seen from April. */
  function listMonthlyLimits(budget: Budget) {
    const months = [-1, 0, 1, 2, 3].map((monthIndex) => getPeriod('month', new Date(2027, monthIndex)));
    return months.map((month) => getLimitForPeriod(budget, month, new Date('2027-04-20T12:00')));
  }

  test('past periods keep their old limit after it is raised', () => {
    const raised = editBudget(BUDGET, { limitMinor: 20_000 }, '2027-03-10');
    const raisedAgain = editBudget(raised, { limitMinor: 30_000 }, '2027-04-01');
    expect(listMonthlyLimits(raisedAgain)).toEqual([null, 10_000, 10_000, 20_000, 30_000]);
  });

  test('the last of several edits in a period applies to it', () => {
    const mistyped = editBudget(BUDGET, { limitMinor: 200_000 }, '2027-03-10');
    const corrected = editBudget(mistyped, { limitMinor: 20_000 }, '2027-03-11');
    expect(listMonthlyLimits(corrected)).toEqual([null, 10_000, 10_000, 20_000, 20_000]);
  });

  test('a weekly amount does not apply to the months before a change to monthly', () => {
    const monthly = editBudget({ ...BUDGET, period: 'week' }, { period: 'month', limitMinor: 40_000 }, '2027-03-10');
    expect(listMonthlyLimits(monthly)).toEqual([null, null, null, 40_000, 40_000]);
  });
});

describe('parseAlertPercent', () => {
  test.each(['80', ' 80 ', '80%', '80 %', '%80', '80.0', '٨٠'])('reads %j as 80', (text) => {
    expect(parseAlertPercent(text)).toBe(80);
  });

  test.each(['', '0', '101', '-5', '0.8', '80.5', '1e1', 'abc'])('refuses %j', (text) => {
    expect(parseAlertPercent(text)).toBeNull();
  });
});

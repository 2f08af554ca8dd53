import { expect, test } from 'vitest';

import { findLikelyDuplicate } from './duplicates';

function createExpense(localTime: string, amountMinor = 4567) {
  return { type: 'expense' as const, amountMinor, date: new Date(localTime).toISOString() };
}

const SCANNED = createExpense('2026-06-10T23:55');

test.each([
  ['earlier on the same day', createExpense('2026-06-10T00:00')],
  ['just after midnight', createExpense('2026-06-11T00:05')],
])('the same amount %s is a likely duplicate', (_name, candidate) => {
  expect(findLikelyDuplicate(SCANNED, [candidate])).toBe(candidate);
});

test.each([
  ['the same amount a day earlier', createExpense('2026-06-09T23:55')],
  ['the same amount the next morning', createExpense('2026-06-11T08:00')],
  ['another amount', createExpense('2026-06-10T23:55', 4667)],
  ['nearly the same amount two hours earlier', createExpense('2026-06-10T21:55', 4568)],
  ['income of the same amount', { ...SCANNED, type: 'income' as const }],
])('%s is not a duplicate', (_name, candidate) => {
  expect(findLikelyDuplicate(SCANNED, [candidate])).toBeNull();
});

test('the nearest of several matches is chosen', () => {
  const nearest = createExpense('2026-06-10T23:50');
  const candidates = [createExpense('2026-06-10T08:00'), nearest, createExpense('2026-06-11T01:00')];
  expect(findLikelyDuplicate(SCANNED, candidates)).toBe(nearest);
});

test('an amount that differs in its last digit within the hour is a likely duplicate', () => {
  const candidate = createExpense('2026-06-10T23:46', 4563);
  expect(findLikelyDuplicate(SCANNED, [candidate])).toBe(candidate);
});

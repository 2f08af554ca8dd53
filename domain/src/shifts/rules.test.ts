import { expect, test } from 'vitest';

import {
  deriveStartReading,
  getDefaultShiftEnd,
  getEnteredDistance,
  getShiftIncomeDate,
  isLongDistance,
  isLongShift,
} from './rules';

const startAt = '2027-03-08T03:00:00.000Z'; // 22:00 on March 7 in New York.

test('subtracts readings without floating-point residue', () => {
  expect(getEnteredDistance({ startOdometer: 10_000.1, endOdometer: 10_085.4, manualDistance: null })).toBe(85.3);
});

test.each([
  [11_000, false],
  [11_000.1, true],
])('from 10,000 to %d is a long distance: %s', (endOdometer, expected) => {
  expect(isLongDistance({ startOdometer: 10_000, endOdometer, manualDistance: null })).toBe(expected);
});

test.each([
  ['2027-03-08T19:00:00Z', false],
  ['2027-03-08T19:00:01Z', true],
])('at %s the open shift is over 16 hours long: %s', (now, expected) => {
  expect(isLongShift({ startAt, endAt: null }, new Date(now))).toBe(expected);
});

test.each([
  ['an open shift is dated now', null, '2027-03-09T12:00:00.000Z'],
  ['a shift within one day is dated at its end', '2027-03-08T04:30:00.000Z', '2027-03-08T04:30:00.000Z'],
  ['a shift past midnight is dated at its start', '2027-03-08T09:00:00.000Z', startAt],
])('income for %s', (_name, endAt, expectedDate) => {
  expect(getShiftIncomeDate({ startAt, endAt }, new Date('2027-03-09T12:00:00Z'))).toBe(expectedDate);
});

test('the default end never precedes the start', () => {
  expect(getDefaultShiftEnd({ startAt }, new Date('2026-01-01')).toISOString()).toBe(startAt);
});

test.each([
  [10_000.1, 19_800, 'mi', 9987.8],
  [500, 9040, 'km', 491],
  [3, 9000, 'km', 0],
] as const)('a reading of %d after %i m in %s started at %d', (reading, distanceM, unit, expectedReading) => {
  expect(deriveStartReading(reading, distanceM, unit)).toBe(expectedReading);
});

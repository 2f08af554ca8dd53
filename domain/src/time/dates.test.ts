import { expect, test, vi } from 'vitest';

import { combineDateAndTime, formatCalendarDate, isTooFarInFuture, parseCalendarDate } from './dates';

test('23:30 stays 23:30 on a date across a daylight-saving change', () => {
  const combined = combineDateAndTime(new Date('2027-03-15T08:00'), new Date('2027-03-10T23:30'));
  expect(combined).toEqual(new Date('2027-03-15T23:30:00-04:00'));
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])('a calendar date is unchanged in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatCalendarDate(parseCalendarDate('2027-01-10'))).toBe('2027-01-10');
});

test.each([
  ['2027-01-10T12:00:00Z', false],
  ['2027-01-10T12:00:01Z', true],
])('%s is too far ahead of 9 January at noon: %s', (instant, expected) => {
  expect(isTooFarInFuture(new Date(instant), new Date('2027-01-09T12:00:00Z'))).toBe(expected);
});

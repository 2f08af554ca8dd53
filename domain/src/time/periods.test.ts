import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { formatCalendarDate } from './dates';
import { getPeriod, getTimeRange, isInPeriod, offsetPeriod, PERIOD_KINDS, splitPeriod } from './periods';

// Santiago and Havana change their offset at midnight, and Lord Howe by half an hour.
const TIME_ZONES = ['America/New_York', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
const dateArbitrary = fc.date({ min: new Date('2020-01-01'), max: new Date('2032-01-01'), noInvalidDate: true });

test.each([
  ['Asia/Hong_Kong', '2027-02-01T07:30:00+08:00', '2027-02-01', '2027-02-01'],
  ['America/Chicago', '2027-01-31T23:30:00-06:00', '2027-01-31', '2027-01-01'],
])('in %s, %s belongs to its local day and month', (timeZone, instant, expectedDay, expectedMonth) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatCalendarDate(getPeriod('day', new Date(instant)).start)).toBe(expectedDay);
  expect(formatCalendarDate(getPeriod('month', new Date(instant)).start)).toBe(expectedMonth);
});

test('Sunday 23:59 and Monday 00:00 are in different weeks', () => {
  expect(formatCalendarDate(getPeriod('week', new Date('2027-01-10T23:59')).start)).toBe('2027-01-04');
  expect(formatCalendarDate(getPeriod('week', new Date('2027-01-11T00:00')).start)).toBe('2027-01-11');
});

test('the day that daylight saving starts lasts 23 hours', () => {
  expect(getTimeRange(getPeriod('day', new Date('2027-03-14T12:00')))).toEqual({
    startAt: '2027-03-14T05:00:00.000Z',
    endAt: '2027-03-15T04:00:00.000Z',
  });
});

test.each(TIME_ZONES)('in %s, a period contains its date and ends where the next begins', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  fc.assert(
    fc.property(fc.constantFrom(...PERIOD_KINDS), dateArbitrary, (kind, date) => {
      const period = getPeriod(kind, date);
      expect(isInPeriod(date, period)).toBe(true);
      expect(offsetPeriod(period, 1).start).toEqual(period.end);
    }),
  );
});

test.each(TIME_ZONES)('in %s, a year splits into 365 distinct days', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const days = splitPeriod(getPeriod('year', new Date('2027-06-01')), 'day').map((day) =>
    formatCalendarDate(day.start),
  );
  expect([days.length, new Set(days).size]).toEqual([365, 365]);
});

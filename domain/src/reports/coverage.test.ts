import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getPeriod, PERIOD_KINDS } from '../time/periods';
import { findReportPeriod, getReportDates } from './coverage';

test('getReportDates ends on the last day of the period', () => {
  expect(getReportDates(getPeriod('month', new Date(2024, 1, 10)))).toEqual({
    periodStart: '2024-02-01',
    periodEnd: '2024-02-29',
  });
});

test('findReportPeriod inverts getReportDates', () => {
  const dateArbitrary = fc.date({ min: new Date(2000, 0), max: new Date(2050, 0), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...PERIOD_KINDS), dateArbitrary, (kind, date) => {
      const period = getPeriod(kind, date);
      expect(findReportPeriod(getReportDates(period))).toEqual(period);
    }),
  );
});

test('findReportPeriod returns null for dates that are not a calendar period', () => {
  expect(findReportPeriod({ periodStart: '2024-02-03', periodEnd: '2024-02-29' })).toBeNull();
});

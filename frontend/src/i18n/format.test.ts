import { getPeriod } from '@roadtally/domain/time/periods';
import { expect, test } from 'vitest';

import { createFormat } from './format';

const usFormat = createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' });

test.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['en-US', 'JPY', '¥'],
  ['pt-BR', 'BRL', 'R$'],
])('the symbol in %s for %s is %s', (locale, currency, expected) => {
  expect(createFormat(locale, { currency, distanceUnit: 'km' }).currencySymbol).toBe(expected);
});

test("a distance uses the account's unit and the locale's separators", () => {
  expect(createFormat('de-DE', { currency: 'EUR', distanceUnit: 'km' }).formatDistance(1_234_500)).toBe('1.234,5 km');
});

test('an unknown distance is a dash', () => {
  expect(usFormat.formatDistance(null)).toBe('–');
});

test('an instant is shown on its local day', () => {
  expect(usFormat.formatDate('2027-02-01T04:30:00Z')).toBe('Jan 31, 2027');
});

test.each([
  ['2027-01-06', 'This week'],
  ['2026-12-30', 'Last week'],
  ['2026-12-23', 'Dec 21 – Dec 27, 2026'],
])('the week of %s is named %j', (date, expected) => {
  expect(usFormat.formatPeriodName(getPeriod('week', new Date(date)), new Date('2027-01-09T12:00'))).toBe(expected);
});

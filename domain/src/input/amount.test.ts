import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createMoneyFormatter } from '../money/format';
import { MAX_AMOUNT_MINOR } from '../records/fields';
import { formatAmountInput, parseAmount } from './amount';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ja-JP'];
const US_DOLLARS = { currency: 'USD', locale: 'en-US' };
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const contextArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'IDR', 'INR', 'BRL'),
  locale: fc.constantFrom(...LOCALES),
});

describe.each(LOCALES)('in %s', (locale) => {
  test.each([
    ['19.99', 1999],
    ['19,99', 1999],
    [' $19.99 ', 1999],
    ['19,99 €', 1999],
    ['١٩٫٩٩', 1999],
    ['１９．９９', 1999],
    ['usd 19.99', 1999],
    ['12', 1200],
    ['12.', 1200],
    ['12.5', 1250],
    ['.5', 50],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56', 123_456],
    ["1'234.56", 123_456],
    ['1,23,456.00', 12_345_600],
  ])('parses %j as %i minor units', (text, expected) => {
    expect(parseAmount(text, { currency: 'USD', locale })).toEqual({ ok: true, value: expected });
  });
});

test.each([
  ['1,234', 'en-US', 'USD', 123_400],
  ['1.234', 'de-DE', 'EUR', 123_400],
  ['500,000', 'ko-KR', 'KRW', 500_000],
  ['1.250', 'en-KW', 'KWD', 1250],
  ['Rp 25.000.000', 'id-ID', 'IDR', 2_500_000_000],
])('parses %j in %s with %s as %i minor units', (text, locale, currency, expected) => {
  expect(parseAmount(text, { currency, locale })).toEqual({ ok: true, value: expected });
});

test.each([
  ['1.234', 'tooManyDecimals'],
  ['0', 'zero'],
  ['-5', 'negative'],
  ['abc', 'notNumber'],
  ['1e5', 'notNumber'],
  ['5k', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['12 50', 'notNumber'],
  ['', 'required'],
  ['9'.repeat(20), 'tooLarge'],
])('rejects %j as %s', (text, error) => {
  expect(parseAmount(text, US_DOLLARS)).toEqual({ ok: false, error });
});

test('does not guess when a foreign separator could mark three decimals or thousands', () => {
  expect(parseAmount('1,250', { currency: 'KWD', locale: 'en-US' })).toEqual({
    ok: false,
    error: 'ambiguousSeparator',
  });
});

test('rejects decimals in a currency that has none', () => {
  expect(parseAmount('12.5', { currency: 'JPY', locale: 'ja-JP' })).toEqual({ ok: false, error: 'tooManyDecimals' });
});

test('formats a zero-decimal currency without decimals', () => {
  expect(createMoneyFormatter('KRW', 'en-US')(500_000)).toBe('₩500,000');
});

test('parses its own editable text back to the same amount', () => {
  fc.assert(
    fc.property(amountArbitrary, contextArbitrary, (value, context) => {
      expect(parseAmount(formatAmountInput(value, context), context)).toEqual({ ok: true, value });
    }),
  );
});

test('parses a displayed amount back to the same amount', () => {
  fc.assert(
    fc.property(amountArbitrary, contextArbitrary, (value, context) => {
      expect(parseAmount(createMoneyFormatter(context.currency, context.locale)(value), context)).toEqual({
        ok: true,
        value,
      });
    }),
    { numRuns: 500 },
  );
});

test('returns an error or a valid amount for arbitrary text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.stringMatching(/^[\d.,' $-]{0,80}$/),
  );
  fc.assert(
    fc.property(textArbitrary, contextArbitrary, (text, context) => {
      const result = parseAmount(text, context);
      expect(
        !result.ok || (Number.isInteger(result.value) && result.value > 0 && result.value <= MAX_AMOUNT_MINOR),
      ).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

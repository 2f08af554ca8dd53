import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_ODOMETER } from '../records/fields';
import { formatReadingInput, parseReading } from './reading';

test.each([
  ['10,085', 'en-US', 10_085],
  ['10 085', 'en-US', 10_085],
  ['10085 mi', 'en-US', 10_085],
  ['010085KM', 'en-US', 10_085],
  ['10.085', 'de-DE', 10_085],
  ['10085.4', 'de-DE', 10_085.4],
  ['10085,4', 'en-US', 10_085.4],
  ['0', 'en-US', 0],
])('parses %j in %s as %d', (text, locale, expected) => {
  expect(parseReading(text, locale)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'required'],
  ['-4', 'negative'],
  ['ten', 'notNumber'],
  ['10.085', 'tooManyDecimals'],
  ['99999999', 'tooLarge'],
])('rejects %j as %s', (text, error) => {
  expect(parseReading(text, 'en-US')).toEqual({ ok: false, error });
});

test('parses its own editable text back to the same reading', () => {
  fc.assert(
    fc.property(fc.nat(MAX_ODOMETER * 10), fc.constantFrom('en-US', 'de-DE'), (tenths, locale) => {
      expect(parseReading(formatReadingInput(tenths / 10, locale), locale)).toEqual({ ok: true, value: tenths / 10 });
    }),
  );
});

test('returns an error or a valid reading for arbitrary text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.stringMatching(/^[\d., kmi]{0,80}$/),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseReading(text, 'en-US');
      expect(!result.ok || (result.value >= 0 && result.value <= MAX_ODOMETER)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

import { groupRows } from '@roadtally/backend/extraction/ocr/rows';
import { parseOdometer } from '@roadtally/backend/extraction/parsers/odometer';
import { parsePump } from '@roadtally/backend/extraction/parsers/pump';
import { parseReceipt } from '@roadtally/backend/extraction/parsers/receipt';
import { parseStatement } from '@roadtally/backend/extraction/parsers/statement';
import type { ReadingHints } from '@roadtally/backend/extraction/photo-reader';
import type { TextRow } from '@roadtally/backend/extraction/text';
import { extractedFieldsSchema } from '@roadtally/domain/scan/extraction';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildHints, buildRows, buildSpan } from './text-builders';

const PARSERS = {
  receipt: parseReceipt,
  statement: parseStatement,
  pump: (rows: TextRow[], hints: ReadingHints) =>
    parsePump(
      rows.flatMap((row) => row.spans),
      hints,
    ),
  odometer: (rows: TextRow[], hints: ReadingHints) =>
    parseOdometer(
      rows.flatMap((row) => row.spans),
      hints,
    ),
};

const tokenArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    'Total ',
    'Subtotal ',
    'Tax ',
    'Cash ',
    'Change ',
    'Total earnings ',
    'Gallons ',
    ' Feb ',
    'Week of ',
    '|',
    '|^',
    '  ',
    ' - ',
    '$',
  ),
  fc.stringMatching(/^\d{1,14}[.,: ]\d{1,3} $/),
  fc.stringMatching(/^\d{1,2}[/.-]\d{1,2}[/.-]\d{1,4} $/),
);
const hintsArbitrary = fc.record({
  locale: fc.constantFrom('en-US', 'fr-CA', 'de-DE', 'ja-JP', 'ar-EG', 'und'),
  today: fc.constantFrom('2026-05-20', '2028-02-29', '2027-01-01'),
  currency: fc.constantFrom('USD', 'JPY', 'KWD', undefined),
  lastOdometer: fc.option(fc.nat(9_999_999), { nil: undefined }),
});

describe.each(Object.entries(PARSERS))('%s parser', (_, parseRows) => {
  test('returns fields that the phone accepts for arbitrary text', () => {
    fc.assert(
      fc.property(fc.array(tokenArbitrary, { maxLength: 60, size: 'max' }), hintsArbitrary, (tokens, hints) => {
        expect(extractedFieldsSchema.safeParse(parseRows(buildRows(tokens.join('')), hints)).error).toBeUndefined();
      }),
      { numRuns: 200 },
    );
  });

  // Backtracking or a combinatorial search would exceed the test timeout.
  test.each(['1', '1 ', '1,', '1.11 ', 'a ', '1/1/26 ', 'Total 1.00 ', 'Subtotal 9.00|Rounding 0.01|Tax 1.00|'])(
    'terminates on a full page of "%s"',
    (unit) => {
      const rows = buildRows(Array(100).fill(unit.repeat(200).slice(0, 200)).join('|')).slice(0, 400);
      expect(extractedFieldsSchema.safeParse(parseRows(rows, buildHints())).success).toBe(true);
    },
  );
});

test('reads back any total as its locale formats it', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'pl-PL');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), localeArbitrary, (minor, locale) => {
      const text = (minor / 100).toLocaleString(locale, { minimumFractionDigits: 2 }).replace(/\s/g, ' ');
      expect(parseReceipt(buildRows(`Total  ${text}`), buildHints({ locale })).amountMinor?.value).toBe(minor);
    }),
  );
});

test('keeps each label and its amount in one row on a skewed page', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.15, max: 0.15, noNaN: true }), (angle) => {
      const spans = [0, 1, 2].flatMap((index) => [
        buildSpan(`amount${index}`, { centerX: 700, centerY: 24 * index + 600 * Math.tan(angle), angle }),
        buildSpan(`label${index}`, { centerX: 100, centerY: 24 * index, angle }),
      ]);
      expect(groupRows(spans).map((row) => row.text)).toEqual(['label0 amount0', 'label1 amount1', 'label2 amount2']);
    }),
  );
});

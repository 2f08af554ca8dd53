import { isConfident } from '@roadtally/backend/extraction/parsers/confidence';
import { parseOdometer } from '@roadtally/backend/extraction/parsers/odometer';
import { parsePump } from '@roadtally/backend/extraction/parsers/pump';
import { describe, expect, test } from 'vitest';

import { buildHints, buildSpan } from './text-builders';

/** Each entry is one row of the display; "|" separates several readings of that row. */
function buildSpans(rows: string[]) {
  return rows.flatMap((row, index) =>
    row.split('|').map((text) => buildSpan(text, { centerY: 70 * index, height: 60 })),
  );
}

const RECEIPT_ROWS = ['Receipt 48310', 'Subtotal', '18.00', '6.44', 'Cashier 2', 'Thank you'];

describe('pump', () => {
  test.each([
    ['decimal points', ['41.37', '12.540'], 'USD', 4137, 12.54],
    ['lost decimal points in gallons', ['4137', '12540'], 'USD', 4137, 12.54],
    ['lost decimal points in liters', ['6120', '3421'], 'EUR', 6120, 34.21],
    ['decimal commas and gaps', ['6 1,20', '34,2 1'], 'EUR', 6120, 34.21],
    ['disagreeing readings', ['47.37|41.37|41.37', '12.540'], 'USD', 4137, 12.54],
    ['a majority that the price refutes', ['41.87|41.87|41.37', '12.540', '3.299'], 'USD', 4137, 12.54],
    ['a frame read as a digit', ['41.371', '12.540'], 'USD', 4137, 12.54],
    ['the volume on top', ['12.540', '41.37'], 'USD', 4137, 12.54],
    ['a currency without decimals', ['5100', '30.00', '170'], 'JPY', 5100, 30],
  ])('reads a display with %s', (_, rows, currency, expectedMinor, expectedVolume) => {
    const { amountMinor, volume } = parsePump(buildSpans(rows), buildHints({ currency }));
    expect([amountMinor?.value, volume?.value]).toEqual([expectedMinor, expectedVolume]);
  });

  test.each([
    ['USD', ['41.37', '12.540', '3299']],
    ['GBP', ['35.73', '25.00', '142.9']],
  ])('trusts an amount in %s that equals volume times price', (currency, rows) => {
    expect(isConfident(parsePump(buildSpans(rows), buildHints({ currency })).amountMinor)).toBe(true);
  });

  test('ignores receipt wording in small print', () => {
    const smallPrint = ['Receipt', 'See cashier', 'Thank you'].map((text) => buildSpan(text, { height: 12 }));
    expect(parsePump([...buildSpans(['41.37', '12.540']), ...smallPrint], buildHints()).amountMinor?.value).toBe(4137);
  });

  test('highlights a unanimous amount that no price confirms', () => {
    const spans = buildSpans(['41.37|41.37|41.37|41.37', '12.540|12.540']);
    expect(parsePump(spans, buildHints()).amountMinor?.confidence).toBeLessThan(0.8);
  });

  test.each([
    ['a receipt', RECEIPT_ROWS],
    ['a dashboard', ['MPH', 'ODO', '48310', '1204']],
  ])('finds nothing in %s', (_, rows) => {
    expect(parsePump(buildSpans(rows), buildHints())).toEqual({});
  });
});

describe('odometer', () => {
  const parseRows = (rows: string[], lastOdometer?: number) =>
    parseOdometer(buildSpans(rows), buildHints({ lastOdometer })).odometer;

  test.each([
    ['a clock and a trip meter', ['10:42', '312.6', '48310'], 48200],
    ['a tenths drum', ['0483107'], 48200],
    ['tenths after a point', ['48310.7 km'], 48200],
    ['a thousands separator', ['48,310 mi'], 48200],
    ['gaps between digits', ['483 10'], 48200],
    ['a dial numeral joined to it', ['8048310'], 48200],
    ['no distance driven', ['48310'], 48310.4],
    ['dial numerals and no last reading', ['120140|120140|120140', 'x1000 rpm', '48310'], undefined],
  ])('finds the reading with %s', (_, rows, lastOdometer) => {
    expect(parseRows(rows, lastOdometer)?.value).toBe(48310);
  });

  test('prefers a low reading to a dial numeral in the same range', () => {
    expect(parseRows(['160', '180', '000152'], 140)?.value).toBe(152);
  });

  test('trusts agreeing readings slightly above the last one', () => {
    expect(isConfident(parseRows(['48310|48310|48310'], 48200))).toBe(true);
  });

  test.each([
    ['the readings disagree', '48310|48310|48310|48370', 48200],
    ['it is below the last one', '48310|48310|48310', 52000],
    ['it is far above the last one', '48310|48310|48310', 40000],
  ])('highlights the reading when %s', (_, row, lastOdometer) => {
    expect(parseRows([row], lastOdometer)?.confidence).toBeLessThan(0.8);
  });

  test.each([
    ['a receipt', RECEIPT_ROWS],
    ['a bare dial', ['20', '40', '6080', '100120']],
    ['a pump', ['41.37|41.37', '12.540|12.540', 'Gallons']],
  ])('finds nothing in %s', (_, rows) => {
    expect(parseRows(rows, 48200)).toBeUndefined();
  });
});

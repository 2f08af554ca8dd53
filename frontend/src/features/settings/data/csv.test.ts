import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';

import { createCsvFormat, formatDateCells, formatTextCell } from './csv';

function createFormat(locale = 'en-US', currency = 'USD') {
  return createCsvFormat({ locale, currency, distanceUnit: 'mi' });
}

function serializeAndParseCell(text: string) {
  const csv = createFormat().serialize(['Note', 'ID'], [[text, '1']]);
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1]?.[0];
}

describe('createCsvFormat', () => {
  it.each([
    ['en-US', 'Fuel,-1234.56'],
    ['de-DE', 'Fuel;"-1234,56"'],
    ['de-CH', 'Fuel;-1234.56'],
    ['ar-EG', 'Fuel,-1234.56'],
  ])('uses the separators of %s', (locale, expectedLine) => {
    const csv = createFormat(locale);
    const lines = csv.serialize(['Category', 'Amount'], [['Fuel', csv.formatAmount(-123_456)]]).split('\r\n');
    expect(lines[1]).toBe(expectedLine);
  });

  it.each([
    ['KRW', '1250'],
    ['USD', '12.50'],
    ['KWD', '1.250'],
  ])('writes 1250 minor units of %s as %s', (currency, expectedText) => {
    expect(createFormat('en-US', currency).formatAmount(1250)).toBe(expectedText);
  });

  it('starts with a byte order mark', () => {
    expect(createFormat().serialize(['Note'], [])).toBe('\uFEFFNote');
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '=1+1\nsecond line', '-1\n+1'])(
    'escapes the formula %j',
    (text) => {
      expect(serializeAndParseCell(text)).toBe(`'${text}`);
    },
  );

  it('quotes a cell that contains the delimiter of another locale', () => {
    expect(createFormat().serialize(['Note'], [['tip;=1+1']])).toContain('"tip;=1+1"');
  });

  it('preserves any text that is not a formula', () => {
    const characters = fc.constantFrom('a', 'é', '🚗', ' ', ',', ';', '"', "'", '=', '%', '<', '\n', '\r', '\t');
    fc.assert(
      fc.property(fc.string({ unit: characters }), (suffix) => {
        expect(serializeAndParseCell(`note${suffix}`)).toBe(`note${suffix}`);
      }),
    );
  });
});

describe('formatDateCells', () => {
  it.each([
    ['America/Chicago', '2027-02-01T05:30:00.000Z', ['2027-01-31', '23:30']],
    ['Asia/Hong_Kong', '2027-01-31T23:30:00.000Z', ['2027-02-01', '07:30']],
  ])('uses the local date and time in %s', (timeZone, instant, expectedCells) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDateCells(instant)).toEqual(expectedCells);
  });
});

describe('formatTextCell', () => {
  it.each(['007', '1234567890123456789', '3/4', '10:30', '$5', '15%', '-12', '1e5'])('marks %j as text', (text) => {
    expect(formatTextCell(text)).toBe(`'${text}`);
  });

  it.each(['', 'Order 007', '...'])('leaves %j unchanged', (text) => {
    expect(formatTextCell(text)).toBe(text);
  });
});

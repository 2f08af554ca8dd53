import fc from 'fast-check';
import { expect, test } from 'vitest';

import { paginateTables } from './pagination';
import type { Table } from './table';

function buildTable(rowCount: number, text = 'Uber'): Table {
  return {
    title: 'Shifts',
    columns: [{ label: 'Platforms', kind: 'wrapping', widthPercent: 30 }],
    rows: Array.from({ length: rowCount }, (_, index) => ({ cells: [`${text} ${index}`] })),
    note: 'Note',
  };
}

test('keeps every row once and in order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(120), { maxLength: 4 }), (rowCounts) => {
      const tables = rowCounts.map((rowCount) => buildTable(rowCount));
      const segments = paginateTables(tables).flat();
      expect(segments.flatMap((segment) => segment.rows)).toEqual(tables.flatMap((table) => table.rows));
    }),
  );
});

test('leaves at least four rows on each side of a page break', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 4, max: 120 }), { maxLength: 4 }), (rowCounts) => {
      const segments = paginateTables(rowCounts.map((rowCount) => buildTable(rowCount))).flat();
      return segments.every((segment) => segment.rows.length >= 4);
    }),
  );
});

test('marks every segment after the first as continued', () => {
  const segments = paginateTables([buildTable(70)]).flat();
  expect(segments.map((segment) => segment.isContinued)).toEqual([false, true, true]);
});

test('puts the note on the last segment only', () => {
  const segments = paginateTables([buildTable(70)]).flat();
  expect(segments.map((segment) => segment.note)).toEqual([undefined, undefined, 'Note']);
});

test('uses more pages when cells wrap', () => {
  const singleLinePages = paginateTables([buildTable(100)]);
  const wrappedPages = paginateTables([buildTable(100, '配'.repeat(40))]);
  expect(wrappedPages.length).toBeGreaterThan(singleLinePages.length);
});

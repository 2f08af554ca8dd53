import { estimateLineCount } from './line-count';
import { HEIGHTS_PX } from './styles';
import type { Column, Table, TableRow, TableSegment } from './table';

// WebKit's layout width between the margins; Chromium's is wider.
const CONTENT_WIDTH_PX = 675;
const CELL_PADDING_PX = 10;

const CONTENT_HEIGHT_PX = HEIGHTS_PX.page - HEIGHTS_PX.pageHeader - HEIGHTS_PX.pageFooter;
const TABLE_HEADING_HEIGHT_PX = HEIGHTS_PX.tableTitle + HEIGHTS_PX.line + HEIGHTS_PX.rowSpacing;
/** A page break leaves at least this many rows of a table on each side. */
const MIN_SEGMENT_ROW_COUNT = 4;

function estimateRowHeight({ cells }: TableRow, columns: Column[]): number {
  const lineCounts = columns.map(({ kind, widthPercent }, index) => {
    const cell = cells[index];
    if (kind !== 'wrapping' || typeof cell !== 'string') return 1;
    return estimateLineCount(cell, (CONTENT_WIDTH_PX * widthPercent) / 100 - CELL_PADDING_PX);
  });
  return Math.max(...lineCounts) * HEIGHTS_PX.line + HEIGHTS_PX.rowSpacing;
}

/** Splits `rows` into the groups that a page break must not separate. */
function groupRows(rows: TableRow[]): TableRow[][] {
  if (rows.length < 2 * MIN_SEGMENT_ROW_COUNT) return [rows];
  const middleRows = rows.slice(MIN_SEGMENT_ROW_COUNT, -MIN_SEGMENT_ROW_COUNT);
  return [rows.slice(0, MIN_SEGMENT_ROW_COUNT), ...middleRows.map((row) => [row]), rows.slice(-MIN_SEGMENT_ROW_COUNT)];
}

/**
 * Assigns the rows of `tables` to pages; the first page also holds the summary. The printer cannot
 * do this, because WebKit neither repeats a table's header nor numbers pages.
 */
export function paginateTables(tables: Table[]): TableSegment[][] {
  let page: TableSegment[] = [];
  const pages = [page];
  let freeHeight: number = CONTENT_HEIGHT_PX - HEIGHTS_PX.summary;

  for (const { title, columns, rows, note } of tables) {
    const groups = groupRows(rows);
    let segment: TableSegment | null = null;

    for (const [index, group] of groups.entries()) {
      const groupNote = index === groups.length - 1 ? note : undefined;
      const noteHeight = groupNote === undefined ? 0 : HEIGHTS_PX.tableNote;
      const groupHeight = noteHeight + group.reduce((sum, row) => sum + estimateRowHeight(row, columns), 0);

      if (groupHeight + (segment === null ? TABLE_HEADING_HEIGHT_PX : 0) > freeHeight) {
        page = [];
        pages.push(page);
        freeHeight = CONTENT_HEIGHT_PX;
        segment = null;
      }
      if (segment === null) {
        segment = { title, columns, rows: [], isContinued: index > 0 };
        page.push(segment);
        freeHeight -= TABLE_HEADING_HEIGHT_PX;
      }
      segment.rows.push(...group);
      segment.note = groupNote;
      freeHeight -= groupHeight;
    }
  }
  return pages;
}

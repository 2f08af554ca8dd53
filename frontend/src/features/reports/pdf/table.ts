import { i18n } from '@/i18n/i18n';

import { type Html, html } from './html';

export interface Column {
  label: string;
  /** Only a 'wrapping' column can take several lines; it holds the user's own text. */
  kind: 'text' | 'wrapping' | 'numeric';
  widthPercent: number;
}

export interface TableRow {
  cells: (string | Html)[];
  isTotal?: boolean;
}

export interface Table {
  title: string;
  columns: Column[];
  rows: TableRow[];
  /** Printed below the last row, or in place of the rows when there are none. */
  note?: string;
}

/** The part of a table that is on one page. */
export interface TableSegment extends Table {
  isContinued: boolean;
}

function renderRow({ cells, isTotal }: TableRow, columns: Column[]): Html {
  return html`<tr class="${isTotal ? 'total' : ''}">
    ${columns.map(({ kind }, index) => html`<td class="${kind}">${cells[index] ?? ''}</td>`)}
  </tr>`;
}

function renderHeaderCell({ label, kind, widthPercent }: Column): Html {
  return html`<th class="${kind}" style="width: ${widthPercent}%">${label}</th>`;
}

export function renderTableSegment({ title, columns, rows, note, isContinued }: TableSegment): Html {
  const table = html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(row, columns))}
    </tbody>
  </table>`;
  return html`<section>
    <h2>${isContinued ? i18n.t('reports.pdf.continued', { title }) : title}</h2>
    ${rows.length === 0 ? '' : table} ${note === undefined ? '' : html`<p class="note">${note}</p>`}
  </section>`;
}

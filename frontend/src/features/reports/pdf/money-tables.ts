import { computeNetMinor, type MoneySums } from '@roadtally/domain/totals/totals';

import type { Format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { ReportContent } from '../data/report-content';
import { html } from './html';
import type { Table, TableRow } from './table';

interface Breakdown {
  title: string;
  nameLabel: string;
  emptyNote: string;
  entries: { name: string; amountMinor: number }[];
  totalMinor: number;
}

function buildBreakdownTable({ title, nameLabel, emptyNote, entries, totalMinor }: Breakdown, format: Format): Table {
  if (entries.length === 0) return { title, columns: [], rows: [], note: emptyNote };
  const entryRows = entries.map(({ name, amountMinor }): TableRow => {
    const fraction = amountMinor / totalMinor;
    const bar = html`<div class="bar"><div style="width: ${(fraction * 100).toFixed(1)}%"></div></div>`;
    return { cells: [name, bar, format.formatPercent(fraction), format.formatMoney(amountMinor)] };
  });
  return {
    title,
    columns: [
      { label: nameLabel, kind: 'wrapping', widthPercent: 38 },
      { label: '', kind: 'text', widthPercent: 36 },
      { label: i18n.t('reports.pdf.share'), kind: 'numeric', widthPercent: 8 },
      { label: i18n.t('terms.amount'), kind: 'numeric', widthPercent: 18 },
    ],
    rows: [
      ...entryRows,
      { cells: [i18n.t('reports.pdf.total'), '', '', format.formatMoney(totalMinor)], isTotal: true },
    ],
  };
}

export function buildPlatformTable({ incomeByPlatform, totals, catalog }: ReportContent, format: Format): Table {
  const entries = incomeByPlatform.map(({ id, amountMinor }) => ({
    name: catalog.platformsById[id ?? '']?.name ?? i18n.t('terms.noPlatform'),
    amountMinor,
  }));
  return buildBreakdownTable(
    {
      title: i18n.t('reports.pdf.incomeByPlatform'),
      nameLabel: i18n.t('terms.platform'),
      emptyNote: i18n.t('reports.pdf.noIncome'),
      entries,
      totalMinor: totals.incomeMinor,
    },
    format,
  );
}

export function buildCategoryTable({ expenseByCategory, totals, catalog }: ReportContent, format: Format): Table {
  const entries = expenseByCategory.map(({ id, amountMinor }) => ({
    name: catalog.categoriesById[id ?? '']?.name ?? i18n.t('terms.noCategory'),
    amountMinor,
  }));
  return buildBreakdownTable(
    {
      title: i18n.t('reports.pdf.expensesByCategory'),
      nameLabel: i18n.t('terms.category'),
      emptyNote: i18n.t('reports.pdf.noExpenses'),
      entries,
      totalMinor: totals.expenseMinor,
    },
    format,
  );
}

export function buildMonthTable({ months, totals }: ReportContent, format: Format): Table {
  function formatSums(sums: MoneySums): string[] {
    return [sums.incomeMinor, sums.expenseMinor, computeNetMinor(sums)].map(format.formatMoney);
  }
  return {
    title: i18n.t('reports.pdf.months'),
    columns: [
      { label: i18n.t('periods.month.name'), kind: 'text', widthPercent: 34 },
      { label: i18n.t('terms.income'), kind: 'numeric', widthPercent: 22 },
      { label: i18n.t('terms.expenses'), kind: 'numeric', widthPercent: 22 },
      { label: i18n.t('terms.netProfit'), kind: 'numeric', widthPercent: 22 },
    ],
    rows: [
      ...months.map(({ month, sums }) => ({ cells: [format.formatPeriod(month), ...formatSums(sums)] })),
      { cells: [i18n.t('reports.pdf.total'), ...formatSums(totals)], isTotal: true },
    ],
  };
}

import type { ReportScope } from '@roadtally/domain/records/reports';
import { getTotalsScope } from '@roadtally/domain/reports/coverage';
import { getTimeRange, type Period, splitPeriod } from '@roadtally/domain/time/periods';
import { addMoneySums, type MoneySums } from '@roadtally/domain/totals/totals';

import { type Catalog, readCatalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import type { Store } from '@/db/store';
import { getRangeSummary, type RangeSummary, sumTransactionsByRange } from '@/db/totals';
import { hasCompletedFirstPull } from '@/sync/pull';

export interface ReportSelection {
  period: Period;
  scope: ReportScope;
}

interface MonthSums {
  month: Period;
  sums: MoneySums;
}

export interface ReportContent extends ReportSelection, RangeSummary {
  generatedAt: Date;
  catalog: Catalog;
  /** Empty unless the period is a year. */
  months: MonthSums[];
}

async function listMonthSums(db: Database, { period, scope }: ReportSelection): Promise<MonthSums[]> {
  const months = splitPeriod(period, 'month');
  const sums = await sumTransactionsByRange(db, months.map(getTimeRange), getTotalsScope(scope));
  return months.map((month, index) => ({ month, sums: sums[index] ?? addMoneySums([]) }));
}

/** Reads in one transaction, so that a save or a pull cannot commit between two of the queries. */
export function readReportContent(store: Store, selection: ReportSelection): Promise<ReportContent> {
  const { period, scope } = selection;
  return store.write(async ({ tx, now }) => {
    if (!(await hasCompletedFirstPull.read(tx))) throw new Error('A report requires a completed first pull');
    return {
      ...selection,
      ...(await getRangeSummary(tx, getTimeRange(period), now, getTotalsScope(scope))),
      generatedAt: now,
      catalog: await readCatalog(tx),
      months: period.kind === 'year' ? await listMonthSums(tx, selection) : [],
    };
  });
}

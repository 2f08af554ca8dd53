import { getLimitForPeriod, type LimitScope, listEarlierPeriods } from '@roadtally/domain/limits/history';
import { getLimitStatus, type LimitStatus } from '@roadtally/domain/limits/status';
import type { Transaction } from '@roadtally/domain/records/ledger';
import { getPeriod, getTimeRange, type Period, splitPeriod } from '@roadtally/domain/time/periods';

import type { Database } from '@/db/database';
import { findRecord } from '@/db/records';
import { sumTransactions, sumTransactionsByRange, type TransactionFilter } from '@/db/totals';
import { listTransactions } from '@/db/transactions';

const LATEST_EXPENSE_COUNT = 5;
const EARLIER_PERIOD_COUNT = 6;

interface PeriodSpending {
  period: Period;
  spentMinor: number;
}

/** `limitMinor` is the amount that applied in that period, or null when none did. */
export type EarlierPeriod = PeriodSpending & { limitMinor: number | null };

export interface LimitDetails {
  limit: LimitStatus;
  /** One total for each day of the period. */
  dailyMinor: number[];
  latestExpenses: Transaction[];
  expenseCount: number;
  /** Newest first. */
  earlierPeriods: EarlierPeriod[];
}

export function getExpenseFilter({
  categoryId,
}: Pick<LimitScope, 'categoryId'>): Pick<TransactionFilter, 'type' | 'categoryId'> {
  return categoryId === null ? { type: 'expense' } : { type: 'expense', categoryId };
}

export async function listPeriodSpending(
  db: Database,
  categoryId: string | null,
  periods: Period[],
): Promise<PeriodSpending[]> {
  const sums = await sumTransactionsByRange(db, periods.map(getTimeRange), getExpenseFilter({ categoryId }));
  return periods.map((period, index) => ({ period, spentMinor: sums[index]?.expenseMinor ?? 0 }));
}

/** Returns null when the limit is deleted. */
export async function readLimitDetails(db: Database, budgetId: string, now: Date): Promise<LimitDetails | null> {
  const budget = await findRecord(db, 'budget', budgetId);
  if (budget === null) return null;

  const period = getPeriod(budget.period, now);
  const filter = { ...getExpenseFilter(budget), range: getTimeRange(period) };
  const [sums, latestExpenses, days, earlierSpending] = await Promise.all([
    sumTransactions(db, filter),
    listTransactions(db, filter, LATEST_EXPENSE_COUNT),
    listPeriodSpending(db, budget.categoryId, splitPeriod(period, 'day')),
    listPeriodSpending(db, budget.categoryId, listEarlierPeriods(period, EARLIER_PERIOD_COUNT)),
  ]);
  return {
    limit: getLimitStatus(budget, sums.expenseMinor, now),
    dailyMinor: days.map(({ spentMinor }) => spentMinor),
    latestExpenses,
    expenseCount: sums.transactionCount,
    earlierPeriods: earlierSpending
      .map((spending) => ({ ...spending, limitMinor: getLimitForPeriod(budget, spending.period, now) }))
      .filter(({ spentMinor, limitMinor }) => spentMinor > 0 || limitMinor !== null),
  };
}

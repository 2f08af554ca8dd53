import { getLimitStatus, type LimitStatus } from '@roadtally/domain/limits/status';
import type { Budget } from '@roadtally/domain/records/planning';
import { getPeriod, getTimeRange } from '@roadtally/domain/time/periods';
import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { transactions } from './schema/ledger';
import { budgets } from './schema/planning';
import { matchTransactions } from './totals';

export const LIMIT_TOPICS: Topic[] = ['budget', 'transaction'];

export interface LimitSpending {
  budget: Budget;
  spentMinor: number;
}

/** A subquery correlated with `budgets`. */
function selectSpending(kind: Budget['period'], date: Date): SQL {
  const condition = and(
    matchTransactions({ type: 'expense', range: getTimeRange(getPeriod(kind, date)) }),
    or(isNull(budgets.categoryId), eq(transactions.categoryId, budgets.categoryId)),
  );
  return sql`(select coalesce(sum(${transactions.amountMinor}), 0) from ${transactions} where ${condition})`;
}

/** Lists every limit with the spending of its period that contains `date`, from one statement. */
export function listLimitSpending(db: Database, date: Date): Promise<LimitSpending[]> {
  const spentMinor = sql<number>`iif(${budgets.period} = 'week', ${selectSpending('week', date)}, ${selectSpending('month', date)})`;
  return db
    .select({ budget: budgets, spentMinor })
    .from(budgets)
    .where(isNull(budgets.deletedAt))
    .orderBy(budgets.createdAt, budgets.id);
}

/** Most used first. */
export async function listLimitStatuses(db: Database, now: Date): Promise<LimitStatus[]> {
  return (await listLimitSpending(db, now))
    .map(({ budget, spentMinor }) => getLimitStatus(budget, spentMinor, now))
    .sort((left, right) => right.percent - left.percent);
}

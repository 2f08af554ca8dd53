import type { GoalProgress } from '@roadtally/domain/goals/progress';
import { coversCategory } from '@roadtally/domain/limits/status';
import type { Budget } from '@roadtally/domain/records/planning';
import { getPeriod, getTimeRange, type Period } from '@roadtally/domain/time/periods';
import { addMoneySums } from '@roadtally/domain/totals/totals';
import { and, eq, gte, isNull, lt, lte, type SQL, sql } from 'drizzle-orm';

import { selectRecords } from '../../db/record-queries';
import { budgets, goalContributions, savingsGoals } from '../../db/schema/planning';
import type { DateRange } from '../query';
import { loadLedgerSummary, type SummarySource } from './ledger-summary';

export interface BudgetSpending {
  budget: Budget;
  period: Period;
  spentMinor: number;
}

export interface GoalSums extends Pick<GoalProgress, 'savedMinor' | 'openingMinor'> {
  goalId: string;
  /** Contributions minus withdrawals within the requested range. */
  addedMinor: number;
}

/** Returns the spending against each budget in its week or month that contains `date`. */
export async function loadBudgetSpending(source: SummarySource, date: Date): Promise<BudgetSpending[]> {
  const userBudgets = await selectRecords(source.db, 'budget', source.userId, isNull(budgets.deletedAt));
  const spendingByKind = (['month', 'week'] as const).map(async (kind) => {
    const period = getPeriod(kind, date);
    const selection = { range: period, platforms: null, categories: null, weekdays: null };
    const { rows } = await loadLedgerSummary(source, selection, [], 'category');
    return userBudgets
      .filter((budget) => budget.period === kind)
      .map((budget) => {
        const budgetRows = rows.filter((row) => coversCategory(budget, row.groupId));
        return { budget, period, spentMinor: addMoneySums(budgetRows).expenseMinor };
      });
  });
  return (await Promise.all(spendingByKind)).flat();
}

function sumContributions(condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${goalContributions.amountMinor}) filter (where ${condition}), 0)`.mapWith(Number);
}

export function loadGoalSums({ db, userId }: SummarySource, range: DateRange | null): Promise<GoalSums[]> {
  const { goalId, date } = goalContributions;
  const bounds = range === null ? undefined : getTimeRange(range);
  return db
    .select({
      goalId,
      savedMinor: sumContributions(),
      openingMinor: sumContributions(lte(date, sql`coalesce(${savingsGoals.paceStartAt}, ${savingsGoals.createdAt})`)),
      addedMinor: sumContributions(bounds && and(gte(date, bounds.startAt), lt(date, bounds.endAt))),
    })
    .from(goalContributions)
    .innerJoin(savingsGoals, and(eq(savingsGoals.userId, userId), eq(savingsGoals.id, goalId)))
    .where(and(eq(goalContributions.userId, userId), isNull(goalContributions.deletedAt)))
    .groupBy(goalId);
}

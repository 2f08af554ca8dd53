import { getGoalProgress, type GoalProgress } from '@roadtally/domain/goals/progress';
import { getLimitForPeriod } from '@roadtally/domain/limits/history';
import { getLimitUsage, type LimitUsage } from '@roadtally/domain/limits/status';
import type { SavingsGoal } from '@roadtally/domain/records/planning';
import { constructFrom } from 'date-fns/constructFrom';
import { transpose } from 'date-fns/transpose';

import type { QueryOf } from '../query';
import { QuestionError } from '../question-error';
import type { BudgetSpending, GoalSums } from '../summary/planning-summary';

export type LimitResult = BudgetSpending & LimitUsage;
export type GoalResult = GoalProgress & Pick<GoalSums, 'addedMinor'>;

/**
 * Returns the limits on the named categories; only those of `query.kind` if there are any. The most used comes
 * first, after the overall limit when `query.isOverallFirst` is set.
 */
export function computeLimits(query: QueryOf<'limits'>, spending: BudgetSpending[], today: Date): LimitResult[] {
  const getPriority = ({ budget }: BudgetSpending): number =>
    Number(query.isOverallFirst && budget.categoryId === null);
  const namedSpending = spending.filter(
    ({ budget }) => query.categories?.ids.includes(budget.categoryId ?? '') ?? true,
  );
  const results = namedSpending
    .flatMap((item) => {
      const limitMinor = getLimitForPeriod(item.budget, item.period, today);
      return limitMinor === null ? [] : { ...item, ...getLimitUsage({ ...item.budget, limitMinor }, item.spentMinor) };
    })
    .sort((left, right) => getPriority(right) - getPriority(left) || right.percent - left.percent);
  const resultsOfKind = results.filter(({ period }) => period.kind === query.kind);
  if (resultsOfKind.length > 0) return resultsOfKind;
  if (query.date >= today) return results;

  // A past month has no single figure for a weekly limit.
  const otherLimit = namedSpending.find(({ period }) => period.kind !== query.kind);
  if (otherLimit !== undefined) throw new QuestionError('otherLimitPeriod', otherLimit.period.kind);
  return [];
}

/** Returns the named goals, or all that are not archived, furthest along first. */
export function computeGoals(
  query: QueryOf<'goals'>,
  goals: SavingsGoal[],
  sums: GoalSums[],
  today: Date,
): GoalResult[] {
  // getGoalProgress() counts days in the process's time zone, so it receives the user's wall-clock times.
  const getWallClockTime = (instant: Date | string): Date => transpose(constructFrom(today, new Date(instant)), Date);
  return goals
    .filter((goal) => query.goals?.ids.includes(goal.id) ?? (query.range !== null || goal.status !== 'archived'))
    .map((goal) => {
      const goalSums = sums.find(({ goalId }) => goalId === goal.id) ?? {
        savedMinor: 0,
        openingMinor: 0,
        addedMinor: 0,
      };
      const localGoal = { ...goal, createdAt: getWallClockTime(goal.createdAt).toISOString() };
      return { ...getGoalProgress(localGoal, goalSums, getWallClockTime(today)), addedMinor: goalSums.addedMinor };
    })
    .sort((left, right) => right.percent - left.percent);
}

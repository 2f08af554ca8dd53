import { getGoalProgress, type GoalProgress } from '@roadtally/domain/goals/progress';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { goalContributions, savingsGoals } from './schema/planning';

export const GOAL_TOPICS: Topic[] = ['savingsGoal', 'goalContribution'];

/** Lists every goal in creation order, archived ones included, from one statement. */
export async function listGoalProgress(db: Database, now: Date): Promise<GoalProgress[]> {
  const { amountMinor, date, goalId, deletedAt } = goalContributions;
  const paceStartAt = sql`coalesce(${savingsGoals.paceStartAt}, ${savingsGoals.createdAt})`;
  const rows = await db
    .select({
      goal: savingsGoals,
      savedMinor: sql<number>`coalesce(sum(${amountMinor}), 0)`,
      openingMinor: sql<number>`coalesce(sum(${amountMinor}) filter (where ${date} <= ${paceStartAt}), 0)`,
    })
    .from(savingsGoals)
    .leftJoin(goalContributions, and(eq(goalId, savingsGoals.id), isNull(deletedAt)))
    .where(isNull(savingsGoals.deletedAt))
    .groupBy(savingsGoals.id)
    .orderBy(savingsGoals.createdAt, savingsGoals.id);
  return rows.map(({ goal, ...balance }) => getGoalProgress(goal, balance, now));
}

/** Returns null when the goal is missing or deleted. */
export async function findGoalProgress(db: Database, goalId: string, now: Date): Promise<GoalProgress | null> {
  return (await listGoalProgress(db, now)).find(({ goal }) => goal.id === goalId) ?? null;
}

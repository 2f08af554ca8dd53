import type { GoalProgress } from '@roadtally/domain/goals/progress';
import { computeRunningTotals } from '@roadtally/domain/money/running-totals';
import type { GoalContribution } from '@roadtally/domain/records/planning';
import { compareAsc } from 'date-fns/compareAsc';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findGoalProgress } from '@/db/goals';
import { listRecords } from '@/db/records';
import { goalContributions } from '@/db/schema/planning';

/** `balanceMinor` is the goal's total after this contribution. */
export type HistoryEntry = GoalContribution & { balanceMinor: number };

export interface GoalDetails {
  progress: GoalProgress;
  /** Oldest first. */
  history: HistoryEntry[];
}

/** Oldest first. */
export async function listContributions(db: Database, goalId: string): Promise<GoalContribution[]> {
  const contributions = await listRecords(db, 'goalContribution', eq(goalContributions.goalId, goalId));
  return contributions.sort((left, right) => compareAsc(left.date, right.date));
}

/** Returns null when the goal is deleted. */
export async function readGoalDetails(db: Database, goalId: string, now: Date): Promise<GoalDetails | null> {
  const [progress, contributions] = await Promise.all([
    findGoalProgress(db, goalId, now),
    listContributions(db, goalId),
  ]);
  const balances = computeRunningTotals(contributions.map(({ amountMinor }) => amountMinor));
  const history = contributions.map((contribution, index) => ({ ...contribution, balanceMinor: balances[index] ?? 0 }));
  return progress && { progress, history };
}

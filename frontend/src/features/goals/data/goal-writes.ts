import { getCelebrationKey, getLowestBalance } from '@roadtally/domain/goals/progress';
import type { GoalContribution, SavingsGoal } from '@roadtally/domain/records/planning';

import { findRecord } from '@/db/records';
import { recordSentAlert } from '@/db/sent-alerts';
import { RecordDeletedError, type Writer } from '@/db/writer';

import { listContributions } from './goal-queries';

export type GoalFields = Pick<SavingsGoal, 'name' | 'targetMinor' | 'dueDate' | 'reminderWeekday' | 'reminderHour'> & {
  /** What is saved already. It applies only to a new goal. */
  openingMinor: number | null;
};
export type ContributionFields = Pick<GoalContribution, 'amountMinor' | 'date'>;

/** A refused change, after which withdrawals would have exceeded what is saved. */
export interface Overdraft {
  /** The goal's lowest balance from that date on, without the contribution being changed. */
  availableMinor: number;
}

export async function saveGoal(writer: Writer, id: string, { openingMinor, ...fields }: GoalFields): Promise<void> {
  const previous = await findRecord(writer.tx, 'savingsGoal', id);
  const isDueDateAdded = previous?.dueDate === null && fields.dueDate !== null;
  const paceStartAt = isDueDateAdded ? writer.now.toISOString() : previous?.paceStartAt;
  const { createdAt } = await writer.save('savingsGoal', id, { ...fields, paceStartAt });
  if (previous === null && openingMinor !== null)
    await writer.save('goalContribution', writer.createId(), {
      goalId: id,
      amountMinor: openingMinor,
      date: createdAt,
    });
}

export async function deleteGoal(writer: Writer, goalId: string): Promise<void> {
  for (const { id } of await listContributions(writer.tx, goalId)) await writer.delete('goalContribution', id);
  await writer.delete('savingsGoal', goalId);
}

/** Runs inside the write, because a sync can change the balance while the form is open. */
async function findOverdraft(
  { tx }: Writer,
  goalId: string,
  id: string,
  fields: ContributionFields,
): Promise<Overdraft | null> {
  if ((await findRecord(tx, 'savingsGoal', goalId)) === null) throw new RecordDeletedError('savingsGoal', goalId);
  const contributions = await listContributions(tx, goalId);
  const lowestBefore = getLowestBalance(contributions);
  const lowestAfter = getLowestBalance([...contributions.filter((contribution) => contribution.id !== id), fields]);
  // Withdrawals on two offline phones can leave a deficit, so only a change that deepens it is refused.
  return lowestAfter < lowestBefore ? { availableMinor: lowestAfter - fields.amountMinor } : null;
}

/** Returns null once saved, or the overdraft that prevented it. */
export async function saveContribution(
  writer: Writer,
  goalId: string,
  id: string,
  fields: ContributionFields,
): Promise<Overdraft | null> {
  const overdraft = await findOverdraft(writer, goalId, id, fields);
  if (overdraft === null) await writer.save('goalContribution', id, { ...fields, goalId });
  return overdraft;
}

/** Returns null once deleted, or the overdraft that prevented it. */
export async function deleteContribution(writer: Writer, goalId: string, id: string): Promise<Overdraft | null> {
  const overdraft = await findOverdraft(writer, goalId, id, { amountMinor: 0, date: writer.now.toISOString() });
  if (overdraft === null) await writer.delete('goalContribution', id);
  return overdraft;
}

/** Records a celebration for each of `reachedGoals`, and returns those that no phone had celebrated. */
export async function claimCelebrations(writer: Writer, reachedGoals: SavingsGoal[]): Promise<SavingsGoal[]> {
  const claimedGoals: SavingsGoal[] = [];
  for (const goal of reachedGoals) {
    if (await recordSentAlert(writer, getCelebrationKey(goal))) claimedGoals.push(goal);
  }
  return claimedGoals;
}

import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { computeWholePercent } from '../money/percent';
import type { GoalContribution, SavingsGoal } from '../records/planning';
import { parseCalendarDate } from '../time/dates';

interface GoalBalance {
  /** The sum of all contributions and withdrawals. */
  savedMinor: number;
  /** The part of `savedMinor` dated at or before the start of the goal's pace. */
  openingMinor: number;
}

export interface GoalSchedule {
  pace: 'ahead' | 'onTrack' | 'behind' | 'pastDue';
  dueDate: string;
  /** 0 on the due date, and negative after it. */
  daysLeft: number;
  /** The weekly amount that reaches the target by the due date. */
  perWeekMinor: number;
  /** `savedMinor` minus the balance that an even pace gives today. */
  leadMinor: number;
}

export interface GoalProgress extends GoalBalance {
  goal: SavingsGoal;
  status: 'active' | 'reached' | 'archived';
  remainingMinor: number;
  percent: number;
  /** Null unless the goal is active and has a due date. */
  schedule: GoalSchedule | null;
}

/** The weekly amount that saves `remainingMinor` by `dueDate`. A partial week counts as one. */
export function computePerWeekMinor(remainingMinor: number, dueDate: string, now: Date): number {
  const daysLeft = differenceInCalendarDays(parseCalendarDate(dueDate), now);
  return Math.ceil(remainingMinor / Math.max(1, Math.ceil(daysLeft / daysInWeek)));
}

function getGoalSchedule(goal: SavingsGoal, dueDate: string, balance: GoalBalance, now: Date): GoalSchedule {
  const { savedMinor, openingMinor } = balance;
  const daysLeft = differenceInCalendarDays(parseCalendarDate(dueDate), now);
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, goal.paceStartAt ?? goal.createdAt));
  const totalDays = Math.max(1, elapsedDays + daysLeft);

  function computeLeadMinor(dayCount: number): number {
    return savedMinor - openingMinor - Math.round(((goal.targetMinor - openingMinor) * dayCount) / totalDays);
  }

  function getPace(): GoalSchedule['pace'] {
    if (daysLeft < 0) return 'pastDue';
    if (computeLeadMinor(elapsedDays) > 0) return 'ahead';
    // Until the last week only whole weeks count, so a user who saves weekly is not behind between contributions.
    const dueDayCount = daysLeft < daysInWeek ? elapsedDays : elapsedDays - (elapsedDays % daysInWeek);
    return computeLeadMinor(dueDayCount) < 0 ? 'behind' : 'onTrack';
  }

  return {
    pace: getPace(),
    dueDate,
    daysLeft,
    perWeekMinor: computePerWeekMinor(goal.targetMinor - savedMinor, dueDate, now),
    leadMinor: computeLeadMinor(Math.min(elapsedDays, totalDays)),
  };
}

export function getGoalProgress(goal: SavingsGoal, balance: GoalBalance, now: Date): GoalProgress {
  const remainingMinor = Math.max(0, goal.targetMinor - balance.savedMinor);
  const status = goal.status === 'active' && remainingMinor === 0 ? 'reached' : goal.status;
  return {
    ...balance,
    goal,
    status,
    remainingMinor,
    percent: computeWholePercent(balance.savedMinor, goal.targetMinor),
    schedule: status === 'active' && goal.dueDate !== null ? getGoalSchedule(goal, goal.dueDate, balance, now) : null,
  };
}

/** The lowest balance that `contributions` leave at the end of any day; 0 unless some day ends below zero. */
export function getLowestBalance(contributions: Pick<GoalContribution, 'amountMinor' | 'date'>[]): number {
  // Within a day, additions count before withdrawals.
  const ordered = [...contributions].sort(
    (left, right) => differenceInCalendarDays(left.date, right.date) || right.amountMinor - left.amountMinor,
  );
  let balanceMinor = 0;
  let lowestMinor = 0;
  for (const { amountMinor } of ordered) {
    balanceMinor += amountMinor;
    lowestMinor = Math.min(lowestMinor, balanceMinor);
  }
  return lowestMinor;
}

/** The sent-alert key of a goal's celebration. Each target is celebrated once. */
export function getCelebrationKey({ id, targetMinor }: SavingsGoal): string {
  return `goal:${id}:reached:${targetMinor}`;
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { computeWholePercent } from '../money/percent';
import type { Budget } from '../records/planning';
import { getPeriod, type Period } from '../time/periods';

// Before this day of the period, a single fill-up would dominate the projection.
export const FIRST_PROJECTION_DAY = { week: 3, month: 7 } as const;

export type LimitState = 'within' | 'near' | 'reached' | 'over';

export interface LimitUsage {
  state: LimitState;
  spentMinor: number;
  limitMinor: number;
  /** Negative when the limit is exceeded. */
  remainingMinor: number;
  percent: number;
}

export interface LimitStatus extends LimitUsage {
  budget: Budget;
  period: Period;
  /** Includes today. */
  daysLeft: number;
  remainingPerDayMinor: number;
  /** The period's total at the present pace; null before `FIRST_PROJECTION_DAY`. */
  projectedMinor: number | null;
}

/** A limit without a category covers all expenses. */
export function coversCategory(budget: Budget, categoryId: string | null): boolean {
  return budget.categoryId === null || budget.categoryId === categoryId;
}

function getLimitState(remainingMinor: number, isAtAlert: boolean): LimitState {
  if (remainingMinor < 0) return 'over';
  if (remainingMinor === 0) return 'reached';
  return isAtAlert ? 'near' : 'within';
}

export function getLimitUsage(
  { limitMinor, alertAtPct }: Pick<Budget, 'limitMinor' | 'alertAtPct'>,
  spentMinor: number,
): LimitUsage {
  const remainingMinor = limitMinor - spentMinor;
  const percent = computeWholePercent(spentMinor, limitMinor);
  const state = getLimitState(remainingMinor, percent >= alertAtPct);
  return { state, spentMinor, limitMinor, remainingMinor, percent };
}

/** The smallest total that triggers the alert. */
export function computeAlertMinor(limitMinor: number, alertAtPct: number): number {
  return Math.ceil((limitMinor * alertAtPct) / 100);
}

/** `spentMinor` is the total of the period that contains `now`. */
export function getLimitStatus(budget: Budget, spentMinor: number, now: Date): LimitStatus {
  const usage = getLimitUsage(budget, spentMinor);
  const period = getPeriod(budget.period, now);
  const dayCount = differenceInCalendarDays(period.end, period.start);
  const dayNumber = differenceInCalendarDays(now, period.start) + 1;
  const daysLeft = dayCount - dayNumber + 1;
  const canProject = dayNumber >= FIRST_PROJECTION_DAY[budget.period];
  return {
    ...usage,
    budget,
    period,
    daysLeft,
    remainingPerDayMinor: Math.floor(Math.max(0, usage.remainingMinor) / daysLeft),
    projectedMinor: canProject ? Math.round((spentMinor * dayCount) / dayNumber) : null,
  };
}

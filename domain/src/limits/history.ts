import type { Budget } from '../records/planning';
import { formatCalendarDate } from '../time/dates';
import { getPeriod, offsetPeriod, type Period } from '../time/periods';

export type LimitScope = Pick<Budget, 'categoryId' | 'period'>;

export function hasSameScope(left: LimitScope, right: LimitScope): boolean {
  return left.categoryId === right.categoryId && left.period === right.period;
}

/** Lists the `count` periods before `period`, newest first. */
export function listEarlierPeriods(period: Period, count: number): Period[] {
  return Array.from({ length: count }, (_item, index) => offsetPeriod(period, -index - 1));
}

/** Returns the amount that applied in `period`, or null when the limit did not exist then. */
export function getLimitForPeriod(budget: Budget, period: Period, now: Date): number | null {
  if (period.end > now) return budget.limitMinor;
  if (period.end <= new Date(budget.createdAt)) return null;
  const startDate = formatCalendarDate(period.start);
  return (budget.previousLimits.find(({ replacedOn }) => startDate < replacedOn) ?? budget).limitMinor;
}

/** Returns the `previousLimits` to store with `edit`, so that finished periods keep their amount. */
export function getPreviousLimitsAfterEdit(
  budget: Budget,
  edit: LimitScope & Pick<Budget, 'limitMinor'>,
  now: Date,
): Budget['previousLimits'] {
  const replacedOn = formatCalendarDate(getPeriod(edit.period, now).start);
  // Amounts set for another category or period length do not apply to the new scope.
  if (!hasSameScope(budget, edit)) return [{ replacedOn, limitMinor: null }];

  const isAlreadyRecorded = budget.previousLimits.some((entry) => entry.replacedOn >= replacedOn);
  if (isAlreadyRecorded || edit.limitMinor === budget.limitMinor) return budget.previousLimits;
  return [...budget.previousLimits, { replacedOn, limitMinor: budget.limitMinor }];
}

import { parseCalendarDate } from '../time/dates';
import { getPeriod, getTimeRange, type TimeRange } from '../time/periods';

/** What to add when income is already logged for a statement's platform and period. */
export type StatementChoice = 'difference' | 'full';

/** Whole local days, from `periodStart` (YYYY-MM-DD) through the day of the instant `endAt`. */
export function getStatementRange(periodStart: string, endAt: string): TimeRange {
  return getTimeRange({ start: parseCalendarDate(periodStart), end: getPeriod('day', new Date(endAt)).end });
}

/** Returns 0 for 'difference' when `loggedMinor` already covers the statement. */
export function getAmountToAdd(statementMinor: number, loggedMinor: number, choice: StatementChoice): number {
  return choice === 'full' ? statementMinor : Math.max(0, statementMinor - loggedMinor);
}

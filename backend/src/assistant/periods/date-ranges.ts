import { getPeriod, offsetPeriod, type Period, type PeriodKind } from '@roadtally/domain/time/periods';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';
import { set } from 'date-fns/set';
import { sub } from 'date-fns/sub';

import type { DateRange } from '../query';
import { QuestionError } from '../question-error';

// Every function returns dates in the time zone of its Date argument.

export function getDayRange(firstDay: Date, lastDay: Date): DateRange {
  return { start: getPeriod('day', firstDay).start, end: getPeriod('day', lastDay).end };
}

export function getRelativePeriod(kind: PeriodKind, offset: number, today: Date): DateRange {
  const labels = kind === 'day' ? ['today', 'yesterday'] : [`this ${kind}`, `last ${kind}`];
  return { ...offsetPeriod(getPeriod(kind, today), offset), label: labels[Math.abs(offset)] };
}

/** The `count` days, weeks, months or years that end with `today`. */
export function getTrailingRange(kind: PeriodKind, count: number, today: Date): DateRange {
  return getDayRange(addDays(sub(today, { [`${kind}s`]: count }), 1), today);
}

export function getMonthPeriod(year: number, monthIndex: number, today: Date): Period {
  return getPeriod('month', set(today, { year, month: monthIndex, date: 1 }));
}

export function getMonthsRange(firstMonth: Period, monthCount: number): DateRange {
  return { start: firstMonth.start, end: getPeriod('month', addMonths(firstMonth.start, monthCount)).start };
}

export function getDayPeriod(year: number, monthIndex: number, day: number, today: Date): Period {
  if (!isExists(year, monthIndex, day)) throw new QuestionError('invalidDate');
  return getPeriod('day', set(today, { year, month: monthIndex, date: day, hours: 12 }));
}

/** The year in which the month and day last occurred, on or before `reference`. */
export function getLatestYear(monthIndex: number, day: number, reference: Date): number {
  const hasOccurred =
    monthIndex < reference.getMonth() || (monthIndex === reference.getMonth() && day <= reference.getDate());
  return reference.getFullYear() - (hasOccurred ? 0 : 1);
}

/** The latest such weekday on or before `reference`. */
export function getLatestWeekday(isoWeekday: number, reference: Date): Period {
  return getPeriod('day', addDays(reference, -((getISODay(reference) - isoWeekday + 7) % 7)));
}

/** The latest Saturday on or before `reference`, with its Sunday. */
export function getLatestWeekend(reference: Date): DateRange {
  const saturday = getLatestWeekday(6, reference).start;
  return getDayRange(saturday, addDays(saturday, 1));
}

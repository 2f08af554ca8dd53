import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

export const PERIOD_KINDS = ['day', 'week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A calendar period in the time zone of its dates. `end` is exclusive. */
export interface Period {
  kind: PeriodKind;
  start: Date;
  end: Date;
}

/** UTC ISO instants, comparable with stored values. `endAt` is exclusive. */
export interface TimeRange {
  startAt: string;
  endAt: string;
}

interface CalendarUnit {
  getStart: (date: Date) => Date;
  add: (date: Date, count: number) => Date;
}

const CALENDAR_UNITS: Record<PeriodKind, CalendarUnit> = {
  day: { getStart: startOfDay, add: addDays },
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
  year: { getStart: startOfYear, add: addYears },
};

/** Returns the period containing `date`. The phone passes a Date and the server a TZDate. */
export function getPeriod(kind: PeriodKind, date: Date): Period {
  const { getStart, add } = CALENDAR_UNITS[kind];
  const start = getStart(date);
  // `start` is 01:00 where daylight saving skips midnight, so the end is truncated again.
  return { kind, start, end: getStart(add(start, 1)) };
}

/** Returns the period `offset` periods after `period`; a negative offset goes back. */
export function offsetPeriod(period: Period, offset: number): Period {
  return getPeriod(period.kind, CALENDAR_UNITS[period.kind].add(period.start, offset));
}

/** Lists the periods of `kind` that overlap `period`. */
export function splitPeriod(period: Pick<Period, 'start' | 'end'>, kind: PeriodKind): Period[] {
  const parts: Period[] = [];
  for (let part = getPeriod(kind, period.start); part.start < period.end; part = getPeriod(kind, part.end)) {
    parts.push(part);
  }
  return parts;
}

export function getLastDay(period: Pick<Period, 'end'>): Date {
  return startOfDay(addDays(period.end, -1));
}

export function isInPeriod(date: Date, period: Pick<Period, 'start' | 'end'>): boolean {
  return date >= period.start && date < period.end;
}

export function getTimeRange(period: Pick<Period, 'start' | 'end'>): TimeRange {
  // TZDate.toISOString() includes an offset; a plain Date yields UTC.
  return {
    startAt: new Date(period.start.getTime()).toISOString(),
    endAt: new Date(period.end.getTime()).toISOString(),
  };
}

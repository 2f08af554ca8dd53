import { TZDate, tzOffset } from '@date-fns/tz';
import { getPeriod } from '@roadtally/domain/time/periods';
import { millisecondsInDay } from 'date-fns/constants';

import type { DateRange } from '../query';

export interface LocalDay {
  /** The instant at which the day starts in the user's time zone. */
  startMs: number;
  /** The same calendar date as a plain Date, on which date arithmetic is much faster than on a TZDate. */
  date: Date;
}

function getDayEndMs(startMs: number, timeZone: string): number {
  const endMs = startMs + millisecondsInDay;
  const hasOffsetChange = tzOffset(timeZone, new Date(startMs - 1)) !== tzOffset(timeZone, new Date(endMs));
  return hasOffsetChange ? getPeriod('day', new TZDate(startMs, timeZone)).end.getTime() : endMs;
}

/** Gives the boundaries of `splitPeriod(range, 'day')`, using a TZDate only for days with an offset change. */
export function listLocalDays({ start, end }: DateRange, timeZone: string): LocalDay[] {
  const days: LocalDay[] = [];
  const endDate = new Date(end.getFullYear(), end.getMonth(), end.getDate());
  for (let startMs = start.getTime(); ; startMs = getDayEndMs(startMs, timeZone)) {
    const date = new Date(start.getFullYear(), start.getMonth(), start.getDate() + days.length);
    if (date >= endDate) return days;
    days.push({ startMs, date });
  }
}

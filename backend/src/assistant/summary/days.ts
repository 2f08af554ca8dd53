import { TZDate, tzOffset } from '@date-fns/tz';
import { getPeriod } from '@roadtally/domain/time/periods';
import { millisecondsInDay } from 'date-fns/constants';

import type { DateRange } from '../query';

// Looking up an offset is slow, and no time zone reverts an offset change within this many days.
const OFFSET_CHECK_DAYS = 6;

export interface LocalDay {
  /** The instant at which the day starts in the user's time zone. */
  startMs: number;
  /** The same calendar date as a plain Date, on which date arithmetic is much faster than on a TZDate. */
  date: Date;
}

function hasOffsetChange(startMs: number, dayCount: number, timeZone: string): boolean {
  const endMs = startMs + dayCount * millisecondsInDay;
  return tzOffset(timeZone, new Date(startMs - 1)) !== tzOffset(timeZone, new Date(endMs));
}

/** Gives the boundaries of `splitPeriod(range, 'day')`, using a TZDate only for days with an offset change. */
export function listLocalDays({ start, end }: DateRange, timeZone: string): LocalDay[] {
  const days: LocalDay[] = [];
  const endDate = new Date(end.getFullYear(), end.getMonth(), end.getDate());
  let startMs = start.getTime();
  let isNearChange = false;
  for (let index = 0; ; index += 1) {
    const date = new Date(start.getFullYear(), start.getMonth(), start.getDate() + index);
    if (date >= endDate) return days;
    days.push({ startMs, date });

    if (index % OFFSET_CHECK_DAYS === 0) isNearChange = hasOffsetChange(startMs, OFFSET_CHECK_DAYS, timeZone);
    const isIrregular = isNearChange && hasOffsetChange(startMs, 1, timeZone);
    startMs = isIrregular ? getPeriod('day', new TZDate(startMs, timeZone)).end.getTime() : startMs + millisecondsInDay;
  }
}

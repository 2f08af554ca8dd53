import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Formats the local calendar date as YYYY-MM-DD. */
export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date; `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Combines the calendar date of `day` with the wall-clock time of `time`, across offset changes. */
export function combineDateAndTime(day: Date, time: Date): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
}

/** A record may be dated at most one day after `now`. */
export function isTooFarInFuture(date: Date, now: Date): boolean {
  return date.getTime() - now.getTime() > millisecondsInDay;
}

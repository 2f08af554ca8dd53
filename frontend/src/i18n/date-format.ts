import { getLastDay, isInPeriod, offsetPeriod, type Period } from '@roadtally/domain/time/periods';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDay: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  narrowMonth: { month: 'narrow' },
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  hour: { hour: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A Date, an ISO instant, or a YYYY-MM-DD calendar date. */
type DateInput = Date | string;

export interface DateFormat {
  formatDate: (date: DateInput, style?: DateStyle) => string;
  formatDateTime: (date: DateInput) => string;
  /** The period's dates, e.g. "January 2027". */
  formatPeriod: (period: Period) => string;
  /** "Today", "Last week" and so on where one applies, otherwise the period's dates. */
  formatPeriodName: (period: Period, today: Date) => string;
}

export function createDateFormat(locale: string): DateFormat {
  const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(input: DateInput, style: DateStyle = 'date'): string {
    const date = typeof input === 'string' ? parseISO(input) : input;
    // Periods are Gregorian and use Date's offset. A cached formatter would keep the time zone it
    // was created in, so the wall-clock time is formatted as UTC.
    formatters[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formatters[style].format(
      Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes()),
    );
  }

  function formatPeriod(period: Period): string {
    if (period.kind === 'week')
      return i18n.t('periods.range', {
        start: formatDate(period.start, 'dayAndMonth'),
        end: formatDate(getLastDay(period)),
      });
    return formatDate(
      period.start,
      ({ day: 'weekdayAndDate', month: 'monthAndYear', year: 'year' } as const)[period.kind],
    );
  }

  function formatPeriodName(period: Period, today: Date): string {
    if (isInPeriod(today, period)) return i18n.t(`periods.${period.kind}.current`);
    if (isInPeriod(today, offsetPeriod(period, 1))) return i18n.t(`periods.${period.kind}.last`);
    return formatPeriod(period);
  }

  return { formatDate, formatDateTime: (date) => formatDate(date, 'dateTime'), formatPeriod, formatPeriodName };
}

import { convertFromMeters } from '@roadtally/domain/distance/units';
import { createMoneyFormatter } from '@roadtally/domain/money/format';
import type { DisplaySettings } from '@roadtally/domain/records/account';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import { getLastDay } from '@roadtally/domain/time/periods';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { DateRange } from '../query';

export interface Formatter {
  /** The unit of rates: the one in the question, else the account's. */
  distanceUnit: DistanceUnit;
  formatMoney: (amountMinor: number) => string;
  formatNumber: (value: number) => string;
  formatPercent: (fraction: number) => string;
  formatDistance: (distanceM: number) => string;
  formatDuration: (durationMs: number) => string;
  formatDate: (date: Date) => string;
  formatRange: (range: DateRange) => string;
}

/** Keeps the calendar date of a plain or a zoned date, for a formatter in UTC. */
function getUtcDate(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

export function createFormatter(locale: string, settings: DisplaySettings, distanceUnit: DistanceUnit): Formatter {
  const createDateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, year: 'numeric', calendar: 'gregory', timeZone: 'UTC' });
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const dayFormat = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const monthFormat = createDateFormat({ month: 'long' });
  const distanceFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function formatDistanceIn(unit: DistanceUnit, distanceM: number): string {
    return `${distanceFormat.format(convertFromMeters(distanceM, unit))} ${unit}`;
  }

  return {
    distanceUnit,
    formatMoney: createMoneyFormatter(settings.currency, locale),
    formatNumber: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }).format,
    formatPercent: new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }).format,
    formatDistance: (distanceM) => {
      const text = formatDistanceIn(settings.distanceUnit, distanceM);
      return distanceUnit === settings.distanceUnit ? text : `${text} (${formatDistanceIn(distanceUnit, distanceM)})`;
    },
    formatDuration: (durationMs) => {
      const minutes = Math.floor(durationMs / millisecondsInMinute);
      return `${distanceFormat.format(Math.floor(minutes / minutesInHour))}h ${minutes % minutesInHour}m`;
    },
    formatDate: (date) => dateFormat.format(getUtcDate(date)),
    formatRange: (range) => {
      if (range.kind === 'day') return dayFormat.format(getUtcDate(range.start));
      if (range.kind === 'month') return monthFormat.format(getUtcDate(range.start));
      if (range.kind === 'year') return String(range.start.getFullYear());
      return dateFormat.formatRange(getUtcDate(range.start), getUtcDate(getLastDay(range)));
    },
  };
}

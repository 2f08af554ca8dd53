import { setHours } from 'date-fns/setHours';
import { setISODay } from 'date-fns/setISODay';

import type { DateFormat } from '@/i18n/date-format';

// Any day without a daylight-saving change serves, since only its weekday or hour is formatted.
const REFERENCE_DAY = new Date(2024, 0, 3);

export function formatWeekday({ formatDate }: DateFormat, isoWeekday: number): string {
  return formatDate(setISODay(REFERENCE_DAY, isoWeekday), 'longWeekday');
}

export function formatHour({ formatDate }: DateFormat, hour: number): string {
  return formatDate(setHours(REFERENCE_DAY, hour), 'time');
}

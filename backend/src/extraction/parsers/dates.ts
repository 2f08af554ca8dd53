import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';

import { restoreDigits } from './amounts';
import { removeDiacritics } from './labels';
import { getMonthNumber, MONTH_NAME } from './month-names';

type FieldOrder = 'dmy' | 'mdy' | 'ymd';

interface DateParts {
  year?: number;
  month: number;
  day: number;
  /** False when the fields are in an order that the locale does not use. */
  isExpectedOrder: boolean;
}

export interface DateMatch {
  match: RegExpExecArray;
  /** Every valid way to read the matched text. */
  interpretations: DateParts[];
}

const LEAP_YEAR = 2000;
// A time can follow the year directly, because recognition loses spaces.
const YEAR = String.raw`20\d\d(?!\d)|20\d\d(?=\d\d?:)|\d\d(?=\d\d?:\d\d)|\d\d(?![\d:])`;
// In "#19-21/03/2026", the date starts at 21.
const NUMERIC_DATE = String.raw`\d\d?(?:/\d\d?/|\.\d\d?\.)\d\d`;
const DAY_SUFFIX = '(?:st|nd|rd|th|er)?';
const DATE_PATTERN = new RegExp(
  [
    String.raw`(?<!\d)(?<first>20\d\d|\d\d?) ?[./-] ?(?!${NUMERIC_DATE})(?<second>\d\d?) ?[.,/-] ?(?<third>${YEAR}|\d(?![\d:]))`,
    String.raw`(?<![\d:])(?<leadingDay>\d\d?)${DAY_SUFFIX}\.?[ /-]?(?:de |of )?(?<trailingMonth>${MONTH_NAME})` +
      String.raw`(?! ?\d\d?(?:,? ?20\d\d|'\d\d))\.?(?:(?:,? ?'?|[/-]| de )(?<dayFirstYear>${YEAR})(?!\.? ?${MONTH_NAME}|[.,]\d))?`,
    String.raw`(?<leadingMonth>${MONTH_NAME})\.?[ /-]?(?<trailingDay>\d\d?)${DAY_SUFFIX}` +
      String.raw`(?:(?:(?: \d\d?:\d\d:\d\d)?[,./-]? ?(?=20\d\d)| ?' ?|/)(?<monthFirstYear>${YEAR})|(?!\d))`,
    // Without separators, or joined to the number before it.
    String.raw`(?<compact>(?<![\w#-])\d{8}(?= \d\d?:\d\d)|(?<=\d)\d\d/\d\d/20\d\d)`,
  ].join('|'),
  'gi',
);

function listExpectedOrders(locale: string): FieldOrder[] {
  // Canadian tills use all three orders.
  if (new Intl.Locale(locale).region === 'CA') return ['mdy', 'dmy', 'ymd'];
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0);
  const firstField = parts.find(({ type }) => type === 'year' || type === 'month' || type === 'day')?.type;
  if (firstField === 'year') return ['ymd', 'dmy'];
  return firstField === 'month' ? ['mdy'] : ['dmy'];
}

function parseYear(text: string | undefined): number | undefined {
  return text === undefined ? undefined : 2000 + (Number(text) % 100);
}

function splitCompactDate(text: string): string[] {
  const pattern = /^20\d\d[01]/.test(text) ? /(\d{4})(\d\d)(\d\d)/ : /(\d\d)\/?(\d\d)\/?(20\d\d)/;
  return pattern.exec(text)?.slice(1) ?? [];
}

function interpretMatch(match: RegExpExecArray, expectedOrders: FieldOrder[]): DateParts[] {
  const named = match.groups ?? {};
  const [first, second, third] = named.compact
    ? splitCompactDate(named.compact)
    : [named.first, named.second, named.third];
  if (first === undefined || third === undefined) {
    const month = getMonthNumber(named.leadingMonth ?? named.trailingMonth ?? '');
    const year = parseYear(named.dayFirstYear ?? named.monthFirstYear);
    return [{ year, month, day: Number(named.leadingDay ?? named.trailingDay), isExpectedOrder: true }];
  }
  const fieldsByOrder = { dmy: [third, second, first], mdy: [third, first, second], ymd: [first, second, third] };
  return [...new Set<FieldOrder>([...expectedOrders, 'dmy', 'mdy', 'ymd'])].flatMap((order) => {
    const [year = '', month, day] = fieldsByOrder[order];
    const isExpectedOrder = expectedOrders.includes(order);
    return year.length < 2 ? [] : [{ year: parseYear(year), month: Number(month), day: Number(day), isExpectedOrder }];
  });
}

export function findDates(text: string, locale: string): DateMatch[] {
  const expectedOrders = listExpectedOrders(locale);
  return [...restoreDigits(removeDiacritics(text)).matchAll(DATE_PATTERN)]
    .map((match) => ({
      match,
      interpretations: interpretMatch(match, expectedOrders).filter(({ year = LEAP_YEAR, month, day }) =>
        isExists(year, month - 1, day),
      ),
    }))
    .filter(({ interpretations }) => interpretations.length > 0);
}

/** Returns YYYY-MM-DD. Without a year, takes the last one that puts the date on or before `latestDate`. */
export function resolveDate({ year, month, day }: DateParts, latestDate: string): string {
  const latest = parseCalendarDate(latestDate);
  const inferredYear = latest.getFullYear() - (new Date(latest.getFullYear(), month - 1, day) > latest ? 1 : 0);
  return formatCalendarDate(new Date(year ?? inferredYear, month - 1, day));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

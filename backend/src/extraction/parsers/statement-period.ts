import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import { formatCalendarDate, parseCalendarDate } from '@roadtally/domain/time/dates';
import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { ReadingHints } from '../photo-reader';
import type { TextRow } from '../text';
import { CONFIDENCE } from './confidence';
import { countDaysBetween, type DateMatch, findDates, resolveDate } from './dates';
import { createLabelPattern, normalizeLabel, removeDiacritics } from './labels';
import { getMonthNumber, MONTH_NAME } from './month-names';

const SEPARATOR = String.raw` ?(?:[-–—~]{1,2}|to|bis|au|al?|do) ?`;
const WEEKDAY = String.raw`(?:[a-z]{2,10}\.?,? ?)?`;
// Recognition often drops a dash.
const RANGE_GAP = new RegExp(`^(?:${SEPARATOR}| ?)${WEEKDAY}$`, 'i');
const TIME_OF_DAY = /,? (?:at )?\d\d?(?::\d\d ?(?:[ap]m)?| ?[ap]m)\b/gi;
const MONTH_THEN_DAYS = new RegExp(
  String.raw`(?<!\d\.? ?)(${MONTH_NAME})\.? ?(\d\d?)${SEPARATOR}(?!${MONTH_NAME})(\d\d?)(?!\d)`,
  'i',
);
const DAYS_THEN_MONTH = new RegExp(String.raw`(?<!\d)(\d\d?)\.?${SEPARATOR}(\d\d?)\.? ?(?:de )?(${MONTH_NAME})`, 'i');
const NUMERIC_RANGE = new RegExp(
  String.raw`(?<![\d./])(\d\d?)([./])(\d\d?)\.?${SEPARATOR}(\d\d?)\2(\d\d?)(?:\2(\d{4}|\d\d))?(?!\d)`,
  'i',
);
const WHOLE_MONTH = new RegExp(String.raw`^\W{0,3}(${MONTH_NAME}) ?(20\d\d)\W{0,3}$`, 'i');
const WEEK_START_LABEL = createLabelPattern(
  'week of, week starting, week beginning, week commencing, woche vom, semaine du, semana del',
);
const WEEK_END_LABEL = createLabelPattern('week ending, week ended');
const OTHER_DATE_LABEL = createLabelPattern(
  'paid, payout, deposit, cash out, transfer, next, issued, invoice date, due, auszahlung, wypłat',
);
/** Stands in for the year of a numeric date that has none, since "9/11" alone is not matched as a date. */
const PLACEHOLDER_YEAR = 2096;
const MAX_PERIOD_DAYS = 366;
/** The current week or month can end this far ahead. */
const MAX_FUTURE_DAYS = 31;
const RECENT_DAYS = 100;

interface Period {
  start: string;
  end: string;
  hasYear: boolean;
}

/** Rewrites shorthand such as "May 4-10", "4-10 May", "5/4-5/10" and "May 2026" as two full dates. */
function expandRange(text: string): string {
  return removeDiacritics(text)
    .replace(TIME_OF_DAY, '')
    .replace(MONTH_THEN_DAYS, '$1 $2 - $1 $3')
    .replace(DAYS_THEN_MONTH, '$1 $3 - $2 $3')
    .replace(NUMERIC_RANGE, (range, ...groups: (string | undefined)[]) => {
      const year = groups[5] ?? PLACEHOLDER_YEAR;
      return range.replace(NUMERIC_RANGE, `$1/$3/${PLACEHOLDER_YEAR} - $4/$5/${year}`);
    })
    .replace(WHOLE_MONTH, (_, month: string, year: string) => {
      const lastDay = getDaysInMonth(new Date(Number(year), getMonthNumber(month) - 1));
      return `1 ${month} ${year} - ${lastDay} ${month} ${year}`;
    });
}

function shiftDate(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

function listDates({ interpretations }: DateMatch, latestDate: string): { date: string; hasYear: boolean }[] {
  return interpretations.map((parts) => {
    const year = parts.year === PLACEHOLDER_YEAR ? undefined : parts.year;
    return { date: resolveDate({ ...parts, year }, latestDate), hasYear: year !== undefined };
  });
}

/** Lists the ways to read a row as a period, most likely first. */
function listPeriods(rowText: string, { locale, today }: ReadingHints): Period[] {
  const text = expandRange(rowText);
  const [first, second] = findDates(text, locale);
  if (first === undefined) return [];
  if (second && RANGE_GAP.test(text.slice(first.match.index + first.match[0].length, second.match.index))) {
    return listDates(second, shiftDate(today, MAX_FUTURE_DAYS))
      .flatMap(({ date: end, hasYear }) => listDates(first, end).map(({ date: start }) => ({ start, end, hasYear })))
      .sort((a, b) => countDaysBetween(a.start, a.end) - countDaysBetween(b.start, b.end));
  }
  const label = normalizeLabel(text);
  if (OTHER_DATE_LABEL.test(label)) return [];
  return listDates(first, WEEK_END_LABEL.test(label) ? shiftDate(today, 6) : today).map(({ date, hasYear }) => ({
    start: WEEK_END_LABEL.test(label) ? shiftDate(date, -6) : date,
    end: WEEK_START_LABEL.test(label) ? shiftDate(date, 6) : date,
    hasYear,
  }));
}

/** "Monday 4 AM to Monday 4 AM" is one week, and its second Monday belongs to the next statement. */
function excludeNextWeekStart(period: Period): Period {
  return countDaysBetween(period.start, period.end) === 7 ? { ...period, end: shiftDate(period.end, -1) } : period;
}

export function findStatementPeriod(
  rows: TextRow[],
  hints: ReadingHints,
): Pick<ExtractedFields, 'date' | 'periodStart'> {
  const isPlausible = ({ start, end }: Period): boolean =>
    start <= end && start <= hints.today && countDaysBetween(start, end) <= MAX_PERIOD_DAYS;
  const periods = rows.flatMap((row) => listPeriods(row.text, hints).find(isPlausible) ?? []).map(excludeNextWeekStart);
  const ranges = periods.filter(({ start, end }) => start !== end);
  const candidates = ranges.length > 0 ? ranges : periods;
  const [period] = candidates;
  if (period === undefined) return {};

  const isRecent = countDaysBetween(period.end, hints.today) <= (period.hasYear ? MAX_PERIOD_DAYS : RECENT_DAYS);
  const confidence =
    isRecent && candidates.every(({ end }) => end === period.end) ? CONFIDENCE.clear : CONFIDENCE.likely;
  return {
    periodStart: { value: period.start, confidence },
    // A period that is still running has earnings only up to today.
    date: { value: period.end < hints.today ? period.end : hints.today, confidence },
  };
}

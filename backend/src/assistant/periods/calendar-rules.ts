import { getPeriod } from '@roadtally/domain/time/periods';
import { addMonths } from 'date-fns/addMonths';

import type { DateRange } from '../query';
import { QuestionError } from '../question-error';
import { DAY, MONTH, ORDINAL_SUFFIX, parseMonthIndex, parseYear, YEAR } from './calendar-words';
import { getDayPeriod, getLatestYear, getMonthPeriod, getMonthsRange } from './date-ranges';
import type { DateRule } from './date-rule';

type RuleContext = Parameters<DateRule['resolve']>[1];

const OPTIONAL_YEAR = `(?: (?:of |in )?(${YEAR}))?`;
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];
const HOLIDAYS: [pattern: string, monthIndex: number, day: number][] = [
  ['new (?:years|year) day', 0, 1],
  ['(?:valentines|valentine) day', 1, 14],
  ['halloween', 9, 31],
  ['(?:christmas|xmas) eve', 11, 24],
  ['(?:christmas|xmas) day', 11, 25],
  ['boxing day', 11, 26],
  ['(?:new (?:years|year) eve|nye)', 11, 31],
];

function resolveYear(year: string | undefined, monthIndex: number, day: number, context: RuleContext): number {
  return year === undefined ? getLatestYear(monthIndex, day, context.reference) : parseYear(year, context.today);
}

function resolveDay(year: string | undefined, monthIndex: number, day: number, context: RuleContext): DateRange {
  return getDayPeriod(resolveYear(year, monthIndex, day, context), monthIndex, day, context.today);
}

/** Resolves the quarter or half numbered `ordinal`, each `monthCount` months long. */
function resolveYearPart(
  ordinal: string,
  monthCount: number,
  year: string | undefined,
  context: RuleContext,
): DateRange {
  const index = ORDINAL_WORDS.includes(ordinal) ? ORDINAL_WORDS.indexOf(ordinal) : parseInt(ordinal) - 1;
  const monthIndex = index * monthCount;
  return getMonthsRange(
    getMonthPeriod(resolveYear(year, monthIndex, 1, context), monthIndex, context.today),
    monthCount,
  );
}

/** Phrases that name a calendar date, month, quarter or year. */
export const CALENDAR_RULES: DateRule[] = [
  {
    pattern: '(?:year )?(20\\d\\d)',
    resolve: ([year], { today }) => getPeriod('year', getMonthPeriod(Number(year), 0, today).start),
  },
  {
    pattern: `(?:month of )?(${MONTH})${OPTIONAL_YEAR}`,
    cycle: 'years',
    resolve: ([month = '', year], context) => {
      const monthIndex = parseMonthIndex(month);
      return getMonthPeriod(resolveYear(year, monthIndex, 1, context), monthIndex, context.today);
    },
  },
  {
    pattern: `this (${MONTH})`,
    resolve: ([month = ''], { today }) => getMonthPeriod(today.getFullYear(), parseMonthIndex(month), today),
  },
  {
    pattern: `(?:last|past) (${MONTH})`,
    resolve: ([month = ''], { today }) => {
      const monthIndex = parseMonthIndex(month);
      return getMonthPeriod(getLatestYear(monthIndex, 1, addMonths(today, -1)), monthIndex, today);
    },
  },
  {
    pattern: `(${MONTH}) (?:the )?(${DAY})${OPTIONAL_YEAR}`,
    cycle: 'years',
    resolve: ([month = '', day = '', year], context) =>
      resolveDay(year, parseMonthIndex(month), parseInt(day), context),
  },
  {
    pattern: `(${DAY}) (?:of )?(${MONTH})${OPTIONAL_YEAR}`,
    cycle: 'years',
    resolve: ([day = '', month = '', year], context) =>
      resolveDay(year, parseMonthIndex(month), parseInt(day), context),
  },
  {
    pattern: `(\\d{1,2})${ORDINAL_SUFFIX}`,
    cycle: 'months',
    resolve: ([day], { reference }) => {
      const month = addMonths(reference, Number(day) <= reference.getDate() ? 0 : -1);
      return getDayPeriod(month.getFullYear(), month.getMonth(), Number(day), reference);
    },
  },
  {
    pattern: '(20\\d\\d)/(\\d{1,2})/(\\d{1,2})',
    resolve: ([year, month, day], context) => resolveDay(year, Number(month) - 1, Number(day), context),
  },
  {
    pattern: '(\\d{1,2})/(\\d{1,2})(?:/((?:20)?\\d\\d))?',
    cycle: 'years',
    resolve: ([first, second, year], context) => {
      const month = Math.min(Number(first), Number(second));
      const day = Math.max(Number(first), Number(second));
      if (day <= 12 && day !== month) throw new QuestionError('ambiguousDate', `${first}/${second}`);
      return resolveDay(year, month - 1, day, context);
    },
  },
  {
    pattern: `(?:q|quarter )([1-4])${OPTIONAL_YEAR}`,
    cycle: 'years',
    resolve: ([ordinal = '', year], context) => resolveYearPart(ordinal, 3, year, context),
  },
  {
    pattern: `(${ORDINAL_WORDS.join('|')}|[1-4]${ORDINAL_SUFFIX}) quarter(?: of the year)?${OPTIONAL_YEAR}`,
    cycle: 'years',
    resolve: ([ordinal = '', year], context) => resolveYearPart(ordinal, 3, year, context),
  },
  {
    pattern: `(first|second) half of (?:the year|(${YEAR}))`,
    resolve: ([ordinal = '', year], context) => resolveYearPart(ordinal, 6, year, context),
  },
  ...HOLIDAYS.map(([pattern, monthIndex, day]): DateRule => ({
    pattern: pattern + OPTIONAL_YEAR,
    cycle: 'years',
    resolve: ([year], context) => resolveDay(year, monthIndex, day, context),
  })),
];

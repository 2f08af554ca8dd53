import { getPeriod, offsetPeriod, PERIOD_KINDS, type PeriodKind } from '@roadtally/domain/time/periods';
import { addDays } from 'date-fns/addDays';
import { addQuarters } from 'date-fns/addQuarters';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { sub } from 'date-fns/sub';

import type { DateRange } from '../query';
import { assertSupported } from '../question-error';
import { COUNT, parseCount, parseIsoWeekday, UNIT, WEEKDAY } from './calendar-words';
import { getLatestWeekday, getLatestWeekend, getMonthsRange, getRelativePeriod, getTrailingRange } from './date-ranges';
import type { DateRule } from './date-rule';

const CURRENT_PERIOD_PATTERNS = [
  `(?:this|current) (?:calendar )?(${UNIT})`,
  '(ytd|mtd|wtd)',
  '(week|month|year) (?:to date|so far)',
  '(?:my|all) (day|week|month|year)',
  '(?:for|on) the (day|week|month|year)(?! of| before| starting| beginning| commencing| ending| \\d)',
  'since (?:the )?(?:start|beginning|1st) of (?:the |this )?(week|month|year)',
];
const YEAR_DURATIONS = { day: { years: 1 }, week: { weeks: 52 }, month: { years: 1 }, year: { years: 1 } };

/** The initial identifies the kind in both "weeks" and "wtd". */
function parseKind(word = ''): PeriodKind {
  const kind = PERIOD_KINDS.find((candidate) => candidate[0] === word[0]);
  assertSupported(kind !== undefined);
  return kind;
}

function parseOffset(word = ''): number {
  return word === 'this' || word === 'current' ? 0 : -1;
}

function getDayOfWeek(weekday: string, weekOffset: number, today: Date): DateRange {
  return getPeriod('day', addDays(getRelativePeriod('week', weekOffset, today).start, parseIsoWeekday(weekday) - 1));
}

/** Phrases whose meaning depends on the current date. */
export const RELATIVE_RULES: DateRule[] = [
  { pattern: 'today', resolve: (_, { today }) => getRelativePeriod('day', 0, today) },
  { pattern: 'yesterday', resolve: (_, { today }) => getRelativePeriod('day', -1, today) },
  ...CURRENT_PERIOD_PATTERNS.map((pattern): DateRule => ({
    pattern,
    resolve: ([unit], { today }) => getRelativePeriod(parseKind(unit), 0, today),
  })),
  {
    pattern: 'last (?:calendar |full )?(weeks|week|months|month|years|year)',
    resolve: ([unit], { today }) => getRelativePeriod(parseKind(unit), -1, today),
  },
  {
    pattern: `(?:previous|prior) (${UNIT})|(day|week|month|year) (?:before that|before|prior)(?= ,|$)`,
    resolve: (captures, { today, previous }) => {
      const kind = parseKind(captures.find(Boolean));
      // Without an earlier range, "the week before" refers to another question.
      assertSupported(previous === undefined ? captures[0] !== undefined : previous.kind === kind);
      return offsetPeriod(getPeriod(kind, previous?.start ?? today), -1);
    },
  },
  {
    pattern: '(day) before yesterday|(week|month|year) before last',
    resolve: (captures, { today }) => getRelativePeriod(parseKind(captures.find(Boolean)), -2, today),
  },
  {
    pattern: `(${COUNT}) (${UNIT}) (?:ago|back)`,
    resolve: ([count = '', unit], { today }) => getRelativePeriod(parseKind(unit), -parseCount(count), today),
  },
  {
    pattern: `(?:last|past) (${COUNT}) (${UNIT})`,
    resolve: ([count = '', unit], { today }) => getTrailingRange(parseKind(unit), parseCount(count), today),
  },
  {
    pattern: `(?:previous|prior) (${COUNT}) (${UNIT})`,
    resolve: ([count = '', unit], { today, previous }) =>
      getTrailingRange(parseKind(unit), parseCount(count), previous ? addDays(previous.start, -1) : today),
  },
  {
    pattern: '(?:past|(?:in|over|during|within) the last) (week|month|year)',
    resolve: ([unit], { today }) => getTrailingRange(parseKind(unit), 1, today),
  },
  { pattern: '(?:last|past) fortnight', resolve: (_, { today }) => getTrailingRange('week', 2, today) },
  {
    pattern: '(this|current|last|previous) quarter',
    resolve: ([which], { today }) =>
      getMonthsRange(getPeriod('month', startOfQuarter(addQuarters(today, parseOffset(which)))), 3),
  },
  { pattern: 'weekend', resolve: (_, { today }) => getLatestWeekend(today) },
  {
    pattern: '(?:last|past) weekend',
    resolve: (_, { today }) => getLatestWeekend(getPeriod('week', today).start),
  },
  {
    pattern: `(${WEEKDAY})`,
    cycle: 'weeks',
    resolve: ([weekday = ''], { reference }) => getLatestWeekday(parseIsoWeekday(weekday), reference),
  },
  {
    pattern: `(?:last|past) (${WEEKDAY})`,
    resolve: ([weekday = ''], { today }) => getLatestWeekday(parseIsoWeekday(weekday), addDays(today, -1)),
  },
  { pattern: `this (${WEEKDAY})`, resolve: ([weekday = ''], { today }) => getDayOfWeek(weekday, 0, today) },
  {
    pattern: `(${WEEKDAY}) (?:of )?(this|last) week`,
    resolve: ([weekday = '', which], { today }) => getDayOfWeek(weekday, parseOffset(which), today),
  },
  {
    pattern: `(this|last) week (?:on )?(${WEEKDAY})`,
    resolve: ([which, weekday = ''], { today }) => getDayOfWeek(weekday, parseOffset(which), today),
  },
  {
    pattern: 'all time|alltime|ever|lifetime|since (?:i started|i began|i joined|the start|the beginning|day one)',
    resolve: (_, { allTime }) => allTime,
  },
  {
    pattern: 'same (day|week|month) last (week|year)',
    resolve: ([unit, cycle], { today, previous }) => {
      const kind = parseKind(unit);
      assertSupported((previous === undefined || previous.kind === kind) && (cycle === 'year' || kind === 'day'));
      return getPeriod(kind, sub(previous?.start ?? today, cycle === 'year' ? YEAR_DURATIONS[kind] : { weeks: 1 }));
    },
  },
];

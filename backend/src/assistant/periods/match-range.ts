import { getLastDay, getPeriod } from '@roadtally/domain/time/periods';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';

import type { DateRange } from '../query';
import { QuestionError } from '../question-error';
import { CALENDAR_RULES } from './calendar-rules';
import { parseIsoWeekday, WEEKDAY, YEAR } from './calendar-words';
import { getDayRange } from './date-ranges';
import type { DateContext, DateRule } from './date-rule';
import { RELATIVE_RULES } from './relative-rules';

interface RangeMatch {
  phrase: string;
  cycle?: DateRule['cycle'];
  /** Throws a QuestionError for an invalid or ambiguous date. */
  resolve: (reference?: Date) => DateRange;
}

interface PrefixRule {
  pattern: string;
  /** The kind of period that must follow the prefix. */
  kind?: DateRange['kind'];
  apply: (range: DateRange, context: DateContext, prefix: string) => DateRange;
}

function checkWeekday(day: DateRange, _context: DateContext, weekday: string): DateRange {
  if (getISODay(day.start) !== parseIsoWeekday(weekday)) throw new QuestionError('invalidDate');
  return day;
}

/** "Until March" gives no start, and may or may not include March. */
function rejectOpenRange(): never {
  throw new QuestionError('unsupported');
}

const PREFIX_RULES: PrefixRule[] = [
  {
    pattern: '(?:since|starting from|starting)(?: the (?:start|beginning) of)?',
    apply: ({ start }, { today }) => getDayRange(start, today),
  },
  { pattern: 'before|prior to', apply: ({ start }, { allTime }) => ({ start: allTime.start, end: start }) },
  { pattern: 'after', apply: ({ end }, { allTime }) => ({ start: end, end: allTime.end }) },
  { pattern: 'by|until|through|up to|as of', apply: rejectOpenRange },
  { pattern: 'week of', kind: 'day', apply: ({ start }) => getPeriod('week', start) },
  {
    pattern: 'week (?:starting|beginning|commencing)',
    kind: 'day',
    apply: ({ start }) => getDayRange(start, addDays(start, 6)),
  },
  { pattern: 'week ending', kind: 'day', apply: ({ start }) => getDayRange(addDays(start, -6), start) },
  { pattern: 'first week (?:of|in)', kind: 'month', apply: ({ start }) => getDayRange(start, addDays(start, 6)) },
  {
    pattern: '(?:in the )?(?:last|final) week (?:of|in)',
    kind: 'month',
    apply: ({ end }) => getDayRange(addDays(end, -7), addDays(end, -1)),
  },
  { pattern: `${WEEKDAY}(?! ${WEEKDAY})`, kind: 'day', apply: checkWeekday },
];

function compileRules<Rule extends { pattern: string }>(rules: Rule[]): (Rule & { expression: RegExp })[] {
  return rules.map((rule) => ({ ...rule, expression: new RegExp(`^(?:the )?(?:${rule.pattern})(?= |$)`) }));
}

const DATE_MATCHERS = compileRules([...RELATIVE_RULES, ...CALENDAR_RULES]);
const PREFIX_MATCHERS = compileRules(PREFIX_RULES);
const EXPLICIT_YEAR = new RegExp(`${YEAR}|/\\d+/`);

export const DATE_WORDS = [...DATE_MATCHERS, ...PREFIX_MATCHERS].flatMap(
  ({ pattern }) => pattern.match(/[a-z]{3,}/g) ?? [],
);

function matchDate(text: string, context: DateContext): RangeMatch | undefined {
  const matches = DATE_MATCHERS.flatMap(({ expression, cycle, resolve }): RangeMatch[] => {
    const [phrase, ...captures] = expression.exec(text) ?? [];
    if (phrase === undefined) return [];
    return [
      {
        phrase,
        cycle: EXPLICIT_YEAR.test(phrase) ? undefined : cycle,
        resolve: (reference = context.today) => resolve(captures, { ...context, reference }),
      },
    ];
  });
  return matches.sort((left, right) => right.phrase.length - left.phrase.length)[0];
}

function matchPrefixedDate(text: string, context: DateContext): RangeMatch | undefined {
  for (const { expression, kind, apply } of PREFIX_MATCHERS) {
    const prefix = expression.exec(text)?.[0];
    if (prefix === undefined) continue;
    const date = matchDate(text.slice(prefix.length + 1), context);
    if (date === undefined || (kind !== undefined && date.resolve().kind !== kind)) continue;
    return { phrase: `${prefix} ${date.phrase}`, resolve: () => apply(date.resolve(), context, prefix) };
  }
  return undefined;
}

function resolveSpanEnd(first: RangeMatch, last: RangeMatch, today: Date): DateRange {
  if (last.cycle === undefined) return last.resolve();
  const following = last.resolve(addDays(add(first.resolve().start, { [last.cycle]: 1 }), -1));
  // Asked in February, "January to June" means last year's.
  const isUpcoming = first.cycle === 'years' && following.start >= getPeriod('month', today).end;
  return isUpcoming ? last.resolve() : following;
}

/** Matches "A to B" and "between A and B". Both ends are included. */
function matchSpan(text: string, context: DateContext): RangeMatch | undefined {
  const opening = /^(?:between|from|since) /.exec(text)?.[0] ?? '';
  const first = matchDate(text.slice(opening.length), context);
  if (first === undefined) return undefined;
  const remainder = text.slice(opening.length + first.phrase.length);
  const separator = (opening === 'between ' ? /^ (?:and|to) / : /^ (?:to|up to|up until|until|through) /).exec(
    remainder,
  )?.[0];
  if (separator === undefined) return undefined;
  const last = matchDate(remainder.slice(separator.length), context);
  if (last === undefined) return undefined;

  return {
    phrase: opening + first.phrase + separator + last.phrase,
    resolve: () => {
      const lastRange = resolveSpanEnd(first, last, context.today);
      return { start: first.resolve(getLastDay(lastRange)).start, end: lastRange.end };
    },
  };
}

/** Matches the date phrase at the start of `text`. `allowsSpan` is false in "compare March to April". */
export function matchRange(text: string, context: DateContext, allowsSpan: boolean): RangeMatch | undefined {
  const span = allowsSpan ? matchSpan(text, context) : undefined;
  return span ?? matchPrefixedDate(text, context) ?? matchDate(text, context);
}

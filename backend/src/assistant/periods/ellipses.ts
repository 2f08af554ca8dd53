import { applyReplacements } from '../text/normalize';
import { DAY, MONTH, WEEKDAY, YEAR } from './calendar-words';

const SPAN_WORD = '(?:to|and|until|through)';
const COMPARISON_WORD = '(?:,|and|or|versus|than|with|compared to|compared with)';
const YEARLESS_DATE = `(?:${MONTH}(?: ${DAY})?|${DAY} (?:of )?${MONTH}|q[1-4])`;

const EXPANSIONS: [RegExp, string][] = [
  [new RegExp(`\\bfirst(?= of (?:${MONTH}|the month|the year)\\b)|(?<=\\b${MONTH} )first\\b`, 'g'), '1st'],
  // "march 1 to 15"
  [
    new RegExp(`\\b(${MONTH}) (${DAY} ${SPAN_WORD}) (?:the )?(${DAY})(?= |$)(?! (?:of )?${MONTH}\\b)`, 'g'),
    '$1 $2 $1 $3',
  ],
  // "1 to 15 march"
  [new RegExp(`(?<!${MONTH} |/)\\b(${DAY}) (${SPAN_WORD} (?:the )?${DAY} (?:of )?(${MONTH}))\\b`, 'g'), '$1 $3 $2'],
  // "compare march to april 2026"
  [
    new RegExp(`\\b(?:compare|difference between) (${YEARLESS_DATE}) (?:to|and)(?= ${YEARLESS_DATE} ${YEAR}$)`),
    'compare $1 with',
  ],
  // "march versus april 2026"
  [
    new RegExp(
      `(?<!between .*)\\b${YEARLESS_DATE}(?=(?: ${COMPARISON_WORD} (?:in |on )?${YEARLESS_DATE})+ (?:of )?(${YEAR}))`,
      'g',
    ),
    '$& $1',
  ],
  // "monday or tuesday last week"
  [
    new RegExp(`\\b${WEEKDAY}(?=(?: ${COMPARISON_WORD} (?:on )?${WEEKDAY})+ (?:of )?((?:this|last) week))`, 'g'),
    '$& $1',
  ],
  // "from march onwards"
  [/\bfrom ((?:\S+ ){1,3})onwards?\b/, 'since $1,'],
  // "march until now"
  [/(?<=\bbetween .*)\band now\b/, 'and today'],
  [/\b(?:to|until|through) now\b/, 'until today'],
  [new RegExp(`(?<=\\bfrom (?:the )?(?:${YEARLESS_DATE}(?: ${YEAR})?|${WEEKDAY}) )to date\\b`), 'until today'],
  // "how was my day yesterday"
  [/\bmy (?:day|week|month) (?=yesterday|today|last|this|on)/, ''],
  // "this week versus last"
  [/\bthis (week|month|year|quarter)\b.* last$/, '$& $1'],
  // "this and last week"
  [new RegExp(`\\bthis (${COMPARISON_WORD} last (week|month|year))\\b`), 'this $2 $1'],
  // "week over week"
  [/\b(week|month|year) (?:over|on) \1\b/, 'this $1 versus last $1'],
];

/** Repeats the words that two dates share, so that each can be resolved alone. */
export function expandDateEllipses(text: string): string {
  return applyReplacements(text, EXPANSIONS);
}

import { WEEKDAY_NAMES } from '../periods/calendar-words';
import { applyReplacements } from '../text/normalize';

const AVERAGE_WORD = '(?:average|typical|typically|normal|normally|usual|usually)';
const WEEKDAY_NAME = WEEKDAY_NAMES.join('|').toLowerCase();

const REWRITES: [RegExp, string][] = [
  [/\bhow many money\b/, 'how much money'],
  // In "my best week so far", the week is not the current one.
  [new RegExp(`\\b((?:${AVERAGE_WORD}|a|per|each|which|top|\\w+st) (?:week|month|year)) (?:so far|to date)\\b`), '$1'],
  // "What do I usually make on Saturday" is about every Saturday.
  [new RegExp(`(?<=\\b(?:${AVERAGE_WORD}|do i)\\b.* on )(?:the )?(${WEEKDAY_NAME}|weekend)$`), '$1s'],
  // "My average expense" is one purchase, unless a divisor follows.
  [/\b(?:average|typical) expense\b(?!.* (?:per|a|an|each|every) )/, '$& per purchase'],
];

/** Replaces the phrases whose meaning depends on other words of the question with unambiguous ones. */
export function rewritePhrases(text: string): string {
  return applyReplacements(text, REWRITES);
}

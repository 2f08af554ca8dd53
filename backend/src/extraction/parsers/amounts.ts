import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import { MAX_AMOUNT_MINOR } from '@roadtally/domain/records/fields';

import type { ReadingHints } from '../photo-reader';
import type { TextSpan } from '../text';

export interface Amount {
  minor: number;
  isNegative: boolean;
  hasFraction: boolean;
  /** Of the least certain digit. */
  probability: number;
  span: TextSpan;
}

export interface AmountFormat {
  decimals: number;
  pattern: RegExp;
}

const MINUS_BEFORE_AMOUNT = /(?<![\d-])[-—] ?(?:[a-z]{0,3}\$? ?)$/i;
const MAX_PREFIX_LENGTH = 8;

export function getAmountDecimals({ currency }: ReadingHints): number {
  return currency === undefined ? 2 : getCurrencyDecimals(currency);
}

export function createAmountFormat(hints: ReadingHints): AmountFormat {
  const decimals = getAmountDecimals(hints);
  // Elsewhere, "2 150.00" is a quantity followed by a price.
  const groupsWithSpace = /\s/.test((1_000_000).toLocaleString(hints.locale));
  const integer = String.raw`[1-9]\d{0,2}(?:,\d\d){0,2}(?:[.,'${groupsWithSpace ? ' ' : ''}]\d{3}){1,3}|\d{1,7}`;
  const fraction = String.raw`(?<integer>${integer}) ?[.,] ?(?<fraction>\d{${decimals || 2}})`;
  const whole = String.raw`(?<!\d[:/-]|[#*])(?!0\d)(?<whole>${integer})(?! ?(?:h|hrs?|mins?|mi|km)\b|[:/-]\d)`;
  // The lookarounds exclude parts of dates, times, percentages and longer numbers.
  const source = String.raw`(?<!\d[.,]?)(?:${fraction}|${whole})(?![.,]?\d| ?%)`;
  return { decimals, pattern: new RegExp(source, 'g') };
}

/** Replaces letters that were misread inside a number. The length does not change. */
export function restoreDigits(text: string): string {
  return text
    .replace(/(?<=\d[.,/-]?)[Oo]{1,2}(?![a-zA-Z])|(?<![a-z])O(?=[.,/]?\d)/g, (letters) => '0'.repeat(letters.length))
    .replace(/(?<=\d[.,/]?)[Il](?=[.,/]?\d)/g, '1');
}

/** Returns the lowest probability among the digits of `match`. */
export function getDigitProbability(probabilities: number[], match: RegExpExecArray): number {
  const matched = probabilities.slice(match.index, match.index + match[0].length);
  return Math.min(1, ...matched.filter((_, index) => /\d/.test(match[0].charAt(index))));
}

export function findAmounts(span: TextSpan, { decimals, pattern }: AmountFormat): Amount[] {
  return [...restoreDigits(span.text).matchAll(pattern)]
    .map((match) => {
      const { integer, whole = '', fraction } = match.groups ?? {};
      const prefix = span.text.slice(Math.max(match.index - MAX_PREFIX_LENGTH, 0), match.index);
      return {
        minor: Math.round(Number(`${(integer ?? whole).replace(/\D/g, '')}.${fraction ?? 0}`) * 10 ** decimals),
        isNegative: MINUS_BEFORE_AMOUNT.test(prefix),
        hasFraction: fraction !== undefined,
        probability: getDigitProbability(span.probabilities, match),
        span,
      };
    })
    .filter((amount) => amount.minor <= MAX_AMOUNT_MINOR);
}

/** The model can read $, £ or ₹ as a digit. Returns the value without such a first digit, if it has one. */
export function removeMisreadSymbol({ minor, span }: Amount): number | undefined {
  const remainder = /^[23578]([1-9]\d{2,})$/.exec(String(minor))?.[1];
  return remainder === undefined || /[$£¥]/.test(span.text) ? undefined : Number(remainder);
}

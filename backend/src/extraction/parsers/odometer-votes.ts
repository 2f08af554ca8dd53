import type { TextSpan } from '../text';
import { restoreDigits } from './amounts';

/** Digits with the spaces that seven-segment displays cause, thousands separators and tenths. */
const NUMBER = /(?<![\d:])(?<integer>\d(?: ?\d|[.,](?=\d{3})){2,13})(?<tenths>[.,]\d)?(?![\d:]|[.,]\d)/g;
const TACHOMETER_SCALE = /^\W?[x×]? ?1000(?! ?\d| ?km| ?mi)/i;
const TRIP_LABEL = /(?:trip|range|avg)\D{0,4}$/i;
const ODOMETER_LABEL = /odo|total|\d ?(?:km|mi)(?!\/)/i;
const MIN_DIGITS = 3;
const MAX_DIGITS = 7;
/** A speedometer's numerals in order. Recognition joins neighbors, as in "100120". */
const DIAL_SEQUENCES = [10, 20, 30].map((step) =>
  Array.from({ length: 300 / step }, (_, index) => (index + 1) * step).join(''),
);

/** How a value was cut from the recognized digits. */
type Cut = 'whole' | 'withoutTenths' | 'fragment';
const CUT_WEIGHTS: Record<Cut, number> = { whole: 1, withoutTenths: 0.7, fragment: 0.35 };

export interface Vote {
  value: number;
  cut: Cut;
  /** Including leading zeros. */
  digitCount: number;
  /** Of the least certain digit. */
  probability: number;
  isLabeled: boolean;
  weight: number;
}

function classifyCut(start: number, end: number, length: number, hasTenths: boolean): Cut {
  if (start === 0 && end === length) return 'whole';
  return start === 0 && end === length - 1 && !hasTenths ? 'withoutTenths' : 'fragment';
}

/** Lists every run of digits in `span` that could be the odometer, since nearby numerals often join it. */
export function listVotes(span: TextSpan): Vote[] {
  const text = restoreDigits(span.text);
  if (TACHOMETER_SCALE.test(text)) return [];
  const isLabeled = ODOMETER_LABEL.test(text);

  return [...text.matchAll(NUMBER)].flatMap((match) => {
    const { integer = '', tenths } = match.groups ?? {};
    const digits = integer.replace(/\D/g, '');
    if (TRIP_LABEL.test(text.slice(0, match.index))) return [];
    const isDialRun = !isLabeled && DIAL_SEQUENCES.some((sequence) => sequence.includes(digits));
    const contextWeight = (isDialRun ? 0.05 : 1) * (tenths === undefined ? 1 : 0.5) * (isLabeled ? 1.3 : 1);
    const probabilities = span.probabilities.slice(match.index).filter((_, index) => /\d/.test(integer.charAt(index)));

    const votes: Vote[] = [];
    for (let start = 0; start < digits.length; start += 1) {
      for (let end = start + MIN_DIGITS; end <= Math.min(start + MAX_DIGITS, digits.length); end += 1) {
        const cut = classifyCut(start, end, digits.length, tenths !== undefined);
        const probability = Math.min(1, ...probabilities.slice(start, end));
        const weight = contextWeight * CUT_WEIGHTS[cut] * probability;
        votes.push({
          value: Number(digits.slice(start, end)),
          cut,
          digitCount: end - start,
          probability,
          isLabeled,
          weight,
        });
      }
    }
    // Dropping a leading zero gives the same value, which must not vote twice.
    return votes.filter((vote, index) => votes.findIndex(({ value }) => value === vote.value) === index);
  });
}

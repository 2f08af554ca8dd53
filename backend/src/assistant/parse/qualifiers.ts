import { hasType, type Token } from '../lexicon/tokens';
import { dependsOnShifts, isEarningsMeasure, type Metric } from '../query';
import { assertSupported } from '../question-error';
import { parseMetrics } from './metrics';

const EXCLUSIVE_WORD_PATTERN = /\b(?:only|alone|both|just(?! ?eat))\b/i;
const RANKED_PERIOD_PATTERN = /\b(?:on|in|during|for) my (?:(?!last)\w+st|top) (?:day|week|month|shift)\b/i;

function isEarningsTotal({ measure, per }: Metric): boolean {
  return per === null && isEarningsMeasure(measure);
}

/** Rejects the qualifiers that are fillers in most questions, but change the meaning of this one. */
export function assertQualifiersSupported(question: string, tokens: Token[]): void {
  // A shift counts for each of its platforms, so "shifts with only Uber" has no figure.
  if (hasType(tokens, 'platform') && EXCLUSIVE_WORD_PATTERN.test(question)) {
    assertSupported(!parseMetrics(tokens).some(dependsOnShifts));
  }
  // "Miles on my top day" ranks by one measure and asks for another.
  if (hasType(tokens, 'superlative') && RANKED_PERIOD_PATTERN.test(question)) {
    assertSupported(parseMetrics(tokens).every(isEarningsTotal));
  }
}

import { hasMarker, hasOnly, hasType, listValues, type Token } from '../lexicon/tokens';
import type { Measure, Query, Selection } from '../query';
import { assertSupported } from '../question-error';

function listMentionedMeasures(tokens: Token[]): Measure[] {
  const measures = tokens.flatMap(({ measure, verb }): Measure[] => {
    if (measure !== undefined) return [measure];
    if (verb === 'earn') return ['income'];
    return verb === 'spend' ? ['expense'] : [];
  });
  return [...new Set(measures)];
}

/** A breakdown by platform or category states each share itself, as a comparison states its percentage change. */
export function isShareQuestion(tokens: Token[]): boolean {
  const shareToken = tokens.find(({ marker }) => marker === 'share');
  if (shareToken === undefined) return false;
  if (shareToken.measure !== undefined || listMentionedMeasures(tokens).length > 1) return true;
  const isByName = tokens.some(({ dimension }) => dimension === 'platform' || dimension === 'category');
  const isChange =
    (hasMarker(tokens, 'compare') || hasType(tokens, 'comparative')) && !hasType(tokens, 'platform', 'category');
  return !isByName && !isChange;
}

/** "What share of my income came from Uber?" The part is filtered by `selection`, and the whole is not. */
export function parseShareQuery(tokens: Token[], selection: Selection): Query {
  assertSupported(hasOnly(tokens, ['measure', 'verb', 'unit', 'range', 'platform', 'category', 'weekdays'], ['share']));
  assertSupported(listValues(tokens, 'range').length <= 1);
  const { platforms, categories, weekdays } = selection;
  assertSupported([platforms, categories, weekdays].filter(Boolean).length <= 1);
  const measures = listMentionedMeasures(tokens);

  if (categories !== null) {
    assertSupported(measures.every((measure) => measure === 'income' || measure === 'expense'));
    return { type: 'share', part: 'expense', whole: measures.includes('income') ? 'income' : 'expense', selection };
  }
  if (platforms !== null || weekdays !== null) {
    const [measure = 'income'] = measures;
    assertSupported(measures.length <= 1 && ['income', 'duration', 'distance', 'shiftCount'].includes(measure));
    return { type: 'share', part: measure, whole: measure, selection };
  }
  const [part, ...otherParts] = measures.filter((measure) => measure !== 'income');
  assertSupported((part === 'expense' || part === 'net') && otherParts.length === 0);
  return { type: 'share', part, whole: 'income', selection };
}

import { isInPeriod } from '@roadtally/domain/time/periods';

import { hasMarker, hasOnly, hasType, listValues, type Token } from '../lexicon/tokens';
import { mergeNames } from '../lexicon/user-names';
import type { Query } from '../query';
import { assertSupported } from '../question-error';

export function parseLimitsQuery(tokens: Token[], today: Date): Query {
  assertSupported(
    hasOnly(
      tokens,
      ['category', 'range', 'cadence', 'per', 'verb', 'measure', 'comparative', 'superlative'],
      ['limit', 'allowance', 'progress', 'remainder', 'share', 'versus', 'count', 'source', 'overview'],
    ),
  );
  assertSupported(listValues(tokens, 'measure').every((measure) => measure === 'expense'));
  assertSupported(!listValues(tokens, 'verb').some((verb) => verb === 'earn' || verb === 'drive'));

  const ranges = listValues(tokens, 'range').filter(({ label }) => label !== 'today');
  const kinds = [...ranges.map(({ kind }) => kind), ...listValues(tokens, 'cadence'), ...listValues(tokens, 'per')];
  const kind = kinds.length === 0 ? null : kinds[0];
  assertSupported(ranges.length <= 1 && new Set(kinds).size <= 1);
  assertSupported(kind === null || kind === 'week' || kind === 'month');

  const [range] = ranges;
  const categories = listValues(tokens, 'category');
  return {
    type: 'limits',
    categories: categories.length === 0 ? null : mergeNames(categories),
    kind,
    isOverallFirst: hasMarker(tokens, 'allowance'),
    date: range === undefined || isInPeriod(today, range) ? today : range.start,
  };
}

export function parseGoalsQuery(tokens: Token[]): Query {
  assertSupported(
    hasOnly(
      tokens,
      ['goal', 'range', 'verb', 'comparative', 'superlative'],
      ['goal', 'saving', 'progress', 'remainder', 'share', 'when', 'source', 'count', 'overview'],
    ),
  );
  assertSupported(listValues(tokens, 'verb').every((verb) => verb === 'get'));
  const ranges = listValues(tokens, 'range');
  // "What is my goal for this month?" does not ask what was saved in it.
  const asksForContributions =
    (hasMarker(tokens, 'saving') || hasType(tokens, 'goal')) &&
    hasOnly(tokens, ['goal', 'range', 'verb'], ['goal', 'saving']);
  assertSupported(ranges.length === 0 || (ranges.length === 1 && asksForContributions));

  const goals = listValues(tokens, 'goal');
  return { type: 'goals', goals: goals.length === 0 ? null : mergeNames(goals), range: ranges[0] ?? null };
}

import { hasMarker, hasType, listValues, type Token } from '../lexicon/tokens';
import { mergeNames } from '../lexicon/user-names';
import type { ComparisonAxis, DateRange, NamedIds, NameFilter, Selection } from '../query';
import { assertSupported } from '../question-error';

export interface Sides {
  axis: ComparisonAxis;
  sides: Selection[];
}

/** Returns the type of the names that directly follow `marker`. No name of that type may precede it. */
function getOperandType(tokens: Token[], marker: 'exclude' | 'after'): 'platform' | 'category' | null {
  const index = tokens.findLastIndex((token) => token.marker === marker);
  if (index === -1) return null;
  const operand = tokens[index + 1] ?? {};
  assertSupported(hasType([operand], 'platform', 'category'));
  const type = operand.platform ? 'platform' : 'category';
  const earlierTokens = tokens.slice(0, index);
  assertSupported(!hasType(earlierTokens, type) && !hasMarker(earlierTokens, marker));
  // "Without Uber on Lyft" does not exclude Lyft.
  const hasUnjoinedName = tokens.some(
    (token, tokenIndex) =>
      token[type] && tokenIndex > index + 1 && !hasMarker([tokens[tokenIndex - 1] ?? {}], 'and', 'comma', 'versus'),
  );
  assertSupported(!hasUnjoinedName);
  return type;
}

function createFilter(items: NamedIds[], isExcluded = false): NameFilter | null {
  return items.length === 0 ? null : { ...mergeNames(items), isExcluded };
}

/** Combines every name in the question. A question without a date covers `allTime`. */
export function parseSelection(tokens: Token[], allTime: DateRange): Selection {
  assertSupported(getOperandType(tokens, 'after') !== 'platform');
  const excludedType = getOperandType(tokens, 'exclude');
  const weekdays = listValues(tokens, 'weekdays');
  return {
    range: listValues(tokens, 'range')[0] ?? allTime,
    platforms: createFilter(listValues(tokens, 'platform'), excludedType === 'platform'),
    categories: createFilter(listValues(tokens, 'category'), excludedType === 'category'),
    weekdays:
      weekdays.length === 0
        ? null
        : { name: weekdays.map(({ name }) => name).join(' and '), isoDays: weekdays.flatMap(({ isoDays }) => isoDays) },
  };
}

/** Returns one selection per date or name when the question lists several of one type. */
export function parseSides(tokens: Token[], selection: Selection): Sides | null {
  const listNames = (type: 'platform' | 'category'): NamedIds[] =>
    [getOperandType(tokens, 'exclude'), getOperandType(tokens, 'after')].includes(type) ? [] : listValues(tokens, type);
  const candidates: Sides[] = [
    { axis: 'range', sides: listValues(tokens, 'range').map((range) => ({ ...selection, range })) },
    {
      axis: 'platforms',
      sides: listNames('platform').map((item) => ({ ...selection, platforms: createFilter([item]) })),
    },
    {
      axis: 'categories',
      sides: listNames('category').map((item) => ({ ...selection, categories: createFilter([item]) })),
    },
    { axis: 'weekdays', sides: listValues(tokens, 'weekdays').map((weekdays) => ({ ...selection, weekdays })) },
  ];
  const plural = candidates.filter(({ sides }) => sides.length > 1);
  assertSupported(plural.length <= 1);
  return plural[0] ?? null;
}

/** Joins "April and May" into one range. Returns undefined for no ranges, and rejects ranges with a gap. */
export function joinAdjacentRanges([first, ...others]: DateRange[]): DateRange | undefined {
  if (first === undefined) return undefined;
  return others.reduce((joined, range) => {
    assertSupported(joined.end.getTime() === range.start.getTime());
    return { start: joined.start, end: range.end };
  }, first);
}

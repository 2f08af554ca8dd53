import { hasMarker, hasType, listValues, type Token, type TokenType } from '../lexicon/tokens';
import { assertSupported } from '../question-error';

const FILTER_TYPES = ['platform', 'category', 'weekdays'] as const;
const SIDE_TYPES = ['range', ...FILTER_TYPES] as const;
const METRIC_TYPES: TokenType[] = ['measure', 'verb', 'per'];

/** Splits at "and", commas and comparison words. */
export function splitClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (hasMarker([token], 'and', 'comma', 'versus')) clauses.push([]);
    else if (token.marker !== 'preposition') clauses.at(-1)?.push(token);
  }
  return clauses.filter((clause) => clause.length > 0);
}

/** Two dates with nothing between them ("a week ago today") are one phrase that no rule matched. */
function assertRangesSeparated(tokens: Token[]): void {
  const indexes = tokens.flatMap((token, index) => (token.range ? [index] : []));
  const isPairComparison = indexes.length === 2 && hasMarker(tokens, 'compare');
  assertSupported(indexes.length === listValues(tokens, 'range').length);
  indexes.slice(1).forEach((index, position) => {
    const between = tokens.slice(indexes[position], index);
    const isListItem =
      between.length === 2 && hasMarker(between, 'comma') && between[0]?.range?.kind === tokens[index]?.range?.kind;
    assertSupported(
      isListItem || hasMarker(between, 'and', 'versus') || (isPairComparison && hasMarker(between, 'preposition')),
    );
  });
}

/** In "income this week versus Uber last week", the filter belongs to one side only. */
function assertFiltersShared(clauses: Token[][]): void {
  for (const sideType of SIDE_TYPES) {
    const [, ...laterSides] = clauses.filter((clause) => hasType(clause, sideType));
    for (const clause of laterSides) {
      const earlierTokens = clauses.slice(0, clauses.indexOf(clause)).flat();
      const leadingTokens = clause.slice(
        0,
        clause.findIndex((token) => token[sideType]),
      );
      for (const type of FILTER_TYPES) {
        const earlierCount = listValues(earlierTokens, type).length;
        assertSupported(listValues([...earlierTokens, ...leadingTokens], type).length === earlierCount);
      }
    }
  }
}

/** "And Uber?" follows up an earlier question, and "what did I earn, and how much from Uber?" is two. */
function assertNoFollowUp(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.marker !== 'and') return;
    const earlierTokens = splitClauses(tokens.slice(0, index)).flat();
    const [nextClause = []] = splitClauses(tokens.slice(index));
    const addsFilter = SIDE_TYPES.some(
      (type) => type !== 'category' && nextClause[0]?.[type] && !hasType(earlierTokens, type),
    );
    assertSupported(hasType(nextClause, ...METRIC_TYPES) || (earlierTokens.length > 0 && !addsFilter));
  });
}

/** "What did I earn, and which day was best?" is two questions. */
function assertOneOperation(clauses: Token[][]): void {
  const rankedClauses = clauses.filter((clause) => hasType(clause, 'superlative'));
  const measuredClauses = clauses.filter((clause) => hasType(clause, ...METRIC_TYPES));
  const isRankingApart = measuredClauses.some((clause) => hasType(clause, 'verb') && !rankedClauses.includes(clause));
  assertSupported(rankedClauses.length === 0 || !isRankingApart);
}

/** Rejects word orders whose meaning would be lost by treating the tokens as a set. */
export function assertClausesAgree(tokens: Token[]): void {
  const clauses = splitClauses(tokens);
  assertRangesSeparated(tokens);
  assertFiltersShared(clauses);
  assertNoFollowUp(tokens);
  assertOneOperation(clauses);
}

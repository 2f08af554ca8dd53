import { hasMarker, hasType, listValues, type Token } from '../lexicon/tokens';
import { dependsOnShifts, type ParsedQuestion, type Query } from '../query';
import { assertSupported } from '../question-error';
import { assertClausesAgree } from './clauses';
import { resolveUnitRoles } from './grouping';
import { parseLedgerQuery } from './ledger-query';
import { parseMetrics } from './metrics';
import { parseGoalsQuery, parseLimitsQuery } from './planning-queries';
import { parseSelection } from './selection';
import { isShareQuestion, parseShareQuery } from './share-query';
import { type ParseContext, tokenizeQuestion } from './tokenize';

const EXCLUSIVE_WORD_PATTERN = /\b(?:only|alone|both|just(?! ?eat))\b/i;

/** A shift counts for each of its platforms, so "shifts with only Uber" has no figure. */
function assertNoExclusiveShifts(question: string, tokens: Token[]): void {
  if (!hasType(tokens, 'platform') || !EXCLUSIVE_WORD_PATTERN.test(question)) return;
  assertSupported(!parseMetrics(tokens).some(dependsOnShifts));
}

function parseQuery(question: string, tokens: Token[], { today, allTime }: ParseContext): Query {
  if (hasMarker(tokens, 'goal', 'saving') || hasType(tokens, 'goal')) return parseGoalsQuery(tokens);
  // "How much is left for fuel?" names no limit, but "where is the nearest fuel?" is not about one.
  const impliesLimit = hasMarker(tokens, 'remainder') && hasType(tokens, 'category') && !hasMarker(tokens, 'source');
  if (hasMarker(tokens, 'limit') || impliesLimit) return parseLimitsQuery(tokens, today);

  const hasSubject =
    hasType(tokens, 'measure', 'per', 'range', 'platform', 'category', 'dimension', 'weekdays') ||
    hasMarker(tokens, 'overview', 'latestShift', 'average') ||
    tokens.some(({ verb }) => verb !== undefined && verb !== 'get');
  assertSupported(hasSubject && !hasMarker(tokens, 'progress', 'remainder'));
  assertClausesAgree(tokens);
  assertNoExclusiveShifts(question, tokens);

  const selection = parseSelection(tokens, allTime);
  if (isShareQuestion(tokens)) return parseShareQuery(tokens, selection);
  return parseLedgerQuery(resolveUnitRoles(tokens), selection, today);
}

/** Throws a QuestionError unless every word of `question` is accounted for. */
export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const tokens = tokenizeQuestion(question, context);
  return { query: parseQuery(question, tokens, context), distanceUnit: listValues(tokens, 'unit').at(-1) ?? null };
}

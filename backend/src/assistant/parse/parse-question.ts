import { hasMarker, hasType, listValues, type Token } from '../lexicon/tokens';
import type { ParsedQuestion, Query } from '../query';
import { assertSupported, QuestionError } from '../question-error';
import { normalizeText } from '../text/normalize';
import { assertClausesAgree } from './clauses';
import { resolveUnitRoles } from './grouping';
import { parseLedgerQuery } from './ledger-query';
import { parseGoalsQuery, parseLimitsQuery } from './planning-queries';
import { assertQualifiersSupported } from './qualifiers';
import { parseSelection } from './selection';
import { isShareQuestion, parseShareQuery } from './share-query';
import { type ParseContext, tokenizeQuestion } from './tokenize';

/** "How much is left for insurance?" can also be about a goal named "Insurance renewal". */
function assertNoMatchingGoal(tokens: Token[], goals: ParseContext['goals']): void {
  for (const { name } of listValues(tokens, 'category')) {
    const hasMatchingGoal = goals.some((goal) => normalizeText(goal.name).includes(normalizeText(name)));
    if (hasMatchingGoal) throw new QuestionError('limitOrGoal', name);
  }
}

function parseQuery(question: string, tokens: Token[], { today, allTime, goals }: ParseContext): Query {
  if (hasMarker(tokens, 'goal', 'saving') || hasType(tokens, 'goal')) return parseGoalsQuery(tokens);
  // "How much is left for fuel?" names no limit, but "where is the nearest fuel?" is not about one.
  const impliesLimit = hasMarker(tokens, 'remainder') && hasType(tokens, 'category') && !hasMarker(tokens, 'source');
  const namesLimit = hasMarker(tokens, 'limit', 'allowance');
  if (impliesLimit && !namesLimit) assertNoMatchingGoal(tokens, goals);
  if (namesLimit || impliesLimit) return parseLimitsQuery(tokens, today);

  const hasSubject =
    hasType(tokens, 'measure', 'per', 'range', 'platform', 'category', 'dimension', 'weekdays') ||
    hasMarker(tokens, 'overview', 'latestShift', 'average') ||
    tokens.some(({ verb }) => verb !== undefined && verb !== 'get');
  assertSupported(hasSubject && !hasMarker(tokens, 'progress', 'remainder'));
  assertClausesAgree(tokens);
  assertQualifiersSupported(question, tokens);

  const selection = parseSelection(tokens, allTime);
  if (isShareQuestion(tokens)) return parseShareQuery(tokens, selection);
  return parseLedgerQuery(resolveUnitRoles(tokens), selection, today);
}

/** Throws a QuestionError unless every word of `question` is accounted for. */
export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const tokens = tokenizeQuestion(question, context);
  return { query: parseQuery(question, tokens, context), distanceUnit: listValues(tokens, 'unit').at(-1) ?? null };
}

import { hasMarker, hasType, listValues, removeDuplicates, type Token, type Verb } from '../lexicon/tokens';
import { DIVISOR_MEASURES, isMoneyMeasure, type Measure, type Metric, type RateUnit } from '../query';
import { assertSupported } from '../question-error';
import { splitClauses } from './clauses';

/** In order of precedence: "made driving" is about income. */
const MEASURES_BY_VERB: [Verb, Measure][] = [
  ['earn', 'income'],
  ['spend', 'expense'],
  ['pay', 'income'],
  ['get', 'income'],
  ['drive', 'distance'],
  ['work', 'duration'],
];
const EARNABLE_MEASURES: Measure[] = ['income', 'net', 'transactionCount', 'expenseCount', 'largestExpense'];
const SPENDABLE_MEASURES: Measure[] = ['expense', 'duration', 'largestExpense'];

function resolveFrequency(clause: Token[]): Measure {
  if (hasType(clause, 'category')) return 'expenseCount';
  const verbs = listValues(clause, 'verb');
  assertSupported(verbs.length > 0 && verbs.every((verb) => verb === 'work' || verb === 'drive'));
  return 'shiftCount';
}

function resolveNouns(nouns: Measure[], verbs: Verb[]): Measure[] {
  assertSupported(!verbs.includes('earn') || nouns.some((noun) => EARNABLE_MEASURES.includes(noun)));
  assertSupported(!verbs.includes('spend') || nouns.some((noun) => SPENDABLE_MEASURES.includes(noun)));
  assertSupported(nouns.length === 1 || nouns.every(isMoneyMeasure));
  // "my earnings last week after costs"
  const isQualifiedIncome = nouns.length === 2 && nouns.includes('income') && nouns.includes('net');
  return isQualifiedIncome ? ['net'] : nouns;
}

function resolveMeasures(clause: Token[]): Measure[] {
  const nouns = listValues(clause, 'measure');
  const verbs = listValues(clause, 'verb');
  if (hasMarker(clause, 'after')) {
    const subject = clause.slice(
      0,
      clause.findIndex(({ marker }) => marker === 'after'),
    );
    const isAboutSpending = subject.some(({ measure, verb }) => measure === 'expense' || verb === 'spend');
    // A later expense word must belong to a category, as in "after fuel costs".
    const hasOtherExpenses = clause.some(({ measure }, index) => measure === 'expense' && !clause[index - 1]?.category);
    assertSupported(nouns.every(isMoneyMeasure) && !isAboutSpending && !hasOtherExpenses);
    return ['net'];
  }
  const isCountingPurchases = hasMarker(clause, 'count') && hasType(clause, 'category');
  if (hasMarker(clause, 'frequency') || isCountingPurchases) {
    assertSupported(nouns.every((noun) => noun === 'expense'));
    return [resolveFrequency(clause)];
  }
  if (nouns.length > 0) return resolveNouns(nouns, verbs);

  assertSupported(!hasMarker(clause, 'count') && !(verbs.includes('earn') && verbs.includes('spend')));
  const isAboutCategories = hasType(clause, 'category') || listValues(clause, 'dimension').includes('category');
  if (isAboutCategories && !verbs.includes('earn')) return ['expense'];
  const measure = MEASURES_BY_VERB.find(([verb]) => verbs.includes(verb))?.[1];
  return measure === undefined ? [] : [measure];
}

function getDefaultAverageUnit(measure: Measure, tokens: Token[]): RateUnit {
  if (hasType(tokens, 'weekdays') || listValues(tokens, 'dimension').includes('weekday')) return 'day';
  if (measure === 'duration' || measure === 'distance') return 'shift';
  if (measure === 'expense' && hasType(tokens, 'category')) return 'purchase';
  return isMoneyMeasure(measure) ? 'day' : 'week';
}

function isValidMetric({ measure, per }: Metric): boolean {
  if (per === null) return true;
  if (per === 'purchase') return measure === 'expense';
  if (measure === 'largestExpense') return false;
  if (per === 'week' || per === 'month' || per === 'year') return true;
  if (per === 'distance') return isMoneyMeasure(measure);
  if (per === 'hour') return isMoneyMeasure(measure) || measure === 'distance';
  return DIVISOR_MEASURES[per] !== measure;
}

function parseClauseMetrics(clause: Token[], tokens: Token[], earlierMeasures: Measure[]): Metric[] {
  const units = listValues(clause, 'per');
  assertSupported(units.length <= 1);
  const [unit] = units;
  const isAverage = hasMarker(clause, 'average') && !hasType(tokens, 'per');
  let measures = resolveMeasures(clause);
  assertSupported(!hasMarker(clause, 'count') || !measures.some(isMoneyMeasure));

  if (measures.length === 0 && (unit !== undefined || isAverage)) {
    // "profit per hour and per mile"
    const inheritedMeasures = earlierMeasures.filter((measure) => isValidMetric({ measure, per: unit ?? null }));
    const canInherit = inheritedMeasures.length > 0 && (unit !== 'hour' || inheritedMeasures.every(isMoneyMeasure));
    measures = canInherit ? inheritedMeasures : ['income', 'net'];
  }
  return measures.map((measure) => ({
    measure,
    per: unit ?? (isAverage ? getDefaultAverageUnit(measure, tokens) : null),
  }));
}

/** Rejects "earned this week and spent last week" and "spent in total and on fuel". */
function assertMetricsShared(clauses: Token[][], metricsByClause: Metric[][]): void {
  const measured = clauses
    .map((clause, index) => ({ clause, key: JSON.stringify(metricsByClause[index]) }))
    .filter(({ key }) => key !== '[]');
  for (const type of ['range', 'platform', 'category', 'weekdays'] as const) {
    const keys = new Set(measured.filter(({ clause }) => hasType(clause, type)).map(({ key }) => key));
    assertSupported(keys.size <= 1 || listValues(clauses.flat(), type).length === 1);
    if (type === 'range' || listValues(clauses.flat(), 'range').length > 1) continue;
    const isAlsoUnfiltered = measured.some(({ clause, key }) => keys.has(key) && !hasType(clause, type));
    assertSupported(!isAlsoUnfiltered || hasType(clauses.flat(), 'comparative', 'superlative'));
  }
}

/** Returns the metrics that the question names, in order; empty when it names none. */
export function parseMetrics(tokens: Token[]): Metric[] {
  // In "after fuel and tolls", the conjunction joins only the deducted categories.
  const clauses = hasMarker(tokens, 'after') ? [tokens] : splitClauses(tokens);
  const metricsByClause: Metric[][] = [];
  for (const clause of clauses) {
    const earlierMeasures = metricsByClause.flat().map((metric) => metric.measure);
    metricsByClause.push(parseClauseMetrics(clause, tokens, earlierMeasures));
  }
  assertMetricsShared(clauses, metricsByClause);

  const metrics = metricsByClause.flat();
  assertSupported(metrics.every(isValidMetric));
  // In "income and expenses per day" the unit may apply to both, so both readings are given.
  const sharedRates = listValues(tokens, 'per').flatMap((per) =>
    metrics.filter(({ measure }) => per !== 'hour' || isMoneyMeasure(measure)).map(({ measure }) => ({ measure, per })),
  );
  return removeDuplicates([...metrics, ...sharedRates.filter(isValidMetric)]);
}

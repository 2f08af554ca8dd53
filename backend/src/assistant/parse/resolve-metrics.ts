import { hasMarker, hasType, removeDuplicates, type Token } from '../lexicon/tokens';
import { dependsOnShifts, type Dimension, isExpenseMeasure, type Measure, type Metric, type Selection } from '../query';
import { assertSupported, QuestionError } from '../question-error';
import { parseMetrics } from './metrics';

const OVERVIEW_MEASURES: Measure[] = ['net', 'income', 'expense', 'duration', 'distance', 'shiftCount'];

export function createTotalMetrics(measures: Measure[]): Metric[] {
  return measures.map((measure) => ({ measure, per: null }));
}

function listDefaultMeasures(tokens: Token[], isByPlatform: boolean): Measure[] {
  if (isByPlatform)
    return hasMarker(tokens, 'overview') ? ['income', 'duration', 'distance', 'shiftCount'] : ['income'];
  if (hasType(tokens, 'superlative', 'comparative', 'dimension')) return ['income', 'net'];
  return OVERVIEW_MEASURES;
}

/** Checks the metrics against the filters. Expenses have no platform, so a platform's profit is its income. */
export function resolveMetrics(tokens: Token[], { platforms, categories }: Selection, dimension?: Dimension): Metric[] {
  const isByPlatform = platforms !== null || dimension === 'platform';
  const named = parseMetrics(tokens);
  const metrics = named.length > 0 ? named : createTotalMetrics(listDefaultMeasures(tokens, isByPlatform));
  const measures = metrics.map((metric) => metric.measure);

  if (dimension === 'category') assertSupported(measures.every(isExpenseMeasure));
  if (categories !== null || isByPlatform) assertSupported(!measures.includes('transactionCount'));
  if (categories !== null && !hasMarker(tokens, 'after')) {
    assertSupported(measures.some(isExpenseMeasure) && !measures.includes('net'));
  }
  if (!isByPlatform) return metrics;

  if (categories !== null || measures.some(isExpenseMeasure)) throw new QuestionError('expensesByPlatform');
  assertSupported(!(platforms?.isExcluded && metrics.some(dependsOnShifts)));
  return removeDuplicates(
    metrics.map(({ measure, per }) => ({ measure: measure === 'net' ? 'income' : measure, per })),
  );
}

/** Adds the other likely reading: the net beside an income rate, and the daily average beside "on Fridays". */
export function addRelatedMetrics(metrics: Metric[], { platforms, categories, weekdays }: Selection): Metric[] {
  const related = metrics.flatMap(({ measure, per }): Metric[] => {
    if (measure !== 'income') return [];
    if (per === null) return weekdays === null ? [] : [{ measure, per: 'day' }];
    const hasNetRate = (per === 'hour' || per === 'distance') && platforms === null && categories === null;
    return hasNetRate ? [{ measure: 'net', per }] : [];
  });
  return removeDuplicates([...metrics, ...related]);
}

import { type Extreme, hasMarker, hasType, listValues, removeDuplicates, type Token } from '../lexicon/tokens';
import { getRelativePeriod } from '../periods/date-ranges';
import {
  type Dimension,
  isEarningsMeasure,
  isExpenseMeasure,
  isMoneyMeasure,
  type Metric,
  type Order,
  type Query,
  type Selection,
} from '../query';
import { assertSupported } from '../question-error';
import { parseMetrics } from './metrics';
import { addRelatedMetrics, createTotalMetrics, resolveMetrics } from './resolve-metrics';
import { joinAdjacentRanges, parseSides, type Sides } from './selection';

/** Supplies the grouping in "who paid most", "what did I spend most on" and "break down my expenses". */
function inferDimension(tokens: Token[]): Dimension | undefined {
  if (hasMarker(tokens, 'when')) return 'day';
  const measures = parseMetrics(tokens).map((metric) => metric.measure);
  const isGrouped = hasMarker(tokens, 'source', 'breakdown');
  if (measures.length > 0 && measures.every(isExpenseMeasure)) {
    return isGrouped || hasType(tokens, 'superlative') ? 'category' : undefined;
  }
  // In "where did the money end up", the word "money" alone does not mean income.
  const namesIncome = hasType(tokens, 'measure') || !listValues(tokens, 'verb').every((verb) => verb === 'get');
  const isAboutIncome = namesIncome && measures.includes('income') && !measures.includes('expense');
  return isGrouped && isAboutIncome ? 'platform' : undefined;
}

function resolveOrder(extreme: Extreme, { measure }: Metric): Order {
  if (extreme === 'highest' || extreme === 'lowest') return extreme;
  return (extreme === 'best') === isExpenseMeasure(measure) ? 'lowest' : 'highest';
}

function parseGroupedQuery(tokens: Token[], selection: Selection, dimension: Dimension): Query {
  const metrics = resolveMetrics(tokens, selection, dimension);
  const extremes = [...listValues(tokens, 'superlative'), ...listValues(tokens, 'comparative')];
  const isByName = dimension === 'platform' || dimension === 'category';
  assertSupported(!(hasType(tokens, 'comparative') && hasMarker(tokens, 'versus')));

  // "Is Uber my best platform?" is answered from all platforms.
  const groupedSelection = { ...selection, range: joinAdjacentRanges(listValues(tokens, 'range')) ?? selection.range };
  const filterKey = dimension === 'platform' ? 'platforms' : 'categories';
  if (isByName && selection[filterKey]?.isExcluded === false) {
    assertSupported(hasType(tokens, 'dimension'));
    groupedSelection[filterKey] = null;
  }

  if (extremes.length === 0) {
    const isShiftOfDay = dimension === 'shift' && groupedSelection.range.kind === 'day';
    assertSupported(isByName || isShiftOfDay || hasMarker(tokens, 'breakdown'));
    return { type: 'breakdown', metrics, selection: groupedSelection, dimension };
  }
  const hasOwnMetrics = parseMetrics(tokens).length > 1 && !hasType(tokens, 'per');
  assertSupported(!(extremes.length > 1 && hasOwnMetrics));
  // In "hours on my best day", the best day is the one with the most money and not with the most hours.
  const judgmentIndex = tokens.findIndex(({ superlative }) => superlative === 'best' || superlative === 'worst');
  const namesMeasureFirst =
    judgmentIndex > 0 && hasType(tokens.slice(0, judgmentIndex), 'measure', 'verb', 'category', 'unit');
  const isAboutEarnings = metrics.every(({ measure }) => isEarningsMeasure(measure));
  assertSupported(isByName || !namesMeasureFirst || isAboutEarnings);
  const rankings = metrics.flatMap((metric) =>
    extremes.map((extreme) => ({ metric, order: resolveOrder(extreme, metric) })),
  );
  // "My biggest expense" can mean a category or one purchase.
  const canMeanPurchase = dimension === 'category' && !hasType(tokens, 'dimension', 'per');
  assertSupported(!(canMeanPurchase && extremes.includes('lowest') && hasType(tokens, 'measure')));
  if (canMeanPurchase && extremes.includes('highest'))
    rankings.push({ metric: { measure: 'largestExpense', per: null }, order: 'highest' });
  // One weekday can have been worked more often than another, so their averages are ranked too.
  const [first] = rankings;
  if (dimension === 'weekday' && first?.metric.per === null && isMoneyMeasure(first.metric.measure)) {
    rankings.push({ ...first, metric: { ...first.metric, per: 'day' } });
  }
  return { type: 'ranking', rankings: removeDuplicates(rankings), selection: groupedSelection, dimension };
}

/** "Did I earn more than last week?" compares with the current week. */
function inferSides(tokens: Token[], selection: Selection, today: Date): Sides | null {
  const { kind, end } = selection.range;
  const significantTokens = tokens.filter((token) => token.marker !== 'preposition');
  const precedingToken = significantTokens[significantTokens.findIndex((token) => token.range) - 1] ?? {};
  const isSecondSide = precedingToken.marker === 'versus' || precedingToken.marker === 'compare';
  if (kind === undefined || end > today || !isSecondSide) return null;
  assertSupported(precedingToken.marker === 'versus' || hasMarker(tokens, 'preposition'));
  return { axis: 'range', sides: [{ ...selection, range: getRelativePeriod(kind, 0, today) }, selection] };
}

function hasComparisonWord(tokens: Token[]): boolean {
  return hasMarker(tokens, 'versus', 'compare') || hasType(tokens, 'comparative', 'superlative');
}

function parseComparison(tokens: Token[], selection: Selection, { axis, sides }: Sides): Query {
  const metrics = resolveMetrics(tokens, selection);
  const ranges = axis === 'range' ? sides.map((side) => side.range) : [];
  const hasOverlap = ranges.some((range, index) =>
    ranges.slice(0, index).some((other) => range.start < other.end && other.start < range.end),
  );
  const isSum = !hasComparisonWord(tokens) && !hasOverlap;
  // "Uber and Lyft versus DoorDash" has two sides, one of which is a sum.
  assertSupported(!(sides.length > 2 && hasMarker(tokens, 'versus') && hasMarker(tokens, 'and')));
  assertSupported(axis === 'range' || !hasMarker(tokens, 'when'));
  assertSupported(axis !== 'categories' || isSum || metrics.every(({ measure }) => isExpenseMeasure(measure)));
  return { type: 'comparison', metrics: addRelatedMetrics(metrics, selection), selection, sides, axis, isSum };
}

export function parseLedgerQuery(tokens: Token[], selection: Selection, today: Date): Query {
  const dimensions = listValues(tokens, 'dimension');
  assertSupported(dimensions.length <= 1);
  const sides = parseSides(tokens, selection) ?? inferSides(tokens, selection, today);
  const isComparing = hasComparisonWord(tokens);

  if (hasMarker(tokens, 'latestShift')) {
    assertSupported(sides === null && !isComparing && dimensions.length === 0);
    return { type: 'latestShift', metrics: resolveMetrics(tokens, selection), selection };
  }

  const dimension = dimensions[0] ?? (sides === null ? inferDimension(tokens) : undefined);
  if (sides !== null) {
    const sideDimensions = {
      range: selection.range.kind,
      platforms: 'platform',
      categories: 'category',
      weekdays: 'weekday',
    };
    if (dimension === undefined || dimension === sideDimensions[sides.axis]) {
      return parseComparison(tokens, selection, sides);
    }
    assertSupported(!hasMarker(tokens, 'versus', 'compare'));
  }
  if (dimension !== undefined) return parseGroupedQuery(tokens, selection, dimension);

  assertSupported(!hasType(tokens, 'superlative') && !hasMarker(tokens, 'source'));
  const metrics = resolveMetrics(tokens, selection);
  if (!isComparing) return { type: 'totals', metrics: addRelatedMetrics(metrics, selection), selection };

  // "income versus expenses": their difference is the net.
  assertSupported(
    parseMetrics(tokens).length > 1 && metrics.every(({ measure, per }) => isMoneyMeasure(measure) && per === null),
  );
  const hasNet = metrics.some(({ measure }) => measure === 'expense') && selection.categories === null;
  return {
    type: 'totals',
    metrics: removeDuplicates([...metrics, ...createTotalMetrics(hasNet ? ['net'] : [])]),
    selection,
  };
}

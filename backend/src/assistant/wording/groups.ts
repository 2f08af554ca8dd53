import type { MetricValue } from '../compute/figures';
import type { Entry, RankedEntries } from '../compute/ranking';
import { type Dimension, isMoneyMeasure, type Metric, type Order, type Ranking, type Selection } from '../query';
import type { Formatter } from './formatter';
import {
  capitalizeText,
  describeMetric,
  describeRangeName,
  describeScope,
  describeValue,
  describeValueWithBasis,
} from './phrases';

const MAX_RANKED_PERIODS = 5;
const MAX_LISTED_ENTRIES = 60;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function describeSubject({ subject }: Entry, formatter: Formatter): string {
  return typeof subject === 'string' ? subject : describeRangeName(subject, formatter);
}

/** A user's name keeps its own letter case (iFood). */
export function describeHeading(entry: Entry, formatter: Formatter): string {
  return typeof entry.subject === 'string' ? entry.subject : capitalizeText(describeSubject(entry, formatter));
}

export function describeEntry(entry: Entry, formatter: Formatter): string {
  return `${describeHeading(entry, formatter)}: ${describeValueWithBasis(entry, formatter)}`;
}

function describeEmptyResult(metric: Metric, scope: string, formatter: Formatter): string {
  return `${`Your records show no ${describeMetric(metric, formatter)} ${scope}`.trim()}.`;
}

function describeSuperlative({ measure, per }: Metric, order: Order): string {
  if (measure === 'largestExpense' && order === 'highest') return '';
  if (per !== null || isMoneyMeasure(measure)) return order;
  if (measure === 'distance') return order === 'highest' ? 'longest' : 'shortest';
  return order === 'highest' ? 'most' : 'fewest';
}

export function describeLeaders(
  leaders: Entry[],
  { metric, order }: Ranking,
  scope: string,
  formatter: Formatter,
): string {
  const [leader, ...tied] = leaders;
  if (leader === undefined) return describeEmptyResult(metric, scope, formatter);
  const tiedNames =
    tied.length < MAX_RANKED_PERIODS ? tied.map((entry) => describeSubject(entry, formatter)) : [`${tied.length} more`];
  const names = LIST_FORMAT.format([describeHeading(leader, formatter), ...tiedNames]);
  const title = `${describeSuperlative(metric, order)} ${describeMetric(metric, formatter)} ${scope}`.trim();
  return `${names} ${tied.length > 0 ? 'tied for' : 'had'} the ${title}: ${describeValueWithBasis(leader, formatter)}.`;
}

/** States the leader of each ranking, then the runners-up of the first. */
export function describeRankings(
  results: (Ranking & RankedEntries)[],
  { selection, dimension }: { selection: Selection; dimension: Dimension },
  formatter: Formatter,
): string[] {
  const lines = results.map((result) => {
    const scope = describeScope(result.metric.measure, selection, formatter);
    return describeLeaders(result.leaders, result, dimension === 'shift' ? `in one shift ${scope}` : scope, formatter);
  });
  const [first] = results;
  if (first === undefined || first.others.length === 0) return lines;
  const isByName = typeof first.leaders[0]?.subject === 'string';
  const runnersUp = first.others.slice(0, isByName ? MAX_LISTED_ENTRIES : MAX_RANKED_PERIODS - 1);
  if (results.length > 1) lines.push(`Next by ${describeMetric(first.metric, formatter)}:`);
  return [...lines, ...runnersUp.map((entry) => describeEntry(entry, formatter))];
}

export function describeBreakdown(
  total: MetricValue,
  entries: Entry[],
  selection: Selection,
  formatter: Formatter,
): string[] {
  const { metric, value: totalValue } = total;
  const scope = describeScope(metric.measure, selection, formatter);
  if (entries.length === 0) return [describeEmptyResult(metric, scope, formatter)];

  const hasShares = metric.per === null && (metric.measure === 'income' || metric.measure === 'expense');
  const lines = entries.slice(-MAX_LISTED_ENTRIES).map((entry) => {
    const line = describeEntry(entry, formatter);
    if (!hasShares || !totalValue || typeof entry.subject !== 'string') return line;
    return `${line} (${formatter.formatPercent(Number(entry.value) / totalValue)})`;
  });
  if (entries.length > lines.length) lines.unshift(`The last ${lines.length} of ${entries.length}:`);
  return [
    `${capitalizeText(describeMetric(metric, formatter))} ${scope}: ${describeValue(total, formatter)}.`,
    ...lines,
  ];
}

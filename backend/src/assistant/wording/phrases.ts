import { getLastDay } from '@roadtally/domain/time/periods';

import type { MetricValue } from '../compute/figures';
import {
  type DateRange,
  isExpenseMeasure,
  isMoneyMeasure,
  type Measure,
  type Metric,
  type NameFilter,
  type RateUnit,
  type Selection,
} from '../query';
import type { Formatter } from './formatter';

const MEASURE_NAMES: Record<Measure, string> = {
  income: 'income',
  expense: 'expenses',
  net: 'net profit',
  largestExpense: 'largest single expense',
  distance: 'distance',
  duration: 'hours',
  shiftCount: 'shifts',
  workedDayCount: 'days worked',
  transactionCount: 'records',
  expenseCount: 'expense records',
};
const COUNTED_NOUNS: Partial<Record<Measure, string>> = {
  shiftCount: 'shift',
  workedDayCount: 'day',
  transactionCount: 'record',
  expenseCount: 'expense',
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeCount(count: number, noun: string, formatter: Formatter): string {
  return `${formatter.formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function describeUnit(per: RateUnit, { distanceUnit }: Formatter): string {
  if (per === 'distance') return distanceUnit === 'mi' ? 'mile' : 'km';
  return per === 'day' ? 'working day' : per;
}

function describePer({ per }: Metric, formatter: Formatter): string {
  return per === null ? '' : ` per ${describeUnit(per, formatter)}`;
}

/** "net profit per hour" */
export function describeMetric(metric: Metric, formatter: Formatter): string {
  return MEASURE_NAMES[metric.measure] + describePer(metric, formatter);
}

export function describeQuantity(measure: Measure, value: number | null, formatter: Formatter): string {
  if (value === null) return 'no recorded distance';
  if (isMoneyMeasure(measure)) return formatter.formatMoney(value);
  const noun = COUNTED_NOUNS[measure];
  if (noun !== undefined) return describeCount(value, noun, formatter);
  return measure === 'distance' ? formatter.formatDistance(value) : formatter.formatDuration(value);
}

/** "$21.50 per hour" */
export function describeValue({ metric, value }: Pick<MetricValue, 'metric' | 'value'>, formatter: Formatter): string {
  return value === null
    ? 'not known'
    : describeQuantity(metric.measure, value, formatter) + describePer(metric, formatter);
}

function describeDivisor(per: RateUnit, divisor: number | null, formatter: Formatter): string {
  if (divisor === null || per === 'distance') return describeQuantity('distance', divisor, formatter);
  return per === 'hour'
    ? formatter.formatDuration(divisor)
    : describeCount(divisor, describeUnit(per, formatter), formatter);
}

/** The figures behind a net or a rate; null for a plain sum. */
export function describeBasis({ metric, figures, divisor }: MetricValue, formatter: Formatter): string | null {
  const { measure, per } = metric;
  const netBasis = `${formatter.formatMoney(figures.income)} income minus ${formatter.formatMoney(figures.expense)} expenses`;
  if (per === null) return measure === 'net' ? netBasis : null;
  const total = measure === 'net' ? `${netBasis},` : describeQuantity(measure, figures[measure], formatter);
  return `${total} over ${describeDivisor(per, divisor, formatter)}`;
}

export function describeValueWithBasis(result: MetricValue, formatter: Formatter): string {
  const { metric, value } = result;
  // The text before a count already names what is counted.
  if (metric.per === null && value !== null && metric.measure in COUNTED_NOUNS) return formatter.formatNumber(value);
  const basis = describeBasis(result, formatter);
  return describeValue(result, formatter) + (basis === null ? '' : ` (${basis})`);
}

/** "last week (Jan 4 – 10, 2027)" or "March 2026" */
export function describeRangeName(range: DateRange, formatter: Formatter): string {
  return range.label === undefined ? formatter.formatRange(range) : `${range.label} (${formatter.formatRange(range)})`;
}

/** "last week (Jan 4 – 10, 2027)" or "in March 2026" */
export function describeRange(range: DateRange, formatter: Formatter): string {
  if (range.label !== undefined) return describeRangeName(range, formatter);
  if (range.kind === 'day') return `on ${formatter.formatRange(range)}`;
  if (range.kind === 'month' || range.kind === 'year') return `in ${formatter.formatRange(range)}`;
  return `from ${formatter.formatDate(range.start)} to ${formatter.formatDate(getLastDay(range))}`;
}

export function describeSideName(side: Selection, axis: Exclude<keyof Selection, 'range'>): string {
  const name = side[axis]?.name ?? '';
  return axis === 'weekdays' ? capitalizeText(name) : name;
}

function describeFilter(filter: NameFilter | null, preposition: string): string | null {
  return filter && `${filter.isExcluded ? 'without' : preposition} ${filter.name}`;
}

/** Names the filters that affect `measure`, then the range: "from Uber last week (…)". */
export function describeScope(measure: Measure, selection: Partial<Selection>, formatter: Formatter): string {
  const { platforms = null, categories = null, weekdays, range } = selection;
  return [
    describeFilter(platforms, measure === 'income' ? 'from' : 'on'),
    isExpenseMeasure(measure) && describeFilter(categories, 'on'),
    measure === 'net' && describeFilter(categories, 'after only'),
    weekdays && `on ${weekdays.name}`,
    range && describeRange(range, formatter),
  ]
    .filter(Boolean)
    .join(' ');
}

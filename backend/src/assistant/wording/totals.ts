import type { MetricValue } from '../compute/figures';
import type { Entry } from '../compute/ranking';
import type { Measure, QueryOf, Selection } from '../query';
import type { Formatter } from './formatter';
import {
  capitalizeText,
  describeBasis,
  describeCount,
  describeMetric,
  describeQuantity,
  describeRange,
  describeScope,
  describeValue,
  describeValueWithBasis,
} from './phrases';

const LEAD_WORDS: Record<Measure, string> = {
  income: 'You earned',
  expense: 'You spent',
  net: 'Your net profit was',
  largestExpense: 'Your largest single expense was',
  distance: 'You covered',
  duration: 'You worked',
  shiftCount: 'You worked',
  workedDayCount: 'You worked',
  transactionCount: 'You logged',
  expenseCount: 'You logged',
};

function describeResults(
  results: MetricValue[],
  filters: Partial<Selection>,
  when: string,
  formatter: Formatter,
): string[] {
  return results.flatMap((result, index) => {
    const { metric, value } = result;
    const filterText = describeScope(metric.measure, filters, formatter);
    const name = describeMetric(metric, formatter);
    if (index > 0) {
      const heading = `${describeMetric({ ...metric, per: null }, formatter)} ${filterText}`.trim();
      return `${capitalizeText(heading)}: ${describeValueWithBasis(result, formatter)}`;
    }
    const scope = `${filterText} ${when}`.trim();
    const lead =
      value === null
        ? `Your records give no ${name} ${scope}.`
        : `${LEAD_WORDS[metric.measure]} ${describeValue(result, formatter)} ${scope}.`;
    const basis = describeBasis(result, formatter);
    return basis === null ? lead : [lead, `${value === null ? 'They show' : 'That is'} ${basis}.`];
  });
}

export function describeTotals(
  results: MetricValue[],
  { range, ...filters }: Selection,
  calendarDayCount: number,
  formatter: Formatter,
): string[] {
  const lines = describeResults(results, filters, describeRange(range, formatter), formatter);
  // "Per day" can also mean every day, worked or not.
  for (const { metric, figures } of results) {
    const total = figures[metric.measure];
    if (metric.per !== 'day' || !total || filters.weekdays || calendarDayCount === figures.workedDayCount) continue;
    const name = capitalizeText(describeMetric({ ...metric, per: null }, formatter));
    const average = describeQuantity(metric.measure, total / calendarDayCount, formatter);
    lines.push(`${name} over ${describeCount(calendarDayCount, 'calendar day', formatter)}: ${average} a day`);
  }
  return lines;
}

export function describeLatestShift(entries: Entry[], selection: Selection, formatter: Formatter): string[] {
  const day = entries[0]?.subject;
  if (typeof day !== 'object') return [`You have no shifts ${describeScope('shiftCount', selection, formatter)}.`];
  const when = `in your last shift (${formatter.formatRange(day)})`;
  return describeResults(entries, { ...selection, range: undefined }, when, formatter);
}

export function describeShare(
  { part, whole, selection }: QueryOf<'share'>,
  partValue: number | null,
  wholeValue: number | null,
  formatter: Formatter,
): string[] {
  const when = describeRange(selection.range, formatter);
  const wholeName = describeMetric({ measure: whole, per: null }, formatter);
  const filterText = describeScope(part, { ...selection, range: undefined }, formatter);
  const partName = capitalizeText(`${describeMetric({ measure: part, per: null }, formatter)} ${filterText}`.trim());
  const partText = describeQuantity(part, partValue, formatter);
  if (!wholeValue || partValue === null)
    return [`Your records give no share of ${wholeName} ${when}.`, `${partName}: ${partText}`];
  return [
    `${partName} came to ${formatter.formatPercent(partValue / wholeValue)} of your ${wholeName} ${when}.`,
    `That is ${partText} of ${describeQuantity(whole, wholeValue, formatter)}.`,
  ];
}

import type { Entry, RankedEntries } from '../compute/ranking';
import type { Metric } from '../query';
import type { Formatter } from './formatter';
import { describeEntry, describeHeading, describeLeaders, describeSubject } from './groups';
import { capitalizeText, describeMetric, describeQuantity, describeValue } from './phrases';

function describeDifference(entry: Entry, baseline: Entry, title: string, formatter: Formatter): string {
  const baselineValue = Number(baseline.value);
  const difference = Number(entry.value) - baselineValue;
  const percent = baselineValue > 0 ? ` (${formatter.formatPercent(Math.abs(difference) / baselineValue)})` : '';
  const margin = describeQuantity(entry.metric.measure, Math.abs(difference), formatter) + percent;
  const relation = `${difference > 0 ? 'higher' : 'lower'} than ${describeSubject(baseline, formatter)}`;
  return `${describeHeading(entry, formatter)} was ${margin} ${relation} in ${title}.`;
}

/** `scope` names what the sides have in common. */
export function describeComparison(
  metric: Metric,
  entries: Entry[],
  { leaders, others }: RankedEntries,
  scope: string,
  formatter: Formatter,
): string[] {
  const lines = describeParts(entries, formatter);
  const title = `${describeMetric(metric, formatter)} ${scope}`.trim();
  const [leader] = leaders;
  const [runnerUp] = others;
  if (leader === undefined || entries.some((entry) => entry.value === null)) {
    return [`Your records don't give ${title} for every side.`, ...lines];
  }
  if (runnerUp === undefined) return [`It's a tie on ${title}: ${describeValue(leader, formatter)} each.`, ...lines];
  if (entries.length > 2) return [describeLeaders(leaders, { metric, order: 'highest' }, scope, formatter), ...lines];

  // A change over time is stated for the later period, relative to the earlier one.
  const isDecrease =
    typeof leader.subject !== 'string' &&
    typeof runnerUp.subject !== 'string' &&
    runnerUp.subject.start > leader.subject.start;
  const lead = isDecrease
    ? describeDifference(runnerUp, leader, title, formatter)
    : describeDifference(leader, runnerUp, title, formatter);
  return [lead, ...lines];
}

export function describeSum(metric: Metric, entries: Entry[], scope: string, formatter: Formatter): string[] {
  const value = entries.reduce((sum, entry) => sum + (entry.value ?? 0), 0);
  const title = capitalizeText(`${describeMetric(metric, formatter)} ${scope}`.trim());
  return [
    `${title} for these periods together: ${describeValue({ metric, value }, formatter)}.`,
    ...describeParts(entries, formatter),
  ];
}

/** Lists the parts of a sum, such as each platform in "Uber and Lyft". */
export function describeParts(entries: Entry[], formatter: Formatter): string[] {
  return entries.map((entry) => describeEntry(entry, formatter));
}

/** One line for a further metric, with the sides in the order already named. */
export function describeBriefComparison(metric: Metric, entries: Entry[], formatter: Formatter): string {
  const values = entries.map((entry) => describeValue(entry, formatter));
  return `${capitalizeText(describeMetric(metric, formatter))}: ${values.join(' versus ')}`;
}

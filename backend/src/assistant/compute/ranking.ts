import { formatCalendarDate } from '@roadtally/domain/time/dates';

import type { DateRange, Metric, Order, Ranking } from '../query';
import { type ComputeContext, computeFigures, computeMetric, type MetricValue } from './figures';
import type { Group } from './groups';

// Sums of distances carry floating-point residue.
const TIE_TOLERANCE = 1e-3;

export interface Entry extends MetricValue {
  subject: Group['subject'];
}

export interface RankedEntries {
  /** More than one on a tie. */
  leaders: Entry[];
  others: Entry[];
}

/** A day off is not the day with the lowest income. */
function hasRecords({ metric, figures }: Entry): boolean {
  return Boolean(figures[metric.measure === 'net' ? 'transactionCount' : metric.measure]);
}

export function computeEntry(group: Group, metric: Metric, range: DateRange, context: ComputeContext): Entry {
  return { subject: group.subject, ...computeMetric(metric, computeFigures(group, context.today), range, context) };
}

/** Computes `metric` for each group that has records of its measure. */
export function computeEntries(groups: Group[], metric: Metric, range: DateRange, context: ComputeContext): Entry[] {
  return groups.map((group) => computeEntry(group, metric, range, context)).filter(hasRecords);
}

/** Entries without a value are left out. */
export function rankEntries(entries: Entry[], order: Order): RankedEntries {
  const sign = order === 'highest' ? -1 : 1;
  const sorted = entries
    .filter((entry) => entry.value !== null)
    .sort((left, right) => sign * (Number(left.value) - Number(right.value)));
  const leaders = sorted.filter((entry) => Math.abs(Number(entry.value) - Number(sorted[0]?.value)) < TIE_TOLERANCE);
  return { leaders, others: sorted.slice(leaders.length) };
}

/**
 * A period that is clipped, unfinished or started before the first record would nearly always have the
 * lowest total, so it is ranked only when none is whole.
 */
export function selectRankedGroups(
  groups: Group[],
  { metric, order }: Ranking,
  { today, allTime }: ComputeContext,
): Group[] {
  if (order === 'highest' || metric.per !== null) return groups;

  function isWhole({ subject }: Group): boolean {
    if (typeof subject === 'string' || subject.kind === 'day') return true;
    // Calendar dates are compared, because a group's dates are not in the user's time zone.
    const isCovered =
      formatCalendarDate(subject.start) >= formatCalendarDate(allTime.start) &&
      formatCalendarDate(subject.end) <= formatCalendarDate(today);
    return subject.kind !== undefined && isCovered;
  }

  const wholeGroups = groups.filter(isWhole);
  return wholeGroups.length > 0 ? wholeGroups : groups;
}

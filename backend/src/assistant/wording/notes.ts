import { isInPeriod } from '@roadtally/domain/time/periods';
import { getShiftDistanceM } from '@roadtally/domain/totals/shift-measures';

import { dependsOnShifts, type Metric, type QueryOf } from '../query';
import type { SummaryShift } from '../summary/ledger-summary';

/** Lists the caveats that apply to figures computed from `shifts`. */
export function listNotes(metrics: Metric[], shifts: SummaryShift[], isByPlatform: boolean): string[] {
  const usesDistance = metrics.some(({ measure, per }) => measure === 'distance' || per === 'distance');
  const usesDuration = metrics.some(({ measure, per }) => measure === 'duration' || per === 'hour');
  const notes: string[] = [];
  if (isByPlatform && metrics.some(({ measure }) => measure === 'income')) {
    notes.push("This is income before costs, which aren't recorded by platform.");
  }
  if (isByPlatform && metrics.some(dependsOnShifts) && shifts.some((shift) => shift.platformIds.length > 1)) {
    notes.push('Some shifts were on several platforms. Each counts in full for every one of them.');
  }
  if (usesDistance && shifts.some((shift) => getShiftDistanceM(shift) === null)) {
    notes.push('Shifts with no recorded distance are left out of distances and of rates per distance.');
  }
  if (usesDuration && shifts.some((shift) => shift.endAt === null)) notes.push('Your open shift counts until now.');
  return notes;
}

/** An empty or unfinished group affects which one is lowest. */
export function listRankingNotes({ rankings, dimension }: QueryOf<'ranking'>): string[] {
  const lowestRankings = rankings.filter(({ order }) => order === 'lowest');
  if (lowestRankings.length === 0) return [];
  const omitsPartial =
    ['week', 'month', 'year'].includes(dimension) && lowestRankings.some(({ metric }) => metric.per === null);
  const partialNote = omitsPartial
    ? ` Part of a ${dimension} is ranked lowest only when no whole one has records.`
    : '';
  return [`A ${dimension} with none recorded is left out.${partialNote}`];
}

/** A running period has had fewer days than the finished one that it is compared with. */
export function listComparisonNotes({ sides, axis, isSum }: QueryOf<'comparison'>, today: Date): string[] {
  const runningKind = sides.find(({ range }) => isInPeriod(today, range))?.range.kind;
  return axis === 'range' && !isSum && runningKind ? [`The current ${runningKind} isn't over yet.`] : [];
}

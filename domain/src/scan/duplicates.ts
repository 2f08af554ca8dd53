import { addHours } from 'date-fns/addHours';
import { closestIndexTo } from 'date-fns/closestIndexTo';
import { max as getLatestDate } from 'date-fns/max';
import { min as getEarliestDate } from 'date-fns/min';

import type { Transaction } from '../records/ledger';
import { getPeriod, getTimeRange, type TimeRange } from '../time/periods';

// Covers a pump photo and its receipt on either side of midnight, but not the same toll paid every day.
const DUPLICATE_WINDOW_HOURS = 6;

export type DuplicateCriteria = Pick<Transaction, 'type' | 'amountMinor' | 'date'>;

/** The local day of `instant`, extended to at least DUPLICATE_WINDOW_HOURS before and after it. */
export function getDuplicateRange(instant: string): TimeRange {
  const date = new Date(instant);
  const day = getPeriod('day', date);
  return getTimeRange({
    start: getEarliestDate([day.start, addHours(date, -DUPLICATE_WINDOW_HOURS)]),
    end: getLatestDate([day.end, addHours(date, DUPLICATE_WINDOW_HOURS)]),
  });
}

/** Finds the transaction of the same type and amount that is nearest in time, within the duplicate range. */
export function findLikelyDuplicate<Candidate extends DuplicateCriteria>(
  scanned: DuplicateCriteria,
  candidates: readonly Candidate[],
): Candidate | null {
  const { startAt, endAt } = getDuplicateRange(scanned.date);
  const matches = candidates.filter(
    ({ type, amountMinor, date }) =>
      type === scanned.type && amountMinor === scanned.amountMinor && date >= startAt && date < endAt,
  );
  const matchDates = matches.map((match) => match.date);
  return matches[closestIndexTo(scanned.date, matchDates) ?? 0] ?? null;
}

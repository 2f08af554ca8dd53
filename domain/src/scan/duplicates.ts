import { addHours } from 'date-fns/addHours';
import { closestIndexTo } from 'date-fns/closestIndexTo';
import { millisecondsInHour } from 'date-fns/constants';
import { max as getLatestDate } from 'date-fns/max';
import { min as getEarliestDate } from 'date-fns/min';

import type { Transaction } from '../records/ledger';
import { getPeriod, getTimeRange, type TimeRange } from '../time/periods';

// Covers a pump photo and its receipt on either side of midnight, but not the same toll paid every day.
const DUPLICATE_WINDOW_HOURS = 6;
const NEAR_AMOUNT_RATIO = 0.005;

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

/** The last digit of a pump display is easily misread, so within an hour a difference of 0.5% still matches. */
function isNearMatch(scanned: DuplicateCriteria, { amountMinor, date }: Omit<DuplicateCriteria, 'type'>): boolean {
  const isWithinHour = Math.abs(Date.parse(date) - Date.parse(scanned.date)) <= millisecondsInHour;
  return isWithinHour && Math.abs(amountMinor - scanned.amountMinor) <= scanned.amountMinor * NEAR_AMOUNT_RATIO;
}

/** Finds the transaction of the same type and a matching amount that is nearest in time, within the duplicate range. */
export function findLikelyDuplicate<Candidate extends DuplicateCriteria>(
  scanned: DuplicateCriteria,
  candidates: readonly Candidate[],
): Candidate | null {
  const { startAt, endAt } = getDuplicateRange(scanned.date);
  const matches = candidates.filter(
    ({ type, amountMinor, date }) =>
      type === scanned.type &&
      date >= startAt &&
      date < endAt &&
      (amountMinor === scanned.amountMinor || isNearMatch(scanned, { amountMinor, date })),
  );
  const matchDates = matches.map((match) => match.date);
  return matches[closestIndexTo(scanned.date, matchDates) ?? 0] ?? null;
}

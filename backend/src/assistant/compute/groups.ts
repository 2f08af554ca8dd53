import { getPeriod, type PeriodKind } from '@roadtally/domain/time/periods';
import { getISODay } from 'date-fns/getISODay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { WEEKDAY_NAMES } from '../periods/calendar-words';
import type { DateRange, Dimension } from '../query';
import type { AccountSummary } from '../summary/account-summary';
import type { LedgerSummary, SummaryRow, SummaryShift } from '../summary/ledger-summary';

type Members = Omit<LedgerSummary, 'days'>;

export interface Group extends Members {
  /** A name, or the dates of a period or shift. */
  subject: string | DateRange;
}

function collectMembers<Key>(
  summary: LedgerSummary,
  getRowKey: (row: SummaryRow) => Key,
  listShiftKeys: (shift: SummaryShift) => Key[],
): [Key, Members][] {
  const membersByKey = new Map<Key, Members>();
  function getMembers(key: Key): Members {
    const members = membersByKey.get(key) ?? { rows: [], shifts: [] };
    membersByKey.set(key, members);
    return members;
  }
  for (const shift of summary.shifts)
    new Set(listShiftKeys(shift)).forEach((key) => getMembers(key).shifts.push(shift));
  for (const row of summary.rows) getMembers(getRowKey(row)).rows.push(row);
  return [...membersByKey];
}

function getDate({ days }: LedgerSummary, dayIndex: number): Date {
  const day = days.at(dayIndex);
  if (day === undefined) throw new Error(`The summary has no day at index ${dayIndex}`);
  return day.date;
}

/** A period that extends beyond the summary's days is clipped to them and loses its `kind`. */
function groupByPeriod(summary: LedgerSummary, kind: PeriodKind): Group[] {
  const getKey = ({ dayIndex }: SummaryRow | SummaryShift): number =>
    getPeriod(kind, getDate(summary, dayIndex)).start.getTime();
  const start = getDate(summary, 0);
  const { end } = getPeriod('day', getDate(summary, -1));
  return collectMembers(summary, getKey, (shift) => [getKey(shift)])
    .sort(([left], [right]) => left - right)
    .map(([startMs, members]) => {
      const period = getPeriod(kind, new Date(startMs));
      const isWhole = period.start >= start && period.end <= end;
      return {
        ...members,
        subject: isWhole ? period : { start: max([start, period.start]), end: min([end, period.end]) },
      };
    });
}

function groupByWeekday(summary: LedgerSummary): Group[] {
  const getKey = ({ dayIndex }: SummaryRow | SummaryShift): number => getISODay(getDate(summary, dayIndex));
  return collectMembers(summary, getKey, (shift) => [getKey(shift)])
    .sort(([left], [right]) => left - right)
    .map(([isoDay, members]) => ({ ...members, subject: WEEKDAY_NAMES[isoDay - 1] ?? '' }));
}

/** A shift on several platforms belongs to each of them. */
function groupByPlatform(summary: LedgerSummary, { platforms }: AccountSummary): Group[] {
  const getName = (id: string | null): string => platforms.find((item) => item.id === id)?.name ?? 'No platform';
  return collectMembers(
    { ...summary, rows: summary.rows.filter((row) => row.incomeMinor > 0) },
    (row) => getName(row.groupId),
    ({ platformIds }) => (platformIds.length === 0 ? [null] : platformIds).map(getName),
  ).map(([subject, members]) => ({ ...members, subject }));
}

/** Every category has all shifts, which are the divisor of its rates. */
function groupByCategory(summary: LedgerSummary, { categories }: AccountSummary): Group[] {
  const getName = (id: string | null): string => categories.find((item) => item.id === id)?.name ?? 'No category';
  return collectMembers(
    summary,
    (row) => getName(row.groupId),
    () => [],
  ).map(([subject, { rows }]) => ({
    subject,
    rows,
    shifts: summary.shifts,
  }));
}

function groupByShift(summary: LedgerSummary): Group[] {
  return collectMembers(
    summary,
    (row) => row.groupId,
    (shift) => [shift.id],
  ).flatMap(([, members]) =>
    members.shifts.map((shift) => ({ ...members, subject: getPeriod('day', getDate(summary, shift.dayIndex)) })),
  );
}

/** Returns the groups that have records. Periods, weekdays and shifts are in calendar order. */
export function groupSummary(summary: LedgerSummary, dimension: Dimension, account: AccountSummary): Group[] {
  if (dimension === 'platform') return groupByPlatform(summary, account);
  if (dimension === 'category') return groupByCategory(summary, account);
  if (dimension === 'weekday') return groupByWeekday(summary);
  if (dimension === 'shift') return groupByShift(summary);
  return groupByPeriod(summary, dimension);
}

import { getTimeRange, type Period, splitPeriod } from '@roadtally/domain/time/periods';
import { listUnmeasuredShiftIds } from '@roadtally/domain/totals/shift-measures';
import { computeNetMinor } from '@roadtally/domain/totals/totals';
import { setHours } from 'date-fns/setHours';
import { isNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { transactions } from '@/db/schema/ledger';
import { shifts } from '@/db/schema/shifts';
import { getRangeSummary, type RangeSummary, sumTransactions, sumTransactionsByRange } from '@/db/totals';

const DAY_BUCKET_HOURS = 4;

export interface ChartBucket {
  startAt: string;
  netMinor: number;
}

export interface HomeSummary extends Omit<RangeSummary, 'shifts'> {
  period: Period;
  buckets: ChartBucket[];
  /** The part of the net that is linked to shifts of unknown distance. */
  unmeasuredNetMinor: number;
  hasOpenShift: boolean;
  hasAnyRecords: boolean;
}

function splitIntoBuckets(period: Period): Pick<Period, 'start' | 'end'>[] {
  if (period.kind !== 'day') return splitPeriod(period, period.kind === 'year' ? 'month' : 'day');
  return Array.from({ length: 24 / DAY_BUCKET_HOURS }, (_, index) => ({
    start: setHours(period.start, index * DAY_BUCKET_HOURS),
    end: setHours(period.start, (index + 1) * DAY_BUCKET_HOURS),
  }));
}

async function hasAnyRecords(db: Database): Promise<boolean> {
  const rows = await db.values(sql`select 1 from ${transactions} where ${isNull(transactions.deletedAt)}
    union all select 1 from ${shifts} where ${isNull(shifts.deletedAt)} limit 1`);
  return rows.length > 0;
}

async function sumLinkedNet(db: Database, period: Period, shiftIds: string[]): Promise<number> {
  if (shiftIds.length === 0) return 0;
  return computeNetMinor(await sumTransactions(db, { range: getTimeRange(period), shiftIds }));
}

export async function readHomeSummary(db: Database, period: Period, now: Date): Promise<HomeSummary> {
  const ranges = splitIntoBuckets(period).map(getTimeRange);
  const [{ shifts: periodShifts, ...summary }, bucketSums] = await Promise.all([
    getRangeSummary(db, getTimeRange(period), now),
    sumTransactionsByRange(db, ranges),
  ]);
  const bucketNets = bucketSums.map(computeNetMinor);
  return {
    ...summary,
    period,
    buckets: ranges.map(({ startAt }, index) => ({ startAt, netMinor: bucketNets[index] ?? 0 })),
    unmeasuredNetMinor: await sumLinkedNet(db, period, listUnmeasuredShiftIds(periodShifts)),
    hasOpenShift: periodShifts.some((shift) => shift.status === 'open'),
    hasAnyRecords: summary.totals.transactionCount > 0 || (await hasAnyRecords(db)),
  };
}

import type { Shift } from '@roadtally/domain/records/shifts';
import type { TimeRange } from '@roadtally/domain/time/periods';
import { isShiftInScope, type TotalsScope } from '@roadtally/domain/totals/scope';
import { addMoneySums, computeTotals, type Totals } from '@roadtally/domain/totals/totals';
import { and, count, eq, gte, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Database } from './client';
import { selectRecords } from './record-queries';
import { transactions } from './schema/ledger';
import { shifts } from './schema/shifts';

/** The selection that yields `MoneySums`. */
export const MONEY_SUM_COLUMNS = {
  incomeMinor:
    sql`coalesce(sum(${transactions.amountMinor}) filter (where ${transactions.type} = 'income'), 0)`.mapWith(Number),
  expenseMinor:
    sql`coalesce(sum(${transactions.amountMinor}) filter (where ${transactions.type} = 'expense'), 0)`.mapWith(Number),
  transactionCount: count(),
};

export function matchTransactions(userId: string, range: TimeRange, scope: TotalsScope = {}): SQL | undefined {
  return and(
    eq(transactions.userId, userId),
    isNull(transactions.deletedAt),
    gte(transactions.date, range.startAt),
    lt(transactions.date, range.endAt),
    scope.platformId === undefined ? undefined : eq(transactions.platformId, scope.platformId),
    scope.vehicleId === undefined ? undefined : eq(transactions.vehicleId, scope.vehicleId),
  );
}

/** A shift belongs to the range in which it started. */
function listShiftsInRange(db: Database, userId: string, range: TimeRange): Promise<Shift[]> {
  return selectRecords(
    db,
    'shift',
    userId,
    and(isNull(shifts.deletedAt), gte(shifts.startAt, range.startAt), lt(shifts.startAt, range.endAt)),
  );
}

export async function getTotals(
  db: Database,
  userId: string,
  range: TimeRange,
  now: Date,
  scope: TotalsScope = {},
): Promise<Totals> {
  const [sums, rangeShifts] = await Promise.all([
    db
      .select(MONEY_SUM_COLUMNS)
      .from(transactions)
      .where(matchTransactions(userId, range, scope)),
    listShiftsInRange(db, userId, range),
  ]);
  return computeTotals(
    addMoneySums(sums),
    rangeShifts.filter((shift) => isShiftInScope(shift, scope)),
    now,
  );
}

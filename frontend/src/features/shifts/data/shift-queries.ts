import type { Transaction } from '@roadtally/domain/records/ledger';
import type { Shift } from '@roadtally/domain/records/shifts';
import { addMoneySums, type MoneySums } from '@roadtally/domain/totals/totals';
import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Catalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import { findRecord, listRecords, matchAny } from '@/db/records';
import { transactions } from '@/db/schema/ledger';
import { shifts } from '@/db/schema/shifts';
import { getUsualVehicle, listShiftsBefore } from '@/db/shifts';
import { MONEY_SUM_COLUMNS, sumTransactions } from '@/db/totals';

export interface ShiftWithSums {
  shift: Shift;
  sums: MoneySums;
}

export interface ShiftDetails extends ShiftWithSums {
  transactions: Transaction[];
}

/** Lists the newest `limit` closed shifts. */
export async function listShiftHistory(db: Database, limit: number): Promise<ShiftWithSums[]> {
  const closedShifts = await db
    .select()
    .from(shifts)
    .where(and(isNull(shifts.deletedAt), eq(shifts.status, 'closed')))
    .orderBy(desc(shifts.startAt))
    .limit(limit);
  const shiftIds = closedShifts.map((shift) => shift.id);
  const groups = await db
    .select({ shiftId: transactions.shiftId, ...MONEY_SUM_COLUMNS })
    .from(transactions)
    .where(and(isNull(transactions.deletedAt), matchAny(transactions.shiftId, shiftIds)))
    .groupBy(transactions.shiftId);
  const sumsByShiftId = new Map(groups.map((group) => [group.shiftId, group]));
  return closedShifts.map((shift) => ({ shift, sums: sumsByShiftId.get(shift.id) ?? addMoneySums([]) }));
}

export async function findShiftDetails(db: Database, shiftId: string): Promise<ShiftDetails | null> {
  const [shift, sums, linkedTransactions] = await Promise.all([
    findRecord(db, 'shift', shiftId),
    sumTransactions(db, { shiftId }),
    listRecords(db, 'transaction', eq(transactions.shiftId, shiftId)),
  ]);
  return (
    shift && {
      shift,
      sums,
      transactions: linkedTransactions.sort((left, right) => right.date.localeCompare(left.date)),
    }
  );
}

/** The platforms and vehicle of the latest shift, to preselect for the next one. */
export async function getUsualShiftSetup(
  db: Database,
  catalog: Catalog,
  now: Date,
): Promise<Pick<Shift, 'platformIds' | 'vehicleId'>> {
  const [latestShift] = await listShiftsBefore(db, now.toISOString(), 1);
  const activeIds = catalog.platforms.filter((platform) => !platform.archived).map((platform) => platform.id);
  const latestIds = activeIds.filter((id) => latestShift?.platformIds.includes(id));
  return {
    platformIds: latestIds.length > 0 ? latestIds : activeIds,
    vehicleId: (await getUsualVehicle(db, catalog.vehicles, now))?.id ?? null,
  };
}

export async function getUsualShiftMode(db: Database, now: Date): Promise<Shift['mode']> {
  const [latestShift] = await listShiftsBefore(db, now.toISOString(), 1);
  return latestShift?.mode ?? 'odometer';
}

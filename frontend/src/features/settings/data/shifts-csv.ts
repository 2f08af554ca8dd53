import { convertFromMeters } from '@roadtally/domain/distance/units';
import { addMoneySums, computeTotals, type MoneySums } from '@roadtally/domain/totals/totals';
import { millisecondsInHour } from 'date-fns/constants';
import { and, isNotNull, isNull } from 'drizzle-orm';

import { formatPlatformNames } from '@/components/catalog-options';
import { readCatalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import { transactions } from '@/db/schema/ledger';
import { shifts } from '@/db/schema/shifts';
import { MONEY_SUM_COLUMNS } from '@/db/totals';
import { i18n } from '@/i18n/i18n';

import { createCsvFormat, type ExportSettings, formatDateCells, formatTextCell } from './csv';

const HEADER_KEYS = [
  'exportColumns.startDate',
  'exportColumns.startTime',
  'exportColumns.endDate',
  'exportColumns.endTime',
  'terms.hours',
  'exportColumns.distance',
  'exportColumns.mode',
  'exportColumns.startOdometer',
  'exportColumns.endOdometer',
  'exportColumns.odometerUnit',
  'terms.vehicle',
  'terms.platforms',
  'terms.income',
  'terms.expenses',
  'terms.net',
  'terms.currency',
  'exportColumns.id',
] as const;

async function sumTransactionsByShift(db: Database): Promise<Map<string | null, MoneySums>> {
  const groups = await db
    .select({ shiftId: transactions.shiftId, ...MONEY_SUM_COLUMNS })
    .from(transactions)
    .where(and(isNull(transactions.deletedAt), isNotNull(transactions.shiftId)))
    .groupBy(transactions.shiftId);
  return new Map(groups.map((group) => [group.shiftId, group]));
}

/** Oldest first. An open shift has no end, and its hours count until `now`. */
export async function buildShiftsCsv(db: Database, settings: ExportSettings, now: Date): Promise<string> {
  const csv = createCsvFormat(settings);
  const catalog = await readCatalog(db);
  const sumsByShiftId = await sumTransactionsByShift(db);
  const records = await db.select().from(shifts).where(isNull(shifts.deletedAt)).orderBy(shifts.startAt);

  const header = HEADER_KEYS.map((key) => i18n.t(key, { unit: settings.distanceUnit }));
  const rows = records.map((shift) => {
    const totals = computeTotals(sumsByShiftId.get(shift.id) ?? addMoneySums([]), [shift], now);
    return [
      ...formatDateCells(shift.startAt),
      ...formatDateCells(shift.endAt),
      csv.formatDecimal(totals.durationMs / millisecondsInHour),
      csv.formatDecimal(totals.distanceM === null ? null : convertFromMeters(totals.distanceM, settings.distanceUnit)),
      shift.mode,
      csv.formatDecimal(shift.startOdometer),
      csv.formatDecimal(shift.endOdometer),
      shift.odometerUnit,
      formatTextCell(catalog.vehicles.find(({ id }) => id === shift.vehicleId)?.name),
      formatTextCell(formatPlatformNames(catalog, shift.platformIds)),
      csv.formatAmount(totals.incomeMinor),
      csv.formatAmount(totals.expenseMinor),
      csv.formatAmount(totals.netMinor),
      settings.currency,
      shift.id,
    ];
  });
  return csv.serialize(header, rows);
}

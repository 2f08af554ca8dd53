import { isNull } from 'drizzle-orm';

import { readCatalog } from '@/db/catalog';
import type { Database } from '@/db/database';
import { transactions } from '@/db/schema/ledger';
import { i18n } from '@/i18n/i18n';

import { createCsvFormat, type ExportSettings, formatDateCells, formatTextCell } from './csv';

const HEADER_KEYS = [
  'exportColumns.date',
  'exportColumns.time',
  'exportColumns.type',
  'terms.amount',
  'terms.currency',
  'terms.platform',
  'terms.category',
  'terms.vehicle',
  'terms.note',
  'exportColumns.source',
  'exportColumns.shiftId',
  'exportColumns.id',
] as const;

/** Oldest first. Expenses are negative, so the amount column sums to the net profit. */
export async function buildTransactionsCsv(db: Database, settings: ExportSettings): Promise<string> {
  const csv = createCsvFormat(settings);
  const { platformsById, categoriesById, vehicles } = await readCatalog(db);
  const records = await db.select().from(transactions).where(isNull(transactions.deletedAt)).orderBy(transactions.date);

  const header = HEADER_KEYS.map((key) => i18n.t(key));
  const rows = records.map((record) => [
    ...formatDateCells(record.date),
    record.type,
    csv.formatAmount(record.type === 'income' ? record.amountMinor : -record.amountMinor),
    settings.currency,
    formatTextCell(platformsById[record.platformId ?? '']?.name),
    formatTextCell(categoriesById[record.categoryId ?? '']?.name),
    formatTextCell(vehicles.find(({ id }) => id === record.vehicleId)?.name),
    formatTextCell(record.note),
    record.source,
    record.shiftId ?? '',
    record.id,
  ]);
  return csv.serialize(header, rows);
}

import type { FieldsOf } from '@roadtally/domain/records/entities';
import type { Transaction } from '@roadtally/domain/records/ledger';
import type { MaintenanceRecord } from '@roadtally/domain/records/vehicles';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from './database';
import { listRecords } from './records';
import { transactions } from './schema/ledger';
import { maintenanceRecords } from './schema/vehicles';
import { matchTransactions, type TransactionFilter } from './totals';
import type { Writer } from './writer';

/** Lists the newest `limit` transactions that match `filter`, starting after the row `after`. */
export function listTransactions(
  db: Database,
  filter: TransactionFilter,
  limit: number,
  after?: Transaction,
): Promise<Transaction[]> {
  const { date, createdAt, id } = transactions;
  const isAfterCursor = after && sql`(${date}, ${createdAt}, ${id}) < (${after.date}, ${after.createdAt}, ${after.id})`;
  return db
    .select()
    .from(transactions)
    .where(and(isAfterCursor, matchTransactions(filter)))
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(limit);
}

export function listLinkedMaintenance(db: Database, transactionId: string): Promise<MaintenanceRecord[]> {
  return listRecords(db, 'maintenanceRecord', eq(maintenanceRecords.transactionId, transactionId));
}

/** A maintenance record mirrors its linked expense, and loses its cost when `expense` is null. */
async function updateLinkedMaintenance(
  writer: Writer,
  transactionId: string,
  expense: Transaction | null,
): Promise<void> {
  const linkedRecords = await listLinkedMaintenance(writer.tx, transactionId);
  const fields =
    expense === null
      ? { costMinor: null, transactionId: null }
      : { costMinor: expense.amountMinor, date: expense.date };
  for (const record of linkedRecords) await writer.updateDerived('maintenanceRecord', record.id, fields);
}

export async function saveTransaction(
  writer: Writer,
  id: string,
  fields: FieldsOf<'transaction'>,
): Promise<Transaction> {
  const transaction = await writer.save('transaction', id, fields);
  await updateLinkedMaintenance(writer, id, transaction.type === 'expense' ? transaction : null);
  return transaction;
}

export async function deleteTransaction(writer: Writer, id: string): Promise<void> {
  await writer.delete('transaction', id);
  await updateLinkedMaintenance(writer, id, null);
}

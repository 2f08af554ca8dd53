import type { Category } from '@roadtally/domain/records/ledger';
import type { MaintenanceRecord } from '@roadtally/domain/records/vehicles';

import { findRecord, listRecords } from '@/db/records';
import { RecordDeletedError, type Writer } from '@/db/writer';

import { resolveExpenseLink } from './expense-links';

export type MaintenanceFields = Pick<
  MaintenanceRecord,
  'vehicleId' | 'date' | 'odometer' | 'serviceType' | 'costMinor' | 'note' | 'attachmentId'
>;

/** The category of a new maintenance expense. */
export function selectMaintenanceCategoryId(categories: Category[]): string | null {
  return categories.find(({ kind }) => kind === 'maintenance')?.id ?? null;
}

/** Creates, updates or deletes the expense of the maintenance record `id`, and returns its id if it has one. */
async function writeLinkedExpense(
  writer: Writer,
  id: string,
  { costMinor, date, serviceType, vehicleId }: MaintenanceFields,
): Promise<string | null> {
  const previous = await findRecord(writer.tx, 'maintenanceRecord', id);
  const { expenseId, expense } = await resolveExpenseLink(writer.tx, previous ?? { id, transactionId: null });

  if (costMinor === null) {
    await writer.delete('transaction', expenseId);
    return null;
  }
  if (expense) {
    // A note that was edited in the Ledger is kept.
    const note = expense.note === previous?.serviceType ? serviceType : expense.note;
    await writer.update('transaction', expenseId, { amountMinor: costMinor, date, note });
    return expenseId;
  }
  await writer.save('transaction', expenseId, {
    type: 'expense',
    amountMinor: costMinor,
    date,
    categoryId: selectMaintenanceCategoryId(await listRecords(writer.tx, 'category')),
    vehicleId,
    note: serviceType,
  });
  return expenseId;
}

export async function saveMaintenance(
  writer: Writer,
  id: string,
  fields: MaintenanceFields,
): Promise<MaintenanceRecord> {
  const vehicle = await findRecord(writer.tx, 'vehicle', fields.vehicleId);
  if (vehicle === null) throw new RecordDeletedError('vehicle', fields.vehicleId);
  const transactionId = await writeLinkedExpense(writer, id, fields);
  return writer.save('maintenanceRecord', id, { ...fields, transactionId });
}

/** Deletes the linked expense too. */
export async function deleteMaintenance(writer: Writer, id: string): Promise<void> {
  const record = await findRecord(writer.tx, 'maintenanceRecord', id);
  if (record === null) return;
  const { expenseId } = await resolveExpenseLink(writer.tx, record);
  await writer.delete('transaction', expenseId);
  await writer.delete('maintenanceRecord', id);
}

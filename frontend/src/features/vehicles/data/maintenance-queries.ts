import type { MaintenanceRecord, Vehicle } from '@roadtally/domain/records/vehicles';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findRecord, listRecords } from '@/db/records';
import { maintenanceRecords } from '@/db/schema/vehicles';

import { resolveExpenseLink } from './expense-links';

export interface MaintenanceDetails {
  record: MaintenanceRecord;
  vehicle: Vehicle;
}

/** The record and its expense merge separately in sync. Where they differ, the expense is what totals count. */
async function applyLinkedExpense(db: Database, record: MaintenanceRecord): Promise<MaintenanceRecord> {
  const { expenseId, expense } = await resolveExpenseLink(db, record);
  if (expense) return { ...record, transactionId: expense.id, costMinor: expense.amountMinor, date: expense.date };
  const wasExpenseRemoved = record.transactionId !== null && record.transactionId !== expenseId;
  return wasExpenseRemoved ? { ...record, transactionId: null, costMinor: null } : record;
}

/** Newest first. */
export async function listVehicleMaintenance(db: Database, vehicleId: string): Promise<MaintenanceRecord[]> {
  const storedRecords = await listRecords(db, 'maintenanceRecord', eq(maintenanceRecords.vehicleId, vehicleId));
  const records = await Promise.all(storedRecords.map((record) => applyLinkedExpense(db, record)));
  return records.sort((left, right) => right.date.localeCompare(left.date));
}

export async function findMaintenanceDetails(db: Database, id: string): Promise<MaintenanceDetails | null> {
  const record = await findRecord(db, 'maintenanceRecord', id);
  const vehicle = await findRecord(db, 'vehicle', record?.vehicleId);
  return record && vehicle && { record: await applyLinkedExpense(db, record), vehicle };
}

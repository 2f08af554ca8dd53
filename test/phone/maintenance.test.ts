import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import { beforeEach, describe, expect, it } from 'vitest';

import { listRecords } from '@/db/records';
import type { Store } from '@/db/store';
import { deleteTransaction, saveTransaction } from '@/db/transactions';
import { RecordDeletedError } from '@/db/writer';
import { findMaintenanceDetails } from '@/features/vehicles/data/maintenance-queries';
import { deleteMaintenance, saveMaintenance } from '@/features/vehicles/data/maintenance-writes';
import { deleteVehicle } from '@/features/vehicles/data/vehicle-writes';

import { buildChange, buildOnboardingChanges, buildShift, FUEL_ID } from '../support/builders';
import { insertChanges, openTestStore } from '../support/test-phone';
import {
  buildDocument,
  buildMaintenanceFields,
  buildVehicle,
  MAINTENANCE_ID,
  VEHICLE_ID,
} from '../support/vehicle-builders';

let store: Store;

function saveService(fields = {}) {
  return store.write((writer) => saveMaintenance(writer, MAINTENANCE_ID, buildMaintenanceFields(fields)));
}

async function readService() {
  return (await findMaintenanceDetails(store.db, MAINTENANCE_ID))?.record;
}

function listTransactions() {
  return listRecords(store.db, 'transaction');
}

async function editExpenseInLedger(fields: object) {
  const [expense] = await listTransactions();
  await store.write((writer) => saveTransaction(writer, expense.id, { ...expense, ...fields }));
}

async function deleteExpenseInLedger() {
  const [expense] = await listTransactions();
  await store.write((writer) => deleteTransaction(writer, expense.id));
}

beforeEach(async () => {
  store = await openTestStore();
  await insertChanges(store, [...buildOnboardingChanges(crypto.randomUUID()), buildVehicle()]);
  await saveService({ costMinor: 8900 });
});

describe('a maintenance cost', () => {
  it('is one expense in the maintenance category', async () => {
    const categoryId = getDefaultCategoryId('maintenance');
    expect(await listTransactions()).toMatchObject([
      { type: 'expense', amountMinor: 8900, categoryId, vehicleId: VEHICLE_ID, note: 'Oil change' },
    ]);
  });

  it('updates its expense when the record is edited', async () => {
    const date = '2026-02-01T17:00:00.000Z';
    await saveService({ costMinor: 12_000, serviceType: 'Brakes', date });
    expect(await listTransactions()).toMatchObject([{ amountMinor: 12_000, note: 'Brakes', date }]);
  });

  it('keeps the category and note chosen in the Ledger', async () => {
    await editExpenseInLedger({ categoryId: FUEL_ID, note: 'Paid in cash' });
    await saveService({ costMinor: 9500, serviceType: 'Brakes' });
    expect(await listTransactions()).toMatchObject([{ amountMinor: 9500, categoryId: FUEL_ID, note: 'Paid in cash' }]);
  });

  it('follows an edit in the Ledger', async () => {
    await editExpenseInLedger({ amountMinor: 7000 });
    expect(await readService()).toMatchObject({ costMinor: 7000 });
  });

  it('is cleared when its expense is deleted in the Ledger', async () => {
    await deleteExpenseInLedger();
    expect(await readService()).toMatchObject({ costMinor: null, transactionId: null });
  });

  it('deletes its expense when it is cleared', async () => {
    await saveService({ costMinor: null });
    expect(await listTransactions()).toEqual([]);
  });

  it('can be added again after its expense was deleted', async () => {
    await deleteExpenseInLedger();
    await saveService({ costMinor: 4000 });
    expect(await listTransactions()).toMatchObject([{ amountMinor: 4000 }]);
  });

  it('does not overwrite a former expense that was changed to income', async () => {
    await editExpenseInLedger({ type: 'income' });
    await saveService({ costMinor: 4000 });
    const amounts = (await listTransactions()).map(({ type, amountMinor }) => [type, amountMinor]);
    expect(Object.fromEntries(amounts)).toEqual({ income: 8900, expense: 4000 });
  });

  it('leaves the Ledger when the record is deleted', async () => {
    await store.write((writer) => deleteMaintenance(writer, MAINTENANCE_ID));
    expect(await listTransactions()).toEqual([]);
  });
});

describe('deleting a vehicle', () => {
  beforeEach(async () => {
    const photo = buildChange('attachment', { kind: 'doc', mime: 'image/jpeg' });
    await insertChanges(store, [
      photo,
      buildDocument({ vehicleId: VEHICLE_ID, attachmentId: photo.record.id }),
      buildDocument({ kind: 'license' }),
      buildShift({ vehicleId: VEHICLE_ID }),
    ]);
    await store.write((writer) => deleteVehicle(writer, VEHICLE_ID));
  });

  it.each(['transaction', 'shift'] as const)('keeps and unlinks its %s', async (entity) => {
    expect(await listRecords(store.db, entity)).toMatchObject([{ vehicleId: null }]);
  });

  it.each(['maintenanceRecord', 'attachment'] as const)('deletes its %s', async (entity) => {
    expect(await listRecords(store.db, entity)).toEqual([]);
  });

  it('deletes only its own documents', async () => {
    expect(await listRecords(store.db, 'documentRecord')).toMatchObject([{ kind: 'license' }]);
  });

  it('refuses new maintenance records for it', async () => {
    const save = store.write((writer) => saveMaintenance(writer, writer.createId(), buildMaintenanceFields()));
    await expect(save).rejects.toThrow(RecordDeletedError);
  });
});

import { randomUUID } from 'node:crypto';

import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { Change } from '@roadtally/domain/sync/protocol';
import { afterAll, expect, test } from 'vitest';

import { createAttachment } from '@/db/record-files';
import { listRecords } from '@/db/records';
import { reconcileRoutes } from '@/db/route-reconciliation';
import { saveTransaction } from '@/db/transactions';
import type { Writer } from '@/db/writer';
import { deleteCategory } from '@/features/settings/data/categories';
import { addShiftIncome, endShift, updateShift } from '@/features/shifts/data/shift-writes';
import { saveMaintenance } from '@/features/vehicles/data/maintenance-writes';

import { createAccount } from '../support/api';
import { buildExpense, buildOnboardingChanges, buildShift, FUEL_ID } from '../support/builders';
import { createShiftClock, getInstantAtMinute, recordTenMinuteDrive, startGpsShift } from '../support/gps-shifts';
import { createTestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';
import { buildMaintenanceFields, buildVehicle, MAINTENANCE_ID, VEHICLE_ID } from '../support/vehicle-builders';

const server = await startTestServer();
afterAll(server.close);

const OTHER_ID = getDefaultCategoryId('other');
const EXPENSE_ID = randomUUID();

/** Both phones share one correct clock, which advances a minute with each write or sync. */
async function createSyncedPhones(changes: Change[] = []) {
  const account = await createAccount(server.url);
  const timestamps = { createdAt: getInstantAtMinute(0), updatedAt: getInstantAtMinute(0) };
  const datedChanges = changes.map(
    ({ entity, record }) => ({ entity, record: { ...record, ...timestamps } }) as Change,
  );
  await account.pushChanges([...buildOnboardingChanges(account.user.id), ...datedChanges]);
  const clock = createShiftClock();
  let minute = 20;

  async function createPhone() {
    const { store, sync } = await createTestPhone(account, clock);
    await sync();
    const write = (work: (writer: Writer) => Promise<unknown>) => {
      minute += 1;
      clock.setMinute(minute);
      return store.write(work);
    };
    const syncAndReconcile = async () => {
      await write(reconcileRoutes);
      await sync();
      await write(reconcileRoutes);
    };
    return { store, write, sync: syncAndReconcile };
  }

  const [first, second] = [await createPhone(), await createPhone()];

  async function syncPhones() {
    for (const phone of [first, first, second, second, first, first]) await phone.sync();
  }

  return { account, clock, first, second, syncPhones };
}

function correctAmount(writer: Writer) {
  return writer.update('transaction', EXPENSE_ID, { amountMinor: 5500 });
}

test("deleting a category keeps another phone's earlier correction", async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([buildExpense(550, { id: EXPENSE_ID })]);
  await second.write(correctAmount);
  await first.write((writer) => deleteCategory(writer, FUEL_ID, OTHER_ID));
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ amountMinor: 5500, categoryId: OTHER_ID }]);
});

test('moving a late expense out of a deleted category keeps an offline correction', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones();
  await first.write((writer) => deleteCategory(writer, FUEL_ID, OTHER_ID));
  await second.write((writer) => saveTransaction(writer, EXPENSE_ID, buildExpense(550).record));
  await second.sync();
  await second.write(correctAmount);
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ amountMinor: 5500, categoryId: OTHER_ID }]);
});

test('restoring a photo link keeps an offline correction', async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([buildExpense(550, { id: EXPENSE_ID })]);
  const attachmentId = randomUUID();
  await first.write(async (writer) => {
    await createAttachment(writer, attachmentId, { kind: 'receipt' });
    await writer.update('transaction', EXPENSE_ID, { attachmentId });
  });
  await second.write((writer) => writer.update('transaction', EXPENSE_ID, { note: 'Shell' }));
  await second.sync();
  await second.write(correctAmount);
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ amountMinor: 5500, attachmentId }]);
});

test('saving the route of a shift that another phone ended keeps its offline readings', async () => {
  const { account, clock, first, second, syncPhones } = await createSyncedPhones();
  const shift = await startGpsShift(first.store);
  await recordTenMinuteDrive(first.store, clock);
  await syncPhones();
  await second.write((writer) => endShift(writer, shift, {}));
  await second.sync();
  await second.write((writer) => updateShift(writer, shift.id, { startOdometer: 100, endOdometer: 240 }));
  await syncPhones();
  const [storedShift] = await account.listRecords('shift');
  expect(storedShift?.endOdometer).toBe(240);
  expect(storedShift?.gpsDistanceM).toBeGreaterThan(0);
});

test("editing a service's expense keeps the odometer that another phone added", async () => {
  const { account, first, second, syncPhones } = await createSyncedPhones([buildVehicle()]);
  await first.write((writer) => saveMaintenance(writer, MAINTENANCE_ID, buildMaintenanceFields()));
  await syncPhones();
  await second.write((writer) => saveMaintenance(writer, MAINTENANCE_ID, buildMaintenanceFields({ odometer: 12_000 })));
  const [expense] = await listRecords(first.store.db, 'transaction');
  await first.write((writer) => saveTransaction(writer, expense!.id, { ...expense!, amountMinor: 9550 }));
  await syncPhones();
  expect(await account.listRecords('maintenanceRecord')).toMatchObject([{ odometer: 12_000 }]);
});

test("changing a shift's vehicle keeps another phone's correction of its expense", async () => {
  const shift = buildShift({ startAt: getInstantAtMinute(0), endAt: getInstantAtMinute(10) });
  const expense = buildExpense(550, { id: EXPENSE_ID, shiftId: shift.record.id });
  const { account, first, second, syncPhones } = await createSyncedPhones([buildVehicle(), shift, expense]);
  await second.write(correctAmount);
  await first.write((writer) => updateShift(writer, shift.record.id, { vehicleId: VEHICLE_ID }));
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ amountMinor: 5500 }]);
});

test("a shift's income follows the later of two moves to another day", async () => {
  const buildTimes = (day: string) => ({ startAt: `${day}T15:00:00.000Z`, endAt: `${day}T20:00:00.000Z` });
  const shift = buildShift(buildTimes('2026-01-02'));
  const { account, first, second, syncPhones } = await createSyncedPhones([shift]);
  await first.write((writer) => addShiftIncome(writer, shift.record, [{ platformId: null, amountMinor: 20_000 }]));
  await syncPhones();
  await first.write((writer) => updateShift(writer, shift.record.id, buildTimes('2026-01-01')));
  await second.write((writer) => updateShift(writer, shift.record.id, buildTimes('2025-12-31')));
  await syncPhones();
  expect(await account.listRecords('transaction')).toMatchObject([{ date: expect.stringMatching(/^2025-12-31/) }]);
});

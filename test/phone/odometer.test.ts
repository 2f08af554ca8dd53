import type { Change } from '@roadtally/domain/sync/protocol';
import { describe, expect, it } from 'vitest';

import { getCurrentOdometer } from '@/db/odometer';
import type { Store } from '@/db/store';
import { createVehicleFormSchema, getVehicleFormValues } from '@/features/vehicles/data/vehicle-form';
import { findVehicleSummary } from '@/features/vehicles/data/vehicle-queries';
import { saveVehicle } from '@/features/vehicles/data/vehicle-writes';

import { buildChange, buildShift } from '../support/builders';
import { insertChanges, openTestStore } from '../support/test-phone';
import { buildMaintenanceFields, buildVehicle, VEHICLE_ID } from '../support/vehicle-builders';

const NOW = new Date('2027-03-20T17:00:00Z');

function buildVehicleShift(day: string, startOdometer: number, endOdometer: number, fields = {}) {
  const times = { startAt: `${day}T13:00:00Z`, endAt: `${day}T21:00:00Z` };
  return buildShift({ vehicleId: VEHICLE_ID, ...times, startOdometer, endOdometer, ...fields });
}

async function openStoreWithVehicle(changes: Change[] = []) {
  const store = await openTestStore({ getNow: () => NOW });
  await insertChanges(store, [buildVehicle(), ...changes]);
  return store;
}

async function readOdometer(store: Store) {
  return (await findVehicleSummary(store.db, VEHICLE_ID))?.odometer;
}

/** Submits the vehicle editor with `typedValues` changed. */
async function editVehicle(store: Store, typedValues: object) {
  const initial = (await findVehicleSummary(store.db, VEHICLE_ID))!;
  const values = getVehicleFormValues(initial, { locale: 'en-US', distanceUnit: 'mi' });
  const fields = createVehicleFormSchema('en-US').parse({ ...values, ...typedValues });
  return store.write((writer) => saveVehicle(writer, VEHICLE_ID, fields, initial));
}

describe('the current odometer', () => {
  it('is the end reading of the latest shift', async () => {
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 10_000.1, 10_085.4)]);
    expect(await readOdometer(store)).toBe(10_085.4);
  });

  it('is the start reading of an open shift', async () => {
    const shift = buildShift({ vehicleId: VEHICLE_ID, startAt: '2027-03-20T13:00:00Z', startOdometer: 10_200 });
    expect(await readOdometer(await openStoreWithVehicle([shift]))).toBe(10_200);
  });

  it('is the reading of a maintenance record dated after the latest shift', async () => {
    const service = buildChange(
      'maintenanceRecord',
      buildMaintenanceFields({ date: '2027-03-11T15:00:00Z', odometer: 10_120 }),
    );
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 10_000, 10_085), service]);
    expect(await readOdometer(store)).toBe(10_120);
  });

  it('stays when a past shift with lower readings is added', async () => {
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 10_500, 10_585)]);
    await insertChanges(store, [buildVehicleShift('2027-03-01', 10_100, 10_150)]);
    expect(await readOdometer(store)).toBe(10_585);
  });

  it('follows the correction of a mistyped reading', async () => {
    const shift = buildVehicleShift('2027-03-10', 10_000, 100_850);
    const store = await openStoreWithVehicle([shift]);
    await store.write((writer) => writer.update('shift', shift.record.id, { endOdometer: 10_085 }));
    expect(await readOdometer(store)).toBe(10_085);
  });

  it('returns to the previous reading when a mistyped shift is deleted', async () => {
    const shift = buildVehicleShift('2027-03-10', 10_000, 100_850);
    const store = await openStoreWithVehicle([shift]);
    await store.write((writer) => writer.delete('shift', shift.record.id));
    expect(await readOdometer(store)).toBe(10_000);
  });

  it("converts a shift's reading to the vehicle's unit", async () => {
    const store = await openStoreWithVehicle([
      buildVehicleShift('2027-03-10', 32_000, 32_186.88, { odometerUnit: 'km' }),
    ]);
    expect(await readOdometer(store)).toBe(20_000);
  });

  it('keeps the readings of shifts without a vehicle separate', async () => {
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 500, 540, { vehicleId: null })]);
    expect([await readOdometer(store), await getCurrentOdometer(store.db, null, 'mi')]).toEqual([10_000, 540]);
  });
});

describe('editing a vehicle', () => {
  it('makes a typed reading the current one, even when it is lower', async () => {
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 10_000, 100_850)]);
    await editVehicle(store, { odometer: '10,090' });
    expect(await readOdometer(store)).toBe(10_090);
  });

  it.each(['mi', 'km'])('does not store an unchanged reading derived from a shift in %s', async (odometerUnit) => {
    const store = await openStoreWithVehicle([buildVehicleShift('2027-03-10', 20_000, 20_085, { odometerUnit })]);
    const { odometerReading, odometerReadAt } = buildVehicle().record;
    expect(await editVehicle(store, { name: 'Taxi' })).toMatchObject({ name: 'Taxi', odometerReading, odometerReadAt });
  });

  it('removes its own reading when the field is cleared', async () => {
    const store = await openStoreWithVehicle();
    await editVehicle(store, { odometer: '' });
    expect(await readOdometer(store)).toBeNull();
  });
});

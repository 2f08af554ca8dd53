import { getShiftDistanceM } from '@roadtally/domain/totals/shift-measures';
import { expect, test } from 'vitest';

import { findLatestReading, getCurrentOdometer } from '@/db/odometer';
import { listRecords } from '@/db/records';
import { listOpenShifts } from '@/db/shifts';
import { createShiftFormSchema, getShiftFormValues } from '@/features/shifts/data/shift-form';
import { listShiftHistory } from '@/features/shifts/data/shift-queries';
import { addShiftIncome, deleteShift, startShift, updateShift } from '@/features/shifts/data/shift-writes';
import { createFormat } from '@/i18n/format';

import { buildChange, buildIncome, buildShift, DOORDASH_ID, UBER_ID } from '../support/builders';
import { insertChanges, openTestStore } from '../support/test-phone';

const vehicle = buildChange('vehicle', {
  name: 'Prius',
  odometerUnit: 'km',
  odometerReading: 9000,
  odometerReadAt: '2027-01-01T00:00:00Z',
});
const vehicleId = vehicle.record.id;
const mistypedShift = buildShift({
  vehicleId,
  odometerUnit: 'km',
  startAt: '2027-03-09T22:00:00-05:00',
  endAt: '2027-03-10T04:00:00-05:00',
  startOdometer: 10_000,
  endOdometer: 100_850,
});
const shiftId = mistypedShift.record.id;

async function openStoreWithShift(...changes) {
  const store = await openTestStore();
  await insertChanges(store, [vehicle, mistypedShift, ...changes]);
  return store;
}

test('starting twice at once opens one shift', async () => {
  const store = await openTestStore();
  const fields = { mode: 'odometer', platformIds: [], vehicleId: null, odometerUnit: 'mi', startOdometer: 1 };
  const writeStart = () => store.write((writer) => startShift(writer, fields));
  await Promise.all([writeStart(), writeStart()]);
  expect(await listOpenShifts(store.db)).toHaveLength(1);
});

test("correcting a reading corrects the vehicle's odometer", async () => {
  const store = await openStoreWithShift();
  await store.write((writer) => updateShift(writer, shiftId, { endOdometer: 10_085 }));
  expect(await getCurrentOdometer(store.db, vehicle.record, 'km')).toBe(10_085);
});

test('correcting a reading corrects the distance in the history', async () => {
  const store = await openStoreWithShift();
  await store.write((writer) => updateShift(writer, shiftId, { endOdometer: 10_085 }));
  const history = await listShiftHistory(store.db, 10);
  expect(history.map(({ shift }) => getShiftDistanceM(shift))).toEqual([85_000]);
});

test("deleting a shift returns the vehicle's odometer to the reading before it", async () => {
  const store = await openStoreWithShift();
  await store.write((writer) => deleteShift(writer, shiftId));
  expect(await getCurrentOdometer(store.db, vehicle.record, 'km')).toBe(9000);
});

test('a past shift with lower readings leaves the current odometer', async () => {
  const times = { startAt: '2027-02-01T10:00:00Z', endAt: '2027-02-01T15:00:00Z' };
  const store = await openStoreWithShift(buildShift({ vehicleId, ...times, startOdometer: 9100, endOdometer: 9200 }));
  expect(await getCurrentOdometer(store.db, vehicle.record, 'km')).toBe(100_850);
});

test('deleting a shift keeps its transactions and clears their link', async () => {
  const store = await openStoreWithShift(buildIncome(12_000, { shiftId }));
  await store.write((writer) => deleteShift(writer, shiftId));
  expect(await listRecords(store.db, 'transaction')).toMatchObject([{ amountMinor: 12_000, shiftId: null }]);
});

test("changing a shift's vehicle moves its transactions", async () => {
  const bike = buildChange('vehicle', { name: 'Bike', odometerUnit: 'km' });
  const store = await openStoreWithShift(bike, buildIncome(12_000, { shiftId, vehicleId }));
  await store.write((writer) => updateShift(writer, shiftId, { vehicleId: bike.record.id }));
  expect(await listRecords(store.db, 'transaction')).toMatchObject([{ vehicleId: bike.record.id }]);
});

test("the summary's filled amounts become income on the shift's starting day", async () => {
  const store = await openStoreWithShift();
  const entries = [
    { platformId: UBER_ID, amountMinor: 8000 },
    { platformId: DOORDASH_ID, amountMinor: null },
  ];
  await store.write((writer) => addShiftIncome(writer, mistypedShift.record, entries));
  expect(await listRecords(store.db, 'transaction')).toMatchObject([
    { platformId: UBER_ID, amountMinor: 8000, shiftId, date: mistypedShift.record.startAt },
  ]);
});

test('moving a shift to another day moves the income from its summary', async () => {
  const store = await openStoreWithShift();
  await store.write((writer) =>
    addShiftIncome(writer, mistypedShift.record, [{ platformId: UBER_ID, amountMinor: 20_000 }]),
  );
  await store.write((writer) =>
    updateShift(writer, shiftId, { startAt: '2027-03-02T14:00:00.000Z', endAt: '2027-03-02T20:00:00.000Z' }),
  );
  expect(await listRecords(store.db, 'transaction')).toMatchObject([{ date: '2027-03-02T20:00:00.000Z' }]);
});

test.each([
  ['2027-03-08T20:00:00Z', false],
  ['2027-03-11T20:00:00Z', true],
])('a GPS shift that ended at %s makes the last reading outdated: %s', async (endAt, isOutdated) => {
  const store = await openStoreWithShift(buildShift({ mode: 'gps', vehicleId, startAt: endAt, endAt }));
  expect(await findLatestReading(store.db, vehicle.record, 'km')).toEqual({ reading: 100_850, isOutdated });
});

test('the shift form refuses an end that has not come yet', () => {
  const schema = createShiftFormSchema(createFormat('en-US', { currency: 'USD', distanceUnit: 'mi' }), {
    requiresPlatform: false,
  });
  const times = { startAt: '2020-01-01T08:00:00.000Z', endAt: new Date(Date.now() + 3_600_000).toISOString() };
  const result = schema.safeParse(getShiftFormValues({ platformIds: [], vehicleId: null, ...times }, 'en-US'));
  expect(result.error?.issues).toMatchObject([{ path: ['endAt'] }]);
});

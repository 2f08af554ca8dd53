import { decodePath } from '@roadtally/domain/routes/geometry';
import { getShiftDistanceM } from '@roadtally/domain/totals/shift-measures';
import { expect, test, vi } from 'vitest';

import { findRecord, listRecordsWithTombstones } from '@/db/records';
import { routePoints } from '@/db/schema/tracking';
import { deleteShift, endShift, switchToOdometer } from '@/features/shifts/data/shift-writes';
import { findLiveRoute, readPolyline } from '@/features/tracking/data/route-queries';
import { registerTrackingTask } from '@/features/tracking/data/tracking-task';

import { buildDriveFixes } from '../../dev/demo/synthetic-drive';
import { createShiftClock, getInstantAtMinute, SHIFT_START_TIME, startGpsShift } from '../support/gps-shifts';
import { openTestConnection, openTestStore } from '../support/test-phone';

/** 9,000 m in ten minutes. */
const DRIVE = buildDriveFixes(SHIFT_START_TIME, 600);

/** Registers the real task and returns the handler that the phone's location service would call. */
function registerTask(store, session = { user: { id: 'user' } }) {
  const location = { defineTask: vi.fn(), stopUpdates: vi.fn() };
  registerTrackingTask({
    device: { location },
    sessions: { loadSession: async () => session },
    stores: { getStore: async () => store },
  });
  return { deliverFixes: location.defineTask.mock.calls[0][0], stopUpdates: location.stopUpdates };
}

async function startTracking() {
  const clock = createShiftClock();
  const connection = await openTestConnection();
  const store = await openTestStore({ connection, getNow: clock.getNow });
  const shift = await startGpsShift(store);
  clock.setMinute(10);

  async function endAndReadShift(endAt = null) {
    await store.write((writer) => endShift(writer, shift, { endAt }));
    return findRecord(store.db, 'shift', shift.id);
  }
  return { clock, connection, store, shift, endAndReadShift, ...registerTask(store) };
}

function matchMeters(expectedM: number) {
  return expect.closeTo(expectedM, -1);
}

test('overlapping calls of the task count each fix once', async () => {
  const { deliverFixes, endAndReadShift } = await startTracking();
  await Promise.all([DRIVE.slice(0, 400), DRIVE.slice(0, 400), DRIVE.slice(200)].map(deliverFixes));
  expect(await endAndReadShift()).toMatchObject({ gpsDistanceM: matchMeters(9000), pointCount: 301 });
});

test.each([
  ['cached from before the shift', -3_600_000],
  ['dated in the future', 86_400_000],
])('a first fix %s adds nothing, and later fixes count', async (_name, offsetMs) => {
  const { deliverFixes, endAndReadShift } = await startTracking();
  await deliverFixes([{ t: SHIFT_START_TIME + offsetMs, lat: 33.6, lng: -112, accuracyM: 5 }]);
  await deliverFixes(DRIVE);
  expect(await endAndReadShift()).toMatchObject({ gpsDistanceM: matchMeters(9000) });
});

test('live distance continues after the app is killed', async () => {
  const { deliverFixes, connection, clock, shift } = await startTracking();
  await deliverFixes(DRIVE.slice(0, 300));
  const reopenedStore = await openTestStore({
    connection: await openTestConnection(connection.exportFile()),
    getNow: clock.getNow,
  });
  await registerTask(reopenedStore).deliverFixes(DRIVE.slice(300));
  expect(await findLiveRoute(reopenedStore.db, shift.id)).toMatchObject({ gpsDistanceM: matchMeters(8970) });
});

test('the live polyline is downsampled by its stride', async () => {
  const { deliverFixes, store, shift } = await startTracking();
  await deliverFixes(DRIVE);
  expect(decodePath(await readPolyline(store.db, shift.id, 10))).toHaveLength(31);
});

test('an earlier end time leaves out the travel after it', async () => {
  const { deliverFixes, endAndReadShift } = await startTracking();
  await deliverFixes(DRIVE);
  expect(await endAndReadShift(getInstantAtMinute(4))).toMatchObject({ gpsDistanceM: matchMeters(3600) });
});

test('a shift without a usable fix has an unknown distance', async () => {
  const { deliverFixes, endAndReadShift } = await startTracking();
  await deliverFixes(DRIVE.map((fix) => ({ ...fix, accuracyM: 65 })));
  expect(getShiftDistanceM(await endAndReadShift())).toBeNull();
});

test('the next shift starts from no distance', async () => {
  const { deliverFixes, endAndReadShift, store } = await startTracking();
  await deliverFixes(DRIVE);
  await endAndReadShift();
  const nextShift = await startGpsShift(store);
  expect(await findLiveRoute(store.db, nextShift.id)).toEqual({
    gpsDistanceM: 0,
    pointCount: 0,
    gapMs: 0,
    lastFixTime: null,
  });
});

test('fixes after the end are not stored, and stop the updates', async () => {
  const { deliverFixes, endAndReadShift, stopUpdates, store } = await startTracking();
  await endAndReadShift();
  await deliverFixes(DRIVE);
  expect(await store.db.select().from(routePoints)).toEqual([]);
  expect(stopUpdates).toHaveBeenCalledOnce();
});

test('the task stops the updates when nobody is signed in', async () => {
  const { deliverFixes, stopUpdates } = registerTask(await openTestStore(), null);
  await deliverFixes(DRIVE);
  expect(stopUpdates).toHaveBeenCalledOnce();
});

test('switching to the odometer moves the start reading back by the recorded distance', async () => {
  const { deliverFixes, store, shift } = await startTracking();
  await deliverFixes(DRIVE);
  await store.write((writer) => switchToOdometer(writer, shift.id, 500));
  expect(await findRecord(store.db, 'shift', shift.id)).toMatchObject({ mode: 'odometer', startOdometer: 491 });
});

test('deleting an open shift erases its points', async () => {
  const { deliverFixes, store, shift } = await startTracking();
  await deliverFixes(DRIVE);
  await store.write((writer) => deleteShift(writer, shift.id));
  expect(await store.db.select().from(routePoints)).toEqual([]);
});

test('deleting an ended shift erases its polyline', async () => {
  const { deliverFixes, endAndReadShift, store, shift } = await startTracking();
  await deliverFixes(DRIVE);
  await endAndReadShift();
  await store.write((writer) => deleteShift(writer, shift.id));
  expect(await listRecordsWithTombstones(store.db, 'shiftRoute', [shift.id])).toMatchObject([
    { polyline: '', deletedAt: expect.any(String) },
  ]);
});

import { decodePath } from '@roadtally/domain/routes/geometry';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { reconcileRoutes } from '@/db/route-reconciliation';
import { recordFixes, recordingState } from '@/db/route-recording';
import { routePoints } from '@/db/schema/tracking';
import { deleteShift, endShift, updateShift } from '@/features/shifts/data/shift-writes';
import { findLiveRoute } from '@/features/tracking/data/route-queries';

import { buildDriveFixes } from '../../dev/demo/synthetic-drive';
import { createAccount } from '../support/api';
import { UBER_ID } from '../support/builders';
import {
  createShiftClock,
  getInstantAtMinute,
  recordTenMinuteDrive,
  SHIFT_START_TIME,
  startGpsShift,
} from '../support/gps-shifts';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Syncs each phone in turn, with the reconciliation that the app runs after a pull. */
async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) {
    await phone.sync();
    await phone.store.write(reconcileRoutes);
    await phone.sync();
  }
}

async function startShiftOnTwoPhones() {
  const account = await createAccount(server.url);
  const clock = createShiftClock();
  const recordingPhone = await createTestPhone(account, { getNow: clock.getNow });
  const secondPhone = await createTestPhone(account, { getNow: clock.getNow });
  const shift = await startGpsShift(recordingPhone.store);
  await syncPhones(recordingPhone, secondPhone);
  await recordTenMinuteDrive(recordingPhone.store, clock);
  return { account, clock, recordingPhone, secondPhone, shift };
}

describe('a second phone', () => {
  test('does not record the shift', async () => {
    const { secondPhone, shift } = await startShiftOnTwoPhones();
    expect(await findLiveRoute(secondPhone.store.db, shift.id)).toBeNull();
  });

  test('ends the shift, and the distance up to that time follows', async () => {
    const { account, recordingPhone, secondPhone, shift } = await startShiftOnTwoPhones();
    await secondPhone.store.write((writer) => endShift(writer, shift, { endAt: getInstantAtMinute(5) }));
    await syncPhones(secondPhone, recordingPhone);
    expect(await account.listRecords('shift')).toMatchObject([{ gpsDistanceM: expect.closeTo(4500, -1) }]);
  });

  test('ends the shift again later, and the distance is restored', async () => {
    const { account, clock, recordingPhone, secondPhone, shift } = await startShiftOnTwoPhones();
    await recordingPhone.store.write((writer) => endShift(writer, shift, {}));
    clock.setMinute(20);
    await secondPhone.store.write((writer) => endShift(writer, shift, {}));
    await syncPhones(recordingPhone, secondPhone);
    expect(await account.listRecords('shift')).toMatchObject([
      { endAt: getInstantAtMinute(20), gpsDistanceM: expect.closeTo(9000, -1) },
    ]);
  });

  test('edits the open shift, and recording continues', async () => {
    const { recordingPhone, secondPhone, shift } = await startShiftOnTwoPhones();
    await secondPhone.store.write((writer) => updateShift(writer, shift.id, { platformIds: [UBER_ID] }));
    await syncPhones(secondPhone, recordingPhone);
    expect(await findLiveRoute(recordingPhone.store.db, shift.id)).toMatchObject({ pointCount: 300 });
  });

  test('deletes the open shift, and its points are erased', async () => {
    const { recordingPhone, secondPhone, shift } = await startShiftOnTwoPhones();
    await secondPhone.store.write((writer) => deleteShift(writer, shift.id));
    await syncPhones(secondPhone, recordingPhone);
    expect(await recordingPhone.store.db.select().from(routePoints)).toEqual([]);
  });

  test("deletes the shift before its route arrives, and the server's polyline is erased", async () => {
    const { account, recordingPhone, secondPhone, shift } = await startShiftOnTwoPhones();
    await recordingPhone.store.write((writer) => endShift(writer, shift, {}));
    await secondPhone.store.write((writer) => deleteShift(writer, shift.id));
    await syncPhones(secondPhone, recordingPhone);
    const routeChanges = (await account.pullAllChanges()).filter((change) => change.entity === 'shiftRoute');
    expect(routeChanges).toMatchObject([{ record: { polyline: '', deletedAt: expect.any(String) } }]);
  });
});

describe('a 12-hour drive', () => {
  async function recordTwelveHours() {
    const setup = await startShiftOnTwoPhones();
    const fixes = buildDriveFixes(SHIFT_START_TIME, 12 * 3600);
    setup.clock.setMinute(12 * 60);
    for (let index = 0; index < fixes.length; index += 600)
      await setup.recordingPhone.store.write((writer) => recordFixes(writer, fixes.slice(index, index + 600)));
    return setup;
  }

  test('keeps the state behind the live distance under 1 KB', async () => {
    const { recordingPhone } = await recordTwelveHours();
    const state = await recordingState.read(recordingPhone.store.db);
    expect(state?.pointCount).toBe(21_600);
    expect(JSON.stringify(state).length).toBeLessThan(1024);
  });

  test('syncs whole', async () => {
    const { account, recordingPhone, shift } = await recordTwelveHours();
    await recordingPhone.store.write((writer) => endShift(writer, shift, {}));
    await recordingPhone.sync();
    const [route] = await account.listRecords('shiftRoute');
    expect(decodePath(route.polyline)).toHaveLength(21_601);
    expect(await account.listRecords('shift')).toMatchObject([{ gpsDistanceM: expect.closeTo(648_000, -2) }]);
  });
});

import { recordFixes } from '@/db/route-recording';
import type { Store } from '@/db/store';
import { startShift } from '@/features/shifts/data/shift-writes';

import { buildDriveFixes } from '../../dev/demo/synthetic-drive';

export const SHIFT_START_TIME = Date.parse('2027-03-10T12:00:00Z');

export function getInstantAtMinute(minute: number) {
  return new Date(SHIFT_START_TIME + minute * 60_000).toISOString();
}

/** A clock that stands at SHIFT_START_TIME until `setMinute` moves it. */
export function createShiftClock() {
  let currentMinute = 0;
  return {
    getNow: () => new Date(getInstantAtMinute(currentMinute)),
    setMinute: (minute: number) => {
      currentMinute = minute;
    },
  };
}

export async function startGpsShift(store: Store) {
  const shift = await store.write((writer) =>
    startShift(writer, { mode: 'gps', platformIds: [], vehicleId: null, odometerUnit: 'km', startOdometer: null }),
  );
  if (shift === null) throw new Error('A shift is already open');
  return shift;
}

/** Records 9,000 m in the shift's first ten minutes. */
export async function recordTenMinuteDrive(store: Store, clock: ReturnType<typeof createShiftClock>) {
  clock.setMinute(10);
  await store.write((writer) => recordFixes(writer, buildDriveFixes(SHIFT_START_TIME, 600)));
}

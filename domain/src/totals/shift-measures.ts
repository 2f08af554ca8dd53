import { convertToMeters } from '../distance/units';
import type { Shift } from '../records/shifts';
import { getEnteredDistance, type ShiftTimes } from '../shifts/rules';

export type ShiftDistanceFields = Pick<
  Shift,
  'mode' | 'odometerUnit' | 'startOdometer' | 'endOdometer' | 'manualDistance' | 'gpsDistanceM' | 'pointCount'
>;
export type MeasurableShift = ShiftTimes & ShiftDistanceFields;

/** Returns null when the distance is unknown. Readings take precedence, then a typed distance, then GPS. */
export function getShiftDistanceM(shift: ShiftDistanceFields): number | null {
  const enteredDistance = getEnteredDistance(shift);
  if (enteredDistance !== null) return convertToMeters(enteredDistance, shift.odometerUnit);
  const hasGpsData = shift.mode === 'gps' && (shift.pointCount > 0 || shift.gpsDistanceM > 0);
  return hasGpsData ? shift.gpsDistanceM : null;
}

/** Returns 0 for no shifts, and null when there are shifts but none has a known distance. */
export function sumDistanceM(shifts: readonly ShiftDistanceFields[]): number | null {
  const distances = shifts.flatMap((shift) => getShiftDistanceM(shift) ?? []);
  if (shifts.length > 0 && distances.length === 0) return null;
  // Floating-point sums depend on their order, and the phone and the server read shifts in different orders.
  return distances.sort((left, right) => left - right).reduce((sum, distance) => sum + distance, 0);
}

/** Overlapping time counts once, and an open shift counts until `now`. */
export function sumDurationMs(shifts: readonly ShiftTimes[], now: Date): number {
  const intervals = shifts
    .map((shift) => ({
      start: Date.parse(shift.startAt),
      end: shift.endAt === null ? now.getTime() : Date.parse(shift.endAt),
    }))
    .sort((left, right) => left.start - right.start);

  let durationMs = 0;
  let coveredUntil = -Infinity;
  for (const { start, end } of intervals) {
    durationMs += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return durationMs;
}

/** The money linked to these shifts is left out of rates per distance, which it would otherwise inflate. */
export function listUnmeasuredShiftIds(shifts: readonly (ShiftDistanceFields & { id: string })[]): string[] {
  return shifts.filter((shift) => getShiftDistanceM(shift) === null).map((shift) => shift.id);
}

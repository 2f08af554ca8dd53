import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { convertFromMeters, roundDistance } from '../distance/units';
import type { DistanceUnit } from '../records/fields';
import type { Shift } from '../records/shifts';

export const LONG_SHIFT_HOURS = 16;
const LONG_DISTANCE = 1000;

export type ShiftTimes = Pick<Shift, 'startAt' | 'endAt'>;
export type ShiftReadings = Pick<Shift, 'startOdometer' | 'endOdometer' | 'manualDistance'>;

/** The entered distance in the odometer's unit. Negative when the end reading is below the start. */
export function getEnteredDistance({ startOdometer, endOdometer, manualDistance }: ShiftReadings): number | null {
  return startOdometer !== null && endOdometer !== null ? roundDistance(endOdometer - startOdometer) : manualDistance;
}

export function isEndBelowStart(readings: ShiftReadings): boolean {
  return (getEnteredDistance(readings) ?? 0) < 0;
}

/** The tenths of `lastReading` are ignored, since many users leave them out. */
export function isBelowLastReading(reading: number | null, lastReading: number | null): boolean {
  return reading !== null && reading < Math.floor(lastReading ?? 0);
}

/** A distance this long is probably a typing error, so the user must confirm it. */
export function isLongDistance(readings: ShiftReadings): boolean {
  return (getEnteredDistance(readings) ?? 0) > LONG_DISTANCE;
}

export function isOpenGpsShift(shift: Shift): boolean {
  return shift.status === 'open' && shift.mode === 'gps';
}

export function isLongShift({ startAt, endAt }: ShiftTimes, now: Date): boolean {
  const endTime = endAt === null ? now.getTime() : Date.parse(endAt);
  return endTime - Date.parse(startAt) > LONG_SHIFT_HOURS * millisecondsInHour;
}

/** Now, unless the start lies ahead because the shift was opened on a phone whose clock is fast. */
export function getDefaultShiftEnd({ startAt }: Pick<Shift, 'startAt'>, now: Date): Date {
  return new Date(Math.max(now.getTime(), Date.parse(startAt)));
}

/** Income for a closed shift is dated on its starting day, so a night's money and hours stay together. */
export function getShiftIncomeDate({ startAt, endAt }: ShiftTimes, now: Date): string {
  if (endAt === null) return now.toISOString();
  return isSameDay(startAt, endAt) ? endAt : startAt;
}

/** The reading at which `distanceM` of travel began, so that a switch from GPS keeps the recorded distance. */
export function deriveStartReading(currentReading: number, distanceM: number, unit: DistanceUnit): number {
  const distanceInTenths = Math.round(convertFromMeters(distanceM, unit) * 10);
  return Math.max(0, roundDistance(currentReading - distanceInTenths / 10));
}

/** The times that `storedShift` already has are accepted, because they may come from a phone whose clock is fast. */
export function isFutureShiftTime(instant: string, storedShift: ShiftTimes | undefined, now: Date): boolean {
  return new Date(instant) > now && instant !== storedShift?.startAt && instant !== storedShift?.endAt;
}

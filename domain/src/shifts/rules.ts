import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { roundDistance } from '../distance/units';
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

/** A distance this long is probably a typing error, so the user must confirm it. */
export function isLongDistance(readings: ShiftReadings): boolean {
  return (getEnteredDistance(readings) ?? 0) > LONG_DISTANCE;
}

export function isLongShift({ startAt, endAt }: ShiftTimes, now: Date): boolean {
  const endTime = endAt === null ? now.getTime() : Date.parse(endAt);
  return endTime - Date.parse(startAt) > LONG_SHIFT_HOURS * millisecondsInHour;
}

/** Income for a closed shift is dated on its starting day, so a night's money and hours stay together. */
export function getShiftIncomeDate({ startAt, endAt }: ShiftTimes, now: Date): string {
  if (endAt === null) return now.toISOString();
  return isSameDay(startAt, endAt) ? endAt : startAt;
}

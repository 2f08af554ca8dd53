import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { convertFromMeters } from '../distance/units';
import type { DistanceUnit } from '../records/fields';
import { type MeasurableShift, sumDistanceM, sumDurationMs } from './shift-measures';

/** Transaction sums, computed in SQL on the phone and on the server. */
export interface MoneySums {
  incomeMinor: number;
  expenseMinor: number;
  transactionCount: number;
}

export interface Totals extends MoneySums {
  netMinor: number;
  distanceM: number | null;
  durationMs: number;
  shiftCount: number;
}

/** The single definition of net profit. */
export function computeNetMinor(sums: Pick<MoneySums, 'incomeMinor' | 'expenseMinor'>): number {
  return sums.incomeMinor - sums.expenseMinor;
}

export function addMoneySums(groups: readonly MoneySums[]): MoneySums {
  const total: MoneySums = { incomeMinor: 0, expenseMinor: 0, transactionCount: 0 };
  for (const group of groups) {
    total.incomeMinor += group.incomeMinor;
    total.expenseMinor += group.expenseMinor;
    total.transactionCount += group.transactionCount;
  }
  return total;
}

/** `shifts` are the shifts that started in the period that `sums` covers. */
export function computeTotals(sums: MoneySums, shifts: readonly MeasurableShift[], now: Date): Totals {
  return {
    incomeMinor: sums.incomeMinor,
    expenseMinor: sums.expenseMinor,
    transactionCount: sums.transactionCount,
    netMinor: computeNetMinor(sums),
    distanceM: sumDistanceM(shifts),
    durationMs: sumDurationMs(shifts, now),
    shiftCount: shifts.length,
  };
}

/** Minor units per hour; null below one minute, which displays as no time worked. */
export function computeHourlyRate(amountMinor: number, durationMs: number): number | null {
  return durationMs < millisecondsInMinute ? null : Math.round((amountMinor * millisecondsInHour) / durationMs);
}

/** Minor units per mile or kilometer; null when the distance is zero or unknown. */
export function computeDistanceRate(amountMinor: number, distanceM: number | null, unit: DistanceUnit): number | null {
  const distance = convertFromMeters(distanceM ?? 0, unit);
  return distance === 0 ? null : Math.round(amountMinor / distance);
}

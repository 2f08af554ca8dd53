import { z } from 'zod';

import { convertFromMeters } from '../distance/units';
import { type ReportSnapshot, reportSnapshotSchema } from '../records/reports';
import type { Totals } from '../totals/totals';

// Sums of floats depend on their order. The tolerance is about 8 m, below the 0.1 that a report prints.
const MILES_TOLERANCE = 0.005;

const snapshotFieldSchema = reportSnapshotSchema.keyof();

export const snapshotDifferenceSchema = z.object({
  field: snapshotFieldSchema,
  stored: z.number().nullable(),
  current: z.number().nullable(),
});

export type SnapshotField = z.infer<typeof snapshotFieldSchema>;
export type SnapshotDifference = z.infer<typeof snapshotDifferenceSchema>;

export const SNAPSHOT_FIELDS = snapshotFieldSchema.options;

export function createSnapshot(totals: Totals): ReportSnapshot {
  return {
    income: totals.incomeMinor,
    expense: totals.expenseMinor,
    net: totals.netMinor,
    miles: totals.distanceM === null ? null : convertFromMeters(totals.distanceM, 'mi'),
    shiftCount: totals.shiftCount,
    txCount: totals.transactionCount,
  };
}

/** Returns the input of `snapshotHash`: JSON with a fixed key order. */
export function serializeSnapshot(snapshot: ReportSnapshot): string {
  return JSON.stringify(snapshot, SNAPSHOT_FIELDS);
}

/** Lists the fields that differ. An unknown distance compares as zero. */
export function compareSnapshots(stored: ReportSnapshot, current: ReportSnapshot): SnapshotDifference[] {
  function hasChanged(field: SnapshotField): boolean {
    const tolerance = field === 'miles' ? MILES_TOLERANCE : 0;
    return Math.abs((stored[field] ?? 0) - (current[field] ?? 0)) > tolerance;
  }
  return SNAPSHOT_FIELDS.filter(hasChanged).map((field) => ({ field, stored: stored[field], current: current[field] }));
}

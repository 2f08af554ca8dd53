import { z } from 'zod';

import { type Report, reportSchema } from '../records/reports';
import type { Totals } from '../totals/totals';
import { compareSnapshots, createSnapshot, snapshotDifferenceSchema } from './snapshot';

/** The response of `GET /reports/:verifyCode/verification`. */
export const verificationSchema = z.object({
  result: z.enum(['match', 'changed']),
  report: reportSchema,
  differences: z.array(snapshotDifferenceSchema),
});

export type Verification = z.infer<typeof verificationSchema>;

export function createVerification(report: Report, currentTotals: Totals): Verification {
  const differences = compareSnapshots(report.snapshot, createSnapshot(currentTotals));
  return { result: differences.length === 0 ? 'match' : 'changed', report, differences };
}

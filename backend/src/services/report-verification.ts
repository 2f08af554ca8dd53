import { tz } from '@date-fns/tz';
import type { Report } from '@roadtally/domain/records/reports';
import { getTotalsScope } from '@roadtally/domain/reports/coverage';
import { createVerification, type Verification } from '@roadtally/domain/reports/verification';
import { CONFUSABLE_CHARACTERS, normalizeVerifyCode } from '@roadtally/domain/reports/verify-code';
import { getPeriod, getTimeRange, type TimeRange } from '@roadtally/domain/time/periods';
import { addMoneySums, computeTotals, type Totals } from '@roadtally/domain/totals/totals';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { and, isNull, sql } from 'drizzle-orm';

import type { Database } from '../db/client';
import { selectDeletedIds, selectRecords } from '../db/record-queries';
import { reports } from '../db/schema/reports';
import { getTotals } from '../db/totals-queries';
import { ApiError } from '../errors';

/** One error for every failed lookup, so that the response reveals nothing about the code. */
export function createUnknownReportError(): ApiError {
  return new ApiError(404, 'unknown_report', 'Unknown report.');
}

async function findReport(db: Database, userId: string, normalizedCode: string): Promise<Report | null> {
  // A code from another client can contain the letters that normalization replaces.
  const { letters, digits } = CONFUSABLE_CHARACTERS;
  const matchesCode = sql`translate(${reports.verifyCode}, ${letters}, ${digits}) = ${normalizedCode}`;
  const [report] = await selectRecords(db, 'report', userId, and(isNull(reports.deletedAt), matchesCode));
  return report ?? null;
}

function getReportRange({ startAt, endAt, periodStart, periodEnd, timeZone }: Report): TimeRange {
  if (startAt !== null && endAt !== null) return { startAt, endAt };
  const { start } = getPeriod('day', parseISO(periodStart, { in: tz(timeZone) }));
  const { end } = getPeriod('day', parseISO(periodEnd, { in: tz(timeZone) }));
  if (!isValid(start)) {
    throw new ApiError(
      422,
      'invalid_report',
      `The report has no startAt and endAt, and timeZone "${timeZone}" is invalid.`,
    );
  }
  return getTimeRange({ start, end });
}

async function getCurrentTotals(db: Database, userId: string, report: Report, now: Date): Promise<Totals> {
  const scope = getTotalsScope(report.scope);
  // Rows keep the vehicleId of a deleted vehicle, but the link reads as cleared, so nothing is in scope.
  const isVehicleDeleted =
    scope.vehicleId !== undefined && (await selectDeletedIds(db, 'vehicle', userId, [scope.vehicleId])).length > 0;
  if (isVehicleDeleted) return computeTotals(addMoneySums([]), [], now);
  return getTotals(db, userId, getReportRange(report), now, scope);
}

/** Recomputes the snapshot of the user's report with `verifyCode` and compares it with the stored one. */
export async function verifyReport(db: Database, userId: string, verifyCode: string, now: Date): Promise<Verification> {
  const normalizedCode = normalizeVerifyCode(verifyCode);
  if (normalizedCode === null) throw createUnknownReportError();

  // Repeatable read hides a push that commits between the queries.
  return db.transaction(
    async (tx) => {
      const report = await findReport(tx, userId, normalizedCode);
      if (report === null) throw createUnknownReportError();
      return createVerification(report, await getCurrentTotals(tx, userId, report, now));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

import type { ReportScope, ReportSnapshot } from '@roadtally/domain/records/reports';
import { date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../column-types';
import { createRecordIndexes, recordColumns } from '../record-columns';

export const reports = pgTable(
  'reports',
  {
    ...recordColumns,
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    generatedAt: instant().notNull(),
    verifyCode: text().notNull(),
    snapshot: jsonb().$type<ReportSnapshot>().notNull(),
    snapshotHash: text().notNull(),
    scope: jsonb().$type<ReportScope>().notNull(),
    timeZone: text().notNull(),
    startAt: instant(),
    endAt: instant(),
    currency: text(),
    distanceUnit: text({ enum: ['mi', 'km'] }),
  },
  createRecordIndexes,
);

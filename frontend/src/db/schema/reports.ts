import type { ReportScope, ReportSnapshot } from '@roadtally/domain/records/reports';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const reports = sqliteTable('reports', {
  ...recordColumns,
  periodStart: text().notNull(),
  periodEnd: text().notNull(),
  generatedAt: text().notNull(),
  verifyCode: text().notNull(),
  snapshot: text({ mode: 'json' }).$type<ReportSnapshot>().notNull(),
  snapshotHash: text().notNull(),
  scope: text({ mode: 'json' }).$type<ReportScope>().notNull(),
  timeZone: text().notNull(),
  startAt: text(),
  endAt: text(),
  currency: text(),
  distanceUnit: text({ enum: ['mi', 'km'] }),
});

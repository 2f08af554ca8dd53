import { type ExtractedFields, SCAN_KINDS } from '@roadtally/domain/scan/extraction';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Unconfirmed scans. They never sync. */
export const scanDrafts = sqliteTable('scan_drafts', {
  id: text().primaryKey(),
  kind: text({ enum: SCAN_KINDS }).notNull(),
  status: text({ enum: ['pending', 'done', 'failed'] }).notNull(),
  capturedAt: text().notNull(),
  lastOdometer: real(),
  fields: text({ mode: 'json' }).$type<ExtractedFields>(),
});

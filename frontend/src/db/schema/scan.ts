import type { Transaction } from '@roadtally/domain/records/ledger';
import { type ExtractedFields, SCAN_KINDS } from '@roadtally/domain/scan/extraction';
import type { StatementChoice } from '@roadtally/domain/scan/reconciliation';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The values that the user entered on Review, as typed. They take precedence over extracted fields. */
export interface DraftEdits extends Partial<
  Pick<Transaction, 'type' | 'date' | 'platformId' | 'categoryId' | 'shiftId' | 'vehicleId' | 'note'>
> {
  amount?: string;
  reading?: string;
  periodStart?: string;
  statementChoice?: StatementChoice;
}

/** Unconfirmed scans. They never sync. */
export const scanDrafts = sqliteTable('scan_drafts', {
  id: text().primaryKey(),
  kind: text({ enum: SCAN_KINDS }).notNull(),
  status: text({ enum: ['pending', 'done', 'failed'] }).notNull(),
  /** Why the last extraction attempt failed. A pending draft without one awaits its first attempt. */
  failure: text({ enum: ['offline', 'busy', 'sessionExpired', 'unreadable', 'unavailable'] }),
  /** The number of attempts that ended in a server error. */
  errorCount: integer().notNull().default(0),
  capturedAt: text().notNull(),
  lastOdometer: real(),
  fields: text({ mode: 'json' }).$type<ExtractedFields>(),
  edits: text({ mode: 'json' }).$type<DraftEdits>(),
});

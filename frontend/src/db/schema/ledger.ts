import type { Attachment } from '@roadtally/domain/records/attachments';
import { CATEGORY_KINDS } from '@roadtally/domain/records/ledger';
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  currency: text().notNull(),
  distanceUnit: text({ enum: ['mi', 'km'] }).notNull(),
});

export const platforms = sqliteTable('platforms', {
  ...recordColumns,
  name: text().notNull(),
  color: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
});

export const categories = sqliteTable('categories', {
  ...recordColumns,
  name: text().notNull(),
  kind: text({ enum: CATEGORY_KINDS }).notNull(),
  replacementId: text(),
});

export const transactions = sqliteTable(
  'transactions',
  {
    ...recordColumns,
    type: text({ enum: ['income', 'expense'] }).notNull(),
    amountMinor: integer().notNull(),
    date: text().notNull(),
    platformId: text(),
    categoryId: text(),
    shiftId: text(),
    vehicleId: text(),
    note: text().notNull(),
    attachmentId: text(),
    source: text({ enum: ['manual', 'scan'] }).notNull(),
  },
  (table) => [
    // Covers sums and filters over a date range, so they never read table rows.
    index('transactions_by_date')
      .on(table.date, table.type, table.amountMinor, table.platformId, table.categoryId, table.deletedAt)
      .where(sql`deleted_at is null`),
    index('transactions_by_shift')
      .on(table.shiftId)
      .where(sql`shift_id is not null`),
  ],
);

export const attachments = sqliteTable('attachments', {
  ...recordColumns,
  storageKey: text(),
  ownerId: text(),
  mime: text().notNull(),
  kind: text().$type<Attachment['kind']>().notNull(),
  extractStatus: text().$type<Attachment['extractStatus']>().notNull(),
  extracted: text({ mode: 'json' }).$type<ExtractedFields>(),
});

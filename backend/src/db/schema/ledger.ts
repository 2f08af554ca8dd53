import { CATEGORY_KINDS } from '@roadtally/domain/records/ledger';
import type { Attachment } from '@roadtally/domain/records/attachments';
import type { ExtractedFields } from '@roadtally/domain/scan/extraction';
import { isNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, minorUnits } from '../column-types';
import { createRecordIndexes, recordColumns } from '../record-columns';

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns,
    currency: text().notNull(),
    distanceUnit: text({ enum: ['mi', 'km'] }).notNull(),
  },
  createRecordIndexes,
);

export const platforms = pgTable(
  'platforms',
  { ...recordColumns, name: text().notNull(), color: text().notNull(), archived: boolean().notNull() },
  createRecordIndexes,
);

export const categories = pgTable(
  'categories',
  { ...recordColumns, name: text().notNull(), kind: text({ enum: CATEGORY_KINDS }).notNull(), replacementId: uuid() },
  createRecordIndexes,
);

export const transactions = pgTable(
  'transactions',
  {
    ...recordColumns,
    type: text({ enum: ['income', 'expense'] }).notNull(),
    amountMinor: minorUnits().notNull(),
    date: instant().notNull(),
    platformId: uuid(),
    categoryId: uuid(),
    shiftId: uuid(),
    vehicleId: uuid(),
    note: text().notNull(),
    attachmentId: uuid(),
    source: text({ enum: ['manual', 'scan'] }).notNull(),
  },
  (table) => [...createRecordIndexes(table), index().on(table.userId, table.date).where(isNull(table.deletedAt))],
);

export const attachments = pgTable(
  'attachments',
  {
    ...recordColumns,
    storageKey: text(),
    ownerId: uuid(),
    mime: text().notNull(),
    kind: text().$type<Attachment['kind']>().notNull(),
    extractStatus: text().$type<Attachment['extractStatus']>().notNull(),
    extracted: jsonb().$type<ExtractedFields>(),
  },
  createRecordIndexes,
);

import { DOCUMENT_KINDS } from '@roadtally/domain/records/vehicles';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const vehicles = sqliteTable('vehicles', {
  ...recordColumns,
  name: text().notNull(),
  make: text(),
  model: text(),
  year: integer(),
  plate: text(),
  odometerUnit: text({ enum: ['mi', 'km'] }).notNull(),
  odometerReading: real(),
  odometerReadAt: text(),
});

export const maintenanceRecords = sqliteTable('maintenance_records', {
  ...recordColumns,
  vehicleId: text().notNull(),
  date: text().notNull(),
  odometer: real(),
  serviceType: text().notNull(),
  costMinor: integer(),
  transactionId: text(),
  note: text().notNull(),
  attachmentId: text(),
});

export const documentRecords = sqliteTable('document_records', {
  ...recordColumns,
  vehicleId: text(),
  kind: text({ enum: DOCUMENT_KINDS }).notNull(),
  title: text().notNull(),
  expiresAt: text().notNull(),
  remindDaysBefore: integer().notNull(),
  attachmentId: text(),
});

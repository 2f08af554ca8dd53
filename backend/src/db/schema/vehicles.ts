import { DOCUMENT_KINDS } from '@roadtally/domain/records/vehicles';
import { date, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, minorUnits } from '../column-types';
import { createRecordIndexes, recordColumns } from '../record-columns';

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns,
    name: text().notNull(),
    make: text(),
    model: text(),
    year: integer(),
    plate: text(),
    odometerUnit: text({ enum: ['mi', 'km'] }).notNull(),
    odometerReading: doublePrecision(),
    odometerReadAt: instant(),
  },
  createRecordIndexes,
);

export const maintenanceRecords = pgTable(
  'maintenance_records',
  {
    ...recordColumns,
    vehicleId: uuid().notNull(),
    date: instant().notNull(),
    odometer: doublePrecision(),
    serviceType: text().notNull(),
    costMinor: minorUnits(),
    transactionId: uuid(),
    note: text().notNull(),
    attachmentId: uuid(),
  },
  createRecordIndexes,
);

export const documentRecords = pgTable(
  'document_records',
  {
    ...recordColumns,
    vehicleId: uuid(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    title: text().notNull(),
    expiresAt: date().notNull(),
    remindDaysBefore: integer().notNull(),
    attachmentId: uuid(),
  },
  createRecordIndexes,
);

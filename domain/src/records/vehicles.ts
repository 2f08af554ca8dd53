import { z } from 'zod';

import {
  amountMinorSchema,
  baseRecordSchema,
  calendarDateSchema,
  createTextSchema,
  distanceUnitSchema,
  idSchema,
  instantSchema,
  makeOptional,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  noteSchema,
  odometerSchema,
} from './fields';

export const DOCUMENT_KINDS = ['registration', 'insurance', 'license', 'inspection', 'permit', 'other'] as const;
export const MIN_VEHICLE_YEAR = 1900;
export const MAX_VEHICLE_YEAR = 2200;
export const DEFAULT_REMIND_DAYS_BEFORE = 14;
export const MAX_REMIND_DAYS_BEFORE = 365;

/** `currentOdometer` is not stored: it is the latest of `odometerReading`, shift and maintenance readings. */
export const vehicleSchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_TITLE_LENGTH),
  make: makeOptional(createTextSchema(0, MAX_NAME_LENGTH)),
  model: makeOptional(createTextSchema(0, MAX_NAME_LENGTH)),
  year: makeOptional(z.int().min(MIN_VEHICLE_YEAR).max(MAX_VEHICLE_YEAR)),
  plate: makeOptional(createTextSchema(0, MAX_NAME_LENGTH)),
  odometerUnit: distanceUnitSchema,
  odometerReading: makeOptional(odometerSchema),
  odometerReadAt: makeOptional(instantSchema),
});

export const maintenanceRecordSchema = baseRecordSchema.extend({
  vehicleId: idSchema,
  date: instantSchema,
  odometer: makeOptional(odometerSchema),
  serviceType: createTextSchema(1, MAX_TITLE_LENGTH),
  costMinor: makeOptional(amountMinorSchema),
  transactionId: makeOptional(idSchema),
  note: noteSchema,
  attachmentId: makeOptional(idSchema),
});

export const documentRecordSchema = baseRecordSchema.extend({
  vehicleId: makeOptional(idSchema),
  kind: z.enum(DOCUMENT_KINDS),
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  expiresAt: calendarDateSchema,
  remindDaysBefore: z.int().min(0).max(MAX_REMIND_DAYS_BEFORE).default(DEFAULT_REMIND_DAYS_BEFORE),
  attachmentId: makeOptional(idSchema),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type MaintenanceRecord = z.infer<typeof maintenanceRecordSchema>;
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
export type DocumentKind = DocumentRecord['kind'];

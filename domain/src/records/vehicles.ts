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

/** `currentOdometer` is not stored: it is the latest of `odometerReading`, shift and maintenance readings. */
export const vehicleSchema = baseRecordSchema.extend({
  name: createTextSchema(1, MAX_TITLE_LENGTH),
  make: makeOptional(createTextSchema(0, MAX_NAME_LENGTH)),
  model: makeOptional(createTextSchema(0, MAX_NAME_LENGTH)),
  year: makeOptional(z.int().min(1900).max(2200)),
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
  remindDaysBefore: z.int().min(0).max(365).default(14),
  attachmentId: makeOptional(idSchema),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type MaintenanceRecord = z.infer<typeof maintenanceRecordSchema>;
export type DocumentRecord = z.infer<typeof documentRecordSchema>;

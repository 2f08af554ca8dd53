import { z } from 'zod';

import {
  baseRecordSchema,
  calendarDateSchema,
  createTextSchema,
  distanceUnitSchema,
  idSchema,
  instantSchema,
  makeOptional,
  MAX_TITLE_LENGTH,
} from './fields';

const reportScopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({
    kind: z.enum(['platform', 'vehicle']),
    id: idSchema,
    /** The name as printed; the platform or vehicle can be renamed or deleted later. */
    name: makeOptional(createTextSchema(1, MAX_TITLE_LENGTH)),
  }),
]);

/** Money is in minor units. `miles` is in statute miles regardless of the display unit. */
export const reportSnapshotSchema = z.object({
  income: z.int(),
  expense: z.int(),
  net: z.int(),
  miles: z.number().nullable(),
  shiftCount: z.int(),
  txCount: z.int(),
});

export const reportSchema = baseRecordSchema.extend({
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  generatedAt: instantSchema,
  verifyCode: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{12}$/),
  snapshot: reportSnapshotSchema,
  snapshotHash: createTextSchema(1, 128),
  scope: reportScopeSchema.default({ kind: 'all' }),
  timeZone: createTextSchema(1, 64).default('UTC'),
  /** Exact bounds, end exclusive. When null, they derive from the period dates and `timeZone`. */
  startAt: makeOptional(instantSchema),
  endAt: makeOptional(instantSchema),
  currency: makeOptional(z.string().regex(/^[A-Z]{3}$/)),
  distanceUnit: makeOptional(distanceUnitSchema),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportScope = Report['scope'];
export type ReportSnapshot = Report['snapshot'];

import { z } from 'zod';

import { baseRecordSchema, distanceUnitSchema, idSchema, instantSchema, makeOptional, odometerSchema } from './fields';

export const MAX_POLYLINE_LENGTH = 1_000_000;

export const shiftSchema = baseRecordSchema
  .extend({
    vehicleId: makeOptional(idSchema),
    platformIds: z.array(idSchema).max(100).default([]),
    mode: z.enum(['odometer', 'gps']),
    status: z.enum(['open', 'closed']),
    startAt: instantSchema,
    endAt: makeOptional(instantSchema),
    odometerUnit: distanceUnitSchema,
    startOdometer: makeOptional(odometerSchema),
    endOdometer: makeOptional(odometerSchema),
    /** A distance entered without readings, in `odometerUnit`. */
    manualDistance: makeOptional(odometerSchema),
    gpsDistanceM: z.int32().min(0).default(0),
    pointCount: z.int32().min(0).default(0),
  })
  .refine((shift) => shift.endAt === null || shift.endAt >= shift.startAt, {
    path: ['endAt'],
    message: 'Must not precede startAt',
  })
  .refine((shift) => shift.endOdometer === null || shift.endOdometer >= (shift.startOdometer ?? 0), {
    path: ['endOdometer'],
    message: 'Must be at least startOdometer',
  });

/** `id` equals the shift's id. A separate entity keeps large polylines out of shift queries. */
export const shiftRouteSchema = baseRecordSchema.extend({
  polyline: z
    .string()
    .max(MAX_POLYLINE_LENGTH)
    .regex(/^[?-~]*$/, 'Expected an encoded polyline'),
});

export type Shift = z.infer<typeof shiftSchema>;

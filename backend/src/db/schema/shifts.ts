import { isNull } from 'drizzle-orm';
import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../column-types';
import { createRecordIndexes, recordColumns } from '../record-columns';

export const shifts = pgTable(
  'shifts',
  {
    ...recordColumns,
    vehicleId: uuid(),
    platformIds: jsonb().$type<string[]>().notNull(),
    mode: text({ enum: ['odometer', 'gps'] }).notNull(),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    startAt: instant().notNull(),
    endAt: instant(),
    odometerUnit: text({ enum: ['mi', 'km'] }).notNull(),
    startOdometer: doublePrecision(),
    endOdometer: doublePrecision(),
    manualDistance: doublePrecision(),
    gpsDistanceM: integer().notNull(),
    pointCount: integer().notNull(),
  },
  (table) => [...createRecordIndexes(table), index().on(table.userId, table.startAt).where(isNull(table.deletedAt))],
);

export const shiftRoutes = pgTable(
  'shift_routes',
  { ...recordColumns, polyline: text().notNull() },
  createRecordIndexes,
);

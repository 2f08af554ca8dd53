import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../record-columns';

export const shifts = sqliteTable(
  'shifts',
  {
    ...recordColumns,
    vehicleId: text(),
    platformIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    mode: text({ enum: ['odometer', 'gps'] }).notNull(),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    startAt: text().notNull(),
    endAt: text(),
    odometerUnit: text({ enum: ['mi', 'km'] }).notNull(),
    startOdometer: real(),
    endOdometer: real(),
    manualDistance: real(),
    gpsDistanceM: integer().notNull(),
    pointCount: integer().notNull(),
  },
  (table) => [
    index('shifts_by_start')
      .on(table.startAt)
      .where(sql`deleted_at is null`),
    index('shifts_by_status')
      .on(table.status, table.startAt)
      .where(sql`deleted_at is null`),
  ],
);

export const shiftRoutes = sqliteTable('shift_routes', { ...recordColumns, polyline: text().notNull() });

import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The GPS points of open shifts. They sync as one polyline when the shift ends. */
export const routePoints = sqliteTable(
  'route_points',
  {
    shiftId: text().notNull(),
    t: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    accuracyM: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.t] })],
);

import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that reads as the UTC ISO string used in records. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** An amount in minor units. The driver returns bigint as text. */
export const minorUnits = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

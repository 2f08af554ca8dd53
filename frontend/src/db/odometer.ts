import { convertFromMeters, convertToMeters } from '@roadtally/domain/distance/units';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { sql } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { shifts } from './schema/shifts';
import { maintenanceRecords } from './schema/vehicles';

export const ODOMETER_TOPICS: Topic[] = ['vehicle', 'shift', 'maintenanceRecord'];

export interface LatestReading {
  reading: number;
  /** True when a later shift ended without a reading, so the odometer has moved on. */
  isOutdated: boolean;
}

/**
 * Finds, in `unit`, the latest dated reading on the vehicle, its shifts or its
 * maintenance records. A null `vehicle` covers the shifts that have no vehicle.
 */
async function findDatedReading(
  db: Database,
  vehicle: Vehicle | null,
  unit: DistanceUnit,
): Promise<{ reading: number; readAt: string } | null> {
  const vehicleId = vehicle?.id ?? null;
  const vehicleUnit = vehicle?.odometerUnit ?? unit;
  const [latest] = await db.values<[number, DistanceUnit, string]>(sql`
    select reading, unit, read_at from (
      select coalesce(${shifts.endOdometer}, ${shifts.startOdometer}) as reading, ${shifts.odometerUnit} as unit,
        iif(${shifts.endOdometer} is null, ${shifts.startAt}, ${shifts.endAt}) as read_at
      from ${shifts} where ${shifts.vehicleId} is ${vehicleId} and ${shifts.deletedAt} is null
      union all
      select ${maintenanceRecords.odometer}, ${vehicleUnit}, ${maintenanceRecords.date} from ${maintenanceRecords}
      where ${maintenanceRecords.vehicleId} = ${vehicleId} and ${maintenanceRecords.deletedAt} is null
      union all
      select ${vehicle?.odometerReading ?? null}, ${vehicleUnit}, ${vehicle?.odometerReadAt ?? null}
    ) where reading is not null order by read_at desc, reading desc limit 1`);
  if (latest === undefined) return null;

  const [reading, readingUnit, readAt] = latest;
  return { reading: convertFromMeters(convertToMeters(reading, readingUnit), unit), readAt };
}

export async function findLatestReading(
  db: Database,
  vehicle: Vehicle | null,
  unit: DistanceUnit,
): Promise<LatestReading | null> {
  const latest = await findDatedReading(db, vehicle, unit);
  if (latest === null) return null;

  const { reading, readAt } = latest;
  const vehicleId = vehicle?.id ?? null;
  const laterShifts = await db.values(sql`select 1 from ${shifts}
    where ${shifts.vehicleId} is ${vehicleId} and ${shifts.deletedAt} is null and ${shifts.endAt} > ${readAt} limit 1`);
  return { reading, isOutdated: laterShifts.length > 0 };
}

export async function getCurrentOdometer(
  db: Database,
  vehicle: Vehicle | null,
  unit: DistanceUnit,
): Promise<number | null> {
  return (await findLatestReading(db, vehicle, unit))?.reading ?? null;
}

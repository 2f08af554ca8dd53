import { convertFromMeters, convertToMeters } from '@roadtally/domain/distance/units';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { sql } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { shifts } from './schema/shifts';
import { maintenanceRecords } from './schema/vehicles';

export const ODOMETER_TOPICS: Topic[] = ['vehicle', 'shift', 'maintenanceRecord'];

/**
 * Derives the current odometer in `unit`: the latest dated reading on the vehicle, its shifts or its
 * maintenance records. A null `vehicle` covers the shifts that have no vehicle.
 */
export async function getCurrentOdometer(
  db: Database,
  vehicle: Vehicle | null,
  unit: DistanceUnit,
): Promise<number | null> {
  const vehicleId = vehicle?.id ?? null;
  const vehicleUnit = vehicle?.odometerUnit ?? unit;
  const [latest] = await db.values<[number, DistanceUnit]>(sql`
    select reading, unit from (
      select coalesce(${shifts.endOdometer}, ${shifts.startOdometer}) as reading, ${shifts.odometerUnit} as unit,
        iif(${shifts.endOdometer} is null, ${shifts.startAt}, ${shifts.endAt}) as read_at
      from ${shifts} where ${shifts.vehicleId} is ${vehicleId} and ${shifts.deletedAt} is null
      union all
      select ${maintenanceRecords.odometer}, ${vehicleUnit}, ${maintenanceRecords.date} from ${maintenanceRecords}
      where ${maintenanceRecords.vehicleId} = ${vehicleId} and ${maintenanceRecords.deletedAt} is null
      union all
      select ${vehicle?.odometerReading ?? null}, ${vehicleUnit}, ${vehicle?.odometerReadAt ?? null}
    ) where reading is not null order by read_at desc, reading desc limit 1`);
  return latest === undefined ? null : convertFromMeters(convertToMeters(...latest), unit);
}

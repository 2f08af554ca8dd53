import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Vehicle } from '@roadtally/domain/records/vehicles';

import type { Database } from '@/db/database';
import { getCurrentOdometer } from '@/db/odometer';
import { getUsualVehicle, listOpenShifts } from '@/db/shifts';

export interface OdometerContext {
  lastOdometer: number | null;
  unit: DistanceUnit;
}

/** For a scan that no shift form requested: the open shift's start reading, or else the usual vehicle's odometer. */
export async function getOdometerContext(
  db: Database,
  vehicles: Vehicle[],
  displayUnit: DistanceUnit,
): Promise<OdometerContext> {
  const [openShift] = await listOpenShifts(db);
  if (openShift !== undefined && openShift.startOdometer !== null) {
    return { lastOdometer: openShift.startOdometer, unit: openShift.odometerUnit };
  }
  const vehicle = await getUsualVehicle(db, vehicles, new Date());
  const unit = vehicle?.odometerUnit ?? displayUnit;
  return { lastOdometer: await getCurrentOdometer(db, vehicle, unit), unit };
}

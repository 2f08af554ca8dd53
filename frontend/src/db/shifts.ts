import type { Shift } from '@roadtally/domain/records/shifts';
import type { Vehicle } from '@roadtally/domain/records/vehicles';
import { and, desc, eq, isNull, lte } from 'drizzle-orm';

import type { Database } from './database';
import { shifts } from './schema/shifts';

/** Newest first. There is more than one only when two phones each opened a shift offline. */
export function listOpenShifts(db: Database): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(and(isNull(shifts.deletedAt), eq(shifts.status, 'open')))
    .orderBy(desc(shifts.startAt));
}

/** Lists the newest `limit` shifts that started at or before `instant`. */
export function listShiftsBefore(db: Database, instant: string, limit: number): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(and(isNull(shifts.deletedAt), lte(shifts.startAt, instant)))
    .orderBy(desc(shifts.startAt))
    .limit(limit);
}

/** The vehicle of the latest shift or, when that has none, the first vehicle added since. */
export async function getUsualVehicle(db: Database, vehicles: Vehicle[], now: Date): Promise<Vehicle | null> {
  const [latestShift] = await listShiftsBefore(db, now.toISOString(), 1);
  const isUsual = (vehicle: Vehicle): boolean =>
    latestShift?.vehicleId ? vehicle.id === latestShift.vehicleId : vehicle.createdAt > (latestShift?.createdAt ?? '');
  return vehicles.find(isUsual) ?? null;
}

import type { DistanceUnit } from '../records/fields';

const METERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}

export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return roundDistance(distanceM / METERS_PER_UNIT[unit]);
}

/** Removes floating-point residue, e.g. 85.29999999999927 becomes 85.3. */
export function roundDistance(distance: number): number {
  return Math.round(distance * 1e6) / 1e6;
}

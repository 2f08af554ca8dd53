import type { Shift } from '../records/shifts';

/** Restricts totals to one platform or one vehicle; empty means everything. */
export interface TotalsScope {
  platformId?: string;
  vehicleId?: string;
}

export function isShiftInScope(
  shift: Pick<Shift, 'platformIds' | 'vehicleId'>,
  { platformId, vehicleId }: TotalsScope,
): boolean {
  return (
    (platformId === undefined || shift.platformIds.includes(platformId)) &&
    (vehicleId === undefined || shift.vehicleId === vehicleId)
  );
}

import type { Shift } from '@roadtally/domain/records/shifts';
import { encodePath, measurePathM } from '@roadtally/domain/routes/geometry';
import { reduceRoute } from '@roadtally/domain/routes/reducer';
import type { Change } from '@roadtally/domain/sync/protocol';
import { getShiftDistanceM } from '@roadtally/domain/totals/shift-measures';

import { buildChange } from './build-change';
import { buildDriveFixes, DRIVE_SPEED_M_PER_SECOND } from './synthetic-drive';

function convertToGpsShift(shift: Shift, seed: number): Change[] {
  const durationSeconds = Math.round((getShiftDistanceM(shift) ?? 0) / DRIVE_SPEED_M_PER_SECOND);
  const { points } = reduceRoute(null, buildDriveFixes(Date.parse(shift.startAt), durationSeconds, seed));
  return [
    buildChange('shift', {
      ...shift,
      mode: 'gps',
      startOdometer: null,
      endOdometer: null,
      gpsDistanceM: Math.round(measurePathM(points)),
      pointCount: points.length,
    }),
    buildChange('shiftRoute', { id: shift.id, polyline: encodePath(points) }),
  ];
}

/** Gives three recent shifts synthetic routes. The latest keeps its readings, which set the vehicle's odometer. */
export function addDemoRoutes(changes: Change[]): Change[] {
  const selectedChanges = changes.filter((change) => change.entity === 'shift').slice(-4, -1);
  return changes.flatMap((change, index) =>
    change.entity === 'shift' && selectedChanges.includes(change) ? convertToGpsShift(change.record, index) : change,
  );
}

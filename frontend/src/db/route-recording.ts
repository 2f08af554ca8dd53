import type { Shift } from '@roadtally/domain/records/shifts';
import { type Fix, isFixInShift } from '@roadtally/domain/routes/fixes';
import { type Coordinate, encodePath, measurePathM } from '@roadtally/domain/routes/geometry';
import { reduceRoute, type RouteState } from '@roadtally/domain/routes/reducer';
import { isOpenGpsShift } from '@roadtally/domain/shifts/rules';
import { and, eq, gte, lte, sql } from 'drizzle-orm';

import { defineLocalValue } from './local-values';
import { findRecord } from './records';
import { routePoints } from './schema/tracking';
import type { Writer } from './writer';

/** The shift that this phone records. Only the phone that started a GPS shift has it set. */
export const recordingShiftId = defineLocalValue<string | null>('recordingShiftId', null);
export const recordingState = defineLocalValue<RouteState | null>('recordingState', null);

export async function startRecording(writer: Writer, shiftId: string): Promise<void> {
  await finishRecordingIfEnded(writer);
  await recordingShiftId.write(writer, shiftId);
}

/** Returns false, and stores nothing, when this phone records no open shift. */
export async function recordFixes(writer: Writer, fixes: Fix[]): Promise<boolean> {
  const { tx, now } = writer;
  const shift = await findRecord(tx, 'shift', await recordingShiftId.read(tx));
  if (shift === null || !isOpenGpsShift(shift)) return false;

  const previousState = await recordingState.read(tx);
  const shiftFixes = fixes.filter((fix) => isFixInShift(fix, shift.startAt, now));
  const { state, points } = reduceRoute(previousState, shiftFixes);
  await tx
    .delete(routePoints)
    .where(and(eq(routePoints.shiftId, shift.id), gte(routePoints.t, previousState?.anchor.t ?? 0)));
  // One JSON parameter, because a large batch would exceed SQLite's limit on bound parameters.
  await tx.run(sql`insert into ${routePoints} (shift_id, t, lat, lng, accuracy_m)
    select ${shift.id}, value ->> 't', value ->> 'lat', value ->> 'lng', value ->> 'accuracyM'
    from json_each(${JSON.stringify(points)})`);
  await recordingState.write(writer, state);
  writer.markChanged('routePoint');
  return true;
}

export async function updateGpsDistance(writer: Writer, shiftId: string, path: Coordinate[]): Promise<void> {
  await writer.updateDerived('shift', shiftId, {
    gpsDistanceM: Math.round(measurePathM(path)),
    pointCount: path.length,
  });
}

/** Points after the shift's end are left out: it may have been ended late, or on another phone. */
async function saveRoute(writer: Writer, { id, endAt }: Shift): Promise<void> {
  const path = await writer.tx
    .select({ lat: routePoints.lat, lng: routePoints.lng })
    .from(routePoints)
    .where(and(eq(routePoints.shiftId, id), endAt === null ? undefined : lte(routePoints.t, Date.parse(endAt))))
    .orderBy(routePoints.t);
  if (path.length === 0) return;
  await updateGpsDistance(writer, id, path);
  await writer.save('shiftRoute', id, { polyline: encodePath(path) });
}

/** Once the recorded shift is no longer an open GPS shift, saves its route (unless deleted) and drops its points. */
export async function finishRecordingIfEnded(writer: Writer): Promise<void> {
  const shiftId = await recordingShiftId.read(writer.tx);
  if (shiftId === null) return;
  const shift = await findRecord(writer.tx, 'shift', shiftId);
  if (shift !== null && isOpenGpsShift(shift)) return;

  if (shift !== null) await saveRoute(writer, shift);
  await writer.tx.delete(routePoints).where(eq(routePoints.shiftId, shiftId));
  await recordingShiftId.write(writer, null);
  await recordingState.write(writer, null);
  writer.markChanged('routePoint');
}

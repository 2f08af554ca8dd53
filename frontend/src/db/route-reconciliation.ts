import { decodePath } from '@roadtally/domain/routes/geometry';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { finishRecordingIfEnded, updateGpsDistance } from './route-recording';
import { shiftRoutes, shifts } from './schema/shifts';
import type { Writer } from './writer';

function listRoutes(db: Database, ...shiftConditions: SQL[]): Promise<{ id: string; polyline: string }[]> {
  return db
    .select({ id: shiftRoutes.id, polyline: shiftRoutes.polyline })
    .from(shiftRoutes)
    .innerJoin(shifts, eq(shifts.id, shiftRoutes.id))
    .where(and(isNull(shiftRoutes.deletedAt), ...shiftConditions));
}

async function eraseRoutesOfDeletedShifts(writer: Writer): Promise<void> {
  for (const { id } of await listRoutes(writer.tx, isNotNull(shifts.deletedAt))) {
    // A tombstone keeps its fields, so the positions are cleared first.
    await writer.update('shiftRoute', id, { polyline: '' });
    await writer.delete('shiftRoute', id);
  }
}

/** A later edit from a phone that lacked the GPS distance overwrites it with 0. The route record survives. */
async function restoreOverwrittenDistances(writer: Writer): Promise<void> {
  const conditions = [isNull(shifts.deletedAt), eq(shifts.status, 'closed'), eq(shifts.pointCount, 0)];
  for (const { id, polyline } of await listRoutes(writer.tx, ...conditions)) {
    const path = decodePath(polyline);
    await updateGpsDistance(writer, id, path);
  }
}

/** Makes routes agree with their shifts, whichever phone changed them. Writes nothing when they agree. */
export async function reconcileRoutes(writer: Writer): Promise<void> {
  await finishRecordingIfEnded(writer);
  await eraseRoutesOfDeletedShifts(writer);
  await restoreOverwrittenDistances(writer);
}

import { encodePath } from '@roadtally/domain/routes/geometry';
import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findRecord } from '@/db/records';
import { recordingShiftId, recordingState } from '@/db/route-recording';
import { routePoints } from '@/db/schema/tracking';

/** The figures of the shift that this phone is recording. */
export interface LiveRoute {
  gpsDistanceM: number;
  pointCount: number;
  gapMs: number;
  lastFixTime: number | null;
}

/** Reads no route points. Returns null when this phone is not recording `shiftId`. */
export async function findLiveRoute(db: Database, shiftId: string): Promise<LiveRoute | null> {
  if ((await recordingShiftId.read(db)) !== shiftId) return null;
  const state = await recordingState.read(db);
  if (state === null) return { gpsDistanceM: 0, pointCount: 0, gapMs: 0, lastFixTime: null };
  return {
    gpsDistanceM: Math.round(state.distanceM),
    pointCount: state.pointCount,
    gapMs: state.gapMs,
    lastFixTime: state.lastFix.t,
  };
}

/** Returns the saved polyline or, while recording, one of every `stride` points. Empty without a route. */
export async function readPolyline(db: Database, shiftId: string, stride: number): Promise<string> {
  const savedRoute = await findRecord(db, 'shiftRoute', shiftId);
  if (savedRoute !== null) return savedRoute.polyline;
  const rows = await db.values<[number, number]>(sql`
    select lat, lng from (
      select lat, lng, row_number() over (order by t) - 1 as point_index
      from ${routePoints} where ${routePoints.shiftId} = ${shiftId}
    ) where point_index % ${stride} = 0 order by point_index`);
  return encodePath(rows.map(([lat, lng]) => ({ lat, lng })));
}

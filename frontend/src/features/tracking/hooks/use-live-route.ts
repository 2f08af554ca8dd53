import { recordingShiftId, recordingState } from '@/db/route-recording';
import { useStoreQuery } from '@/hooks/use-store-query';

import { findLiveRoute, type LiveRoute } from '../data/route-queries';

/** Null when this phone is not recording `shiftId`; undefined until read. */
export function useLiveRoute(shiftId: string): LiveRoute | null | undefined {
  return useStoreQuery({
    key: ['liveRoute', shiftId],
    topics: [recordingShiftId.topic, recordingState.topic],
    read: (db) => findLiveRoute(db, shiftId),
  }).data;
}

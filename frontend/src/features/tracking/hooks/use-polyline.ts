import { useStoreQuery } from '@/hooks/use-store-query';

import { readPolyline } from '../data/route-queries';
import { useLiveRoute } from './use-live-route';

const MAX_LIVE_POINT_COUNT = 1500;

/** A live route is downsampled, and read again only when its downsampled form gains a point. */
export function usePolyline(shiftId: string): string | undefined {
  const liveRoute = useLiveRoute(shiftId);
  const pointCount = liveRoute?.pointCount ?? 0;
  const stride = Math.floor(pointCount / MAX_LIVE_POINT_COUNT) + 1;
  return useStoreQuery({
    key: ['polyline', shiftId, stride, Math.ceil(pointCount / stride)],
    topics: ['shiftRoute'],
    read: (db) => readPolyline(db, shiftId, stride),
    keepsPreviousData: true,
    isPaused: liveRoute === undefined,
  }).data;
}

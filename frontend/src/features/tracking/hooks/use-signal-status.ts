import type { Shift } from '@roadtally/domain/records/shifts';
import { getSignalStatus, type SignalStatus } from '@roadtally/domain/routes/fixes';

import { useNow } from '@/hooks/use-clock';

import { useLiveRoute } from './use-live-route';

const REFRESH_INTERVAL_MS = 5000;

/** Null unless this phone is recording `shift`. */
export function useSignalStatus(shift: Shift): SignalStatus | null {
  const liveRoute = useLiveRoute(shift.id);
  const now = useNow(REFRESH_INTERVAL_MS);
  return liveRoute ? getSignalStatus(liveRoute.lastFixTime, shift.startAt, now) : null;
}

import type { Shift } from '@roadtally/domain/records/shifts';
import { getSignalStatus, type SignalStatus } from '@roadtally/domain/routes/fixes';

import { allowsPreciseFixes } from '@/device/location';
import { useNow } from '@/hooks/use-clock';

import { useLiveRoute } from './use-live-route';
import { useLocationAccess } from './use-location-access';

const REFRESH_INTERVAL_MS = 5000;

/** Null unless this phone is recording `shift`. */
export function useSignalStatus(shift: Shift): SignalStatus | null {
  const liveRoute = useLiveRoute(shift.id);
  const now = useNow(REFRESH_INTERVAL_MS);
  const access = useLocationAccess();
  if (!liveRoute) return null;
  if (access !== undefined && !allowsPreciseFixes(access)) return 'lost';
  return getSignalStatus(liveRoute.lastFixTime, shift.startAt, now);
}

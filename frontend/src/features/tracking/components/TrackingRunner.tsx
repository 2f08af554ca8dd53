import { type ReactNode, useEffect } from 'react';

import { recordingShiftId } from '@/db/route-recording';
import { useDevice } from '@/device/device';
import { allowsPreciseFixes, type LocationTracker } from '@/device/location';
import { useOnForeground } from '@/hooks/use-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { i18n } from '@/i18n/i18n';
import { useAccount } from '@/session/account';

import { startRouteReconciliation } from '../data/tracking-task';
import { useLocationAccess } from '../hooks/use-location-access';

async function startUpdatesIfAllowed(location: LocationTracker): Promise<void> {
  if (!allowsPreciseFixes(await location.getAccess())) return;
  await location.startUpdates({
    title: i18n.t('tracking.notification.title'),
    body: i18n.t('tracking.notification.body'),
  });
}

/** The system may have ended updates, so they restart on mount, on foregrounding and when access changes. */
function LocationUpdates(): null {
  const { location } = useDevice();
  const access = useLocationAccess();
  useEffect(() => {
    if (access !== undefined) startUpdatesIfAllowed(location).catch(console.error);
  }, [location, access]);
  useOnForeground(() => void startUpdatesIfAllowed(location).catch(console.error));
  return null;
}

/** Runs location updates while this phone is recording a shift, and stops them otherwise. */
export function TrackingRunner(): ReactNode {
  const { store } = useAccount();
  const { location } = useDevice();
  const shiftId = useLocalValue(recordingShiftId);

  useEffect(() => startRouteReconciliation(store), [store]);
  useEffect(() => {
    if (shiftId === null) location.stopUpdates().catch(console.error);
  }, [location, shiftId]);

  return shiftId ? <LocationUpdates key={shiftId} /> : null;
}

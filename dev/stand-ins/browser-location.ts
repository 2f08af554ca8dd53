import type { LocationTracker } from '@/device/location';

export const browserLocation: LocationTracker = { stopUpdates: async () => undefined };

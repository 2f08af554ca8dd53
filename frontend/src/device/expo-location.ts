import { hasStartedLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';

import type { LocationTracker } from './location';

const TASK_NAME = 'shift-tracking';

export const expoLocation: LocationTracker = {
  stopUpdates: async () => {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  },
};

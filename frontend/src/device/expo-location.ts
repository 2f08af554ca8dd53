import type { Fix } from '@roadtally/domain/routes/fixes';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { classifyLocationAccess, type LocationAccess, type LocationTracker } from './location';

const TASK_NAME = 'shift-tracking';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  // Fixes at the default accuracy fail the 50 m filter.
  accuracy: Location.Accuracy.Highest,
  // Android requires both intervals to pass and iOS ignores the time, so the route reducer does the sampling.
  timeInterval: 1000,
  distanceInterval: 0,
  // Batches fixes while in the background, for fewer database writes.
  deferredUpdatesInterval: 10_000,
  // The default is true, and iOS never resumes paused updates.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function convertToFix({ timestamp, coords }: Location.LocationObject): Fix {
  return { t: timestamp, lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
}

async function getAccess(): Promise<LocationAccess> {
  return classifyLocationAccess({
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
    foreground: await Location.getForegroundPermissionsAsync(),
    background: await Location.getBackgroundPermissionsAsync(),
  });
}

export const expoLocation: LocationTracker = {
  defineTask: (handler) =>
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) console.warn(`Task ${TASK_NAME} received no locations: ${error.message}`);
      else await handler(data.locations.map(convertToFix));
    }),
  getAccess,
  requestAccess: async () => {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },
  openSettings: async () => {
    // Android's page for the app has no switch for the location service itself.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync()))
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },
  startUpdates: async ({ title, body }) => {
    // Android throws when a foreground service starts in the background. The app calls again on foregrounding.
    if (AppState.currentState === 'background') return;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },
  stopUpdates: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

import type { Fix } from '@roadtally/domain/routes/fixes';
import type { LocationPermissionResponse } from 'expo-location';

export type LocationProblem = 'servicesOff' | 'denied' | 'approximate' | 'whileUsing';
/** 'granted' means precise location, also in the background. */
export type LocationAccess = 'granted' | LocationProblem;

export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationTracker {
  /** Call it at module scope of the entry file. Calls to `handler` can overlap. */
  defineTask: (handler: FixHandler) => void;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission dialogs, if the system still allows them. */
  requestAccess: () => Promise<LocationAccess>;
  openSettings: () => Promise<void>;
  /** Starts or restarts updates. Android shows `notification` while they run. */
  startUpdates: (notification: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
}

interface LocationSettings {
  isServiceEnabled: boolean;
  foreground: Pick<LocationPermissionResponse, 'granted' | 'ios' | 'android'>;
  background: Pick<LocationPermissionResponse, 'granted'>;
}

export function classifyLocationAccess({ isServiceEnabled, foreground, background }: LocationSettings): LocationAccess {
  if (!isServiceEnabled) return 'servicesOff';
  if (!foreground.granted) return 'denied';
  // Approximate location also reports `granted`, and only the foreground response has the accuracy.
  if (foreground.ios?.accuracy !== 'full' && foreground.android?.accuracy !== 'fine') return 'approximate';
  return background.granted ? 'granted' : 'whileUsing';
}

/** "While using" still yields part of a route, which is better than none. */
export function allowsPreciseFixes(access: LocationAccess): boolean {
  return access === 'granted' || access === 'whileUsing';
}

import { create } from 'zustand';

import { createNotificationCenter, INITIAL_CENTER_STATE, type NotificationCenterState } from './notification-center';

const STORAGE_KEY = 'notification-center';
const DELIVERY_INTERVAL_MS = 1000;

function readStoredState(): NotificationCenterState {
  const storedJson = localStorage.getItem(STORAGE_KEY);
  return storedJson === null ? INITIAL_CENTER_STATE : (JSON.parse(storedJson) as NotificationCenterState);
}

/** Persisted, because a phone's notifications outlive the app's process. */
export const useNotificationCenter = create(readStoredState);
useNotificationCenter.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(useNotificationCenter.getState())),
);

export const browserNotifications = createNotificationCenter(useNotificationCenter, () => Date.now());
setInterval(browserNotifications.deliverDue, DELIVERY_INTERVAL_MS);

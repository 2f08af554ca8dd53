import type { InternalAxiosRequestConfig } from 'axios';
import { create } from 'zustand';

import { expoNetwork } from '@/device/expo-network';
import type { Network } from '@/device/network';

export const useOfflineSwitch = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** The real network adapter, plus the dev panel's offline switch. */
export const switchableNetwork: Network = {
  subscribe: (listener) => {
    const unsubscribeNetwork = expoNetwork.subscribe(listener);
    const unsubscribeSwitch = useOfflineSwitch.subscribe(({ isOffline }) => listener(!isOffline));
    return () => {
      unsubscribeNetwork();
      unsubscribeSwitch();
    };
  },
};

/** Emits a connectivity event, which makes the app sync. */
export function emitConnectivityEvent(): void {
  useOfflineSwitch.setState((state) => ({ ...state }));
}

export function rejectWhileOffline(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (useOfflineSwitch.getState().isOffline) throw new Error('The offline switch is on');
  return config;
}

import { addNetworkStateListener } from 'expo-network';

import type { Network } from './network';

export const expoNetwork: Network = {
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};

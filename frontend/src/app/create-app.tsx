import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { createApiClient } from '@/api/client';
import { registerTrackingTask } from '@/features/tracking';
import type { AppOptions, Services } from '@/session/services';
import { createSessionManager } from '@/session/session-manager';
import { createStoreRegistry } from '@/session/store-registry';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { App } from './App';

/** Call it at module scope of the entry file: a background launch runs no component. */
export function createApp(options: AppOptions): ComponentType {
  const services: Services = {
    ...options,
    publicApi: createApiClient(options.http),
    sessions: createSessionManager(options.device.secureStore),
    stores: createStoreRegistry(options.device.sqlite, randomUUID),
  };
  registerTrackingTask(services);
  void preventAutoHideAsync();

  return function Root() {
    return (
      <ThemeProvider>
        <App services={services} />
      </ThemeProvider>
    );
  };
}

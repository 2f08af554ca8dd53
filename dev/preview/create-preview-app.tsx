import type { ComponentType } from 'react';

import { createHttpClient } from '@/api/client';
import { createHttpExtraction } from '@/api/extraction-api';
import { createApp } from '@/app/create-app';

import { DevPanel } from '../panel/DevPanel';
import { createLocalBilling } from '../stand-ins/local-billing';
import { rejectWhileOffline } from '../stand-ins/switchable-network';
import { browserDevice } from './browser-device';
import { SERVER_URL } from './server-url';
import { SingleTabGuard } from './SingleTabGuard';

/** The browser preview: the same app, with stand-ins for what a browser lacks. */
export function createPreviewApp(): ComponentType {
  const http = createHttpClient(SERVER_URL);
  http.interceptors.request.use(rejectWhileOffline);
  const App = createApp({
    device: browserDevice,
    http,
    createExtraction: createHttpExtraction,
    createBilling: createLocalBilling,
  });

  return function Preview() {
    return (
      <SingleTabGuard>
        <App />
        <DevPanel />
      </SingleTabGuard>
    );
  };
}

import { registerRootComponent } from 'expo';

import { createHttpClient } from '@/api/client';
import { createHttpExtraction } from '@/api/extraction-api';
import { getServerUrl } from '@/api/server-url';
import { createApp } from '@/app/create-app';
import { expoDevice } from '@/device/expo-device';

registerRootComponent(
  createApp({ device: expoDevice, http: createHttpClient(getServerUrl()), createExtraction: createHttpExtraction }),
);

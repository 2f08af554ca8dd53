import { registerRootComponent } from 'expo';

import { createHttpClient } from '@/api/client';
import { createHttpExtraction } from '@/api/extraction-api';
import { getServerUrl } from '@/api/server-url';
import { createApp } from '@/app/create-app';
import { expoDevice } from '@/device/expo-device';

import { createLocalBilling } from '../stand-ins/local-billing';

// A development build for a phone: the real device adapters, with billing as the only stand-in.
registerRootComponent(
  createApp({
    device: expoDevice,
    http: createHttpClient(getServerUrl()),
    createExtraction: createHttpExtraction,
    createBilling: createLocalBilling,
  }),
);

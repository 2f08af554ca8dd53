import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import type { ApiClient } from '@/api/client';
import type { Extraction } from '@/api/extraction-api';
import type { Billing } from '@/device/billing';
import type { Device } from '@/device/device';

import type { SessionManager } from './session-manager';
import type { StoreRegistry } from './store-registry';

/** What an entry point hands to the app. */
export interface AppOptions {
  device: Device;
  http: AxiosInstance;
  createExtraction: (api: ApiClient) => Extraction;
  /** Without it, the app says that purchases are not available in this build. */
  createBilling?: (api: ApiClient) => Billing;
}

/** Objects that live as long as the process, with or without a mounted screen. */
export interface Services extends AppOptions {
  /** Sends no token. */
  publicApi: ApiClient;
  sessions: SessionManager;
  stores: StoreRegistry;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices() requires ServicesContext');
  return services;
}

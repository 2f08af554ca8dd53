import { createContext, use } from 'react';

import { type ApiClient, ApiError, createApiClient } from '@/api/client';
import type { Extraction } from '@/api/extraction-api';
import type { Store } from '@/db/store';
import type { Billing } from '@/device/billing';
import type { FileDirectory } from '@/device/files';
import { createSyncEngine, type SyncEngine } from '@/sync/sync-engine';

import type { Services } from './services';

/** Everything that belongs to the signed-in account. */
export interface Account {
  userId: string;
  store: Store;
  directory: FileDirectory;
  api: ApiClient;
  sync: SyncEngine;
  extraction: Extraction;
  billing: Billing | null;
}

export async function openAccount(services: Services, userId: string): Promise<Account> {
  const { device, http, sessions, stores } = services;
  const store = await stores.getStore(userId);
  const directory = device.files.getDirectory(`account-${userId}`);

  // A late request from this account must never carry the token of the next account.
  const api = createApiClient(http, () => {
    const { session } = sessions.state.getState();
    if (session?.user.id !== userId) throw new ApiError(401, 'unauthorized', `User ${userId} is signed out`);
    return session.token;
  });
  const sync = createSyncEngine({
    store,
    api,
    directory,
    onUserReceived: (user) => void sessions.updateUser(user).catch(console.error),
  });

  return {
    userId,
    store,
    directory,
    api,
    sync,
    extraction: services.createExtraction(api),
    billing: services.createBilling?.(api) ?? null,
  };
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount() requires AccountContext');
  return account;
}

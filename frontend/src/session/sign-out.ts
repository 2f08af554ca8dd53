import { z } from 'zod';

import { revokeSession } from '@/api/auth-api';
import { ApiError, createApiClient } from '@/api/client';
import { countUnsynced, hasUnsyncedData } from '@/sync/unsynced';

import type { Account } from './account';
import type { Services } from './services';

const TOKENS_TO_REVOKE_KEY = 'tokens-to-revoke';
// Keeps the value under the secure store's size limit of about 2 KB.
const MAX_TOKENS_TO_REVOKE = 20;

/** Revokes `newTokens` and any tokens left from an offline sign-out; failures stay stored for the next call. */
export async function revokeTokens({ device, http }: Services, newTokens: string[] = []): Promise<void> {
  const storedJson = await device.secureStore.getItem(TOKENS_TO_REVOKE_KEY);
  const tokens = [...newTokens, ...z.array(z.string()).parse(JSON.parse(storedJson ?? '[]'))].slice(
    0,
    MAX_TOKENS_TO_REVOKE,
  );
  if (tokens.length === 0) return;
  await device.secureStore.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens));

  const remainingTokens: string[] = [];
  for (const token of tokens) {
    await revokeSession(createApiClient(http, () => token)).catch((error: unknown) => {
      const isAlreadyRevoked = error instanceof ApiError && error.code === 'unauthorized';
      if (!isAlreadyRevoked) remainingTokens.push(token);
    });
  }
  await device.secureStore.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(remainingTokens));
}

/** Works offline. Local data is deleted, unless some of it is unsynced and `discardUnsynced` is false. */
export async function signOut(services: Services, account: Account, { discardUnsynced = false } = {}): Promise<void> {
  const { device, sessions, stores } = services;
  const token = sessions.state.getState().session?.token;

  // Clearing the session first unmounts every screen, so nothing writes after the unsynced check.
  await sessions.clearSession();
  if (token !== undefined) revokeTokens(services, [token]).catch(console.error);
  await Promise.allSettled([account.sync.stop(), device.location.stopUpdates()]);
  await device.notifications.cancelAll().catch(console.error);

  if (discardUnsynced || !hasUnsyncedData(await countUnsynced(account.store.db))) {
    await stores.deleteStore(account.userId);
    await account.directory.removeAllFiles();
  }
}

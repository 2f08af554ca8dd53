import { FILE_ENTITIES } from '@roadtally/domain/sync/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { refreshSession } from '@/api/auth-api';
import { removeDeletedRecordFiles } from '@/db/record-files';
import type { StoreChange } from '@/db/store';
import type { Account } from '@/session/account';
import type { Services } from '@/session/services';

import { startQueryInvalidation } from './query-invalidation';

// Picks up a second phone's changes while this one stays open on a dashboard mount.
const POLL_INTERVAL_MS = 2 * millisecondsInMinute;

/** Keeps queries, local files and the server current. Returns the function that stops all of it. */
export function startAccountListeners(
  { device, sessions }: Services,
  account: Account,
  queryClient: QueryClient,
): () => void {
  const { store, directory, api, sync } = account;
  let lastRefreshTime = 0;

  function removeDeletedFiles({ topics }: StoreChange): void {
    if (FILE_ENTITIES.some((entity) => topics.has(entity)))
      removeDeletedRecordFiles(store.db, directory).catch(console.error);
  }

  function syncAndRefresh(): void {
    sync.requestSync();
    if (Date.now() - lastRefreshTime < millisecondsInDay) return;
    // A failed refresh is retried on the next call; the sync status reports the cause.
    refreshSession(api).then(
      () => (lastRefreshTime = Date.now()),
      () => undefined,
    );
  }

  const stopInvalidation = startQueryInvalidation(account, queryClient);
  const unsubscribeStore = store.subscribe(removeDeletedFiles);
  const unsubscribeNetwork = device.network.subscribe((isConnected) => isConnected && syncAndRefresh());
  const unsubscribeSession = sessions.state.subscribe(({ session }, previous) => {
    if (session !== null && session.token !== previous.session?.token) sync.requestSync();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && syncAndRefresh());
  const pollTimer = setInterval(() => AppState.currentState === 'active' && syncAndRefresh(), POLL_INTERVAL_MS);
  syncAndRefresh();

  return () => {
    stopInvalidation();
    unsubscribeStore();
    unsubscribeNetwork();
    unsubscribeSession();
    appStateSubscription.remove();
    clearInterval(pollTimer);
    void sync.stop();
  };
}

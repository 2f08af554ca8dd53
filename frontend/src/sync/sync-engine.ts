import type { User } from '@roadtally/domain/records/account';
import type { PullResponse } from '@roadtally/domain/sync/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, ApiError, ConnectionError } from '@/api/client';
import type { Store } from '@/db/store';
import type { FileDirectory } from '@/device/files';

import { createRetryingTask } from './retrying-task';
import { syncRecords } from './sync-records';
import { uploadQueuedFiles } from './uploads';

// Lets the screen refresh first, and batches saves made in quick succession.
const SYNC_AFTER_SAVE_DELAY_MS = 300;

export type SyncFailure = 'offline' | 'sessionExpired' | 'server' | 'storage';

export interface SyncStatus {
  /** Why the last record sync failed; null after a success. */
  failure: SyncFailure | null;
  uploadFailure: SyncFailure | null;
  /** Set while a pull spans several pages. `totalCount` is known only for a first sync. */
  progress: { receivedCount: number; totalCount: number | null } | null;
  /** Whether the account has a profile on the server; null until the first response. */
  isOnboardedOnServer: boolean | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Pushes and pulls records, and rejects when that fails. Uploads continue in the background. */
  syncNow: () => Promise<void>;
  requestSync: () => void;
  stop: () => Promise<void>;
}

interface SyncEngineOptions {
  store: Store;
  api: ApiClient;
  directory: FileDirectory;
  onUserReceived: (user: User) => void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'offline';
  if (error instanceof ApiError) return error.code === 'unauthorized' ? 'sessionExpired' : 'server';
  return 'storage';
}

export function createSyncEngine({ store, api, directory, onUserReceived }: SyncEngineOptions): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    failure: null,
    uploadFailure: null,
    progress: null,
    isOnboardedOnServer: null,
  }));

  function reportPage(page: PullResponse): void {
    const previous = status.getState().progress;
    const receivedCount = (previous?.receivedCount ?? 0) + page.changes.length;
    const totalCount =
      page.remainingCount === undefined ? (previous?.totalCount ?? null) : receivedCount + page.remainingCount;
    onUserReceived(page.user);
    status.setState({
      failure: null,
      isOnboardedOnServer: page.isOnboarded,
      progress: page.hasMore ? { receivedCount, totalCount } : null,
    });
  }

  async function reportOutcome(field: 'failure' | 'uploadFailure', work: () => Promise<void>): Promise<void> {
    try {
      await work();
      status.setState({ [field]: null });
    } catch (error) {
      status.setState({ [field]: classifyFailure(error) });
      throw error;
    }
  }

  // A separate task, so that slow or failing uploads never delay records.
  const uploadTask = createRetryingTask((signal) =>
    reportOutcome('uploadFailure', () => uploadQueuedFiles(store, api, directory, signal)),
  );
  const recordTask = createRetryingTask((signal) =>
    reportOutcome('failure', async () => {
      await syncRecords(store, api, { signal, onPageApplied: reportPage });
      uploadTask.trigger();
    }),
  );

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({ hasQueuedChanges }) => {
    if (!hasQueuedChanges) return;
    clearTimeout(saveTimer);
    saveTimer = setTimeout(recordTask.trigger, SYNC_AFTER_SAVE_DELAY_MS);
  });

  return {
    status,
    syncNow: recordTask.run,
    requestSync: recordTask.trigger,
    stop: async () => {
      unsubscribe();
      clearTimeout(saveTimer);
      await Promise.all([recordTask.stop(), uploadTask.stop()]);
    },
  };
}

import { useStore } from 'zustand';

import { useStoreQuery } from '@/hooks/use-store-query';
import { useAccount } from '@/session/account';
import type { SyncStatus } from '@/sync/sync-engine';
import {
  countUnsynced,
  listRejectedItems,
  type RejectedItem,
  UNSYNCED_TOPICS,
  type UnsyncedCounts,
} from '@/sync/unsynced';

const NO_ITEMS: RejectedItem[] = [];

export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  return useStore(useAccount().sync.status, (status) => status[field]);
}

export function useUnsyncedCounts(): Pick<UnsyncedCounts, 'recordCount' | 'fileCount'> {
  return (
    useStoreQuery({ key: ['unsyncedCounts'], topics: UNSYNCED_TOPICS, read: countUnsynced }).data ?? {
      recordCount: 0,
      fileCount: 0,
    }
  );
}

export function useRejectedItems(): RejectedItem[] {
  return useStoreQuery({ key: ['rejectedItems'], topics: UNSYNCED_TOPICS, read: listRejectedItems }).data ?? NO_ITEMS;
}

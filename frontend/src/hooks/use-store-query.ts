import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Database, Topic } from '@/db/database';
import { useAccount } from '@/session/account';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; isVisible?: () => boolean };
  }
}

interface StoreQueryOptions<Data> {
  /** Must contain every value that `read` depends on. */
  key: readonly unknown[];
  /** The query refetches after a local or synced write to any of these. */
  topics: readonly Topic[];
  read: (db: Database) => Promise<Data>;
  /** Keeps the previous result on screen while a new key loads. */
  keepsPreviousData?: boolean;
  /** A query of a hidden tab refetches a moment later, so that it does not delay the visible screen. */
  isVisible?: () => boolean;
  /** While true, the query keeps its data and does not fetch. */
  isPaused?: boolean;
}

/** Reads from the account's SQLite store and stays current. */
export function useStoreQuery<Data>({
  key,
  topics,
  read,
  keepsPreviousData,
  isVisible,
  isPaused,
}: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => read(store.db),
    meta: { topics, isVisible },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: !isPaused,
  });
}

/** Reads once per mount, for a form's starting values. A record's editor uses `useEditorData`. */
export function useInitialData<Data>(read: (db: Database) => Promise<Data>): UseQueryResult<Data> {
  return useStoreQuery({ key: ['initialData', useId()], topics: [], read });
}

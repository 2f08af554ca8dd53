import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Database, Topic } from '@/db/database';
import { useAccount } from '@/session/account';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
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
  /** While true, the query keeps its data and defers refetching. Hidden tabs set it. */
  isPaused?: boolean;
}

/** Reads from the account's SQLite store and stays current. */
export function useStoreQuery<Data>({
  key,
  topics,
  read,
  keepsPreviousData,
  isPaused,
}: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => read(store.db),
    meta: { topics },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: !isPaused,
  });
}

/** Reads once per mount. Forms use it, so that a sync never replaces what the user is typing. */
export function useInitialData<Data>(read: (db: Database) => Promise<Data>): UseQueryResult<Data> {
  return useStoreQuery({ key: ['initialData', useId()], topics: [], read });
}

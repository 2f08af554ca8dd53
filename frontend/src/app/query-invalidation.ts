import { isEntity } from '@roadtally/domain/records/entities';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { Topic } from '@/db/database';
import type { Account } from '@/session/account';

// Refetching every screen after every page would slow a long pull down.
const PULL_REFETCH_INTERVAL_MS = 3000;
const HIDDEN_REFETCH_DELAY_MS = 200;

async function refetchQueries(queryClient: QueryClient, queries: Query[]): Promise<void> {
  const isListed = (query: Query): boolean => queries.includes(query);
  // Invalidation alone would reuse a first fetch that started before the write.
  await queryClient.cancelQueries({ predicate: isListed });
  await queryClient.invalidateQueries({ predicate: isListed });
}

function invalidateTopics(queryClient: QueryClient, topics: Topic[]): void {
  const queries = queryClient
    .getQueryCache()
    .getAll()
    .filter(({ meta }) => meta?.topics.some((topic) => topics.includes(topic)));
  const hiddenQueries = queries.filter(({ meta }) => meta?.isVisible?.() === false);
  void refetchQueries(
    queryClient,
    queries.filter((query) => !hiddenQueries.includes(query)),
  );
  if (hiddenQueries.length > 0)
    setTimeout(() => void refetchQueries(queryClient, hiddenQueries), HIDDEN_REFETCH_DELAY_MS);
}

/** Refetches the queries that each write affects. Returns the function that stops it. */
export function startQueryInvalidation({ store, sync }: Account, queryClient: QueryClient): () => void {
  const deferredTopics = new Set<Topic>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushDeferredTopics(): void {
    clearTimeout(timer);
    timer = undefined;
    invalidateTopics(queryClient, [...deferredTopics]);
    deferredTopics.clear();
  }

  const unsubscribeStore = store.subscribe(({ topics, hasQueuedChanges }) => {
    const isPulledPage = !hasQueuedChanges && sync.status.getState().progress !== null;
    const immediateTopics: Topic[] = [];
    for (const topic of topics) {
      if (isPulledPage && isEntity(topic)) deferredTopics.add(topic);
      else immediateTopics.push(topic);
    }
    if (deferredTopics.size > 0) timer ??= setTimeout(flushDeferredTopics, PULL_REFETCH_INTERVAL_MS);
    invalidateTopics(queryClient, immediateTopics);
  });
  const unsubscribeStatus = sync.status.subscribe(({ progress }) => progress === null && flushDeferredTopics());

  return () => {
    unsubscribeStore();
    unsubscribeStatus();
    clearTimeout(timer);
  };
}

import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, ConnectionError } from '@/api/client';

// With the default timer, a finished read often misses the next frame.
notifyManager.setScheduler(queueMicrotask);

/** The screen only says that something failed; the log keeps the cause. */
function logUnexpectedError(error: Error): void {
  if (!(error instanceof ApiError || error instanceof ConnectionError)) console.error(error.cause ?? error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    mutationCache: new MutationCache({ onError: logUnexpectedError }),
    defaultOptions: {
      // Queries read SQLite, so they must run offline. Writes invalidate them, and an unused result
      // is dropped at once, so a reopened screen never shows outdated figures.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

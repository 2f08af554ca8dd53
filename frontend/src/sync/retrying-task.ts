const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface RetryingTask {
  /** Settles with the outcome of a run that starts after this call. Concurrent calls share that run. */
  run: () => Promise<void>;
  /** Like `run`, for callers that do not need the outcome. */
  trigger: () => void;
  /** Aborts the current run, cancels retries and waits until the task is idle. */
  stop: () => Promise<void>;
}

/** Runs `work` one call at a time, and retries a failure with exponential backoff and jitter. */
export function createRetryingTask(work: (signal: AbortSignal) => Promise<void>): RetryingTask {
  const controller = new AbortController();
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function executeWork(): Promise<void> {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (controller.signal.aborted) throw new Error('The task is stopped');
    try {
      await work(controller.signal);
      failureCount = 0;
    } catch (error) {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      retryTimer = setTimeout(triggerRun, delayMs * (0.75 + Math.random() / 4));
      throw error;
    }
  }

  function enqueueRun(): Promise<void> {
    if (queuedRun === null) {
      queuedRun = lastRun.then(executeWork);
      lastRun = queuedRun.catch(() => undefined);
    }
    return queuedRun;
  }

  function triggerRun(): void {
    // `lastRun` handles the rejection.
    void enqueueRun();
  }

  async function stopTask(): Promise<void> {
    controller.abort();
    await lastRun;
    clearTimeout(retryTimer);
  }

  return { run: enqueueRun, trigger: triggerRun, stop: stopTask };
}

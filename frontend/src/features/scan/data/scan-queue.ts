import type { MoneyContext } from '@roadtally/domain/input/amount';
import { formatCalendarDate } from '@roadtally/domain/time/dates';

import { ApiError, ConnectionError } from '@/api/client';
import { FILE_TYPES, getRecordFileName } from '@/db/record-files';
import type { Account } from '@/session/account';
import { createRetryingTask, type RetryingTask } from '@/sync/retrying-task';

import { listDrafts, type ScanDraft, updateDraft } from './scan-drafts';

type QueueAccount = Pick<Account, 'store' | 'directory' | 'extraction'>;
type Outcome = Pick<ScanDraft, 'status' | 'failure'> & Partial<Pick<ScanDraft, 'fields' | 'errorCount'>>;

// The reader restarts after a crash, but a photo that keeps crashing it must not block the queue.
const MAX_SERVER_ERRORS = 3;

const UNREADABLE: Outcome = { status: 'failed', failure: 'unreadable' };
const UNAVAILABLE: Outcome = { status: 'failed', failure: 'unavailable' };

// A pending draft is retried automatically; a failed one only at the user's request.
const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, Outcome>> = {
  reader_busy: { status: 'pending', failure: 'busy' },
  rate_limited: { status: 'pending', failure: 'busy' },
  unauthorized: { status: 'pending', failure: 'sessionExpired' },
  unreadable: UNREADABLE,
  unsupported_file: UNREADABLE,
  too_large: UNREADABLE,
};

function classifyError(error: unknown, draft: ScanDraft): Outcome {
  if (error instanceof ConnectionError) return { status: 'pending', failure: 'offline' };
  if (!(error instanceof ApiError)) return UNAVAILABLE;
  const knownOutcome = OUTCOMES_BY_ERROR_CODE[error.code];
  if (knownOutcome !== undefined) return knownOutcome;
  const errorCount = draft.errorCount + 1;
  return errorCount < MAX_SERVER_ERRORS ? { status: 'pending', failure: 'busy', errorCount } : UNAVAILABLE;
}

async function extractDraft(
  { directory, extraction }: QueueAccount,
  { locale, currency }: MoneyContext,
  { id, kind, capturedAt, lastOdometer }: ScanDraft,
  signal?: AbortSignal,
): Promise<Outcome> {
  const image = await directory.getFormFile(getRecordFileName('attachment', id), FILE_TYPES.attachment.mime);
  if (image === null) return UNREADABLE;
  const today = formatCalendarDate(new Date(capturedAt));
  const fields = await extraction.extractFields(
    { image, kind, locale, currency, today, lastOdometer: lastOdometer ?? undefined },
    signal,
  );
  return Object.keys(fields).length === 0 ? UNREADABLE : { status: 'done', failure: null, fields };
}

/** Extracts pending drafts, newest first. Throws after a temporary failure, which it records on all of them. */
export async function extractPendingDrafts(
  account: QueueAccount,
  money: MoneyContext,
  signal?: AbortSignal,
): Promise<void> {
  const { store } = account;
  for (;;) {
    // Queried on each iteration, so the photo that the user is waiting for goes ahead of a backlog.
    const pendingDrafts = await listDrafts(store.db, 'pending');
    const [draft] = pendingDrafts;
    if (draft === undefined) return;

    const outcome = await extractDraft(account, money, draft, signal).catch((error: unknown) =>
      classifyError(error, draft),
    );
    if (signal?.aborted) return;
    const isTemporaryFailure = outcome.status === 'pending';
    await store.write(async (writer) => {
      await updateDraft(writer, draft.id, outcome);
      if (!isTemporaryFailure) return;
      for (const { id } of pendingDrafts) await updateDraft(writer, id, { failure: outcome.failure });
    });
    if (isTemporaryFailure) throw new Error(`Extraction of draft ${draft.id} is deferred: ${outcome.failure}`);
  }
}

/** Extracts the drafts that are pending now and each one added later, with retries. */
export function startScanQueue(account: QueueAccount, money: MoneyContext): Pick<RetryingTask, 'trigger' | 'stop'> {
  const { store } = account;
  const task = createRetryingTask((signal) => extractPendingDrafts(account, money, signal));

  // Recording a failure also changes the drafts, and must not bypass the backoff.
  async function triggerForNewDrafts(): Promise<void> {
    const pendingDrafts = await listDrafts(store.db, 'pending');
    if (pendingDrafts.some((draft) => draft.failure === null)) task.trigger();
  }

  const unsubscribe = store.subscribe(({ topics }) => {
    if (topics.has('scanDraft')) triggerForNewDrafts().catch(console.error);
  });
  task.trigger();

  return {
    trigger: task.trigger,
    stop: () => {
      unsubscribe();
      return task.stop();
    },
  };
}

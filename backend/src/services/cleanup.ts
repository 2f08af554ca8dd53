import { lt, sql } from 'drizzle-orm';

import type { AppContext } from '../context';
import { emailCodes, rateLimits, sessions } from '../db/schema/accounts';
import { processFileRemovals } from './media/file-removals';

const CLEANUP_INTERVAL_MS = 60_000;

/** Retries queued file removals and deletes expired sessions, codes and counters. */
export async function runCleanup(context: AppContext): Promise<void> {
  const { db, logger } = context;
  try {
    await processFileRemovals(context);
    await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
    await db.delete(emailCodes).where(lt(emailCodes.expiresAt, sql`now()`));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  } catch (error) {
    logger.error({ error }, 'Cleanup failed');
  }
}

/** Runs cleanup now and at an interval. The returned function stops it and awaits the current run. */
export function startCleanup(context: AppContext): () => Promise<void> {
  let currentRun = runCleanup(context);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runCleanup(context));
  }, CLEANUP_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}

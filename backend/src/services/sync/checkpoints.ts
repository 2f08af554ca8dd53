import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { syncCheckpoints } from '../../db/schema/accounts';
import { ApiError } from '../../errors';
import type { Session } from '../auth/sessions';

/** Throws when the phone has synced with a state that this database lacks. A new phone sends 0. */
export async function assertCheckpointExists(db: Database, session: Session, checkpoint: number): Promise<void> {
  if (checkpoint === 0 || checkpoint === session.syncVersion) return;
  const matchCount = await db.$count(
    syncCheckpoints,
    and(eq(syncCheckpoints.userId, session.user.id), eq(syncCheckpoints.syncVersion, checkpoint)),
  );
  if (matchCount === 0) {
    throw new ApiError(409, 'history_lost', 'checkpoint is unknown. Push every record again and pull from the start.');
  }
}

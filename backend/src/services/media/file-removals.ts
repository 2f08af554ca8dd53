import { and, eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { fileRemovals, mediaFiles } from '../../db/schema/media';

/** Makes the files unreadable at once and queues their removal from storage. */
export async function enqueueFileRemovals(tx: Database, userId: string, fileIds: string[]): Promise<void> {
  await tx.delete(mediaFiles).where(and(eq(mediaFiles.userId, userId), inArray(mediaFiles.id, fileIds)));
  await tx.insert(fileRemovals).values(fileIds.map((fileId) => ({ userId, fileId })));
}

/** Processes the queue for `userId`, or for all users. A failed removal stays queued. */
export async function processFileRemovals({ db, mediaStore, logger }: AppContext, userId?: string): Promise<void> {
  const removals = await db
    .select()
    .from(fileRemovals)
    .where(userId === undefined ? undefined : eq(fileRemovals.userId, userId));
  for (const removal of removals) {
    try {
      if (removal.fileId === null) await mediaStore.removeAllFiles(removal.userId);
      else await mediaStore.removeFile(removal.userId, removal.fileId);
      await db.delete(fileRemovals).where(eq(fileRemovals.id, removal.id));
    } catch (error) {
      logger.warn({ error }, 'File removal failed and stays queued');
    }
  }
}

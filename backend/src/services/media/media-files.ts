import { FILE_ENTITIES } from '@roadtally/domain/sync/protocol';
import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { selectDeletedIds } from '../../db/record-queries';
import { users } from '../../db/schema/accounts';
import { mediaFiles } from '../../db/schema/media';
import { ApiError } from '../../errors';
import { createUnauthorizedError } from '../auth/sessions';
import { validateImageOrPdf } from './file-validation';

interface MediaFile {
  mime: string;
  content: Buffer;
}

async function isOwningRecordDeleted(db: Database, userId: string, fileId: string): Promise<boolean> {
  for (const entity of FILE_ENTITIES) {
    if ((await selectDeletedIds(db, entity, userId, [fileId])).length > 0) return true;
  }
  return false;
}

function throwStorageError({ logger }: AppContext, error: unknown): never {
  logger.error({ error }, 'Media storage failed');
  throw new ApiError(503, 'storage_unavailable', 'Media storage is unavailable. Retry later.');
}

async function storeFile(
  context: AppContext,
  userId: string,
  fileId: string,
  { mime, content }: MediaFile,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    // The lock orders this write before or after a concurrent record or account deletion.
    const lockedUsers = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('share');
    if (lockedUsers.length === 0) throw createUnauthorizedError();
    if (await isOwningRecordDeleted(tx, userId, fileId)) return;

    await tx
      .insert(mediaFiles)
      .values({ userId, id: fileId, mime })
      .onConflictDoUpdate({ target: [mediaFiles.userId, mediaFiles.id], set: { mime } });
    await context.mediaStore
      .writeFile(userId, fileId, content)
      .catch((error: unknown) => throwStorageError(context, error));
  });
}

/** Idempotent. The file may arrive before its record; a file for a deleted record is dropped. */
export async function saveMediaFile(
  context: AppContext,
  userId: string,
  fileId: string,
  content: Buffer,
): Promise<void> {
  const mime = await validateImageOrPdf(content);
  await context.rateLimiter.consume('uploadsPerAccount', userId);
  try {
    await storeFile(context, userId, fileId, { mime, content });
  } catch (error) {
    // Retries during a storage outage must not use up the daily limit.
    await context.rateLimiter.refund('uploadsPerAccount', userId);
    throw error;
  }
}

export async function readMediaFile(context: AppContext, userId: string, fileId: string): Promise<MediaFile> {
  const [file] = await context.db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), eq(mediaFiles.id, fileId)));
  if (file === undefined) throw new ApiError(404, 'not_found', 'No such file.');
  const content = await context.mediaStore
    .readFile(userId, fileId)
    .catch((error: unknown) => throwStorageError(context, error));
  return { mime: file.mime, content };
}

import { eq, isNull, sql } from 'drizzle-orm';

import { type ApiClient, ApiError } from '@/api/client';
import { uploadFile } from '@/api/media-api';
import { FILE_TYPES, getRecordFileName } from '@/db/record-files';
import { findRecord } from '@/db/records';
import { uploads } from '@/db/schema/local';
import type { Store } from '@/db/store';
import type { Writer } from '@/db/writer';
import type { FileDirectory } from '@/device/files';

type Upload = typeof uploads.$inferSelect;

// Retrying cannot fix these.
const PERMANENT_ERROR_CODES = new Set(['too_large', 'unsupported_file']);

async function completeUpload(writer: Writer, { entity, id }: Upload, storageKey: string | null): Promise<void> {
  if (entity === 'attachment' && storageKey !== null) await writer.updateDerived(entity, id, { storageKey });
  await writer.tx.delete(uploads).where(eq(uploads.id, id));
  writer.markChanged('upload');
}

async function rejectUpload(writer: Writer, { id }: Upload, rejectionReason: string): Promise<void> {
  await writer.tx.update(uploads).set({ rejectionReason }).where(eq(uploads.id, id));
  writer.markChanged('upload');
}

/** Keeps a file that always fails, for example by timeout, from blocking the files behind it. */
async function moveToEndOfQueue(writer: Writer, upload: Upload): Promise<void> {
  await writer.tx.delete(uploads).where(eq(uploads.id, upload.id));
  await writer.tx.insert(uploads).values(upload);
}

/** Uploads queued files. A rejected file is marked and skipped; any other failure is thrown for a retry. */
export async function uploadQueuedFiles(
  store: Store,
  api: ApiClient,
  directory: FileDirectory,
  signal?: AbortSignal,
): Promise<void> {
  const queue = await store.db
    .select()
    .from(uploads)
    .where(isNull(uploads.rejectionReason))
    .orderBy(sql`rowid`);
  for (const upload of queue) {
    const { entity, id } = upload;
    const record = await findRecord(store.db, entity, id);
    const file =
      record === null ? null : await directory.getFormFile(getRecordFileName(entity, id), FILE_TYPES[entity].mime);
    try {
      const storageKey = file === null ? null : await uploadFile(api, id, file, signal);
      await store.write((writer) => completeUpload(writer, upload, storageKey));
    } catch (error) {
      if (!(error instanceof ApiError && PERMANENT_ERROR_CODES.has(error.code))) {
        await store.write((writer) => moveToEndOfQueue(writer, upload));
        throw error;
      }
      await store.write((writer) => rejectUpload(writer, upload, error.message));
    }
  }
}

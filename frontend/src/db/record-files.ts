import type { FieldsOf } from '@roadtally/domain/records/entities';
import { FILE_ENTITIES, type FileEntity } from '@roadtally/domain/sync/protocol';

import type { FileDirectory } from '@/device/files';

import type { Database } from './database';
import { listDeletedIds } from './records';
import { attachments } from './schema/ledger';
import { uploads } from './schema/local';
import { scanDrafts } from './schema/scan';
import type { Writer } from './writer';

export const FILE_TYPES = {
  attachment: { extension: 'jpg', mime: 'image/jpeg' },
  report: { extension: 'pdf', mime: 'application/pdf' },
} as const satisfies Record<FileEntity, object>;

/** The name of a record's file in the account's directory. */
export function getRecordFileName(entity: FileEntity, id: string): string {
  return `${id}.${FILE_TYPES[entity].extension}`;
}

/** The file must already exist under `getRecordFileName(entity, id)`. */
export async function enqueueUpload(writer: Writer, entity: FileEntity, id: string): Promise<void> {
  await writer.tx.insert(uploads).values({ entity, id }).onConflictDoNothing();
  writer.markChanged('upload');
}

/** Creates the attachment record for a photo in the account's directory, and queues its upload. */
export async function createAttachment(
  writer: Writer,
  id: string,
  fields: Omit<FieldsOf<'attachment'>, 'mime'>,
): Promise<void> {
  await writer.save('attachment', id, { ...fields, mime: FILE_TYPES.attachment.mime });
  await enqueueUpload(writer, 'attachment', id);
}

/** Removes the local files of records that were deleted here or on another phone. */
export async function removeDeletedRecordFiles(db: Database, directory: FileDirectory): Promise<void> {
  const ids = (await directory.listFileNames()).map((fileName) => fileName.replace(/\.\w+$/, ''));
  if (ids.length === 0) return;
  for (const entity of FILE_ENTITIES) {
    for (const id of await listDeletedIds(db, entity, ids)) await directory.removeFile(getRecordFileName(entity, id));
  }
}

/**
 * Removes photos that no attachment or scan draft owns, which a crash between a file operation and its commit
 * leaves behind. Call it only at startup: a photo that is being saved has no owner yet.
 */
export async function removeOrphanPhotos(db: Database, directory: FileDirectory): Promise<void> {
  const fileNames = await directory.listFileNames();
  const owners = await db
    .select({ id: attachments.id })
    .from(attachments)
    .unionAll(db.select({ id: scanDrafts.id }).from(scanDrafts));
  const ownedFileNames = new Set(owners.map(({ id }) => getRecordFileName('attachment', id)));
  for (const fileName of fileNames) {
    const isPhoto = fileName.endsWith(`.${FILE_TYPES.attachment.extension}`);
    if (isPhoto && !ownedFileNames.has(fileName)) await directory.removeFile(fileName);
  }
}

/** Copies a temporary file in as a record's file, then runs `commit`. The copy is removed when either step fails. */
export async function importRecordFile<Result>(
  directory: FileDirectory,
  temporaryUri: string,
  entity: FileEntity,
  id: string,
  commit: () => Promise<Result>,
): Promise<Result> {
  const fileName = getRecordFileName(entity, id);
  try {
    await directory.importFile(temporaryUri, fileName);
    return await commit();
  } catch (error) {
    await directory.removeFile(fileName);
    throw error;
  }
}

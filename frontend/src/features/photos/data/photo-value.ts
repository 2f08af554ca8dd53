import type { Attachment } from '@roadtally/domain/records/attachments';
import { z } from 'zod';

import { createAttachment, importRecordFile } from '@/db/record-files';
import type { Writer } from '@/db/writer';
import type { Account } from '@/session/account';

/** A form's photo. `temporaryUri` is set while the photo is not saved yet. */
export const photoValueSchema = z.object({ attachmentId: z.string(), temporaryUri: z.string().optional() }).nullable();
export type PhotoValue = z.infer<typeof photoValueSchema>;

export function getPhotoValue(attachmentId: string | null | undefined): PhotoValue {
  return attachmentId ? { attachmentId } : null;
}

/** Stores a new photo and runs `work` in the transaction that creates its attachment. */
export async function writeWithPhoto<Result>(
  { store, directory }: Pick<Account, 'store' | 'directory'>,
  photo: PhotoValue,
  kind: Attachment['kind'],
  work: (writer: Writer, attachmentId: string | null) => Promise<Result>,
): Promise<Result> {
  if (photo?.temporaryUri === undefined) return store.write((writer) => work(writer, photo?.attachmentId ?? null));

  return importRecordFile(directory, photo.temporaryUri, 'attachment', photo.attachmentId, () =>
    store.write(async (writer) => {
      await createAttachment(writer, photo.attachmentId, { kind });
      return work(writer, photo.attachmentId);
    }),
  );
}

import { randomUUID } from 'node:crypto';

import { createAttachment, getRecordFileName } from '@/db/record-files';

import { createBlankJpeg } from './photo-images';
import type { TestPhone } from './test-phone';

/** Saves a photo and its attachment record on the phone, and returns the attachment's id. */
export async function queuePhoto({ store, directory }: Pick<TestPhone, 'store' | 'directory'>) {
  const id = randomUUID();
  await directory.writeFile(getRecordFileName('attachment', id), new Uint8Array(await createBlankJpeg()));
  await store.write((writer) => createAttachment(writer, id, { kind: 'receipt' }));
  return id;
}

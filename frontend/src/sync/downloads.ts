import type { FileEntity } from '@roadtally/domain/sync/protocol';

import type { ApiClient } from '@/api/client';
import { downloadFile } from '@/api/media-api';
import { getRecordFileName } from '@/db/record-files';
import type { FileDirectory } from '@/device/files';

/** Returns the local URI of a record's file, downloading it first when another phone created it. */
export async function resolveRecordFile(
  api: ApiClient,
  directory: FileDirectory,
  entity: FileEntity,
  id: string,
): Promise<string> {
  const fileName = getRecordFileName(entity, id);
  const existingUri = await directory.getFileUri(fileName);
  if (existingUri !== null) return existingUri;

  await directory.writeFile(fileName, await downloadFile(api, id));
  const downloadedUri = await directory.getFileUri(fileName);
  if (downloadedUri === null) throw new Error(`File ${fileName} is missing after its download`);
  return downloadedUri;
}

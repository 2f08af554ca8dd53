import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile, Sharing } from './sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mime'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

/**
 * The copy stays until the next share, because the receiving app can read it after the sheet closes.
 * It is inside the directory of `source`, so removing an account's directory removes it too.
 */
async function createNamedCopy(source: File, fileName: string): Promise<File> {
  const directory = new Directory(source.parentDirectory, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, fileName);
  await source.copy(copy);
  return copy;
}

async function openShareSheet({ uri, fileName, mime }: SharedFile): Promise<void> {
  // The share sheet takes the file name from the URI.
  const source = new File(uri);
  const file = source.name === fileName ? source : await createNamedCopy(source, fileName);
  await shareAsync(file.uri, { mimeType: mime, UTI: UNIFORM_TYPE_IDENTIFIERS[mime], dialogTitle: fileName });
}

let activeShare: Promise<void> | null = null;

export const expoSharing: Sharing = {
  // Android throws when a share starts during another, so a repeated tap joins the active one.
  shareFile: (file) => {
    activeShare ??= openShareSheet(file).finally(() => {
      activeShare = null;
    });
    return activeShare;
  },
};

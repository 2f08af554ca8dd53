import { shareAsync } from 'expo-sharing';

import type { SharedFile, Sharing } from './sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mime'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

let activeShare: Promise<void> | null = null;

export const expoSharing: Sharing = {
  // Android throws when a share starts during another, so a repeated tap joins the active one.
  shareFile: ({ uri, fileName, mime }) => {
    activeShare ??= shareAsync(uri, {
      mimeType: mime,
      UTI: UNIFORM_TYPE_IDENTIFIERS[mime],
      dialogTitle: fileName,
    }).finally(() => {
      activeShare = null;
    });
    return activeShare;
  },
};

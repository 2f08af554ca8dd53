import type { Sharing } from '@/device/sharing';

export const browserSharing: Sharing = {
  shareFile: async ({ uri, fileName }) =>
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
};

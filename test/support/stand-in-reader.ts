import type { PhotoReader } from '@roadtally/backend/extraction/photo-reader';

/** For tests of the route around the reader. */
export const standInPhotoReader: PhotoReader = {
  readPhoto: async () => ({ amountMinor: { value: 100, confidence: 1 } }),
  close: async () => undefined,
};

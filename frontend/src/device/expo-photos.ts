import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Files } from './files';
import type { PhotoResult, Photos } from './photos';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/** Re-encoding converts HEIC and drops EXIF data, including GPS tags. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can ignore EXIF rotation, so they are read from the decoded image.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIDE_PX) {
    context.resize(original.width >= original.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return saved.uri;
}

export function createExpoPhotos(files: Files): Photos {
  async function processResult(result: ImagePickerResult): Promise<PhotoResult> {
    const asset = result.assets?.[0];
    if (asset === undefined) return { status: 'canceled' };
    const uri = await compressPhoto(asset.uri).finally(() => files.removeTemporaryFile(asset.uri));
    return { status: 'picked', uri };
  }

  return {
    pickPhoto: async (source) => {
      if (source === 'library') return processResult(await launchImageLibraryAsync({ mediaTypes: 'images' }));
      // On iOS, launchCameraAsync() rejects instead of prompting.
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'permissionDenied' };
      return processResult(await launchCameraAsync({ mediaTypes: 'images' }));
    },
    recoverPendingPhoto: async () => {
      const result = await getPendingResultAsync();
      return result !== null && 'assets' in result ? processResult(result) : { status: 'canceled' };
    },
  };
}

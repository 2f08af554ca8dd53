import { create } from 'zustand';

import { createExpoPhotos } from '@/device/expo-photos';
import type { Photos } from '@/device/photos';

import { browserFiles } from './browser-files';

// Tests store a data URI here, as Android keeps a photo that was taken while the activity was destroyed.
const PENDING_PHOTO_KEY = 'pending-photo';

export const useCameraSwitch = create<{ isDenied: boolean }>(() => ({ isDenied: false }));

const expoPhotos = createExpoPhotos(browserFiles);

/** The real photo adapter, plus the two results that it never gives in a browser. */
export const browserPhotos: Photos = {
  pickPhoto: async (source) => {
    if (source === 'camera' && useCameraSwitch.getState().isDenied) return { status: 'permissionDenied' };
    return expoPhotos.pickPhoto(source);
  },
  recoverPendingPhoto: async () => {
    const uri = localStorage.getItem(PENDING_PHOTO_KEY);
    localStorage.removeItem(PENDING_PHOTO_KEY);
    return uri === null ? { status: 'canceled' } : { status: 'picked', uri };
  },
};

export type PhotoSource = 'camera' | 'library';

/** `uri` is a temporary JPEG of at most 1600 px per side, without metadata. */
export type PhotoResult = { status: 'picked'; uri: string } | { status: 'canceled' } | { status: 'permissionDenied' };

export interface Photos {
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Returns, once, a photo taken while Android had destroyed the activity. */
  recoverPendingPhoto: () => Promise<PhotoResult>;
}

import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export { AttachmentPreview } from './components/AttachmentPreview';
export { PhotoField } from './components/PhotoField';
export { PhotoPreview } from './components/PhotoPreview';
export { PhotoSourceButtons } from './components/PhotoSourceButtons';
export { pendingPhotoKind } from './data/pending-photo-kind';
export { getPhotoValue, type PhotoValue, photoValueSchema, writeWithPhoto } from './data/photo-value';

export const photoScreens = { PhotoViewer: PhotoViewerScreen } satisfies ScreenMap;

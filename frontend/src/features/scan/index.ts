import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { ScanReviewScreen } from './screens/ScanReviewScreen';
import { ScanScreen } from './screens/ScanScreen';

export { ScanQueueRunner } from './components/ScanQueueRunner';
export { ScansToReview } from './components/ScansToReview';

export const scanScreens = { Scan: ScanScreen, ScanReview: ScanReviewScreen } satisfies ScreenMap;

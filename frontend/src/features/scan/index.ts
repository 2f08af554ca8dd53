import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const scanScreens = {} satisfies ScreenMap;

export function ScansToReview(): null {
  return null;
}

export function ScanQueueRunner(): null {
  return null;
}

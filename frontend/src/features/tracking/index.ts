import type { Services } from '@/session/services';

export function TrackingRunner(): null {
  return null;
}

export function registerTrackingTask(_services: Services): null {
  return null;
}

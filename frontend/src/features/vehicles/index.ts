import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const vehicleScreens = {} satisfies ScreenMap;

export function VehiclesScreen(): null {
  return null;
}

import { type ComponentType, createContext, use } from 'react';

import type { DateTimePickerProps } from './date-time-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LocationTracker } from './location';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Printer } from './printer';
import type { QrScannerProps } from './qr-scanner';
import type { RouteMapProps } from './route-map';
import type { SecureStore } from './secure-store';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';

/** The phone capabilities that an entry point hands to the app. */
export interface Device {
  sqlite: Sqlite;
  secureStore: SecureStore;
  network: Network;
  haptics: Haptics;
  files: Files;
  photos: Photos;
  notifications: Notifications;
  location: LocationTracker;
  printer: Printer;
  sharing: Sharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Null when the build has no map key. */
  RouteMap: ComponentType<RouteMapProps> | null;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null) throw new Error('useDevice() requires DeviceContext');
  return device;
}

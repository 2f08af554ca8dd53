import type { Device } from './device';
import { expoFiles } from './expo-files';
import { expoHaptics } from './expo-haptics';
import { expoLocation } from './expo-location';
import { expoNetwork } from './expo-network';
import { expoNotifications } from './expo-notifications';
import { createExpoPhotos } from './expo-photos';
import { expoPrinter } from './expo-printer';
import { expoSecureStore } from './expo-secure-store';
import { expoSharing } from './expo-sharing';
import { expoSqlite } from './expo-sqlite';
import { ExpoDateTimePicker } from './ExpoDateTimePicker';
import { ExpoQrScanner } from './ExpoQrScanner';
import { ExpoRouteMap } from './ExpoRouteMap';

export const expoDevice: Device = {
  sqlite: expoSqlite,
  secureStore: expoSecureStore,
  network: expoNetwork,
  haptics: expoHaptics,
  files: expoFiles,
  photos: createExpoPhotos(expoFiles),
  notifications: expoNotifications,
  location: expoLocation,
  printer: expoPrinter,
  sharing: expoSharing,
  DateTimePicker: ExpoDateTimePicker,
  QrScanner: ExpoQrScanner,
  RouteMap: ExpoRouteMap,
};

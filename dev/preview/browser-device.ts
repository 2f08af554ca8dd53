import type { Device } from '@/device/device';
import { expoHaptics } from '@/device/expo-haptics';
import { expoSqlite } from '@/device/expo-sqlite';

import { browserFiles } from '../stand-ins/browser-files';
import { browserLocation } from '../stand-ins/browser-location';
import { browserNotifications } from '../stand-ins/browser-notifications';
import { browserPhotos } from '../stand-ins/browser-photos';
import { browserPrinter } from '../stand-ins/browser-printer';
import { browserSecureStore } from '../stand-ins/browser-secure-store';
import { browserSharing } from '../stand-ins/browser-sharing';
import { BrowserDateTimePicker } from '../stand-ins/BrowserDateTimePicker';
import { BrowserQrScanner } from '../stand-ins/BrowserQrScanner';
import { BrowserRouteMap } from '../stand-ins/BrowserRouteMap';
import { switchableNetwork } from '../stand-ins/switchable-network';

export const browserDevice: Device = {
  sqlite: expoSqlite,
  haptics: expoHaptics,
  photos: browserPhotos,
  network: switchableNetwork,
  secureStore: browserSecureStore,
  files: browserFiles,
  notifications: browserNotifications,
  location: browserLocation,
  printer: browserPrinter,
  sharing: browserSharing,
  DateTimePicker: BrowserDateTimePicker,
  QrScanner: BrowserQrScanner,
  // The preview draws the outline, like a build without a map key. Tests ask for the list.
  RouteMap: new URLSearchParams(location.search).get('map') === 'list' ? BrowserRouteMap : null,
};

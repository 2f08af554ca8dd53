import type { Device } from '@/device/device';

export const BrowserRouteMap: Device['RouteMap'] = null;

import type { ComponentType } from 'react';

import type { RouteMapProps } from './route-map';

export const ExpoRouteMap: ComponentType<RouteMapProps> | null = null;

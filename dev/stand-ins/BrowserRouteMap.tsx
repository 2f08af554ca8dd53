import { decodePath } from '@roadtally/domain/routes/geometry';
import type { ReactNode } from 'react';

import type { RouteMapProps } from '@/device/route-map';

/** Stands in for the Google map in tests: it lists the points that the map would draw. */
export function BrowserRouteMap({ polyline }: RouteMapProps): ReactNode {
  return (
    <ol data-testid="route-points">
      {decodePath(polyline).map(({ lat, lng }, index) => (
        <li key={index}>{`${lat}, ${lng}`}</li>
      ))}
    </ol>
  );
}

import { getBounds, toRad } from 'geolib';

import type { Coordinate } from './geometry';

// About 300 m, so that a short route is not magnified into noise.
const MIN_SPAN_DEGREES = 0.003;
const MARGIN_FACTOR = 1.25;

export interface Region {
  center: Coordinate;
  latSpan: number;
  lngSpan: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** The area that shows all of a non-empty `path`, with a margin. */
export function getPathRegion(path: Coordinate[]): Region {
  const { minLat, maxLat, minLng, maxLng } = getBounds(path);
  return {
    center: { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 },
    latSpan: Math.max(maxLat - minLat, MIN_SPAN_DEGREES) * MARGIN_FACTOR,
    lngSpan: Math.max(maxLng - minLng, MIN_SPAN_DEGREES) * MARGIN_FACTOR,
  };
}

/** Fits a non-empty `path` into a box, north up and undistorted. Steps shorter than a pixel are merged. */
export function projectPath(path: Coordinate[], width: number, height: number): Pixel[] {
  const { center, latSpan, lngSpan } = getPathRegion(path);
  const lngFactor = Math.cos(toRad(center.lat));
  const pixelsPerDegree = Math.min(width / (lngSpan * lngFactor), height / latSpan);
  const pixels: Pixel[] = [];
  for (const { lat, lng } of path) {
    const x = width / 2 + (lng - center.lng) * lngFactor * pixelsPerDegree;
    const y = height / 2 - (lat - center.lat) * pixelsPerDegree;
    const previous = pixels.at(-1);
    if (previous === undefined || Math.hypot(x - previous.x, y - previous.y) >= 1) pixels.push({ x, y });
  }
  return pixels;
}

import polylineCodec from '@mapbox/polyline';
import { getDistance, getPathLength } from 'geolib';

// geolib rounds to whole meters by default, which is up to 2.5% of one 20 m step.
const DISTANCE_PRECISION_M = 0.01;

export interface Coordinate {
  lat: number;
  lng: number;
}

/** The haversine distance. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return getDistance(from, to, DISTANCE_PRECISION_M);
}

export function measurePathM(path: Coordinate[]): number {
  return getPathLength(path, (from, to) => getDistance(from, to, DISTANCE_PRECISION_M));
}

/** Uses Google's encoded polyline format, which is precise to about one meter. */
export function encodePath(path: readonly Coordinate[]): string {
  return polylineCodec.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePath(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

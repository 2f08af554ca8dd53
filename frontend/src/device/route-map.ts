/** A route map fills its parent and takes no gestures. */
export interface RouteMapProps {
  /** An encoded polyline with at least one point. */
  polyline: string;
}

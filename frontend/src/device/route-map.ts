export interface RouteMapProps {
  polyline: string;
}

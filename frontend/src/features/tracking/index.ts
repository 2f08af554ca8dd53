export { LiveDistance } from './components/LiveDistance';
export { LocationAccessSheet } from './components/LocationAccessSheet';
export { RouteCard } from './components/RouteCard';
export { TrackingBanner } from './components/TrackingBanner';
export { TrackingRunner } from './components/TrackingRunner';
export { registerTrackingTask } from './data/tracking-task';
export { useLiveRoute } from './hooks/use-live-route';

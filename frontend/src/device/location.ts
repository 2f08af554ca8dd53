export interface LocationTracker {
  stopUpdates: () => Promise<void>;
}

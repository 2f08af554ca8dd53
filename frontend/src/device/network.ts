export interface Network {
  /** Calls `listener` when connectivity changes, and returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

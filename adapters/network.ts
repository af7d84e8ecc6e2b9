export interface NetworkAdapter {
  /** Calls `listener` with the current connectivity and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` on each change of connectivity. Returns a function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

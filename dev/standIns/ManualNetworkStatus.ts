import type { NetworkStatus } from '@label-designer/app/src/services/NetworkStatus';

/** A `NetworkStatus` that starts online and changes only through `setOnline`. */
export class ManualNetworkStatus implements NetworkStatus {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isConnected = true;

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkStatus } from '../services/NetworkStatus';

/** The connectivity of a phone or a browser. It counts as online until the system reports otherwise. */
export function createNetworkStatus(): NetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function applyState({ isConnected = true }: NetworkState) {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener(isOnline);
  }

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(applyState, (error) => console.warn('getNetworkStateAsync failed', error));

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

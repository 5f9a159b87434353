import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../services/NetworkStatus';

/** The connectivity of a phone or a browser. It counts as online until the system reports otherwise. */
export function createNetworkStatus(): NetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let eventCount = 0;

  function applyState({ isConnected = true }: NetworkState) {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener(isOnline);
  }

  /** An event that arrives during the query is newer than the query's result. */
  async function queryState() {
    const initialEventCount = eventCount;
    try {
      const state = await getNetworkStateAsync();
      if (eventCount === initialEventCount) applyState(state);
    } catch (error) {
      console.warn('getNetworkStateAsync failed', error);
    }
  }

  addNetworkStateListener((state) => {
    eventCount++;
    applyState(state);
  });
  // Android reports no network to a background app whose traffic it blocks, and expo-network sends
  // no event when the block ends.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void queryState();
  });
  void queryState();

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../../AppContext';

/** Syncs once the first screen has rendered, and on each return to the foreground, as the stored user. */
export function useForegroundSync(): void {
  const { designs, session } = useStores();
  useEffect(() => {
    designs.requestSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      session.loadStoredUser();
      designs.requestSync();
    });
    return () => subscription.remove();
  }, [designs, session]);
}

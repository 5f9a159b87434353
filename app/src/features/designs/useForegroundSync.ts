import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../../AppContext';

/** Syncs once the first screen has rendered, and on each return to the foreground. */
export function useForegroundSync(): void {
  const { designs } = useStores();
  useEffect(() => {
    designs.requestSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') designs.requestSync();
    });
    return () => subscription.remove();
  }, [designs]);
}

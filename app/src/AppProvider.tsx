import { useMemo, type ReactNode } from 'react';
import { AppContext } from './AppContext';
import type { Services } from './services/Services';
import { createStores, type Stores } from './stores';

/**
 * Android keeps the JavaScript runtime but mounts the app again when it recreates the activity, as after a
 * change of text size. A second set of stores would write to the same storage as the first, which still syncs.
 */
const storesByServices = new WeakMap<Services, Stores>();

function getStores(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const context = useMemo(() => ({ services, stores: getStores(services) }), [services]);
  return <AppContext value={context}>{children}</AppContext>;
}

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { AppContext } from './AppContext';
import type { Services } from './services/Services';
import { createStores } from './stores';

// The root layout hides the splash screen once its fonts have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <AppContext value={context}>
      <ExpoRoot context={require.context('./routes')} />
    </AppContext>
  );
}

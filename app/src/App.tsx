import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProvider } from './AppProvider';
import type { Services } from './services/Services';

// The root layout hides the splash screen once its fonts have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={require.context('./routes')} />
    </AppProvider>
  );
}

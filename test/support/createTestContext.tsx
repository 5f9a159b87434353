import { AppContext } from '../../app/src/AppContext';
import { createStores } from '../../app/src/stores';
import { createTestServices, type TestServices } from './createTestServices';

const createdStores = [];

afterEach(() => {
  for (const store of createdStores.splice(0)) store.dispose?.();
});

/** Creates the app's stores on stand-ins, with a wrapper that provides both. */
export function createTestContext(serviceOverrides: Partial<TestServices> = {}) {
  const services = { ...createTestServices(), ...serviceOverrides };
  const stores = createStores(services);
  createdStores.push(...Object.values(stores));
  const value = { services, stores };
  return {
    services,
    stores,
    surface: services.RenderSurface.recording,
    Wrapper: ({ children }) => <AppContext value={value}>{children}</AppContext>,
  };
}

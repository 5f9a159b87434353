import { renderHook } from '@testing-library/react-native';
import { createTestServices } from '../../test/support/createTestServices';
import { useStores } from './AppContext';
import { AppProvider } from './AppProvider';

function mountAndUnmount(services) {
  const wrapper = ({ children }) => <AppProvider services={services}>{children}</AppProvider>;
  const { result, unmount } = renderHook(useStores, { wrapper });
  unmount();
  return result.current;
}

test('an app that is mounted again keeps its stores', () => {
  const services = createTestServices();
  const firstStores = mountAndUnmount(services);
  expect(mountAndUnmount(services)).toBe(firstStores);
});

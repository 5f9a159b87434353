import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createTestContext } from './createTestContext';
import type { TestServices } from './createTestServices';

interface RenderAppOptions {
  initialUrl?: string;
  /** Pass the services of an earlier `renderApp` to simulate a restart. */
  services?: Partial<TestServices>;
}

/** Renders the app's real routes on stand-ins, under fake timers. */
export async function renderApp({ initialUrl = '/', services }: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const { Wrapper, ...context } = createTestContext(services);
  renderRouter('./app/src/routes', { initialUrl, wrapper: Wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}

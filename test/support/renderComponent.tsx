import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiProvider } from '../../app/src/ui/UiProvider';
import { createTestContext } from './createTestContext';
import type { TestServices } from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the app's providers, without a router, under fake timers. */
export function renderComponent(element: ReactElement, services?: Partial<TestServices>) {
  jest.useFakeTimers();
  const { Wrapper, ...context } = createTestContext(services);
  render(element, {
    wrapper: ({ children }) => (
      <Wrapper>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <UiProvider>{children}</UiProvider>
        </SafeAreaProvider>
      </Wrapper>
    ),
  });
  return context;
}

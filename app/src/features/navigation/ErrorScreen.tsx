import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { UiProvider } from '../../ui/UiProvider';

/** Replaces the root layout after a rendering error. The stores live above it, so no draft is lost. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <UiProvider>
      <Screen>
        <EmptyState
          icon={Wrench}
          title="Something went wrong"
          message="Your drafts and saved designs are safe on this device."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </UiProvider>
  );
}

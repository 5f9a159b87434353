import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../ui/theme';
import { UiProvider } from '../../ui/UiProvider';
import { useUiFonts } from '../../ui/useUiFonts';
import { useSessionExpiryRedirect } from '../auth/useSessionExpiryRedirect';
import { useForegroundSync } from '../designs/useForegroundSync';

export function RootLayout() {
  const areFontsReady = useUiFonts();
  const { colors } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!areFontsReady) return null;
  return (
    <UiProvider>
      <StatusBar style="auto" />
      <RootStack />
    </UiProvider>
  );
}

function RootStack() {
  const { colors } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  useSessionExpiryRedirect();
  useForegroundSync();

  // No screen is a native modal, which on iOS would cover sheets and toasts.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would compete with the viewport and the sliders.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

import { router, Stack, useNavigation } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices, useStores } from '../../AppContext';
import { playHaptic } from '../../ui/haptics';
import { useTheme } from '../../ui/theme';
import { SignInFlow } from './SignInFlow';
import { SignInFlowContext } from './SignInFlowContext';

/** The stack of Sign-in screens. It closes as a whole once a user is signed in. */
export const SignInLayout = observer(function SignInLayout() {
  const { authClient } = useServices();
  const { session } = useStores();
  const { colors } = useTheme();
  const rootNavigation = useNavigation();
  const [flow] = useState(() => new SignInFlow(authClient, session));
  const isSignedIn = session.user !== null;

  useEffect(() => () => session.dismissExpiry(), [session]);

  useEffect(() => {
    if (!isSignedIn) return;
    Keyboard.dismiss();
    playHaptic('success');
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace('/');
  }, [isSignedIn, rootNavigation]);

  return (
    <SignInFlowContext value={flow}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
    </SignInFlowContext>
  );
});

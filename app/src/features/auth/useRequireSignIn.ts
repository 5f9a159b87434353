import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useStores } from '../../AppContext';

export type SignInPurpose = 'save' | 'export';

/**
 * Returns a function that runs `action` for a signed-in user. A guest goes to Sign-in first, and `action`
 * runs when the calling screen regains focus, unless the guest closed Sign-in.
 */
export function useRequireSignIn(): (purpose: SignInPurpose, action: () => void) => void {
  const { session } = useStores();
  const router = useRouter();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (session.user) action?.();
    }, [session]),
  );

  return useCallback(
    (purpose, action) => {
      if (session.user) {
        action();
        return;
      }
      pendingAction.current = action;
      router.navigate({ pathname: '/sign-in', params: { purpose } });
    },
    [router, session],
  );
}

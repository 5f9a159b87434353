import { router } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect } from 'react';

import { useStores } from '../../AppContext';

/** Opens Sign-in above the current screen when the server ends the session. */
export function useSessionExpiryRedirect(): void {
  const { session } = useStores();
  useEffect(
    () =>
      reaction(
        () => session.expiry,
        (expiry) => {
          if (expiry) router.navigate('/sign-in');
        },
        { fireImmediately: true },
      ),
    [session],
  );
}

import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services/TokenStore';

const KEY = 'refreshToken.v1';

// A sync that is running when the screen locks must still be able to store the rotated token, and a
// backup restored to a second phone must not share this phone's session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getRefreshToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  setRefreshToken: (refreshToken) => SecureStore.setItemAsync(KEY, refreshToken, OPTIONS),
  removeRefreshToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

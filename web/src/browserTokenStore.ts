import type { TokenStore } from '@label-designer/app/src/services/TokenStore';

const KEY = 'refreshToken.v1';

export const browserTokenStore: TokenStore = {
  getRefreshToken: () => Promise.resolve().then(() => localStorage.getItem(KEY)),
  setRefreshToken: (refreshToken) => Promise.resolve().then(() => localStorage.setItem(KEY, refreshToken)),
  removeRefreshToken: () => Promise.resolve().then(() => localStorage.removeItem(KEY)),
};

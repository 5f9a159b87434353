import type { KeyValueStore } from '@label-designer/app/src/services/KeyValueStore';

export const localStorageStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

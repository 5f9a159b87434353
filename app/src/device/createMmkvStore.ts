import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/KeyValueStore';

export function createMmkvStore(): KeyValueStore {
  const mmkv = createMMKV();
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}

import { getDefaultConfig } from 'expo/metro-config.js';

export default {
  ...getDefaultConfig(import.meta.dirname),
  // Metro inlines this setting but does not key its cache on it, so an export would keep an earlier export's server.
  cacheVersion: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
};

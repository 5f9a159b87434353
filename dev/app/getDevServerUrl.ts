import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_DEV_SERVER_PORT } from '../devServerPort';

/** The API runs on the computer that served the bundle, so a phone on the same network needs no setting. */
export function getDevServerUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  if (!bundlerHost) throw new Error('expoConfig.hostUri is missing: start the app with `npm run dev`');
  const port = Number(process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_DEV_SERVER_PORT);
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${port}`;
}

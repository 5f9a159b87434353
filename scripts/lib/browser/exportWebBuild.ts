import { runExpo } from '../runExpo';
import { API_PATH } from './serveWebBuild';

const WEB_BUILDS = {
  standIns: { projectDirectory: 'dev', settings: { EXPO_PUBLIC_DEV_SERVICES: 'stand-ins' } },
  production: { projectDirectory: 'web', settings: { EXPO_PUBLIC_SERVER_URL: API_PATH } },
} as const;

export function exportWebBuild(name: keyof typeof WEB_BUILDS, outputDirectory: string): Promise<void> {
  const { projectDirectory, settings } = WEB_BUILDS[name];
  return runExpo(
    projectDirectory,
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    settings,
  );
}

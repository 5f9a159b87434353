import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { API_PATH } from './serveWebBuild';

const REPOSITORY_URL = new URL('../../../', import.meta.url);

const WEB_BUILDS = {
  standIns: { projectDirectory: 'dev', settings: { EXPO_PUBLIC_DEV_SERVICES: 'stand-ins' } },
  production: { projectDirectory: 'web', settings: { EXPO_PUBLIC_SERVER_URL: API_PATH } },
};

export type WebBuildName = keyof typeof WEB_BUILDS;

export async function exportWebBuild(name: WebBuildName, outputDirectory: string): Promise<void> {
  const { projectDirectory, settings } = WEB_BUILDS[name];
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: new URL(projectDirectory, REPOSITORY_URL),
      env: { ...process.env, ...settings, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const REPOSITORY_URL = new URL('../../', import.meta.url);

/** Runs Expo's command line for a production bundle of a workspace, with `settings` in its environment. */
export async function runExpo(
  projectDirectory: 'app' | 'web' | 'dev',
  commandArguments: string[],
  settings: Record<string, string> = {},
): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCliPath, ...commandArguments], {
    cwd: new URL(projectDirectory, REPOSITORY_URL),
    env: { ...process.env, ...settings, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

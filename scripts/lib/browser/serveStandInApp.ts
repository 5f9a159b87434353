import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportWebBuild } from './exportWebBuild';
import { serveWebBuild, type WebServer } from './serveWebBuild';

/** Exports and serves the app on its stand-ins, unless `APP_URL` names a running `npm run dev:stand-ins`. */
export async function serveStandInApp(): Promise<WebServer> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, close() {} };

  const buildDirectory = await mkdtemp(join(tmpdir(), 'label-designer-stand-ins-'));
  await exportWebBuild('standIns', buildDirectory);
  const server = await serveWebBuild(buildDirectory);
  return {
    url: server.url,
    close() {
      server.close();
      rmSync(buildDirectory, { recursive: true });
    },
  };
}

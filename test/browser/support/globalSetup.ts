import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportWebBuild } from '../../../scripts/lib/browser/exportWebBuild';
import { findChromium } from '../../../scripts/lib/browser/launchChromium';
import { serveStandInApp } from '../../../scripts/lib/browser/serveStandInApp';

/**
 * Builds the app once for all browser tests. With `APP_URL` set, nothing is built: the tests use
 * that development server, and the production build in `WEB_BUILD_DIRECTORY`.
 */
export default async function setUpWebBuilds(project) {
  findChromium();
  const standInApp = await serveStandInApp();
  project.provide('standInAppUrl', standInApp.url);

  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'label-designer-web-'));
  if (process.env.APP_URL) {
    project.provide('productionBuildDirectory', process.env.WEB_BUILD_DIRECTORY);
  } else {
    await exportWebBuild('production', temporaryDirectory);
    project.provide('productionBuildDirectory', temporaryDirectory);
  }

  return async () => {
    standInApp.close();
    await rm(temporaryDirectory, { recursive: true });
  };
}

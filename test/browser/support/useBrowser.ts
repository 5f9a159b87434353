import type { BrowserContextOptions } from 'playwright-core';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../../scripts/lib/browser/launchChromium';
import { openPage } from '../../../scripts/lib/browser/openPage';
import { serveWebBuild } from '../../../scripts/lib/browser/serveWebBuild';

interface OpenAppOptions extends BrowserContextOptions {
  path?: string;
  /** Opens the production web build against this API, instead of the app on its stand-ins. */
  serverUrl?: string;
}

async function serveProductionApp(serverUrl: string) {
  const buildDirectory = inject('productionBuildDirectory');
  if (!buildDirectory) throw new Error('With APP_URL set, this test also needs WEB_BUILD_DIRECTORY');
  const server = await serveWebBuild(buildDirectory, serverUrl);
  onTestFinished(() => server.close());
  return server.url;
}

/** Runs Chromium for the calling test file. Returns `openApp`, whose page closes when its test ends. */
export function useBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser?.close());

  return async function openApp({ path = '/', serverUrl, ...contextOptions }: OpenAppOptions = {}) {
    const appUrl = serverUrl ? await serveProductionApp(serverUrl) : inject('standInAppUrl');
    const page = await openPage(browser, appUrl + path, contextOptions);
    onTestFinished(() => page.context().close());
    return page;
  };
}

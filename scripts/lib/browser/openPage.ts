import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

export const PHONE_SIZE = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
/** A development server bundles the app during the first request. */
const NAVIGATION_TIMEOUT_MS = 180_000;

/** Opens `url` with empty storage, by default on a phone-sized touch screen. */
export async function openPage(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_SIZE,
    hasTouch: true,
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // A development server would reload the page whenever a source file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Uncaught error at ${page.url()}:`, error));
  await page.goto(url);
  return page;
}

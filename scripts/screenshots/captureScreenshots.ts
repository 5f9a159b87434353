import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../lib/browser/launchChromium';
import { openPage } from '../lib/browser/openPage';
import { serveStandInApp } from '../lib/browser/serveStandInApp';
import { overrideFontScale, scaleText } from './largeText';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { VARIANTS, type Variant } from './variants';

const USAGE = 'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--filter NAME_PATTERN] [--variant NAME]...';
/** Longer than the transitions of screens, sheets and the camera. */
const SETTLE_DURATION_MS = 900;

/** Writes the picture even if the scenario fails, since it shows where the scenario stopped. */
async function captureScenario(
  browser: Browser,
  appUrl: string,
  scenario: Scenario,
  variant: Variant,
  outputPath: string,
): Promise<void> {
  const page = await openPage(browser, appUrl + (scenario.path ?? '/'), {
    deviceScaleFactor: 2,
    ...variant.options,
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.safeAreaInsets ?? {} });
    if (variant.fontScale) {
      await overrideFontScale(page.context(), variant.fontScale);
      await page.reload();
    }
    await page.getByRole('button').first().waitFor();
    await scenario.run?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (variant.fontScale) {
      await scaleText(page, variant.fontScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
  } finally {
    await page.screenshot({ path: outputPath });
    await page.context().close();
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { filter: { type: 'string', default: '' }, variant: { type: 'string', multiple: true } },
});
const scenarios = SCENARIOS.filter(({ name }) => new RegExp(values.filter).test(name));
const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
if (positionals.length !== 1 || scenarios.length === 0 || variants.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

const outputDirectory = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const browser = await launchChromium();
const app = await serveStandInApp();
for (const scenario of scenarios) {
  for (const variant of variants) {
    if (variant.isForMainScreensOnly && !scenario.isMainScreen) continue;
    const outputPath = join(outputDirectory, `${scenario.name}-${variant.name}.png`);
    try {
      await captureScenario(browser, app.url, scenario, variant, outputPath);
      console.log(outputPath);
    } catch (error) {
      console.error(`Scenario ${scenario.name} failed in variant ${variant.name}:`, error);
      process.exitCode = 1;
    }
  }
}
await browser.close();
app.close();

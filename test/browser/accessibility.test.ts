import axe from 'axe-core';
import { expect, test } from 'vitest';
import { SCENARIOS } from '../../scripts/screenshots/scenarios';
import { useBrowser } from './support/useBrowser';

const openApp = useBrowser();
/** Longer than any transition: axe would measure the contrast of text that is still fading in. */
const SETTLE_DURATION_MS = 500;

async function listSeriousViolations(page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.each(SCENARIOS.filter(({ isMainScreen }) => isMainScreen))(
  'axe finds no serious violation on $name, in either theme',
  async ({ path, run }) => {
    const page = await openApp({ path });
    await page.getByRole('button').first().waitFor();
    await run?.(page);
    expect(await listSeriousViolations(page)).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listSeriousViolations(page)).toEqual([]);
  },
);

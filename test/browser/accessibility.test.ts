import axe from 'axe-core';
import { expect, test } from 'vitest';
import { SCENARIOS } from '../../scripts/screenshots/scenarios';
import { useBrowser } from './support/useBrowser';

const openApp = useBrowser();
/** Longer than any transition: axe would measure the contrast of text that is still fading in. */
const SETTLE_DURATION_MS = 500;

/** One scenario for each screen, sheet and kind of control, in the state that shows the most of it. */
const SCENARIO_NAMES = [
  'app-unknown-link',
  'app-unexpected-error',
  'gallery-drafts',
  'editor-dimensions',
  'editor-error-in-closed-section',
  'editor-mounting',
  'editor-colors-custom',
  'editor-fonts',
  'editor-icons',
  'editor-braille',
  'editor-qr-wifi',
  'editor-warning-list',
  'export-3mf',
  'sign-in',
  'sign-in-code',
  'sign-in-create-account',
  'sign-in-forgot-password',
  'sign-in-new-password',
  'designs-failed',
  'designs-menu',
  'account-signed-in',
  'account-confirm-deletion',
  'printer',
  'printer-presets',
  'licences',
  'licences-text',
  'batch-empty',
  'batch-errors',
  'batch-columns',
  'batch-bed',
];

function getScenario(name: string) {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`There is no scenario named "${name}"`);
  return scenario;
}

async function listSeriousViolations(page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.each(SCENARIO_NAMES.map(getScenario))(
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

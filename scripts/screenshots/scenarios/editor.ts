import type { Page } from 'playwright-core';
import { TWO_DEVICES_EMAIL } from '../../../dev/standIns/FaultInjectingFileStore';
import { TEST_EMAILS } from '../../../test/standIns/StubAuthClient';
import { fillField, pressButton, selectTab, signIn } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

const FONT_FILES = /\.(otf|ttf)\b/;
/** What a phone's keyboard leaves of the window. A browser on a desktop shows no keyboard. */
const WINDOW_ABOVE_KEYBOARD = { width: 390, height: 508 };

const selectOption = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const typeText = (page: Page, text: string) => page.getByLabel('Label text').fill(text);
const waitUntilReady = (page: Page) => page.getByRole('button', { name: 'Ready to print' }).waitFor();

async function openTemplate(page: Page, templateName: string): Promise<void> {
  await pressButton(page, templateName);
  await waitUntilReady(page);
}

/** Leaves every further request for a font unanswered. */
async function stallFonts(page: Page): Promise<void> {
  await page.route(FONT_FILES, () => undefined);
}

async function openNameSheet(page: Page, email = TEST_EMAILS.maker): Promise<void> {
  await openTemplate(page, 'Name plate');
  await pressButton(page, 'Save');
  await signIn(page, email);
  await fillField(page, 'Name', 'Desk sign');
}

async function saveDesign(page: Page, email?: string): Promise<void> {
  await openNameSheet(page, email);
  await pressButton(page, 'Save design');
  await page.getByText('Saved', { exact: true }).waitFor();
}

async function thinLetters(page: Page): Promise<void> {
  await typeText(page, 'Wilhelmina');
  await page.getByLabel('Font size in mm').fill('4');
  await page.getByRole('button', { name: /to check$/ }).waitFor();
}

function defineScenario(
  name: string,
  templateName: string,
  run?: Scenario['run'],
  isMainScreen = false,
): Scenario {
  return {
    name: `editor-${name}`,
    isMainScreen,
    async run(page) {
      await openTemplate(page, templateName);
      await run?.(page);
    },
  };
}

export const editorScenarios: Scenario[] = [
  {
    name: 'editor-first-load',
    async run(page) {
      await stallFonts(page);
      await pressButton(page, 'Keychain');
    },
  },
  defineScenario('text', 'Keychain', undefined, true),
  defineScenario('text-options', 'Pet tag', async (page) => {
    await pressButton(page, 'More room for settings');
    await pressButton(page, 'Spacing, depth and position');
    await page.getByRole('slider', { name: 'Move up' }).scrollIntoViewIfNeeded();
  }),
  defineScenario('fonts', 'Keychain', async (page) => {
    await pressButton(page, 'All fonts');
    await page.getByRole('dialog').getByRole('radio').last().getByTestId('text-sample').waitFor();
  }),
  defineScenario('icons', 'Keychain', (page) => pressButton(page, 'Add an icon')),
  defineScenario('sections-closed', 'Keychain', (page) => pressButton(page, 'Text'), true),
  defineScenario('shape', 'Pet tag', (page) => pressButton(page, /^Shape/), true),
  defineScenario('shape-brick', 'Brick label', (page) => pressButton(page, /^Shape/)),
  defineScenario('mounting', 'Name plate', (page) => pressButton(page, /^Mounting/)),
  defineScenario('structure', 'Plant label', (page) => pressButton(page, /^Support/)),
  defineScenario('colors', 'Keychain', (page) => pressButton(page, /^Colours/), true),
  defineScenario('colors-custom', 'Keychain', async (page) => {
    await pressButton(page, /^Colours/);
    await pressButton(page, 'Custom colour');
    await page.getByLabel('Hex code').fill('#0F766E');
  }),
  defineScenario('one-nozzle', 'Keychain', async (page) => {
    await pressButton(page, /^Colours/);
    await page.getByRole('switch', { name: 'Preview with one nozzle' }).click();
    await page.getByRole('button', { name: /^Make many/ }).scrollIntoViewIfNeeded();
  }),
  defineScenario('engraved', 'Name plate', (page) => selectOption(page, 'Engraved')),
  defineScenario('braille', 'Braille tag'),
  defineScenario('qr-link', 'QR code stand'),
  defineScenario('qr-wifi', 'Wi-Fi stand', (page) => pressButton(page, 'More room for settings')),
  defineScenario('qr-required', 'QR code stand', async (page) => {
    await page.getByLabel('Web address').fill('');
    await page.getByText('Payload required').scrollIntoViewIfNeeded();
  }),
  defineScenario('keyboard', 'Keychain', async (page) => {
    await page.setViewportSize(WINDOW_ABOVE_KEYBOARD);
    await typeText(page, 'Annabel');
  }),
  defineScenario('rebuilding', 'Keychain', async (page) => {
    await stallFonts(page);
    await typeText(page, 'Anna 安娜');
    await page.getByLabel('Updating the model').waitFor();
  }),
  defineScenario(
    'error',
    'Plant label',
    (page) => typeText(page, 'Basil, sown on the third of April, water every second morning'),
    true,
  ),
  defineScenario(
    'error-in-closed-section',
    'Name plate',
    async (page) => {
      await pressButton(page, /^Shape/);
      await page.getByLabel('Width in mm').fill('30');
      await page.getByRole('alert').waitFor();
    },
    true,
  ),
  defineScenario('warning', 'Keychain', thinLetters),
  defineScenario('warning-list', 'Keychain', async (page) => {
    await thinLetters(page);
    await pressButton(page, /to check$/);
  }),
  defineScenario('ready-list', 'Keychain', (page) => pressButton(page, 'Ready to print')),
  defineScenario(
    'dimensions',
    'Name plate',
    (page) => page.getByRole('switch', { name: 'Dimensions' }).click(),
    true,
  ),
  { name: 'editor-naming', run: openNameSheet },
  { name: 'editor-saved', run: saveDesign },
  {
    name: 'editor-remote-update',
    async run(page) {
      await saveDesign(page, TWO_DEVICES_EMAIL);
      await page.getByText('Updated from another device').waitFor();
    },
  },
  {
    name: 'editor-remote-conflict',
    async run(page) {
      await openNameSheet(page, TWO_DEVICES_EMAIL);
      await page.context().setOffline(true);
      await pressButton(page, 'Save design');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await typeText(page, 'Desk 5');
      await page.context().setOffline(false);
      await page.getByText('Also changed on another device').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-design-deleted',
    async run(page) {
      await saveDesign(page);
      await pressButton(page, 'Back');
      await selectTab(page, 'My Designs');
      await pressButton(page, /^Desk sign,/);
      await page.goBack();
      await pressButton(page, 'More actions for Desk sign');
      await pressButton(page, 'Delete');
      await pressButton(page, 'Delete design');
      await page.goForward();
      await page.getByText('Deleted from My Designs').waitFor();
    },
  },
  defineScenario('draft-failed', 'Keychain', async (page) => {
    await page.evaluate(
      'Storage.prototype.setItem = () => { throw new Error("The disk is full"); }; undefined',
    );
    await typeText(page, 'Annabel');
    await page.getByText('Your draft can’t be kept').scrollIntoViewIfNeeded();
  }),
  defineScenario('build-failed', 'Keychain', async (page) => {
    await page.route(FONT_FILES, (route) => route.abort());
    await typeText(page, 'Anna 安娜');
    await page.getByText('The model couldn’t be built').waitFor();
  }),
  defineScenario('offline', 'Keychain', async (page) => {
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
  }),
  {
    name: 'editor-3d-unavailable',
    async run(page) {
      await page.evaluate('HTMLCanvasElement.prototype.getContext = () => null; undefined');
      await openTemplate(page, 'Keychain');
    },
  },
  {
    name: 'gallery-drafts',
    async run(page) {
      for (const [templateName, text] of [
        ['Plant label', 'Thyme'],
        ['Keychain', 'Grandad'],
      ]) {
        await openTemplate(page, templateName);
        await typeText(page, text);
        await pressButton(page, 'Back');
      }
      await page
        .getByRole('button', { name: /^Continue your draft: Grandad,/ })
        .locator('img')
        .first()
        .waitFor({ state: 'attached' });
    },
  },
];

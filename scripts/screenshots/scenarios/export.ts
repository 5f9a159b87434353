import type { Page } from 'playwright-core';
import { FILE_FAULT_EMAILS } from '../../../dev/standIns/FaultInjectingFileStore';
import { TEST_EMAILS } from '../../../test/standIns/StubAuthClient';
import { pressButton, signIn } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

const selectOption = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('radio', { name }).click();

async function waitUntilReady(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save to device' }).waitFor();
}

async function openSheet(page: Page, templateName = 'Keychain', email = TEST_EMAILS.maker): Promise<void> {
  await pressButton(page, templateName);
  await pressButton(page, 'Export');
  await signIn(page, email);
  await waitUntilReady(page);
}

async function openSheetOfSavedDesign(page: Page, email = TEST_EMAILS.maker): Promise<void> {
  await openSheet(page, 'Keychain', email);
  await pressButton(page, 'Close');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save design');
  await page.getByText('Saved to My Designs').waitFor();
  await page.getByText('Saved to My Designs').waitFor({ state: 'hidden' });
  await pressButton(page, 'Export');
  await waitUntilReady(page);
}

async function exportFile(page: Page): Promise<void> {
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);
}

/** Presses Export before the debounced build of `text` can disable the button. */
async function exportWhileTyping(page: Page, text: string): Promise<void> {
  const exportButton = await page.getByRole('button', { name: 'Export', exact: true }).elementHandle();
  await page.getByLabel('Label text').evaluate((field, button) => {
    field.addEventListener('input', () => queueMicrotask(() => (button as HTMLElement).click()));
  }, exportButton);
  await page.getByLabel('Label text').fill(text);
}

/** Writes on a slowed CPU, so that it takes many slices, and drops the timer of the next one at 25%. */
async function startWritingAndPause(page: Page): Promise<void> {
  const isPastThreshold = `document.querySelector('[aria-label="Writing the file"]')?.ariaValueNow > 25`;
  await page.evaluate(`{
    const startTimer = setTimeout;
    setTimeout = (callback, delayMs) => (delayMs === 0 && ${isPastThreshold} ? 0 : startTimer(callback, delayMs));
  }`);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await pressButton(page, 'Save to device');
  await page.waitForFunction(isPastThreshold);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

export const exportScenarios: Scenario[] = [
  { name: 'export-3mf', isMainScreen: true, run: (page) => openSheet(page) },
  {
    name: 'export-stl',
    async run(page) {
      await openSheet(page);
      await selectOption(page, /^STL/);
    },
  },
  {
    name: 'export-obj-inch',
    async run(page) {
      await openSheet(page);
      await selectOption(page, /^OBJ/);
      await selectOption(page, 'inch');
    },
  },
  {
    name: 'export-inlay-stl',
    async run(page) {
      await openSheet(page, 'Brick label');
      await selectOption(page, /^STL/);
    },
  },
  {
    name: 'export-one-nozzle',
    async run(page) {
      await openSheet(page);
      await pressButton(page, 'One-nozzle preview');
    },
  },
  {
    name: 'export-blocked',
    async run(page) {
      await openSheet(page);
      await pressButton(page, 'Close');
      await exportWhileTyping(page, 'W'.repeat(120));
      await page.getByText('This can’t be exported yet').waitFor();
    },
  },
  {
    name: 'export-building',
    async run(page) {
      await openSheet(page);
      await pressButton(page, 'Close');
      // The build waits for the Hebrew font, whose request is never answered.
      await page.route(/Hebrew/, () => undefined);
      await exportWhileTyping(page, 'שלום');
      await page.getByText('Checking the model…').waitFor();
    },
  },
  {
    name: 'export-writing',
    async run(page) {
      await openSheet(page, 'QR code stand');
      await startWritingAndPause(page);
    },
  },
  {
    name: 'export-done',
    async run(page) {
      await openSheet(page);
      await exportFile(page);
    },
  },
  {
    name: 'export-failed',
    async run(page) {
      await openSheet(page);
      await page.evaluate('URL.createObjectURL = () => { throw new Error("The disk is full"); }; undefined');
      await pressButton(page, 'Save to device');
      await page.getByText('Export failed').waitFor();
    },
  },
  {
    name: 'export-uploading',
    async run(page) {
      await openSheetOfSavedDesign(page, FILE_FAULT_EMAILS.stalled);
      await exportFile(page);
      await page.getByText('Uploading a copy').waitFor();
    },
  },
  {
    name: 'export-upload-failed',
    async run(page) {
      await openSheetOfSavedDesign(page, FILE_FAULT_EMAILS.failing);
      await exportFile(page);
      await page.getByRole('button', { name: 'Retry upload', exact: true }).waitFor();
    },
  },
  {
    name: 'export-waiting-for-network',
    async run(page) {
      await openSheetOfSavedDesign(page);
      await page.context().setOffline(true);
      await exportFile(page);
      await page.getByText('when you’re back online').waitFor();
    },
  },
  {
    name: 'export-earlier-exports',
    async run(page) {
      await openSheetOfSavedDesign(page);
      await exportFile(page);
      await selectOption(page, /^STL/);
      await exportFile(page);
      await page.getByText('A copy is stored with this design.').waitFor();
      await page.getByRole('button', { name: 'Save Anna.3mf again' }).scrollIntoViewIfNeeded();
    },
  },
];

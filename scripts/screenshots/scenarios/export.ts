import type { Page } from 'playwright-core';
import { TEST_EMAILS, TEST_PASSWORD } from '../../../test/standIns/StubAuthClient';
import type { Scenario } from '../scenario';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const selectOption = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('radio', { name }).click();

async function signIn(page: Page): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(TEST_EMAILS.maker);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
}

async function waitUntilReady(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save to device' }).waitFor();
}

async function openSheet(page: Page, templateName = 'Keychain'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${templateName}`) }).click();
  await pressButton(page, 'Export');
  await signIn(page);
  await waitUntilReady(page);
}

async function openSheetOfSavedDesign(page: Page): Promise<void> {
  await openSheet(page);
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

/** Stops every task at the end of its current slice, by dropping the timer that would resume it. */
async function pauseTasks(page: Page): Promise<void> {
  await page.evaluate(`{
    const startTimer = setTimeout;
    setTimeout = (callback, delayMs) => (delayMs === 0 && callback.name === '' ? 0 : startTimer(callback, delayMs));
  }`);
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
      await page.getByLabel('The model in the colours that one nozzle prints').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'export-blocked',
    async run(page) {
      await openSheet(page);
      await pressButton(page, 'Close');
      const exportButton = await page.getByRole('button', { name: 'Export', exact: true }).elementHandle();
      // Export stays enabled until the debounced build reports the error.
      await page.getByLabel('Label text').fill('W'.repeat(120));
      await exportButton?.dispatchEvent('click');
      await page.getByText('This can’t be exported yet').waitFor();
    },
  },
  {
    name: 'export-building',
    async run(page) {
      await openSheet(page, 'QR code stand');
      await pressButton(page, 'Close');
      await pauseTasks(page);
      await pressButton(page, 'Export');
      await page.getByText('Checking the model…').waitFor();
    },
  },
  {
    name: 'export-writing',
    async run(page) {
      await openSheet(page, 'QR code stand');
      await pauseTasks(page);
      await pressButton(page, 'Save to device');
      await page.getByText('Writing the file…').waitFor();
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
      await openSheetOfSavedDesign(page);
      // The upload starts by reading the queued file, and this read never completes.
      await page.evaluate('IDBObjectStore.prototype.get = () => new EventTarget(); undefined');
      await exportFile(page);
      await page.getByText('Uploading a copy').waitFor();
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

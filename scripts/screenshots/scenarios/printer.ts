import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';

async function openPresets(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Choose your printer' }).click();
  await page.getByRole('radio', { name: /^A1 mini/ }).waitFor();
}

export const printerScenarios: Scenario[] = [
  {
    name: 'printer',
    path: '/printer',
    isMainScreen: true,
    run: async (page) => {
      await openPresets(page);
      await page.getByRole('radio', { name: /^P1S/ }).click();
      await page.getByRole('radio', { name: /^P1S/ }).waitFor({ state: 'detached' });
    },
  },
  { name: 'printer-presets', path: '/printer', run: openPresets },
  {
    name: 'printer-error',
    path: '/printer',
    run: async (page) => {
      await page.getByLabel('Bed width in mm').fill('25');
      await page.keyboard.press('Enter');
      await page.getByText(/^Enter 50 to 1000 mm/).waitFor();
    },
  },
];

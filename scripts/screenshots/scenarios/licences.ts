import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';

async function waitForSamples(page: Page): Promise<void> {
  await page
    .getByTestId('text-sample')
    .nth(LABEL_FONTS.length - 1)
    .waitFor();
}

export const licencesScenarios: Scenario[] = [
  { name: 'licences', path: '/licences', isMainScreen: true, run: waitForSamples },
  {
    name: 'licences-text',
    path: '/licences',
    run: async (page) => {
      await waitForSamples(page);
      await page.getByRole('button', { name: /^Fredoka/ }).click();
      await page.getByText('PREAMBLE').waitFor();
    },
  },
];

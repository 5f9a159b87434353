import { readFileSync } from 'node:fs';
import { pressButton } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

function readAssetUrl(fileName: string): string {
  return `data:image/png;base64,${readFileSync(new URL(`../../../app/assets/${fileName}`, import.meta.url), 'base64')}`;
}

export const appScenarios: Scenario[] = [
  {
    // A browser has neither, so this draws their assets on the app's background.
    name: 'app-splash-and-icon',
    run: (page) =>
      page.setContent(`
        <body style="margin: 0; height: 100vh; display: grid; place-items: center; color-scheme: light dark;
            background: light-dark(#F7F6F3, #111216)">
          <img src="${readAssetUrl('splash.png')}" width="180">
          <img src="${readAssetUrl('icon.png')}" width="120" style="border-radius: 27px">
        </body>`),
  },
  { name: 'app-unknown-link', path: '/no/such/screen' },
  {
    name: 'app-unexpected-error',
    async run(page) {
      // The Gallery lowers the case of the query while it renders, which this makes throw.
      await page.evaluate(`{
        const { toLowerCase } = String.prototype;
        String.prototype.toLowerCase = function () {
          if (String(this) === 'Crash') throw new Error('Injected error');
          return toLowerCase.call(this);
        };
      }`);
      await page.getByRole('searchbox').fill('Crash');
      await page.getByText('Something went wrong').waitFor();
    },
  },
  {
    name: 'app-underside',
    async run(page) {
      await pressButton(page, 'Brick label');
      await page.getByRole('button', { name: 'Ready to print' }).waitFor();
      await page.mouse.move(195, 360);
      await page.mouse.down();
      await page.mouse.move(195, 90, { steps: 12 });
      await page.waitForTimeout(500);
      await page.mouse.up();
    },
  },
];

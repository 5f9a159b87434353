import { pressButton } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

export const appScenarios: Scenario[] = [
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

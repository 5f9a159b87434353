import { pressButton } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

export const appScenarios: Scenario[] = [
  { name: 'app-unknown-link', path: '/no/such/screen' },
  {
    name: 'app-unexpected-error',
    async run(page) {
      // The Gallery calls this while it renders the results of a search.
      await page.evaluate('String.prototype.normalize = undefined');
      await page.getByRole('searchbox').fill('key');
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

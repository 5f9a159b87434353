import { TEMPLATES } from '@label-designer/generator/design/templates';
import { expect, test } from 'vitest';
import { useBrowser } from './support/useBrowser';

const openApp = useBrowser();

test('acceptance check 1: offline, the gallery shows all templates and "Braille" finds the Braille tag', async () => {
  const page = await openApp();
  await page.getByRole('heading', { name: 'Gallery' }).waitFor();
  await page.context().setOffline(true);
  const listButtonNames = () =>
    page.getByRole('button').evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  await expect.poll(listButtonNames).toEqual(TEMPLATES.map(({ name }) => name));

  await page.getByRole('searchbox').fill('Braille');

  await expect.poll(listButtonNames).not.toContain('Keychain');
  expect(await listButtonNames()).toContain('Braille tag');
});

test('an unknown link leads back to the Gallery', async () => {
  const page = await openApp({ path: '/no/such/screen' });
  await page.getByRole('button', { name: 'Browse the Gallery' }).click();
  await expect.poll(() => page.getByRole('heading', { name: 'Gallery' }).isVisible()).toBe(true);
});

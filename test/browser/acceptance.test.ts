import { readFile } from 'node:fs/promises';
import { HttpFileStore } from '@label-designer/app/src/services/http/HttpFileStore';
import { LIMITS, MAX_CHARACTER_COUNT } from '@label-designer/generator/design/limits';
import { TEMPLATES } from '@label-designer/generator/design/templates';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dragFingers, pressButton, selectTab, signIn } from '../../scripts/lib/browser/userActions';
import { read3mf } from '../generator/read3mf';
import { startTestServer } from '../server/startTestServer';
import { putServerDesigns } from '../sync/numberedDesigns';
import { countColoredPixels } from './support/countColoredPixels';
import { useBrowser } from './support/useBrowser';

const POLL_OPTIONS = { timeout: 30_000 };

const openApp = useBrowser();
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

function openAsGuest() {
  return openApp({ serverUrl: server.url });
}

async function openAsMaker(designCount = 0) {
  const session = await server.createAccount();
  const fileStore = new HttpFileStore(server.url);
  await putServerDesigns(fileStore, designCount, session);
  const page = await openApp({ serverUrl: server.url, path: '/sign-in' });
  await signIn(page, session.email);
  await page.getByRole('heading', { name: 'Gallery' }).waitFor();
  const listServerDesigns = () => fileStore.listFiles(session.idToken, `users/${session.userId}/designs/`);
  return { page, session, listServerDesigns };
}

async function openTemplate(page, name) {
  await pressButton(page, name);
  await page.getByRole('button', { name: 'Ready to print' }).waitFor();
}

async function saveAndList(page, name) {
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await pressButton(page, 'Save design');
  await pressButton(page, 'Back');
  await selectTab(page, 'My Designs');
}

async function enterNumber(page, label, value) {
  await page.getByLabel(label).fill(String(value));
  await page.getByLabel(label).blur();
}

function getViewport(page, description = /^3D preview/) {
  return page.getByRole('img', { name: description });
}

async function expectVisible(locator) {
  await expect.poll(() => locator.isVisible(), POLL_OPTIONS).toBe(true);
}

test('acceptance check 1: offline, the gallery shows all templates and "Braille" finds the Braille tag', async () => {
  const page = await openAsGuest();
  // A browser needs the network to fetch the app, which a phone has installed.
  await page.getByRole('heading', { name: 'Gallery' }).waitFor();
  await page.context().setOffline(true);

  for (const { name } of TEMPLATES)
    await page.getByRole('button', { name, exact: true }).scrollIntoViewIfNeeded();
  await page.getByLabel('Search designs').fill('Braille');

  await expectVisible(page.getByRole('button', { name: 'Braille tag', exact: true }));
  expect(await page.getByRole('button', { name: 'Keychain', exact: true }).count()).toBe(0);
});

test('acceptance check 2: "ANNA" typed on a keychain shows in the preview within 1 s', async () => {
  const page = await openAsGuest();
  await openTemplate(page, 'Keychain');
  // On the page's own clock, so that a busy machine cannot fail the test.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);

  await page.getByLabel('Label text').fill('ANNA');
  await page.clock.runFor(1000);

  await expectVisible(getViewport(page, /Raised text: ANNA\./));
});

test('acceptance check 3: pinching out enlarges the model, and a double tap resets the view', async () => {
  const page = await openAsGuest();
  await openTemplate(page, 'Keychain');
  const box = await getViewport(page).boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const measureArea = async () => countColoredPixels(await page.screenshot({ clip: box }));
  await expect.poll(measureArea, POLL_OPTIONS).toBeGreaterThan(box.width * 20);
  const initialArea = await measureArea();
  const measureAreaRatio = async () => (await measureArea()) / initialArea;

  await dragFingers(page, (fraction) =>
    [-1, 1].map((side) => ({ x: center.x + side * (40 + 80 * fraction), y: center.y })),
  );
  await expect.poll(measureAreaRatio, POLL_OPTIONS).toBeGreaterThan(1.5);

  const touchSession = await page.context().newCDPSession(page);
  await touchSession.send('Input.synthesizeTapGesture', {
    ...center,
    tapCount: 2,
    gestureSourceType: 'touch',
  });
  await expect.poll(measureAreaRatio, POLL_OPTIONS).toBeCloseTo(1, 1);
});

test('acceptance check 4: Show Dimensions reads 80 × 25 × 4.2 mm for a 3 mm plate with 1.2 mm relief', async () => {
  const page = await openAsGuest();
  await openTemplate(page, 'Name plate');
  await pressButton(page, 'Spacing, depth and position');
  await enterNumber(page, 'Relief in mm', 1.2);
  await pressButton(page, /^Shape/);
  await enterNumber(page, 'Width in mm', 80);
  await enterNumber(page, 'Height in mm', 25);
  await enterNumber(page, 'Thickness in mm', 3);

  await page.getByRole('switch', { name: 'Show Dimensions' }).click();

  await expectVisible(page.getByText('80 × 25 × 4.2 mm', { exact: true }));
});

test('acceptance check 5: 120 characters on the smallest plant label are too long, and the model stays', async () => {
  const page = await openAsGuest();
  await openTemplate(page, 'Plant label');
  await page.getByLabel('Label text').fill('I');
  await pressButton(page, /^Shape/);
  await enterNumber(page, 'Width in mm', LIMITS.widthMm.min);
  await enterNumber(page, 'Height in mm', LIMITS.heightMm.min);
  await pressButton(page, /^Text/);
  const validModel = getViewport(page, /, 10 by .*Raised text: I\./);
  await validModel.waitFor();

  await page.getByLabel('Label text').fill('a'.repeat(MAX_CHARACTER_COUNT));

  await expectVisible(page.getByText('Text too long for this size', { exact: true }));
  await expectVisible(validModel);
});

test('acceptance check 6: a guest who taps Export signs in, and returns to the Editor with the same text', async () => {
  const { email } = await server.createAccount();
  const page = await openAsGuest();
  await openTemplate(page, 'Keychain');
  await page.getByLabel('Label text').fill('ANNA');

  await pressButton(page, 'Export');
  await expectVisible(page.getByRole('heading', { name: 'Sign in to export' }));
  await signIn(page, email);

  await expectVisible(page.getByRole('radio', { name: /^3MF/ }));
  expect(await page.getByLabel('Label text').inputValue()).toBe('ANNA');
});

test('acceptance check 7: 3MF has 3 objects with 3 colours, and STL says "colours not included"', async () => {
  const { page } = await openAsMaker();
  await openTemplate(page, 'Keychain');
  await pressButton(page, 'Export');

  await page.getByRole('radio', { name: /^3MF/ }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);
  const [{ parts }] = read3mf(await readFile(await download.path())).objects;
  expect([parts.length, new Set(parts.map(({ color }) => color)).size]).toEqual([3, 3]);

  await page.getByRole('radio', { name: /^STL/ }).click();
  await expectVisible(page.getByRole('radio', { name: /colours not included/, checked: true }));
});

test('acceptance check 8: clearing the QR payload disables Export with "Payload required"', async () => {
  const page = await openAsGuest();
  await openTemplate(page, 'QR code stand');

  await page.getByLabel('Web address').fill('');

  await expectVisible(page.getByText('Payload required', { exact: true }));
  expect(await page.getByRole('button', { name: 'Export', exact: true }).isDisabled()).toBe(true);
});

test('acceptance check 9: a design saved as "Desk sign" is listed, and deleting it leaves the empty state', async () => {
  const { page, listServerDesigns } = await openAsMaker();
  await openTemplate(page, 'Name plate');

  await saveAndList(page, 'Desk sign');
  await expectVisible(page.getByRole('button', { name: /^Desk sign,.*Synced$/ }));

  await pressButton(page, 'More actions for Desk sign');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete design');
  await expectVisible(page.getByText('No saved designs yet'));
  await expect.poll(listServerDesigns, POLL_OPTIONS).toMatchObject([{ deleted: true }]);
});

test('acceptance check 10: a design saved offline is pending, and synced once online', async () => {
  const { page, listServerDesigns } = await openAsMaker();
  await openTemplate(page, 'Name plate');
  await page.context().setOffline(true);

  await saveAndList(page, 'Desk sign');
  await expectVisible(page.getByRole('button', { name: /^Desk sign,.*Pending$/ }));

  await page.context().setOffline(false);
  await expectVisible(page.getByRole('button', { name: /^Desk sign,.*Synced$/ }));
  expect(await listServerDesigns()).toMatchObject([{ deleted: false }]);
});

test('acceptance check 11: deleting an account with 2 designs signs out, and its credentials then fail', async () => {
  const { page, session } = await openAsMaker(2);
  await selectTab(page, 'Account');
  await page.getByText('2 designs · all synced').waitFor();

  await pressButton(page, 'Delete my account and data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account and data' }).click();
  await expectVisible(page.getByText('Your account has been deleted'));

  await pressButton(page, 'Sign in');
  await signIn(page, session.email);
  await expectVisible(page.getByText('Wrong email or password'));
});

import { readFile } from 'node:fs/promises';
import { crc32 } from '@exodus/bytes/crc.js';
import { expect, test } from 'vitest';
import { pressButton, signIn } from '../../scripts/lib/browser/userActions';
import { createDesign } from '../hermes/digestDesigns';
import { digestOnHermes } from '../hermes/digestOnHermes';
import { TEST_EMAILS } from '../standIns/StubAuthClient';
import { useBrowser } from './support/useBrowser';

const TEXT = 'Zoë سلام 🏠';
const HERMES_TIMEOUT_MS = 600_000;

const openApp = useBrowser();

test('the web version exports the same STL as Hermes', { timeout: HERMES_TIMEOUT_MS }, async () => {
  const { keychain } = await digestOnHermes([createDesign('keychain', 'keychain', { text: TEXT }, ['stl'])]);
  const page = await openApp();
  await pressButton(page, 'Keychain');
  await page.getByLabel('Label text').fill(TEXT);
  await pressButton(page, 'Export');
  await signIn(page, TEST_EMAILS.maker);
  await page.getByRole('radio', { name: /^STL/ }).click();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);

  expect([crc32(await readFile(await download.path()))]).toEqual(keychain.files);
});

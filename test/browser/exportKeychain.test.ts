import { readFile } from 'node:fs/promises';
import { checkMesh } from '@label-designer/generator/mesh/checkMesh';
import { computeVolume } from '@label-designer/generator/mesh/measure';
import { runTask } from '@label-designer/generator/task/task';
import { expect, test } from 'vitest';
import { pressButton, signIn } from '../../scripts/lib/browser/userActions';
import { buildValidModel } from '../generator/buildDesign';
import { read3mf } from '../generator/read3mf';
import { TEST_EMAILS } from '../standIns/StubAuthClient';
import { useBrowser } from './support/useBrowser';

const openApp = useBrowser();

test('a new user types a name on a keychain, signs in and downloads it as a closed, coloured 3MF', async () => {
  const page = await openApp();
  await pressButton(page, 'Keychain');
  await page.getByLabel('Label text').fill('ANNA');
  await pressButton(page, 'Export');
  await signIn(page, TEST_EMAILS.maker);
  await page.getByRole('radio', { name: /^3MF/ }).click();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);

  const { objects, hasThumbnail } = read3mf(await readFile(await download.path()));
  const expectedParts = (await buildValidModel('keychain', { text: 'ANNA' })).pieces[0].parts;
  const summarizePart = ({ name, color, mesh }) => [name, color, computeVolume(mesh).toFixed(2)];
  expect(download.suggestedFilename()).toBe('ANNA.3mf');
  expect(hasThumbnail).toBe(true);
  expect(objects[0].parts.map(summarizePart)).toEqual(expectedParts.map(summarizePart));
  expect(objects[0].parts.map((part) => runTask(checkMesh(part.mesh)))).toEqual([null, null, null]);
});

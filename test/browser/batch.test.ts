import { readFile } from 'node:fs/promises';
import { computeBox } from '@label-designer/generator/mesh/measure';
import { expect, test } from 'vitest';
import { pressButton, signIn } from '../../scripts/lib/browser/userActions';
import { THIRTY_NAMES } from '../generator/fixtures/firstNames';
import { read3mf } from '../generator/read3mf';
import { TEST_EMAILS } from '../standIns/StubAuthClient';
import { useBrowser } from './support/useBrowser';

const BED_SIZE_MM = 256;

const openApp = useBrowser();

async function openBatch() {
  const page = await openApp();
  await pressButton(page, /^Keychain/);
  await pressButton(page, /^Make many/);
  return page;
}

function doBoxesOverlap(first, second) {
  return [0, 1].every((axis) => first.min[axis] < second.max[axis] && second.min[axis] < first.max[axis]);
}

test('30 pasted names export as 30 coloured labels, apart from each other and on the bed', async () => {
  const page = await openBatch();
  await page.getByLabel('Type or paste your list').fill(THIRTY_NAMES.join('\n'));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Arrange 30 labels');
  await pressButton(page, 'Export');
  await signIn(page, TEST_EMAILS.maker);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);

  const { objects } = read3mf(await readFile(await download.path()));
  const boxes = objects.map(({ parts: [base] }) => computeBox(base.mesh));
  const coordinates = boxes.flatMap(({ min, max }) => [...min, ...max]);
  expect(objects.map(({ name }) => name)).toEqual(THIRTY_NAMES);
  expect(objects.map(({ parts }) => new Set(parts.map(({ color }) => color)).size)).toEqual(
    Array(30).fill(3),
  );
  expect(
    boxes.filter((box, index) => boxes.slice(index + 1).some((other) => doBoxesOverlap(box, other))),
  ).toEqual([]);
  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...coordinates)).toBeLessThanOrEqual(BED_SIZE_MM);
});

test('a UTF-16 file from the browser’s file chooser becomes the list', async () => {
  const page = await openBatch();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Open a CSV or text file'),
  ]);

  await chooser.setFiles({
    name: 'list.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('\ufeffName\tQty\r\nZoë\t2', 'utf16le'),
  });

  expect(await page.getByLabel('Row 1, Line 1').inputValue()).toBe('Zoë');
});

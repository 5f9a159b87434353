import { expect, test } from 'vitest';
import { exportList } from '../generator/buildBatch';
import { createParams } from '../generator/buildDesign';
import { THIRTY_NAMES } from '../generator/fixtures/firstNames';
import { inspectFile, sliceFile } from './prusaSlicer';

const DESIGN = createParams('keychain', { baseThicknessMm: 3, reliefMm: 1.2 });
const BASE_LAYER_COUNT = 15;
const RELIEF_LAYER_COUNT = 6;
const SLICING_TIMEOUT_MS = 600_000;

async function exportThirtyNames() {
  const { file } = await exportList(DESIGN, THIRTY_NAMES.join('\n'), '3mf', {
    printer: { slicer: 'prusaSlicer2' },
  });
  return file;
}

test('PrusaSlicer loads a bed of 30 names as 30 objects that need no repair', async () => {
  const reports = await inspectFile(await exportThirtyNames());
  expect(reports).toMatchObject(Array(30).fill({ isManifold: true, needsRepair: false }));
});

test(
  'PrusaSlicer prints the bases of 30 names with one tool, and their text and borders with two more',
  { timeout: SLICING_TIMEOUT_MS },
  async () => {
    const layers = await sliceFile(await exportThirtyNames(), { extruderCount: 3 });
    expect(layers.map((layer) => layer.tools)).toEqual([
      ...Array(BASE_LAYER_COUNT).fill([0]),
      ...Array(RELIEF_LAYER_COUNT).fill([1, 2]),
    ]);
  },
);

import { TEMPLATES } from '@label-designer/generator/design/templates';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from '../generator/buildDesign';
import { exportModel } from '../generator/exportModel';
import { inspectFile, sliceFile } from './prusaSlicer';

const PRINTER = { slicer: 'prusaSlicer2' };

function listSupportedHeights(layers) {
  return layers
    .filter((layer) => layer.featureTypes.some((featureType) => featureType.startsWith('Support material')))
    .map((layer) => layer.heightMm);
}

test('the slicer does add supports to a label that lies face down', async () => {
  const model = await buildValidModel('nameplate', { text: 'I', border: false });
  const options = { supports: true, rotationXDegrees: 180 };

  const layers = await sliceFile(exportModel(model, 'stl'), options);

  expect(listSupportedHeights(layers)).not.toEqual([]);
});

describe.each(TEMPLATES.map((template) => template.id))('%s', (templateId) => {
  test.each(['stl', '3mf'])('loads as %s with no repair', async (format) => {
    const model = await buildValidModel(templateId, {});

    const objects = await inspectFile(exportModel(model, format, { printer: PRINTER }));

    expect(objects).toMatchObject([{ isManifold: true, needsRepair: false }]);
  });

  test('slices to its full height with no supports', async () => {
    const model = await buildValidModel(templateId, {});
    const file = exportModel(model, '3mf', { printer: PRINTER });

    const layers = await sliceFile(file, { extruderCount: 3, supports: true });

    expect(listSupportedHeights(layers)).toEqual([]);
    expect(Math.abs(layers.at(-1).heightMm - model.printBox.max[2])).toBeLessThan(0.11);
  });
});

import { planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import { EXPORT_UNITS } from '@label-designer/generator/export/options';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from '../generator/buildDesign';
import { exportModel } from '../generator/exportModel';
import { sliceFile } from './prusaSlicer';

const COLORS = { base: '#FFFFFF', text: '#1E3A8A', border: '#D63A17' };
const NAME_PLATE = { text: 'ANNA', baseThicknessMm: 3, reliefMm: 1.2, border: true, colors: COLORS };

function listTools(layers, firstLayerNumber, lastLayerNumber) {
  return [...new Set(layers.slice(firstLayerNumber - 1, lastLayerNumber).map((layer) => layer.tools.join()))];
}

async function sliceInColor(params, unit = 'mm') {
  const model = await buildValidModel('nameplate', { ...NAME_PLATE, ...params });
  const file = exportModel(model, '3mf', { unit, printer: { slicer: 'prusaSlicer2' } });
  return sliceFile(file, { extruderCount: 3 });
}

describe('with several nozzles', () => {
  test.each(EXPORT_UNITS)(
    'a name plate in %s uses one tool up to 3 mm and two others up to 4.2 mm',
    async (unit) => {
      const layers = await sliceInColor({}, unit);

      expect(layers.at(-1)).toMatchObject({ number: 21, heightMm: 4.2 });
      expect(listTools(layers, 1, 15)).toEqual(['0']);
      expect(listTools(layers, 16, 21)).toEqual(['1,2']);
    },
  );

  test('engraved text uses its tool for the two layers of the floor', async () => {
    const layers = await sliceInColor({ embossMode: 'engraved', border: false });

    expect(layers.filter((layer) => layer.tools.includes(1)).map((layer) => layer.heightMm)).toEqual([
      1.6, 1.8,
    ]);
  });

  test('an inlay shares the top layers with the base', async () => {
    const layers = await sliceInColor({ embossMode: 'engraved', inlay: true, border: false });

    expect(listTools(layers, 10, 15)).toEqual(['0,1']);
  });

  test('no filament change interrupts the print', async () => {
    const layers = await sliceInColor({});

    expect(layers.some((layer) => layer.hasFilamentChange)).toBe(false);
  });
});

describe('with one nozzle', () => {
  test.each([
    { baseThicknessMm: 3, layerHeightMm: 0.2 },
    { baseThicknessMm: 2.2, layerHeightMm: 0.2 },
    { baseThicknessMm: 3, layerHeightMm: 0.12 },
    { baseThicknessMm: 3, layerHeightMm: 0.28 },
    { baseThicknessMm: 3.1, layerHeightMm: 0.2 },
    { baseThicknessMm: 3, layerHeightMm: 0.2, embossMode: 'engraved' },
    { baseThicknessMm: 3, layerHeightMm: 0.2, unit: 'inch' },
  ])('M600 is at the layer that the app shows: %o', async ({ layerHeightMm, unit, ...params }) => {
    const model = await buildValidModel('nameplate', { ...NAME_PLATE, ...params });
    const printer = { slicer: 'prusaSlicer2', isMultiColor: false, layerHeightMm };
    const { layerNumber, heightMm } = planOneNozzle(model, layerHeightMm);

    const layers = await sliceFile(exportModel(model, '3mf', { unit, printer }), { layerHeightMm });

    expect(layers.filter((layer) => layer.hasFilamentChange)).toMatchObject([
      { number: layerNumber, heightMm },
    ]);
  });

  // The slicer is the oracle: given a tool for each part, it shows where the base's layers end.
  test.each([
    { baseThicknessMm: 2.5, layerHeightMm: 0.2 },
    { baseThicknessMm: 2.9, layerHeightMm: 0.2 },
    { baseThicknessMm: 3.1, layerHeightMm: 0.2 },
    { baseThicknessMm: 3, layerHeightMm: 0.16 },
    { baseThicknessMm: 3, layerHeightMm: 0.28 },
  ])('the change follows the last layer of the base: %o', async ({ baseThicknessMm, layerHeightMm }) => {
    const model = await buildValidModel('nameplate', { ...NAME_PLATE, baseThicknessMm });
    const file = exportModel(model, '3mf', { printer: { slicer: 'prusaSlicer2' } });

    const layers = await sliceFile(file, { extruderCount: 3, layerHeightMm });

    const lastBaseLayer = layers.findLast((layer) => layer.tools.includes(0));
    expect(planOneNozzle(model, layerHeightMm).layerNumber).toBe(lastBaseLayer.number + 1);
  });
});

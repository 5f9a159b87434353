import { expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { listColorBands, planOneNozzle } from './oneNozzlePlan';

const COLORS = { base: '#FFFFFF', text: '#1E3A8A', border: '#D63A17' };

async function planNamePlate(params, layerHeightMm = 0.2) {
  const defaults = { text: 'ANNA', baseThicknessMm: 3, reliefMm: 1.2, border: true, colors: COLORS };
  return planOneNozzle(await buildValidModel('nameplate', { ...defaults, ...params }), layerHeightMm);
}

test.each([
  { baseThicknessMm: 3, layerHeightMm: 0.2, layerNumber: 16, heightMm: 3.2 },
  { baseThicknessMm: 4.2, layerHeightMm: 0.2, layerNumber: 22, heightMm: 4.4 },
  { baseThicknessMm: 1.8, layerHeightMm: 0.2, layerNumber: 10, heightMm: 2 },
  { baseThicknessMm: 2.5, layerHeightMm: 0.2, layerNumber: 14, heightMm: 2.8 },
  { baseThicknessMm: 3, layerHeightMm: 0.28, layerNumber: 12, heightMm: 3.36 },
])(
  'a $baseThicknessMm mm base at $layerHeightMm mm changes at layer $layerNumber',
  async ({ baseThicknessMm, layerHeightMm, layerNumber, heightMm }) => {
    expect(await planNamePlate({ baseThicknessMm }, layerHeightMm)).toMatchObject({ layerNumber, heightMm });
  },
);

test('raised text changes from the base colour to the text colour', async () => {
  expect(listColorBands(await planNamePlate({}))).toEqual([
    { fromZMm: 0, color: COLORS.base },
    { fromZMm: 3, color: COLORS.text },
  ]);
});

test('engraved text starts in the text colour and changes above the floor of the recess', async () => {
  const plan = await planNamePlate({ embossMode: 'engraved' });

  expect(plan).toMatchObject({ layerNumber: 10, colorBelow: COLORS.text, colorAbove: COLORS.base });
});

test('a blank plate changes to the colour of its border', async () => {
  expect(await planNamePlate({ text: '' })).toMatchObject({ layerNumber: 16, colorAbove: COLORS.border });
});

test('an inlay has no filament change', async () => {
  expect(await planNamePlate({ embossMode: 'engraved', inlay: true })).toEqual({
    kind: 'inlay',
    color: COLORS.base,
  });
});

test('colours that differ only in letter case are one colour', async () => {
  const plan = await planNamePlate({ colors: { base: '#AABBCC', text: '#aabbcc', border: '#AaBbCc' } });

  expect(plan.kind).toBe('singleColor');
});

import { planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import { expect, test } from 'vitest';
import { buildValidModel } from '../../../../test/generator/buildDesign';
import { describeOneNozzlePlan } from './describeOneNozzlePlan';

const COLORS = { base: '#FFFFFF', text: '#1E3A8A', border: '#D63A17' };
const NAME_PLATE = { text: 'ANNA', baseThicknessMm: 3, reliefMm: 1.2, border: true, colors: COLORS };

async function describeDesign(params, templateId = 'nameplate') {
  const model = await buildValidModel(templateId, params);
  return describeOneNozzlePlan(planOneNozzle(model, 0.2), model);
}

test('raised text names the layer and its height', async () => {
  const sentences = await describeDesign({ ...NAME_PLATE, border: false });

  expect(sentences).toEqual(['With one nozzle, change filament at layer 16 (3.2\u00a0mm).']);
});

test('a border of a third colour is said to match raised text', async () => {
  expect(await describeDesign(NAME_PLATE)).toContain('The border will match the text.');
});

test('engraved text starts in the text colour, and its border matches the base', async () => {
  expect(await describeDesign({ ...NAME_PLATE, embossMode: 'engraved' })).toEqual([
    'With one nozzle, start in the text colour and change filament at layer 10 (2\u00a0mm).',
    'The border will match the base.',
  ]);
});

test('an inlay is said to be impossible', async () => {
  expect(await describeDesign({}, 'brick-label')).toEqual([
    expect.stringContaining('cannot colour a flush inlay'),
  ]);
});

test('the foot of a stand is said to change colour', async () => {
  expect(await describeDesign({}, 'qr-stand')).toContain('The foot changes colour at the same height.');
});

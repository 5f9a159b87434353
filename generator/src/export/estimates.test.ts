import { describe, expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { exportModel } from '../../../test/generator/exportModel';
import { runTask } from '../task/task';
import { checkLabels } from './checkLabels';
import { estimateFileSize, estimateWeightGrams } from './estimates';

async function computeSizeRatio(templateId, format, unit) {
  const model = await buildValidModel(templateId, {});
  const { triangleCount } = runTask(checkLabels([{ name: '', model }], format));
  return estimateFileSize(format, triangleCount, unit) / exportModel(model, format, { unit }).bytes.length;
}

describe.each(['nameplate', 'keychain', 'qr-stand', 'braille-tag'])(
  'the size estimate for %s',
  (templateId) => {
    test('is exact for STL', async () => {
      expect(await computeSizeRatio(templateId, 'stl', 'mm')).toBe(1);
    });

    test.each([
      ['3mf', 'mm'],
      ['3mf', 'inch'],
      ['obj', 'cm'],
    ])('is within a fifth for %s in %s', async (format, unit) => {
      expect(Math.abs((await computeSizeRatio(templateId, format, unit)) - 1)).toBeLessThan(0.2);
    });
  },
);

test('a blank plate of 10 cm³ weighs 12.4 g', async () => {
  const size = { widthMm: 100, heightMm: 50, baseThicknessMm: 2 };
  const plain = { text: '', shape: 'rect', mounting: 'none', border: false, chamfer: false };

  expect(estimateWeightGrams(await buildValidModel('nameplate', { ...size, ...plain }))).toBeCloseTo(12.4);
});

import { runTask } from '@label-designer/generator/task/task';
import { decode as decodePng } from 'fast-png';
import jsQR from 'jsqr';
import { expect, test } from 'vitest';
import { buildValidModel } from '../../../../test/generator/buildDesign';
import { renderPixels, renderThumbnail } from './renderThumbnail';

function listOpaqueColors({ data }) {
  const colors = new Set();
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 3] === 255)
      colors.add(`#${Buffer.from(data.subarray(offset, offset + 3)).toString('hex')}`);
  }
  return [...colors];
}

test('the thumbnail shows each part in its true colour', async () => {
  const colors = { base: '#ffffff', text: '#1e4ff0', border: '#f04a24' };
  const model = await buildValidModel('nameplate', { colors, wallMm: 2.4 });
  const image = decodePng(runTask(renderThumbnail(model)));
  expect(listOpaqueColors(image)).toEqual(expect.arrayContaining(Object.values(colors)));
});

test.each(['nameplate', 'plant-label', 'qr-stand', 'brick-label'])(
  'the thumbnail of %s has a transparent margin on every side',
  async (templateId) => {
    const { width, height, data } = decodePng(runTask(renderThumbnail(await buildValidModel(templateId))));
    const isOnEdge = (index) => index < width || index >= width * (height - 1) || (index + 1) % width < 2;
    const edgeAlphas = data.filter((_, offset) => offset % 4 === 3 && isOnEdge((offset - 3) / 4));
    expect(new Set(edgeAlphas)).toEqual(new Set([0]));
  },
);

test('the code in the picture of an assembled QR stand scans', async () => {
  const model = await buildValidModel('qr-stand', { qrPayload: 'https://example.com/menu' });
  const pixels = runTask(renderPixels(model, { width: 600, height: 600 }));
  expect(jsQR(pixels, 600, 600)?.data).toBe('https://example.com/menu');
});

import { encodeQrPayload } from '@label-designer/generator/qr/qrPayload';
import { TEMPLATES } from '@label-designer/generator/design/templates';
import jsQR from 'jsqr';
import QRCode from 'qrcode';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { exportModel } from './exportModel';
import { read3mf } from './read3mf';
import { renderTopView } from './renderTopView';

const PIXELS_PER_MM = 5;
const QUIET_ZONE_MODULE_COUNT = 4;

const DARK_ON_LIGHT = { base: '#FFFFFF', text: '#111111', border: '#111111' };
const LIGHT_ON_DARK = { base: '#111111', text: '#FFFFFF', border: '#111111' };

async function scanExport(templateId, overrides) {
  const { objects } = read3mf(exportModel(await buildValidModel(templateId, overrides), '3mf').bytes);
  const image = renderTopView(
    objects.flatMap((object) => object.parts),
    PIXELS_PER_MM,
  );
  return { image, code: jsQR(image.pixels, image.size, image.size, { inversionAttempts: 'dontInvert' }) };
}

/** Samples the modules, quiet zone included, in the image's own orientation: 1 is dark. */
function sampleModules({ pixels, size }, { location }, moduleCount) {
  const corners = [location.topLeftCorner, location.topRightCorner, location.bottomLeftCorner];
  const left = Math.min(...corners.map(({ x }) => x));
  const top = Math.min(...corners.map(({ y }) => y));
  const modulePixels = (Math.max(...corners.map(({ x }) => x)) - left) / moduleCount;
  return mapModules(moduleCount, (row, column) => {
    const x = Math.floor(left + (column + 0.5) * modulePixels);
    const y = Math.floor(top + (row + 0.5) * modulePixels);
    return Number(pixels[4 * (y * size + x)] < 200);
  });
}

function mapModules(moduleCount, getModule) {
  const indices = Array.from(
    { length: moduleCount + 2 * QUIET_ZONE_MODULE_COUNT },
    (_, index) => index - QUIET_ZONE_MODULE_COUNT,
  );
  return indices.map((row) => indices.map((column) => getModule(row, column)).join(''));
}

test.each(TEMPLATES.filter(({ defaults }) => defaults.embossMode === 'qr'))(
  'the template $id scans as its payload',
  async ({ id, defaults }) => {
    expect((await scanExport(id)).code.data).toBe(defaults.qrPayload);
  },
);

describe.each([
  ['dark on light', DARK_ON_LIGHT],
  ['light on dark', LIGHT_ON_DARK],
])('a code in %s', (_, colors) => {
  test.each([
    ['one character', 'A'],
    ['300 characters', 'x'.repeat(300)],
    ['accents and emoji', 'Crème brûlée 🍮'],
    [
      'a Wi-Fi network',
      encodeQrPayload({ kind: 'wifi', ssid: 'Café; 2', password: 'a:b\\c', security: 'WPA' }),
    ],
  ])('scans with %s', async (_, qrPayload) => {
    const { code } = await scanExport('qr-stand', { qrPayload, colors, widthMm: 110, heightMm: 130 });
    expect(code.data).toBe(qrPayload);
  });

  test('is upright and not mirrored, inside a light quiet zone', async () => {
    const qrPayload = 'https://example.com/menu';
    const { modules } = QRCode.create(qrPayload, { errorCorrectionLevel: 'M' });
    const isInside = (index) => index >= 0 && index < modules.size;
    const expectedModules = mapModules(modules.size, (row, column) =>
      isInside(row) && isInside(column) ? modules.get(row, column) : 0,
    );

    const { image, code } = await scanExport('qr-stand', { qrPayload, colors, border: true });

    expect(sampleModules(image, code, modules.size)).toEqual(expectedModules);
  });
});

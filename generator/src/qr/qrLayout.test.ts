import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFootprint } from '../geometry/region';
import { checkMesh } from '../mesh/checkMesh';
import { createPrism } from '../mesh/extrusion';
import { computeVolume } from '../mesh/measure';
import { meshExtrusions } from '../mesh/meshExtrusions';
import { runTask } from '../task/task';
import { getMinQrSizeMm, layoutQrCode } from './qrLayout';
import { encodeQrMatrix } from './qrMatrix';
import { validateQrParams } from './qrRules';

const DARK_ON_LIGHT = { base: '#FFFFFF', text: '#111111', border: '#111111' };
const LIGHT_ON_DARK = { base: '#111111', text: '#FFFFFF', border: '#FFFFFF' };

function assertForAnyCode(checkLayout) {
  const payloads = fc.string({ minLength: 1, maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(payloads, fc.constantFrom(DARK_ON_LIGHT, LIGHT_ON_DARK), (payload, colors) => {
      checkLayout(layoutQrCode(payload, colors, 70), encodeQrMatrix(payload));
    }),
    { seed: 1, numRuns: 30 },
  );
}

function extrudeOneMillimetre({ region }) {
  return runTask(meshExtrusions([createPrism('text', 'add', createFootprint(region), 0, 1024)]));
}

describe('layoutQrCode', () => {
  test('extrudes to a manifold mesh', () => {
    assertForAnyCode((layout) => expect(runTask(checkMesh(extrudeOneMillimetre(layout)))).toBeNull());
  });

  test('raises the dark modules, or everything else if inverted', () => {
    assertForAnyCode((layout, matrix) => {
      const darkArea = matrix.data.reduce((total, isDark) => total + isDark, 0) * layout.moduleSizeMm ** 2;
      const expectedArea = layout.isInverted ? layout.sizeMm ** 2 - darkArea : darkArea;
      expect(computeVolume(extrudeOneMillimetre(layout)) / expectedArea).toBeCloseTo(1, 1);
    });
  });

  test('gives no two vertices the same position', () => {
    assertForAnyCode(({ region }) => {
      const positions = region.flat().map(({ x, y }) => `${x} ${y}`);
      expect(new Set(positions).size).toBe(positions.length);
    });
  });

  test('needs 77 mm for 300 ASCII characters', () => {
    expect(getMinQrSizeMm('x'.repeat(300))).toBe(77);
  });

  test('fits a square of the minimum size with 1 mm modules', () => {
    expect(layoutQrCode('A', DARK_ON_LIGHT, 29)).toMatchObject({ sizeMm: 29, moduleSizeMm: 1 });
  });

  test('returns null below the minimum size', () => {
    expect(layoutQrCode('A', DARK_ON_LIGHT, 28.9)).toBeNull();
  });

  test.each([
    ['the longest payload in UTF-8', '😀'.repeat(300)],
    ['an unpaired surrogate', 'a\ud83d'],
  ])('encodes %s', (_, payload) => {
    expect(layoutQrCode(payload, DARK_ON_LIGHT, 200)).not.toBeNull();
  });
});

describe('validateQrParams', () => {
  test.each([null, '', '  '])('requires a payload in place of %j', (qrPayload) => {
    expect(validateQrParams({ qrPayload, colors: DARK_ON_LIGHT })).toEqual([
      { field: 'qrPayload', message: 'Payload required' },
    ]);
  });

  test('names the limit of a payload that is too long', () => {
    const [issue] = validateQrParams({ qrPayload: 'x'.repeat(301), colors: DARK_ON_LIGHT });
    expect(issue.message).toContain('300');
  });

  test.each(['#FFFFFF', '#777777', '#101010'])(
    'fixes the contrast of a code in its base colour %s',
    (color) => {
      const params = { qrPayload: 'A', colors: { base: color, text: color, border: color } };
      const [issue] = validateQrParams(params);
      expect(validateQrParams({ ...params, ...issue.fix.patch })).toEqual([]);
    },
  );
});

import type { DesignParams } from '@label-designer/generator/design/params';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { meshFusedSolid } from './guarantees';
import { withManifold } from './manifold';
import { getBoxSize, sliceOutlines } from './measureModel';

const BRICK_HEIGHT_MM = 9.6;
const STUD_HEIGHT_MM = 1.7;

test('the size snaps to whole studs', async () => {
  const model = await buildValidModel('brick-label', { widthMm: 50, heightMm: 30, baseThicknessMm: 8 });
  expect(getBoxSize(model.labelBox)).toEqual([47.8, 31.8, 11.3]);
});

test('a blank brick has a 4.8 stud at every 8', async () => {
  const model = await buildValidModel('brick-label', { text: '', widthMm: 16, heightMm: 16 });
  expect(sliceOutlines(model.pieces[0], 11)).toEqual(
    [-4, 4].flatMap((x) => [-4, 4].map((y) => ({ x, y, width: 4.8, height: 4.8 }))),
  );
});

test('the underside has 1.5 walls and a 6.51 by 4.8 tube', async () => {
  const model = await buildValidModel('brick-label', { text: '', widthMm: 16, heightMm: 16 });
  expect(sliceOutlines(model.pieces[0], 1).map(({ width }) => width)).toEqual([15.8, 12.8, 6.51, 4.8]);
});

test('text displaces the studs around it, but never the back row', async () => {
  const model = await buildValidModel('brick-label', { text: 'WWW', fontSizeMm: 100 });
  expect(sliceOutlines(model.pieces[0], 11).map(({ y }) => y)).toEqual([8, 8, 8, 8, 8, 8]);
});

describe('one brick label seated on another', () => {
  /** Returns the intersection of the upper brick, moved by `shift`, with the lower one. */
  async function intersectBricks(overrides: Partial<DesignParams>, [x, y, z] = [0, 0, 0]) {
    const mesh = meshFusedSolid((await buildValidModel('brick-label', overrides)).pieces[0]);
    return withManifold((scope) => {
      const lower = scope.importMesh(mesh);
      const upper = scope.track(lower.translate([x, y, BRICK_HEIGHT_MM + z]));
      const intersection = scope.track(lower.intersect(upper));
      return { volume: intersection.volume(), surfaceArea: intersection.surfaceArea() };
    });
  }

  test.each([0, 8, -16])('does not intersect it, %i mm along', async (x) => {
    expect((await intersectBricks({}, [x, 0, 0])).volume).toBeCloseTo(0, 2);
  });

  test.each([
    ['down', [0, 0, -0.02]],
    ['left', [-0.02, 0, 0]],
    ['right', [0.02, 0, 0]],
    ['back', [0, 0.02, 0]],
    ['forward', [0, -0.02, 0]],
  ])('touches it, so that it cannot move %s', async (_, shift) => {
    expect((await intersectBricks({}, shift)).volume).toBeGreaterThan(0.01);
  });

  test('interferes by no more than a positive fit offset', async () => {
    const fitOffsetMm = 0.1;
    const { volume, surfaceArea } = await intersectBricks({ fitOffsetMm });
    const meanThicknessMm = (2 * volume) / surfaceArea;
    expect(volume).toBeGreaterThan(STUD_HEIGHT_MM * fitOffsetMm);
    expect(meanThicknessMm).toBeLessThan(fitOffsetMm);
  });
});

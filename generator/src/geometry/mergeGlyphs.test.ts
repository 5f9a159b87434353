import { areaPaths } from 'clipper2-ts';
import { describe, expect, it } from 'vitest';
import { runTask } from '../task/task';
import { clearGeometryCaches } from './geometryCache';
import { mergeGlyphs } from './mergeGlyphs';
import { createFootprint } from './region';

const SQUARE = [
  [
    { x: 0, y: 0 },
    { x: 1000, y: 0 },
    { x: 1000, y: 1000 },
    { x: 0, y: 1000 },
  ],
];

const mergeSquares = (xs, strokeOffset = 0) =>
  runTask(
    mergeGlyphs(
      xs.map((x) => createFootprint(SQUARE, x)),
      strokeOffset,
    ),
  );

describe('mergeGlyphs', () => {
  it('merges a chain of overlapping glyphs into one region', () => {
    expect(mergeSquares([0, 1600, 800]).map(({ region }) => areaPaths(region))).toEqual([2600 * 1000]);
  });

  it('keeps separate glyphs at their positions', () => {
    expect(mergeSquares([0, 3000]).map(({ x }) => x)).toEqual([0, 3000]);
  });

  it('merges glyphs that meet only once they are thickened', () => {
    expect(mergeSquares([0, 1500], 300).map(({ region }) => region.length)).toEqual([1]);
  });

  it('reuses the region of a cluster that has moved', () => {
    expect(mergeSquares([5000, 5800])[0].region).toBe(mergeSquares([0, 800])[0].region);
  });

  it('merges again after the caches are cleared', () => {
    const [{ region }] = mergeSquares([0, 800]);
    clearGeometryCaches();
    expect(mergeSquares([0, 800])[0].region).not.toBe(region);
  });
});

import { describe, expect, test } from 'vitest';
import { toMillimetres } from '../geometry/grid';
import { computeBox, computeVolume } from '../mesh/measure';
import { meshExtrusions } from '../mesh/meshExtrusions';
import { runTask } from '../task/task';
import { createBrailleDomes } from './brailleDomes';
import { layoutBraille } from './brailleLayout';

describe('layoutBraille', () => {
  test('measures the block to the edges of its dots', () => {
    expect(layoutBraille('abc\nd', Infinity, 'left')).toMatchObject({ widthMm: 16, heightMm: 16.5 });
  });

  test('keeps a line that fits exactly', () => {
    expect(layoutBraille('ab c', 22, 'left').lines).toEqual(['⠁⠃⠀⠉']);
  });

  test('wraps at the last space that fits', () => {
    expect(layoutBraille('a b cd e', 21.9, 'left').lines).toEqual(['⠁⠀⠃', '⠉⠙', '⠑']);
  });

  test('keeps a word that is too wide whole', () => {
    expect(layoutBraille('abcd e', 10, 'left').lines).toEqual(['⠁⠃⠉⠙', '⠑']);
  });

  test.each([
    ['left', -7.25],
    ['center', -1.25],
    ['right', 4.75],
  ])('aligns a short line to the %s', (alignment, expectedXMm) => {
    const { dots } = layoutBraille('aaa\na', Infinity, alignment);
    expect(toMillimetres(dots.at(-1).x)).toBe(expectedXMm);
  });

  test('gives blank text no size', () => {
    expect(layoutBraille(' \n', 50, 'left')).toEqual({ lines: [], widthMm: 0, heightMm: 0, dots: [] });
  });
});

describe('createBrailleDomes', () => {
  const origin = { x: 0, y: 0 };
  const mesh = runTask(meshExtrusions(createBrailleDomes([origin], origin, 0)));

  test('makes a dome 1.5 mm wide and 0.6 mm high', () => {
    expect(computeBox(mesh)).toEqual({ min: [-0.75, -0.75, 0], max: [0.75, 0.75, expect.closeTo(0.6, 2)] });
  });

  test('comes within 7% of the volume of a spherical cap', () => {
    const capVolume = (Math.PI * 0.6 * (3 * 0.75 ** 2 + 0.6 ** 2)) / 6;
    expect(Math.abs(computeVolume(mesh) / capVolume - 1)).toBeLessThan(0.07);
  });
});

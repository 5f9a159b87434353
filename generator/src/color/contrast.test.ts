import { expect, test } from 'vitest';
import { computeContrastRatio } from './contrast';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#ffffff', '#767676', 4.54],
  ['#FF0000', '#FF0000', 1],
])('the contrast ratio of %s and %s is %d', (firstColor, secondColor, expectedRatio) => {
  expect(computeContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio, 2);
});

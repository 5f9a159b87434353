import { expect, test } from 'vitest';
import { formatFileSize, formatWeight } from './formatQuantities';

test.each([
  [84, '1 KB'],
  [41_200, '41 KB'],
  [999_700, '1.0 MB'],
  [25_000_084, '25.0 MB'],
])('%d bytes is %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each([
  [0.01, '0.1 g'],
  [4.81, '4.9 g'],
  [124.2, '125 g'],
])('%d grams is at most %s', (weightGrams, expectedText) => {
  expect(formatWeight(weightGrams)).toBe(expectedText);
});

import { expect, test } from 'vitest';
import { findFreeSpan, findVerticalSpan } from './freeSpan';
import { createRectangle } from './polygons';

const SQUARE = createRectangle({ minX: -100, minY: -100, maxX: 100, maxY: 100 });
const DIAMOND = [
  { x: 100, y: 0 },
  { x: 0, y: 100 },
  { x: -100, y: 0 },
  { x: 0, y: -100 },
];

test('the span keeps the clearance from both sides', () => {
  expect(findFreeSpan(SQUARE, 'inside', { minY: -10, maxY: 10 }, 20)).toEqual({ min: -80, max: 80 });
});

test('a band may touch the clearance exactly', () => {
  expect(findFreeSpan(SQUARE, 'inside', { minY: -80, maxY: 80 }, 20)).toEqual({ min: -80, max: 80 });
});

test('a band within the clearance of the top has no span', () => {
  expect(findFreeSpan(SQUARE, 'inside', { minY: 0, maxY: 81 }, 20)).toBeNull();
});

test('a band beyond the contour has no span inside it', () => {
  expect(findFreeSpan(SQUARE, 'inside', { minY: 200, maxY: 210 }, 20)).toBeNull();
});

test('the clearance is perpendicular to a slanted edge', () => {
  const span = findFreeSpan(DIAMOND, 'inside', { minY: 0, maxY: 30 }, 10);
  expect(span?.max).toBeCloseTo(70 - 10 * Math.SQRT2);
});

test('the clearance is round at the corner of an obstacle', () => {
  const obstacle = createRectangle({ minX: 50, minY: 13, maxX: 60, maxY: 20 });
  expect(findFreeSpan(obstacle, 'outside', { minY: 0, maxY: 10 }, 5)).toEqual({ min: -Infinity, max: 46 });
});

test('a vertical span ends at a tip on the axis', () => {
  expect(findVerticalSpan(DIAMOND, 0)).toEqual({ min: -99, max: 99 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeBounds } from '../geometry/region';
import { countChords, evaluateCurve, listExtremePoints } from './curve';

const TOLERANCE = 20;

const coordinate = fc.integer({ min: -20_000, max: 20_000 });
const point = fc.record({ x: coordinate, y: coordinate });
const curveArbitrary = fc.record({ start: point, control: point, end: point });

test('every chord stays within the tolerance of its part of the curve', () => {
  fc.assert(
    fc.property(curveArbitrary, (curve) => {
      const chordCount = countChords(curve, TOLERANCE);
      for (let index = 0; index < chordCount; index++) {
        const [start, middle, end] = [0, 0.5, 1].map((part) =>
          evaluateCurve(curve, (index + part) / chordCount),
        );
        const cross = (end.x - start.x) * (middle.y - start.y) - (end.y - start.y) * (middle.x - start.x);
        const chordLength = Math.hypot(end.x - start.x, end.y - start.y);
        expect(Math.abs(cross)).toBeLessThanOrEqual(TOLERANCE * chordLength + 1e-3);
      }
    }),
    { seed: 1 },
  );
});

test('a straight line is one chord', () => {
  expect(countChords({ start: { x: 0, y: 0 }, control: { x: 0, y: 0 }, end: { x: 9000, y: 50 } }, 1)).toBe(1);
});

test('the extreme points reach the top of an arch, not its control point', () => {
  const arch = { start: { x: 0, y: 0 }, control: { x: 5, y: 10 }, end: { x: 10, y: 0 } };

  expect(computeBounds([listExtremePoints(arch)]).maxY).toBe(5);
});

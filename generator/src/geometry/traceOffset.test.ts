import { areaPaths, EndType, FillRule, inflatePaths, JoinType, xor } from 'clipper2-ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetRegion, unionRegion } from './booleans';
import { createCircle } from './circle';
import { toGridUnits } from './grid';
import { traceOffset } from './traceOffset';

const TOLERANCE = toGridUnits(0.02);

const coordinateArbitrary = fc.noBias(fc.integer({ min: 0, max: toGridUnits(20) }));
const regionArbitrary = fc
  .array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), { minLength: 3, maxLength: 12 })
  .map((polygon) => unionRegion([polygon]));
const distanceArbitrary = fc.constantFrom(-2, -0.5, 0.1, 0.5, 5).map(toGridUnits);

function inflateWithClipper(region, distance) {
  return inflatePaths(region, distance, JoinType.Round, EndType.Polygon, 2, TOLERANCE / 10);
}

test("an offset region differs from Clipper's only by slivers within the tolerance", () => {
  fc.assert(
    fc.property(regionArbitrary, distanceArbitrary, (region, distance) => {
      const difference = xor(
        offsetRegion(region, distance),
        inflateWithClipper(region, distance),
        FillRule.NonZero,
      );

      expect(areaPaths(inflateWithClipper(difference, -TOLERANCE))).toBe(0);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a smooth contour shrinks without loops', () => {
  const circle = createCircle(10);

  expect(traceOffset(circle, toGridUnits(-1), TOLERANCE)).toHaveLength(circle.length);
});

test.each([1.1, 1.5, 3])('a circle of radius 1 mm vanishes when shrunk by %s mm', (distanceMm) => {
  expect(offsetRegion([createCircle(1)], toGridUnits(-distanceMm))).toEqual([]);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sortPoints } from './sortPoints';

it.each([
  ['with many ties', 3],
  ['across a large label', 2 ** 18],
  ['too far apart for a packed key', 2 ** 28],
])('orders points %s by y, then by x', (_, maxCoordinate) => {
  const coordinate = fc.integer({ min: -maxCoordinate, max: maxCoordinate });
  fc.assert(
    fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { size: 'medium' }), (points) => {
      const expectedPoints = [...points].sort((first, second) => first.y - second.y || first.x - second.x);
      expect(sortPoints(points)).toEqual(expectedPoints);
    }),
    { seed: 1 },
  );
});

import { areaPaths, FillRule, union } from 'clipper2-ts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runTask } from '../task/task';
import { unionRegion } from './booleans';
import { computeCross } from './SweepFront';
import { triangulateContours, triangulateRegion } from './triangulate';

const createSquare = (x, y, size) => [
  { x, y },
  { x: x + size, y },
  { x: x + size, y: y + size },
  { x, y: y + size },
];

function listDoubleAreas(region, triangles) {
  const points = region.flat();
  return Array.from({ length: triangles.length / 3 }, (_, index) =>
    computeCross(...triangles.slice(3 * index, 3 * index + 3).map((vertex) => points[vertex])),
  );
}

/** Polygons on a coarse lattice, so that collinear, horizontal and touching edges are frequent. */
function createPolygonsArbitrary(latticeSize, maxVertexCount) {
  const coordinate = fc.integer({ min: -latticeSize, max: latticeSize }).map((value) => value * 1000);
  const polygon = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 3,
    maxLength: maxVertexCount,
  });
  return fc.array(polygon, { minLength: 1, maxLength: 3 });
}

function hasContact(region) {
  const edges = region.flatMap((contour) => contour.map((point, index) => [point, contour.at(index - 1)]));
  const isOnEdge = (point, [a, b]) =>
    point !== a &&
    point !== b &&
    computeCross(a, b, point) === 0 &&
    (point.x - a.x) * (point.x - b.x) + (point.y - a.y) * (point.y - b.y) <= 0;
  const separatesEnds = ([a, b], [c, d]) => computeCross(a, b, c) * computeCross(a, b, d) < 0;
  return edges.some((first) =>
    edges.some(
      (second) =>
        isOnEdge(first[0], second) || (separatesEnds(first, second) && separatesEnds(second, first)),
    ),
  );
}

describe('triangulateRegion', () => {
  const unions = createPolygonsArbitrary(6, 10).map(unionRegion);

  it('covers the union of random polygons with positive triangles', () => {
    fc.assert(
      fc.property(unions, (region) => {
        const doubleAreas = listDoubleAreas(region, triangulateRegion(region));
        expect(doubleAreas.filter((doubleArea) => doubleArea <= 0)).toEqual([]);
        expect(doubleAreas.reduce((sum, doubleArea) => sum + doubleArea, 0)).toBe(2 * areaPaths(region));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('makes n + 2h - 2 triangles for each outer contour', () => {
    fc.assert(
      fc.property(unions, (region) => {
        const expectedCount = region.reduce(
          (count, contour) => count + contour.length - 2 * Math.sign(areaPaths([contour])),
          0,
        );
        expect(triangulateRegion(region)).toHaveLength(3 * expectedCount);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  it('accepts no contours that touch or cross', () => {
    fc.assert(
      fc.property(createPolygonsArbitrary(3, 5).filter(hasContact), (region) => {
        expect(triangulateRegion(region)).toBeNull();
      }),
      { seed: 3, numRuns: 5000 },
    );
  });

  it('uses collinear vertices', () => {
    const contour = [{ x: 0, y: 0 }, { x: 5, y: 0 }, ...createSquare(0, 0, 10).slice(1)];
    expect(new Set(triangulateRegion([contour])).size).toBe(5);
  });

  it('rejects an outer contour inside another', () => {
    expect(triangulateRegion([createSquare(0, 0, 10), createSquare(2, 2, 2)])).toBeNull();
  });

  it('rejects a clockwise outer contour', () => {
    expect(triangulateRegion([createSquare(0, 0, 10).reverse()])).toBeNull();
  });
});

describe('triangulateContours', () => {
  it('separates the areas with positive and negative winding numbers', () => {
    const contour = createSquare(0, 0, 10);
    const { positive, negative } = runTask(
      triangulateContours([
        { contour, x: 0, y: 0, weight: 1 },
        { contour, x: 20, y: 0, weight: -1 },
      ]),
    );
    expect([new Set(positive), new Set(negative)]).toEqual([new Set([0, 1, 2, 3]), new Set([4, 5, 6, 7])]);
  });
});

describe('unionRegion', () => {
  it('keeps the non-zero area of random polygons', () => {
    fc.assert(
      fc.property(createPolygonsArbitrary(20, 10), (polygons) => {
        const expectedArea = areaPaths(union(polygons, FillRule.NonZero));
        expect(Math.abs(areaPaths(unionRegion(polygons)) - expectedArea)).toBeLessThan(3e6);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  it('joins squares that touch at a corner', () => {
    expect(unionRegion([createSquare(0, 0, 1000), createSquare(1000, 1000, 1000)])).toHaveLength(1);
  });
});

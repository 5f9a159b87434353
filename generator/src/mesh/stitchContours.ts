import type { Contour, Point } from '../geometry/region';

const lastResultByLower = new WeakMap<Contour, { upper: Contour; triangles: number[] }>();

/**
 * Returns the triangles of the wall between two similar contours of the same orientation, as indices
 * into `lower` followed by `upper`.
 */
export function stitchContours(lower: Contour, upper: Contour): number[] {
  const lastResult = lastResultByLower.get(lower);
  if (lastResult?.upper === upper) return lastResult.triangles;
  const triangles = lower === upper ? stitchQuads(lower.length) : stitchByShorterDiagonal(lower, upper);
  lastResultByLower.set(lower, { upper, triangles });
  return triangles;
}

function stitchQuads(vertexCount: number): number[] {
  const triangles: number[] = [];
  for (let start = vertexCount - 1, end = 0; end < vertexCount; start = end++) {
    triangles.push(start, end, vertexCount + start, end, vertexCount + end, vertexCount + start);
  }
  return triangles;
}

/** Walks along both contours, and each time advances the one that gives the shorter diagonal. */
function stitchByShorterDiagonal(lower: Contour, upper: Contour): number[] {
  const triangles: number[] = [];
  const upperStart = findNearestIndex(upper, lower[0]);
  let lowerStep = 0;
  let upperStep = 0;
  while (lowerStep < lower.length || upperStep < upper.length) {
    const lowerIndex = lowerStep % lower.length;
    const upperIndex = (upperStart + upperStep) % upper.length;
    const nextLowerIndex = (lowerIndex + 1) % lower.length;
    const nextUpperIndex = (upperIndex + 1) % upper.length;
    const advancesLower =
      upperStep === upper.length ||
      (lowerStep < lower.length &&
        computeSquaredDistance(lower[nextLowerIndex], upper[upperIndex]) <=
          computeSquaredDistance(lower[lowerIndex], upper[nextUpperIndex]));
    if (advancesLower) {
      triangles.push(lowerIndex, nextLowerIndex, lower.length + upperIndex);
      lowerStep++;
    } else {
      triangles.push(lowerIndex, lower.length + nextUpperIndex, lower.length + upperIndex);
      upperStep++;
    }
  }
  return triangles;
}

function findNearestIndex(contour: Contour, target: Point): number {
  const distances = contour.map((point) => computeSquaredDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

function computeSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
}

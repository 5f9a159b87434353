import { area } from 'clipper2-ts';
import type { Contour, Point } from '../geometry/region';
import { computeCross } from '../geometry/SweepFront';

/** An edge across the wall. Its indices count on past the end of each contour. */
interface Diagonal {
  lowerIndex: number;
  upperIndex: number;
}

const lastResultByLower = new WeakMap<Contour, { upper: Contour; triangles: number[] }>();

/**
 * Returns the triangles of the wall between two similar contours of the same orientation, as indices
 * into `lower` followed by `upper`.
 */
export function stitchContours(lower: Contour, upper: Contour): number[] {
  const lastResult = lastResultByLower.get(lower);
  if (lastResult?.upper === upper) return lastResult.triangles;
  const triangles = lower === upper ? stitchQuads(lower.length) : stitchSlope(lower, upper);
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

/** Stitches two contours of which one encloses the other. */
function stitchSlope(lower: Contour, upper: Contour): number[] {
  const slopeSign = Math.sign(area(lower) - area(upper));
  // With a sign of 0 no triangle counts as inverted, so that search always succeeds.
  const diagonals = findDiagonals(lower, upper, slopeSign) ?? findDiagonals(lower, upper, 0)!;
  return diagonals.slice(1).flatMap((next, index) => {
    const { lowerIndex, upperIndex } = diagonals[index];
    const nextVertex =
      next.lowerIndex > lowerIndex
        ? next.lowerIndex % lower.length
        : lower.length + (next.upperIndex % upper.length);
    return [lowerIndex % lower.length, nextVertex, lower.length + (upperIndex % upper.length)];
  });
}

/**
 * Returns consecutive diagonals all around the wall, such that no triangle between them is inverted as
 * seen from above, or `null` if there are none. A depth-first search tries the shorter diagonal first,
 * and backtracks only at narrow tips and notches.
 */
function findDiagonals(lower: Contour, upper: Contour, slopeSign: number): Diagonal[] | null {
  const upperStart = findNearestIndex(upper, lower[0]);
  const upperEnd = upperStart + upper.length;
  const isInverted = (a: Point, b: Point, c: Point) => slopeSign * computeCross(a, b, c) < 0;
  const getKey = ({ lowerIndex, upperIndex }: Diagonal) => upperIndex * (lower.length + 1) + lowerIndex;

  function listSuccessors({ lowerIndex, upperIndex }: Diagonal): Diagonal[] {
    const [lowerPoint, nextLower] = [getVertex(lower, lowerIndex), getVertex(lower, lowerIndex + 1)];
    const [upperPoint, nextUpper] = [getVertex(upper, upperIndex), getVertex(upper, upperIndex + 1)];
    const invertsLower = isInverted(lowerPoint, nextLower, upperPoint);
    const invertsUpper = isInverted(lowerPoint, nextUpper, upperPoint);
    // Advancing the other contour cannot resolve an inversion where this one turns towards it.
    if (invertsLower && !isInverted(getVertex(lower, lowerIndex - 1), lowerPoint, nextLower)) return [];
    if (invertsUpper && !isInverted(nextUpper, upperPoint, getVertex(upper, upperIndex - 1))) return [];

    const successors: Diagonal[] = [];
    if (lowerIndex < lower.length && !invertsLower)
      successors.push({ lowerIndex: lowerIndex + 1, upperIndex });
    if (upperIndex < upperEnd && !invertsUpper) successors.push({ lowerIndex, upperIndex: upperIndex + 1 });
    const isUpperShorter =
      computeSquaredDistance(lowerPoint, nextUpper) < computeSquaredDistance(nextLower, upperPoint);
    return isUpperShorter ? successors.reverse() : successors;
  }

  const diagonals = [{ lowerIndex: 0, upperIndex: upperStart }];
  const rejectedKeys = new Set<number>();
  while (diagonals.length > 0) {
    if (diagonals.length > lower.length + upper.length) return diagonals;
    const last = diagonals[diagonals.length - 1];
    const next = listSuccessors(last).find((diagonal) => !rejectedKeys.has(getKey(diagonal)));
    if (next) {
      diagonals.push(next);
    } else {
      rejectedKeys.add(getKey(last));
      diagonals.pop();
    }
  }
  return null;
}

function getVertex(contour: Contour, index: number): Point {
  return contour[(index + contour.length) % contour.length];
}

function findNearestIndex(contour: Contour, target: Point): number {
  const distances = contour.map((point) => computeSquaredDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

function computeSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
}

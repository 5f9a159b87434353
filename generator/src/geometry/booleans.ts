import { area, EndType, FillRule, inflatePaths, JoinType, union } from 'clipper2-ts';
import { CURVE_TOLERANCE_MM, toGridUnits } from './grid';
import type { Contour, Region } from './region';
import { traceOffset } from './traceOffset';
import { triangulateRegion } from './triangulate';

const MITER_LIMIT = 4;
const CURVE_TOLERANCE = toGridUnits(CURVE_TOLERANCE_MM);

/** Contours below this area are artefacts of rounding intersections to the grid. */
const MIN_CONTOUR_AREA = CURVE_TOLERANCE ** 2;

/** The distances, in grid units, by which a region is grown until its contours no longer touch. */
const SEPARATION_DISTANCES = [3, 5, 8, 13, 21];

/**
 * Returns the area that `contours` enclose by `fillRule`. Its contours may touch.
 *
 * Clipper sweeps along y and visits every edge on the sweep line at each vertex. Text is wide, so
 * rotating it by 90° leaves several times fewer edges on that line.
 */
export function fillContours(contours: Contour[], fillRule: FillRule): Region {
  const rotatedContours = contours.map((contour) => contour.map(({ x, y }) => ({ x: -y, y: x })));
  return union(rotatedContours, fillRule).map((contour) => contour.map(({ x, y }) => ({ x: y, y: -x })));
}

/** Returns the area with a non-zero winding number, as a region whose contours do not touch. */
export function unionRegion(contours: Contour[]): Region {
  return triangulateRegion(contours) ? contours : separateContours(fillContours(contours, FillRule.NonZero));
}

/** Grows `region` by `distance` grid units, or shrinks it if `distance` is negative. */
export function offsetRegion(region: Region, distance: number, tolerance = CURVE_TOLERANCE): Region {
  const curves = region.map((contour) => traceOffset(contour, distance, tolerance));
  return triangulateRegion(curves) ? curves : separateContours(fillContours(curves, FillRule.Positive));
}

/**
 * Returns a region that can be extruded, given the output of a Clipper operation. Its contours may
 * touch at points (pixel fonts always do), which would extrude to non-manifold edges.
 */
function separateContours(region: Region): Region {
  let candidate = removeSpecks(region);
  for (const distance of SEPARATION_DISTANCES) {
    if (triangulateRegion(candidate)) return candidate;
    candidate = removeSpecks(inflatePaths(region, distance, JoinType.Miter, EndType.Polygon, MITER_LIMIT));
  }
  if (triangulateRegion(candidate)) return candidate;
  throw new Error(
    `Contours still touch after growing by each of ${SEPARATION_DISTANCES.join(', ')} grid units`,
  );
}

function removeSpecks(region: Region): Region {
  return region.filter((contour) => Math.abs(area(contour)) >= MIN_CONTOUR_AREA);
}

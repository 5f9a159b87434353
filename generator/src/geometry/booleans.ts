import { area, EndType, FillRule, inflatePaths, JoinType, union } from 'clipper2-ts';
import { CURVE_TOLERANCE_MM, toGridUnits } from './grid';
import type { Contour, Region } from './region';
import { triangulateRegion } from './triangulate';

const JOIN_TYPES = { round: JoinType.Round, miter: JoinType.Miter };
const MITER_LIMIT = 4;
const CURVE_TOLERANCE = toGridUnits(CURVE_TOLERANCE_MM);

/** Contours below this area are artefacts of rounding intersections to the grid. */
const MIN_CONTOUR_AREA = CURVE_TOLERANCE ** 2;

/** The distances, in grid units, by which a region is grown until its contours no longer touch. */
const SEPARATION_DISTANCES = [3, 5, 8, 13, 21];

/** Returns the area with a non-zero winding number, as a region whose contours do not touch. */
export function unionRegion(contours: Contour[]): Region {
  return triangulateRegion(contours) ? contours : separateContours(union(contours, FillRule.NonZero));
}

/** Grows `region` by `distance` grid units, or shrinks it if `distance` is negative. */
export function offsetRegion(
  region: Region,
  distance: number,
  join: keyof typeof JOIN_TYPES = 'round',
): Region {
  return separateContours(inflateRegion(region, distance, join));
}

/**
 * Returns a region that can be extruded, given the output of a Clipper operation. Its contours may
 * touch at points (pixel fonts always do), which would extrude to non-manifold edges.
 */
export function separateContours(region: Region): Region {
  let candidate = removeSpecks(region);
  for (const distance of SEPARATION_DISTANCES) {
    if (triangulateRegion(candidate)) return candidate;
    candidate = removeSpecks(inflateRegion(region, distance, 'miter'));
  }
  if (triangulateRegion(candidate)) return candidate;
  throw new Error(
    `Contours still touch after growing by each of ${SEPARATION_DISTANCES.join(', ')} grid units`,
  );
}

function inflateRegion(region: Region, distance: number, join: keyof typeof JOIN_TYPES): Region {
  return inflatePaths(region, distance, JOIN_TYPES[join], EndType.Polygon, MITER_LIMIT, CURVE_TOLERANCE);
}

function removeSpecks(region: Region): Region {
  return region.filter((contour) => Math.abs(area(contour)) >= MIN_CONTOUR_AREA);
}

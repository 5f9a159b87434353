import {
  area,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  ramerDouglasPeucker,
  simplifyPath,
} from 'clipper2-ts';
import type { DesignParams } from '../design/params';
import { fillContours, offsetRegion, unionRegion } from '../geometry/booleans';
import { CURVE_TOLERANCE_MM, toGridUnits } from '../geometry/grid';
import {
  computeBounds,
  createFootprint,
  resolveFootprint,
  type Contour,
  type Footprint,
  type Region,
} from '../geometry/region';
import type { Task } from '../task/task';
import { findBridges } from './bridges';
import { getEdgeDistanceMm } from './holes';
import { getContentMargin } from './margins';
import type { Plate } from './plate';
import { findOuterContour } from './plateRegions';
import { createRectangle } from './polygons';

/** Notches narrower than twice this are filled, and the others rounded. */
const FILLET_RADIUS = toGridUnits(2);

/** The outline is far from the letters, so it need not follow them as closely as the letters do their font. */
const TOLERANCE = toGridUnits(0.06);

const SIMPLIFY_TOLERANCE = toGridUnits(CURVE_TOLERANCE_MM / 2);

/** Material around a hole beyond the minimum, for strength. */
const LUG_REINFORCEMENT_MM = 0.6;

/** A single-contour footprint that the outline must enclose with `margin` to spare. */
interface Island {
  footprint: Footprint;
  margin: number;
}

const simplifiedByContour = new WeakMap<Contour, Region>();
const grownByRegion = new WeakMap<Region, { distance: number; grown: Region }>();

function simplifyContour(contour: Contour): Region {
  let region = simplifiedByContour.get(contour);
  if (!region) {
    const simplified = ramerDouglasPeucker(contour, TOLERANCE);
    region = [area(simplified) > 0 ? simplified : contour];
    simplifiedByContour.set(contour, region);
  }
  return region;
}

/** A union leaves edges that are too short to have a reliable direction, which show as hairline notches. */
function removeShortEdges(contour: Contour): Region {
  return [simplifyPath(contour, SIMPLIFY_TOLERANCE)];
}

function growSegments(segments: Contour[], distance: number): Region {
  return inflatePaths(segments, distance, JoinType.Round, EndType.Round, undefined, TOLERANCE);
}

function growIsland({ footprint, margin }: Island): Contour {
  const distance = margin + FILLET_RADIUS;
  let entry = grownByRegion.get(footprint.region);
  if (entry?.distance !== distance) {
    entry = { distance, grown: [findOuterContour(offsetRegion(footprint.region, distance, TOLERANCE))] };
    grownByRegion.set(footprint.region, entry);
  }
  return resolveFootprint({ ...footprint, region: entry.grown })[0];
}

function listIslands(plate: Plate, content: Footprint[], params: DesignParams): Island[] {
  const contentMargin = getContentMargin(params);
  const islands = content.flatMap(({ region, x, y }) =>
    region
      .filter((contour) => area(contour) > 0)
      .map((contour) => ({
        footprint: createFootprint(simplifyContour(contour), x, y),
        margin: contentMargin,
      })),
  );

  const lugMargin = toGridUnits(getEdgeDistanceMm(params) + LUG_REINFORCEMENT_MM);
  for (const { footprint, seat } of plate.holes)
    islands.push({ footprint: seat ?? footprint, margin: lugMargin });
  if (plate.pocket) islands.push({ footprint: plate.pocket, margin: lugMargin });
  if (plate.extension) {
    const { minX, maxX, maxY } = computeBounds([plate.extension]);
    const root = createRectangle({ minX, maxX, minY: maxY - 1, maxY });
    const margin = maxY - computeBounds([plate.outline]).minY;
    islands.push({ footprint: createFootprint([root]), margin });
  }
  return islands;
}

/**
 * Returns one contour that follows `content`, which must not be empty, and encloses the mounting of
 * `plate`. Separate words, dots and holes are joined by bridges as wide as two margins.
 */
export function* traceTextOutline(plate: Plate, content: Footprint[], params: DesignParams): Task<Contour> {
  const margin = getContentMargin(params);
  const islands = listIslands(plate, content, params);
  const grownContours: Contour[] = [];
  for (const island of islands) {
    grownContours.push(growIsland(island));
    yield;
  }
  const islandContours = islands.map(({ footprint }) => resolveFootprint(footprint)[0]);
  const bridges = growSegments(findBridges(islandContours, margin), margin + FILLET_RADIUS);
  yield;
  const grownOutline = findOuterContour(fillContours([...grownContours, ...bridges], FillRule.NonZero));
  yield;
  const outline = findOuterContour(offsetRegion(removeShortEdges(grownOutline), -FILLET_RADIUS));
  yield;
  return findOuterContour(unionRegion(removeShortEdges(outline)));
}

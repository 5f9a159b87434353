import type { DesignParams } from '../design/params';
import { getCountersinkDepthMm, MAGNET_CLEARANCE_MM } from '../design/thickness';
import { countCircleSegments, createCircle } from '../geometry/circle';
import { toGridUnits } from '../geometry/grid';
import { createFootprint, resolveFootprint, type Footprint, type Point } from '../geometry/region';
import { findFreeSpan, findVerticalSpan, type Span } from './freeSpan';
import type { Outline } from './outlines';
import type { Hole, Obstacle } from './plate';
import { computeDistance, createCenteredBounds, createRectangle } from './polygons';

/** The least material between a hole or pocket and the edge, and between two holes. */
export const MIN_EDGE_DISTANCE_MM = 2;

/** Holes move this much further from the edge where there is room, for strength. */
const EXTRA_EDGE_DISTANCE = toGridUnits(1);
const BORDER_GAP_MM = 0.8;

/** The clearances between content and a hole, which leaves room for a screw head or ring, or a countersink. */
const HOLE_CLEARANCE = toGridUnits(2);
const SEAT_CLEARANCE = toGridUnits(1);

const TIE_CLEARANCE_MM = 0.6;
const CORNER_SEARCH_STEP = toGridUnits(1);

/** The space that a hole needs: every point within `clearance` of a rectangle around its centre. */
interface Extent {
  halfWidth: number;
  halfHeight: number;
  clearance: number;
}

export function getEdgeDistanceMm({ border, wallMm }: DesignParams): number {
  return Math.max(MIN_EDGE_DISTANCE_MM, border ? wallMm + BORDER_GAP_MM : 0);
}

function createRoundExtent(radiusMm: number, params: DesignParams): Extent {
  // One grid unit less, so that a hole that fits exactly is not rejected by rounding.
  return { halfWidth: 0, halfHeight: 0, clearance: toGridUnits(radiusMm + getEdgeDistanceMm(params)) - 1 };
}

/** Returns the x interval of the valid centres on the line through `anchor`, if that has room. */
function findCenterSpan(
  { contour }: Outline,
  anchor: Point,
  { halfWidth, halfHeight, clearance }: Extent,
): Span | null {
  const band = { minY: anchor.y - halfHeight, maxY: anchor.y + halfHeight };
  const freeSpan = findFreeSpan(contour, 'inside', band, clearance, anchor.x);
  if (!freeSpan) return null;
  const span = { min: Math.ceil(freeSpan.min + halfWidth), max: Math.floor(freeSpan.max - halfWidth) };
  return span.min <= span.max ? span : null;
}

/** Returns the outermost valid centres on the shape's axis, if they are at least `minDistance` apart. */
function findEndCenters(outline: Outline, extent: Extent, minDistance: number): [Point, Point] | null {
  const { axisY: y, lobeX } = outline;
  const [left, right] = [-lobeX, lobeX].map(
    (x) => findCenterSpan(outline, { x, y }, extent) ?? findCenterSpan(outline, { x: 0, y }, extent),
  );
  if (!left || !right || right.max - left.min < minDistance) return null;
  const inset = Math.min(
    EXTRA_EDGE_DISTANCE,
    Math.floor((right.max - left.min - minDistance) / 2),
    Math.floor((left.max - left.min) / 2),
  );
  return [
    { x: left.min + inset, y },
    { x: right.max - inset, y },
  ];
}

function findTopCenter({ contour }: Outline, { clearance }: Extent): Point | null {
  const span = findVerticalSpan(contour, clearance - 1);
  if (!span) return null;
  return { x: 0, y: Math.floor(span.max - Math.min(EXTRA_EDGE_DISTANCE, (span.max - span.min) / 2)) };
}

/** Returns the first valid centre on the way from `start` to the shape's centre. */
function findFirstCenter({ contour, centerY }: Outline, start: Point, { clearance }: Extent): Point | null {
  const stepCount = Math.ceil(computeDistance(start, { x: 0, y: centerY }) / CORNER_SEARCH_STEP) + 1;
  for (let step = 0; step <= stepCount; step++) {
    const x = Math.round(start.x * (1 - step / stepCount));
    const y = Math.round(start.y + ((centerY - start.y) * step) / stepCount);
    if (findFreeSpan(contour, 'inside', { minY: y, maxY: y }, clearance, x)) return { x, y };
  }
  return null;
}

function findCornerCenters(outline: Outline, extent: Extent, params: DesignParams): Point[] | null {
  const bounds = createCenteredBounds(params.widthMm, params.heightMm);
  const inset = extent.clearance + EXTRA_EDGE_DISTANCE;
  const maxX = Math.max(0, bounds.maxX - inset);
  const maxY = Math.max(0, bounds.maxY - inset);
  const corners = createRectangle({ minX: -maxX, minY: -maxY, maxX, maxY });
  const centers = corners.map((corner) => findFirstCenter(outline, corner, extent));
  return centers.every((center) => center !== null) ? centers : null;
}

function areSeparated(centers: Point[], minDistance: number): boolean {
  return centers.every((center, index) =>
    centers.slice(0, index).every((other) => computeDistance(center, other) >= minDistance),
  );
}

export function layoutKeyringHole(outline: Outline, params: DesignParams): Hole[] | null {
  const radiusMm = params.holeDiameterMm / 2;
  const extent = createRoundExtent(radiusMm, params);
  const center =
    params.keyringPosition === 'top'
      ? findTopCenter(outline, extent)
      : findEndCenters(outline, extent, 0)?.[0];
  return center
    ? [{ footprint: createFootprint([createCircle(radiusMm)], center.x, center.y), seat: null }]
    : null;
}

export function layoutScrewHoles(outline: Outline, params: DesignParams): Hole[] | null {
  const radiusMm = params.holeDiameterMm / 2;
  const seatRadiusMm = radiusMm + getCountersinkDepthMm(params);
  const extent = createRoundExtent(seatRadiusMm, params);
  const minDistance = toGridUnits(2 * seatRadiusMm + MIN_EDGE_DISTANCE_MM);
  const centers =
    params.screwCount === 2
      ? findEndCenters(outline, extent, minDistance)
      : findCornerCenters(outline, extent, params);
  if (!centers || !areSeparated(centers, minDistance)) return null;

  const hole = [createCircle(radiusMm, countCircleSegments(seatRadiusMm))];
  const seat = params.countersink ? [createCircle(seatRadiusMm)] : null;
  return centers.map(({ x, y }) => ({
    footprint: createFootprint(hole, x, y),
    seat: seat && createFootprint(seat, x, y),
  }));
}

export function layoutTieSlots(outline: Outline, params: DesignParams): Hole[] | null {
  // Cable ties are about 1 mm thick at a width of 2.5 mm, and 2 mm at 9 mm.
  const tieThicknessMm = 0.8 + 0.15 * params.holeDiameterMm;
  const clearanceMm = TIE_CLEARANCE_MM - params.fitOffsetMm;
  const bounds = createCenteredBounds(tieThicknessMm + clearanceMm, params.holeDiameterMm + clearanceMm);
  const extent = { ...createRoundExtent(0, params), halfWidth: bounds.maxX, halfHeight: bounds.maxY };
  const centers = findEndCenters(outline, extent, 2 * bounds.maxX + toGridUnits(MIN_EDGE_DISTANCE_MM));
  const slot = [createRectangle(bounds)];
  return centers && centers.map(({ x, y }) => ({ footprint: createFootprint(slot, x, y), seat: null }));
}

export function layoutMagnetPocket(outline: Outline, params: DesignParams): Footprint | null {
  const radiusMm = (params.magnetDiameterMm + MAGNET_CLEARANCE_MM - params.fitOffsetMm) / 2;
  const extent = createRoundExtent(radiusMm, { ...params, border: false });
  if (!findCenterSpan(outline, { x: 0, y: outline.centerY }, extent)) return null;
  return createFootprint([createCircle(radiusMm)], 0, outline.centerY);
}

export function createHoleObstacle({ footprint, seat }: Hole): Obstacle {
  return {
    contour: resolveFootprint(seat ?? footprint)[0],
    clearance: seat ? SEAT_CLEARANCE : HOLE_CLEARANCE,
  };
}

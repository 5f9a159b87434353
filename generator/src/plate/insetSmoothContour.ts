import { FillRule, simplifyPath, union } from 'clipper2-ts';
import { separateContours } from '../geometry/booleans';
import { countCircleSegments } from '../geometry/circle';
import { CURVE_TOLERANCE_MM, toGridUnits, toMillimetres } from '../geometry/grid';
import type { Contour, Point, Region } from '../geometry/region';
import { computeDistance } from './polygons';

const SIMPLIFY_TOLERANCE = toGridUnits(CURVE_TOLERANCE_MM / 2);

/** Returns `contour` rotated so that its longest edge is the one that closes it. */
function startAfterLongestEdge(contour: Contour): Contour {
  const lengths = contour.map((point, index) =>
    computeDistance(point, contour[(index + contour.length - 1) % contour.length]),
  );
  const startIndex = lengths.indexOf(Math.max(...lengths));
  return [...contour.slice(startIndex), ...contour.slice(0, startIndex)];
}

/** Appends the point `distance` to the left of `vertex` at `heading`, unless it lies behind the last one. */
function appendInsetPoint(inset: Contour, vertex: Point, heading: number, distance: number): void {
  const directionX = Math.cos(heading);
  const directionY = Math.sin(heading);
  const x = Math.round(vertex.x - distance * directionY);
  const y = Math.round(vertex.y + distance * directionX);
  const last = inset[inset.length - 1];
  if (inset.length === 0 || (x - last.x) * directionX + (y - last.y) * directionY > 0) inset.push({ x, y });
}

/**
 * Shrinks a counter-clockwise contour whose convex curves all have a radius of at least `distance`.
 * It is several times faster than `offsetRegion`, which adds a loop at every convex vertex in order
 * to handle any contour, and then has to resolve their intersections.
 */
export function insetSmoothContour(source: Contour, distance: number): Region {
  // Simplifying removes the edges that are too short to have a reliable direction.
  const contour = startAfterLongestEdge(simplifyPath(source, SIMPLIFY_TOLERANCE));
  const maxSegmentAngle = (2 * Math.PI) / countCircleSegments(toMillimetres(distance));
  const inset: Contour = [];
  contour.forEach((vertex, index) => {
    const previous = contour[(index + contour.length - 1) % contour.length];
    const next = contour[(index + 1) % contour.length];
    const heading = Math.atan2(vertex.y - previous.y, vertex.x - previous.x);
    const nextHeading = Math.atan2(next.y - vertex.y, next.x - vertex.x);
    const turnAngle = ((nextHeading - heading + 3 * Math.PI) % (2 * Math.PI)) - Math.PI;

    // A convex vertex becomes a mitre, and a concave one an arc.
    if (turnAngle > -maxSegmentAngle) {
      appendInsetPoint(inset, vertex, heading + turnAngle / 2, distance / Math.cos(turnAngle / 2));
      return;
    }
    const segmentCount = Math.ceil(-turnAngle / maxSegmentAngle);
    for (let step = 0; step <= segmentCount; step++) {
      appendInsetPoint(inset, vertex, heading + (turnAngle * step) / segmentCount, distance);
    }
  });
  return separateContours(union([inset], FillRule.Positive));
}

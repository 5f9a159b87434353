import type { Bounds, Point, Region } from '../geometry/region';
import type { Task } from '../task/task';

/** Edges that open by more than this angle form a corner, not a stroke or a gap. */
const MAX_OPENING_ANGLE = (25 * Math.PI) / 180;
const MAX_DIRECTION_PRODUCT = -Math.cos(MAX_OPENING_ANGLE);
/** A shorter span, in grid units, is rounding error at a vertex that two edges share. */
const MIN_SPAN_LENGTH = 0.01;
const EDGES_PER_STEP = 200;

/** Material lies to the left of every edge, so a stroke is measured leftwards and a gap rightwards. */
export type Side = 1 | -1;

export interface Edge extends Bounds {
  start: Point;
  /** A unit vector. */
  direction: Point;
  length: number;
  /** The distance along the contour from its first point to `start`. */
  startDistance: number;
  /** Shared by the edges of one contour. */
  contour: { perimeter: number };
}

/** The width across a stroke or gap, measured from the point at `distance` along an edge's contour. */
export interface Crossing {
  distance: number;
  width: number;
  point: Point;
  /** The unit vector from `point` across the stroke or gap. */
  normal: Point;
}

/** A part of `edge` that is closer than the maximum width to an edge that faces it. */
export interface Span {
  edge: Edge;
  first: Crossing;
  last: Crossing;
}

export function listEdges(region: Region): Edge[] {
  return region.flatMap((points) => {
    const contour = { perimeter: 0 };
    return points.map((start, index) => {
      const end = points[(index + 1) % points.length];
      const length = Math.hypot(end.x - start.x, end.y - start.y);
      const startDistance = contour.perimeter;
      contour.perimeter += length;
      return {
        start,
        direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
        length,
        startDistance,
        contour,
        minX: Math.min(start.x, end.x),
        minY: Math.min(start.y, end.y),
        maxX: Math.max(start.x, end.x),
        maxY: Math.max(start.y, end.y),
      };
    });
  });
}

export function areWithinDistance(first: Bounds, second: Bounds, distance: number): boolean {
  return (
    first.minX - distance < second.maxX &&
    second.minX - distance < first.maxX &&
    first.minY - distance < second.maxY &&
    second.minY - distance < first.maxY
  );
}

/** Returns the pairs of `edges` that run in nearly opposite directions within `maxWidth`, by a sweep in x. */
export function* findFacingEdges(edges: Edge[], maxWidth: number): Task<[Edge, Edge][]> {
  const sortedEdges = [...edges].sort((first, second) => first.minX - second.minX);
  const pairs: [Edge, Edge][] = [];
  for (let index = 0; index < sortedEdges.length; index++) {
    const edge = sortedEdges[index];
    for (let next = index + 1; next < sortedEdges.length; next++) {
      const other = sortedEdges[next];
      if (other.minX > edge.maxX + maxWidth) break;
      const directionProduct = edge.direction.x * other.direction.x + edge.direction.y * other.direction.y;
      if (directionProduct < MAX_DIRECTION_PRODUCT && areWithinDistance(edge, other, maxWidth)) {
        pairs.push([edge, other]);
      }
    }
    if (index % EDGES_PER_STEP === EDGES_PER_STEP - 1) yield;
  }
  return pairs;
}

/** Returns the spans on both edges of each pair where the other edge is on `side` and within `maxWidth`. */
export function measureSpans(pairs: [Edge, Edge][], side: Side, maxWidth: number): Span[] {
  return pairs
    .flatMap(([first, second]) => [
      measureSpan(first, second, side, maxWidth),
      measureSpan(second, first, side, maxWidth),
    ])
    .filter((span) => span !== null);
}

function measureSpan(edge: Edge, other: Edge, side: Side, maxWidth: number): Span | null {
  const { start, direction } = edge;
  const normal = { x: -side * direction.y, y: side * direction.x };
  const offset = { x: other.start.x - start.x, y: other.start.y - start.y };

  // At position s along `edge`, the width is startWidth + slope * s.
  const otherStart = computeDot(offset, direction);
  const otherEnd = otherStart + other.length * computeDot(other.direction, direction);
  const slope = computeDot(other.direction, normal) / computeDot(other.direction, direction);
  const startWidth = computeDot(offset, normal) - slope * otherStart;

  let from = Math.max(0, otherEnd);
  let to = Math.min(edge.length, otherStart);
  if (slope !== 0) {
    const closedPosition = -startWidth / slope;
    const widePosition = (maxWidth - startWidth) / slope;
    from = Math.max(from, Math.min(closedPosition, widePosition));
    to = Math.min(to, Math.max(closedPosition, widePosition));
  } else if (startWidth <= 0 || startWidth >= maxWidth) {
    return null;
  }
  if (to - from < MIN_SPAN_LENGTH) return null;

  const measureCrossing = (position: number): Crossing => ({
    distance: edge.startDistance + position,
    width: startWidth + slope * position,
    point: { x: start.x + position * direction.x, y: start.y + position * direction.y },
    normal,
  });
  return { edge, first: measureCrossing(from), last: measureCrossing(to) };
}

export function computeDot(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

import type { Contour, Point } from './region';

interface Edge {
  /** The direction, in radians. */
  heading: number;
  length: number;
}

/**
 * Returns the curve that runs `distance` to the right of `contour`, with round corners within
 * `tolerance`. It may cross itself: the offset region is where its winding number is positive.
 *
 * Clipper's offset adds a loop at every inner corner, and resolving their intersections takes most
 * of its time. This adds one only where the adjacent edges are too short for a mitre.
 */
export function traceOffset(contour: Contour, distance: number, tolerance: number): Contour {
  const vertices = contour.filter((point, index) => !arePointsEqual(point, contour.at(index - 1)!));
  const edges = vertices.map((vertex, index) => measureEdge(vertex, vertices[(index + 1) % vertices.length]));
  const radius = Math.abs(distance);
  const maxSegmentAngle = 2 * Math.acos(radius / (radius + tolerance));

  const curve: Contour = [];
  const addPoint = ({ x, y }: Point, heading: number, offset: number) =>
    curve.push({
      x: Math.round(x + offset * Math.sin(heading)),
      y: Math.round(y - offset * Math.cos(heading)),
    });

  vertices.forEach((vertex, index) => {
    const incoming = edges.at(index - 1)!;
    const outgoing = edges[index];
    const turnAngle = ((outgoing.heading - incoming.heading + 3 * Math.PI) % (2 * Math.PI)) - Math.PI;
    const angle = Math.abs(turnAngle);
    const isOuterCorner = turnAngle * distance > 0;
    const hasMiter = isOuterCorner
      ? angle <= maxSegmentAngle
      : doesMiterFit(angle, radius, Math.min(incoming.length, outgoing.length));

    if (hasMiter) {
      addPoint(vertex, incoming.heading + turnAngle / 2, distance / Math.cos(angle / 2));
    } else if (isOuterCorner) {
      const segmentCount = Math.ceil(angle / maxSegmentAngle);
      for (let step = 0; step <= segmentCount; step++) {
        addPoint(vertex, incoming.heading + (turnAngle * step) / segmentCount, distance);
      }
    } else {
      addPoint(vertex, incoming.heading, distance);
      curve.push(vertex);
      addPoint(vertex, outgoing.heading, distance);
    }
  });
  return curve;
}

/**
 * Returns whether a mitre encloses the same area as a loop at an inner corner: it must take at most
 * half of each edge, and the loop must lie within the strip that each edge sweeps.
 */
function doesMiterFit(angle: number, radius: number, edgeLength: number): boolean {
  return radius * Math.tan(angle / 2) <= edgeLength / 2 && radius * Math.sin(angle) <= edgeLength;
}

function measureEdge(start: Point, end: Point): Edge {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return { heading: Math.atan2(deltaY, deltaX), length: Math.sqrt(deltaX * deltaX + deltaY * deltaY) };
}

function arePointsEqual(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

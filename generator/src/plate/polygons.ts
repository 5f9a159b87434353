import { countCircleSegments } from '../geometry/circle';
import { toGridUnits } from '../geometry/grid';
import { computeBounds, type Bounds, type Contour, type Point } from '../geometry/region';

/** Vertices closer than this, in grid units, are merged, so that rounding cannot reverse an edge. */
const MIN_EDGE_LENGTH = 8;

/** A point in millimetres. */
export type PointMm = Point;

export interface Corner extends PointMm {
  radiusMm: number;
}

export function createRectangle({ minX, minY, maxX, maxY }: Bounds): Contour {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function createCenteredBounds(widthMm: number, heightMm: number): Bounds {
  const maxX = toGridUnits(widthMm / 2);
  const maxY = toGridUnits(heightMm / 2);
  return { minX: -maxX, minY: -maxY, maxX, maxY };
}

/** Returns the points of an elliptical arc, both ends included. Angles are in radians. */
export function createArc(center: PointMm, radii: PointMm, startAngle: number, endAngle: number): PointMm[] {
  const turnCount = Math.abs(endAngle - startAngle) / (2 * Math.PI);
  const segmentCount = Math.max(1, Math.round(turnCount * countCircleSegments(Math.max(radii.x, radii.y))));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = startAngle + ((endAngle - startAngle) * index) / segmentCount;
    return { x: center.x + radii.x * Math.cos(angle), y: center.y + radii.y * Math.sin(angle) };
  });
}

/** Rounds each corner of a convex, counter-clockwise polygon, by at most half of each adjacent edge. */
export function roundCorners(corners: Corner[]): PointMm[] {
  return corners.flatMap((corner, index): PointMm[] => {
    if (corner.radiusMm === 0) return [corner];
    const previous = corners[(index + corners.length - 1) % corners.length];
    const next = corners[(index + 1) % corners.length];
    const incomingAngle = Math.atan2(corner.y - previous.y, corner.x - previous.x);
    const outgoingAngle = Math.atan2(next.y - corner.y, next.x - corner.x);
    const turnAngle = (outgoingAngle - incomingAngle + 2 * Math.PI) % (2 * Math.PI);
    const maxTangentLength = Math.min(computeDistance(previous, corner), computeDistance(corner, next)) / 2;
    const radius = Math.min(corner.radiusMm, maxTangentLength / Math.tan(turnAngle / 2));

    const startAngle = incomingAngle - Math.PI / 2;
    const bisectorAngle = startAngle + turnAngle / 2;
    const centerDistance = radius / Math.cos(turnAngle / 2);
    const center = {
      x: corner.x - centerDistance * Math.cos(bisectorAngle),
      y: corner.y - centerDistance * Math.sin(bisectorAngle),
    };
    return createArc(center, { x: radius, y: radius }, startAngle, startAngle + turnAngle);
  });
}

/** Returns `points` on the grid, stretched to fill `bounds` exactly, which rounded tips fall short of. */
export function fitContour(points: PointMm[], bounds: Bounds): Contour {
  const source = computeBounds([points]);
  const scaleX = (bounds.maxX - bounds.minX) / (source.maxX - source.minX);
  const scaleY = (bounds.maxY - bounds.minY) / (source.maxY - source.minY);
  const contour: Contour = [];
  for (const { x, y } of points) {
    const point = {
      x: bounds.minX + Math.round((x - source.minX) * scaleX),
      y: bounds.minY + Math.round((y - source.minY) * scaleY),
    };
    if (contour.length === 0 || computeDistance(point, contour[contour.length - 1]) >= MIN_EDGE_LENGTH) {
      contour.push(point);
    }
  }
  if (computeDistance(contour[0], contour[contour.length - 1]) < MIN_EDGE_LENGTH) contour.pop();
  return contour;
}

export function createRoundedRectangle(widthMm: number, heightMm: number, radiusMm: number): Contour {
  const corners = createRectangle({ minX: 0, minY: 0, maxX: widthMm, maxY: heightMm });
  const points = roundCorners(corners.map(({ x, y }) => ({ x, y, radiusMm })));
  return fitContour(points, createCenteredBounds(widthMm, heightMm));
}

export function computeDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

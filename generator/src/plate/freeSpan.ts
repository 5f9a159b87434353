import type { Contour, Point } from '../geometry/region';

export interface Span {
  min: number;
  max: number;
}

/** A horizontal strip of the plane. */
export interface Band {
  minY: number;
  maxY: number;
}

/**
 * Returns the x interval around `anchorX` in which the whole height of `band` is on the given `side` of
 * `contour` and at least `clearance` away from it, or `null` if `anchorX` is not. It is exact, and
 * costs one pass over the edges.
 */
export function findFreeSpan(
  contour: Contour,
  side: 'inside' | 'outside',
  band: Band,
  clearance: number,
  anchorX = 0,
): Span | null {
  const span = { min: -Infinity, max: Infinity };
  const lowY = band.minY - clearance;
  const highY = band.maxY + clearance;
  const middleY = (band.minY + band.maxY) / 2;
  let isInside = false;
  for (let index = 0, start = contour[contour.length - 1]; index < contour.length; start = contour[index++]) {
    const end = contour[index];
    if ((start.y <= lowY && end.y <= lowY) || (start.y >= highY && end.y >= highY)) continue;

    const blocked = findBlockedSpan(start, end, band, clearance);
    if (blocked.min > anchorX) {
      span.max = Math.min(span.max, blocked.min);
    } else if (blocked.max < anchorX) {
      span.min = Math.max(span.min, blocked.max);
      if (start.y > middleY !== end.y > middleY) isInside = !isInside;
    } else {
      return null;
    }
  }
  return isInside === (side === 'inside') ? span : null;
}

/** Returns the y interval in which x = 0 is inside `contour` and at least `clearance` away from it. */
export function findVerticalSpan(contour: Contour, clearance: number): Span | null {
  const transposed = contour.map(({ x, y }) => ({ x: y, y: x }));
  // The band has a height, so that a vertex on x = 0, such as a tip, still bounds the span.
  return findFreeSpan(transposed, 'inside', { minY: -1, maxY: 1 }, clearance);
}

/** Returns the x extent, within `band`, of the points nearer than `clearance` to the edge: two discs and two sides. */
function findBlockedSpan(start: Point, end: Point, band: Band, clearance: number): Span {
  const blocked = { min: Infinity, max: -Infinity };
  includeDisc(blocked, start, band, clearance);
  includeDisc(blocked, end, band, clearance);

  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (deltaY === 0) return blocked;
  const normalScale = clearance / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  for (let sign = -1; sign <= 1; sign += 2) {
    const sideX = start.x + sign * normalScale * deltaY;
    const sideY = start.y - sign * normalScale * deltaX;
    const lowT = (band.minY - sideY) / deltaY;
    const highT = (band.maxY - sideY) / deltaY;
    const entryT = Math.max(0, Math.min(lowT, highT));
    const exitT = Math.min(1, Math.max(lowT, highT));
    if (entryT > exitT) continue;
    includeX(blocked, sideX + entryT * deltaX);
    includeX(blocked, sideX + exitT * deltaX);
  }
  return blocked;
}

function includeDisc(span: Span, center: Point, band: Band, radius: number): void {
  const distanceY = Math.max(0, band.minY - center.y, center.y - band.maxY);
  if (distanceY > radius) return;
  const halfChord = Math.sqrt(radius * radius - distanceY * distanceY);
  includeX(span, center.x - halfChord);
  includeX(span, center.x + halfChord);
}

function includeX(span: Span, x: number): void {
  if (x < span.min) span.min = x;
  if (x > span.max) span.max = x;
}

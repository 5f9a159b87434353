import type { Bounds } from '../geometry/region';
import { findFreeSpan, type Span } from './freeSpan';
import type { Plate } from './plate';

/** A rectangle that must stay `margin` inside the outline, and clear of every obstacle. */
export interface ContentBox extends Bounds {
  margin: number;
}

/** Returns the x offsets at which all `boxes`, moved up by `offsetY`, lie in the free area of `plate`. */
export function findOffsetSpan(plate: Plate, boxes: ContentBox[], offsetY: number): Span | null {
  const offsets = { min: -Infinity, max: Infinity };
  for (const box of boxes) {
    const band = { minY: box.minY + offsetY, maxY: box.maxY + offsetY };
    const spans = [
      findFreeSpan(plate.outline, 'inside', band, box.margin),
      ...plate.obstacles.map(({ contour, clearance }) => findFreeSpan(contour, 'outside', band, clearance)),
    ];
    for (const span of spans) {
      if (!span) return null;
      offsets.min = Math.max(offsets.min, Math.ceil(span.min - box.minX));
      offsets.max = Math.min(offsets.max, Math.floor(span.max - box.maxX));
    }
    if (offsets.min > offsets.max) return null;
  }
  return offsets;
}

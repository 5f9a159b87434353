import { CURVE_TOLERANCE_MM, toGridUnits } from './grid';
import type { Contour } from './region';

const MIN_SEGMENT_COUNT = 8;

/** Returns a multiple of four, so that the polygon reaches the full radius on both axes. */
export function countCircleSegments(radiusMm: number): number {
  const maxSegmentAngle = 2 * Math.acos(Math.max(0, 1 - CURVE_TOLERANCE_MM / radiusMm));
  return Math.max(MIN_SEGMENT_COUNT, 4 * Math.ceil(Math.PI / 2 / maxSegmentAngle));
}

/** Returns a counter-clockwise circle around the origin. */
export function createCircle(radiusMm: number, segmentCount = countCircleSegments(radiusMm)): Contour {
  return Array.from({ length: segmentCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return { x: toGridUnits(radiusMm * Math.cos(angle)), y: toGridUnits(radiusMm * Math.sin(angle)) };
  });
}

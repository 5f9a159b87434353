import { FillRule, union } from 'clipper2-ts';
import { separateContours } from '../geometry/booleans';
import { countCircleSegments } from '../geometry/circle';
import { toMillimetres } from '../geometry/grid';
import type { Contour, Region } from '../geometry/region';

/**
 * Shrinks a counter-clockwise contour whose convex curves all have a radius of at least `distance`.
 * It is several times faster than `offsetRegion`, which adds a loop at every convex vertex in order
 * to handle any contour, and then has to resolve their intersections.
 */
export function insetSmoothContour(contour: Contour, distance: number): Region {
  const maxSegmentAngle = (2 * Math.PI) / countCircleSegments(toMillimetres(distance));
  const inset: Contour = [];
  contour.forEach((point, index) => {
    const previous = contour[(index + contour.length - 1) % contour.length];
    const next = contour[(index + 1) % contour.length];
    const normalAngle = Math.atan2(point.y - previous.y, point.x - previous.x) + Math.PI / 2;
    const nextNormalAngle = Math.atan2(next.y - point.y, next.x - point.x) + Math.PI / 2;
    const turnAngle = ((nextNormalAngle - normalAngle + 3 * Math.PI) % (2 * Math.PI)) - Math.PI;
    const addPoint = (angle: number, length: number) =>
      inset.push({
        x: Math.round(point.x + length * Math.cos(angle)),
        y: Math.round(point.y + length * Math.sin(angle)),
      });

    if (turnAngle > -maxSegmentAngle) {
      addPoint(normalAngle + turnAngle / 2, distance / Math.cos(turnAngle / 2));
      return;
    }
    const segmentCount = Math.ceil(-turnAngle / maxSegmentAngle);
    for (let step = 0; step <= segmentCount; step++) {
      addPoint(normalAngle + (turnAngle * step) / segmentCount, distance);
    }
  });
  // An edge shorter than the mitres at its ends is reversed into a small loop, which this removes.
  return separateContours(union([inset], FillRule.Positive));
}

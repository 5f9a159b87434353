import type { Point } from '../geometry/region';

const AXES = ['x', 'y'] as const;

/** A quadratic Bézier curve. A straight line has its control point at its start. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

export function reverseCurve({ start, control, end }: Curve): Curve {
  return { start: end, control, end: start };
}

export function evaluateCurve({ start, control, end }: Curve, t: number): Point {
  const startWeight = (1 - t) * (1 - t);
  const endWeight = t * t;
  const controlWeight = 1 - startWeight - endWeight;
  return {
    x: startWeight * start.x + controlWeight * control.x + endWeight * end.x,
    y: startWeight * start.y + controlWeight * control.y + endWeight * end.y,
  };
}

/** Returns the start of `curve` and the points at which it turns back in x or y. */
export function listExtremePoints(curve: Curve): Point[] {
  const { start, control, end } = curve;
  const points = [start];
  for (const axis of AXES) {
    const t = (start[axis] - control[axis]) / (start[axis] - 2 * control[axis] + end[axis]);
    if (t > 0 && t < 1) points.push(evaluateCurve(curve, t));
  }
  return points;
}

/** Returns the least number of equal parameter steps whose chords stay within `tolerance` of `curve`. */
export function countChords(curve: Curve, tolerance: number): number {
  const { start, control, end } = curve;
  const controlArea =
    Math.abs((control.x - start.x) * (end.y - start.y) - (control.y - start.y) * (end.x - start.x)) / 2;
  if (controlArea === 0) return 1;

  // One of n parts has a control triangle of 1/n³ of the area, and deviates from its chord by that
  // area over the chord's length. The part with the shortest chord deviates most.
  let chordCount = 1;
  while (controlArea / chordCount ** 3 > tolerance * measureShortestChord(curve, chordCount)) chordCount++;
  return chordCount;
}

function measureShortestChord(curve: Curve, chordCount: number): number {
  let shortestLength = Infinity;
  let previousPoint = curve.start;
  for (let index = 1; index <= chordCount; index++) {
    const point = evaluateCurve(curve, index / chordCount);
    const length = Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
    shortestLength = Math.min(shortestLength, length);
    previousPoint = point;
  }
  return shortestLength;
}

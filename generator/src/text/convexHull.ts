import type { Point } from '../geometry/region';

/** Returns the counter-clockwise convex hull of `points`, by Andrew's monotone chain. O(n log n). */
export function computeConvexHull(points: Point[]): Point[] {
  const sortedPoints = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  const lowerChain = buildChain(sortedPoints);
  const upperChain = buildChain(sortedPoints.reverse());
  return [...lowerChain, ...upperChain];
}

/** Returns one side of the hull, without its last point, which starts the other side. */
function buildChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (chain.length >= 2 && !isLeftTurn(chain[chain.length - 2], chain[chain.length - 1], point)) {
      chain.pop();
    }
    chain.push(point);
  }
  chain.pop();
  return chain;
}

function isLeftTurn(a: Point, b: Point, c: Point): boolean {
  return (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);
}

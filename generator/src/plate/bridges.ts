import { computeBounds, type Bounds, type Contour, type Point } from '../geometry/region';
import { computeDistance } from './polygons';

type Bridge = [Point, Point];

function computeSquaredGap(first: Bounds, second: Bounds): number {
  const gapX = Math.max(0, first.minX - second.maxX, second.minX - first.maxX);
  const gapY = Math.max(0, first.minY - second.maxY, second.minY - first.maxY);
  return gapX * gapX + gapY * gapY;
}

/** Returns the edges of the minimum spanning tree of `boxes`, as index pairs (Prim's algorithm). */
function findSpanningTree(boxes: Bounds[]): [number, number][] {
  const edges: [number, number][] = [];
  const pending = boxes.map((_, index) => ({ index, nearestIndex: 0, squaredGap: Infinity })).slice(1);
  let addedIndex = 0;
  while (pending.length > 0) {
    let next = pending[0];
    for (const node of pending) {
      const squaredGap = computeSquaredGap(boxes[addedIndex], boxes[node.index]);
      if (squaredGap < node.squaredGap) {
        node.squaredGap = squaredGap;
        node.nearestIndex = addedIndex;
      }
      if (node.squaredGap < next.squaredGap) next = node;
    }
    pending.splice(pending.indexOf(next), 1);
    edges.push([next.nearestIndex, next.index]);
    addedIndex = next.index;
  }
  return edges;
}

function findNearestPoint(contour: Contour, target: Point): Point {
  let nearest = contour[0];
  let nearestDistance = Infinity;
  contour.forEach((start, index) => {
    const end = contour[(index + 1) % contour.length];
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const projection = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
    const t = Math.min(1, Math.max(0, projection / (deltaX * deltaX + deltaY * deltaY)));
    const point = { x: Math.round(start.x + t * deltaX), y: Math.round(start.y + t * deltaY) };
    const distance = computeDistance(point, target);
    if (distance < nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  });
  return nearest;
}

/** Returns segments that connect all `contours` to each other, except across gaps of at most `maxGap`. */
export function findBridges(contours: Contour[], maxGap: number): Bridge[] {
  const boxes = contours.map((contour) => computeBounds([contour]));
  const bridges = findSpanningTree(boxes).map(([fromIndex, toIndex]): Bridge => {
    // Projecting back and forth approaches the nearest pair of points in linear time.
    const { minX, minY, maxX, maxY } = boxes[toIndex];
    const estimate = findNearestPoint(contours[fromIndex], { x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
    const end = findNearestPoint(contours[toIndex], estimate);
    return [findNearestPoint(contours[fromIndex], end), end];
  });
  return bridges.filter(([start, end]) => computeDistance(start, end) > maxGap);
}

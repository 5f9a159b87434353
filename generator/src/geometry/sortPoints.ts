import { computeBounds, type Point } from './region';

/**
 * Returns `points` ordered by y, then by x. It packs each point's position and index into one number,
 * because sorting numbers natively takes about half as long as sorting with a comparator.
 */
export function sortPoints<Item extends Point>(points: Item[]): Item[] {
  const { minX, minY, maxX, maxY } = computeBounds([points]);
  const width = maxX - minX + 1;
  const height = maxY - minY + 1;
  // A power of two, so that the index is the low bits of a key.
  const indexLimit = 2 ** (32 - Math.clz32(points.length));
  if (width * height * indexLimit > Number.MAX_SAFE_INTEGER) {
    return [...points].sort((first, second) => first.y - second.y || first.x - second.x);
  }

  const keys = new Float64Array(points.length);
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    keys[index] = ((y - minY) * width + (x - minX)) * indexLimit + index;
  }
  keys.sort();
  const sortedPoints: Item[] = [];
  for (let rank = 0; rank < keys.length; rank++) sortedPoints.push(points[keys[rank] & (indexLimit - 1)]);
  return sortedPoints;
}

import type { Point } from './region';

export interface IndexedPoint extends Point {
  index: number;
}

/** A vertex of the polyline below which a span is already triangulated. */
interface FrontNode {
  point: IndexedPoint;
  left: FrontNode | null;
  right: FrontNode | null;
}

/** Twice the signed area of the triangle: positive if it is counter-clockwise. Exact on the grid. */
export function computeCross(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/**
 * The upper boundary of the triangulated area between two edges of an upward sweep (Hertel and
 * Mehlhorn, 1983). It rises to its newest vertex and falls after it, and no vertex of it is an ear.
 * Each operation appends the counter-clockwise triangles that it completes to `triangles`.
 */
export class SweepFront {
  private constructor(
    private leftmost: FrontNode,
    private newest: FrontNode,
    private rightmost: FrontNode,
    private readonly triangles: number[],
  ) {}

  static create(point: IndexedPoint, triangles: number[]): SweepFront {
    const node = { point, left: null, right: null };
    return new SweepFront(node, node, node, triangles);
  }

  /** Adds `point`, the upper end of the left edge. */
  extendLeft(point: IndexedPoint): void {
    let neighbor = this.leftmost;
    while (neighbor.right && computeCross(point, neighbor.point, neighbor.right.point) > 0) {
      this.triangles.push(point.index, neighbor.point.index, neighbor.right.point.index);
      neighbor = neighbor.right;
    }
    this.leftmost = this.newest = neighbor.left = { point, left: null, right: neighbor };
  }

  /** Adds `point`, the upper end of the right edge. */
  extendRight(point: IndexedPoint): void {
    let neighbor = this.rightmost;
    while (neighbor.left && computeCross(point, neighbor.left.point, neighbor.point) > 0) {
      this.triangles.push(point.index, neighbor.left.point.index, neighbor.point.index);
      neighbor = neighbor.left;
    }
    this.rightmost = this.newest = neighbor.right = { point, left: neighbor, right: null };
  }

  /** Divides the front at `point`, the lowest vertex of a hole or notch. Returns the right half. */
  split(point: IndexedPoint): SweepFront {
    const { newest } = this;
    const copy = { point: newest.point, left: null, right: newest.right };
    if (copy.right) copy.right.left = copy;
    const rightFront = new SweepFront(copy, copy, copy.right ? this.rightmost : copy, this.triangles);
    rightFront.extendLeft(point);
    this.rightmost = newest;
    this.extendRight(point);
    return rightFront;
  }

  /** Absorbs `rightFront` at `point`, the highest vertex of the hole or notch between the two. */
  merge(rightFront: SweepFront, point: IndexedPoint): void {
    this.extendRight(point);
    rightFront.extendLeft(point);
    const rightNeighbor = rightFront.leftmost.right!;
    this.newest.right = rightNeighbor;
    rightNeighbor.left = this.newest;
    this.rightmost = rightFront.rightmost;
  }
}

import { runTask, type Task } from '../task/task';
import type { Contour, Region } from './region';
import { sortPoints } from './sortPoints';
import { computeCross, SweepFront, type IndexedPoint } from './SweepFront';

/** `contour` translated by (`x`, `y`). A `weight` of -1 reverses its direction. */
export interface WeightedContour {
  contour: Contour;
  x: number;
  y: number;
  weight: number;
}

/** Counter-clockwise triangles, as indices into the concatenated vertices of the input contours. */
export interface Triangulation {
  /** Covers the area with winding number 1. */
  positive: number[];
  /** Covers the area with winding number -1. */
  negative: number[];
}

interface Vertex extends IndexedPoint {
  previous: Vertex;
  next: Vertex;
  /** The active edges that end at this vertex: none at a local minimum, two at a local maximum. */
  firstEdge: Edge | null;
  secondEdge: Edge | null;
}

/** An edge that crosses the sweep line, in a list ordered by x. */
interface Edge {
  lower: Vertex;
  upper: Vertex;
  /** Whether the contour runs from `lower` to `upper`, which puts the greater winding number on the left. */
  isAscending: boolean;
  left: Edge | null;
  right: Edge | null;
  /** The winding number to the right of this edge. */
  winding: number;
  /** The front of the span that this edge bounds. */
  front: SweepFront;
}

const VERTICES_PER_STEP = 1024;

/**
 * Triangulates the area inside `contours` with one upward sweep, in O(n log n). Every vertex is
 * used, collinear ones too, so the face has no T-junction with its walls.
 *
 * Each vertex is checked to lie strictly between its neighbouring edges. The result is therefore
 * `null` exactly if contours touch or cross, or enclose an area with a winding number beyond ±1.
 */
export function* triangulateContours(contours: WeightedContour[]): Task<Triangulation | null> {
  if (contours.some(({ contour }) => contour.length < 3)) return null;
  const linkedVertices = linkVertices(contours);
  if (linkedVertices.length > VERTICES_PER_STEP) yield;
  const vertices = sortPoints(linkedVertices);
  const sweep = new Sweep();
  for (let start = 0; start < vertices.length; start += VERTICES_PER_STEP) {
    if (vertices.length > VERTICES_PER_STEP) yield;
    if (!sweep.addVertices(vertices, start, Math.min(start + VERTICES_PER_STEP, vertices.length)))
      return null;
  }
  return sweep.triangulation;
}

const trianglesByRegion = new WeakMap<Region, number[] | null>();

/** Returns the cached triangles of `region`, or `null` if its contours touch, cross or are misoriented. */
export function triangulateRegion(region: Region): number[] | null {
  let triangles = trianglesByRegion.get(region);
  if (triangles === undefined) {
    const result = runTask(
      triangulateContours(region.map((contour) => ({ contour, x: 0, y: 0, weight: 1 }))),
    );
    triangles = result?.negative.length === 0 ? result.positive : null;
    trianglesByRegion.set(region, triangles);
  }
  return triangles;
}

function linkVertices(contours: WeightedContour[]): Vertex[] {
  const vertices: Vertex[] = [];
  for (const { contour, x, y, weight } of contours) {
    const firstIndex = vertices.length;
    for (let offset = 0; offset < contour.length; offset++) {
      const point = contour[offset];
      vertices.push({
        x: point.x + x,
        y: point.y + y,
        index: firstIndex + offset,
        previous: null!,
        next: null!,
        firstEdge: null,
        secondEdge: null,
      });
    }
    let preceding = vertices[vertices.length - 1];
    for (let index = firstIndex; index < vertices.length; index++) {
      const from = weight > 0 ? preceding : vertices[index];
      const to = weight > 0 ? vertices[index] : preceding;
      from.next = to;
      to.previous = from;
      preceding = vertices[index];
    }
  }
  return vertices;
}

/** Each `add` method returns `false` if the vertex shows that the contours are invalid. */
class Sweep {
  readonly triangulation: Triangulation = { positive: [], negative: [] };
  /** The active edges again, for binary search. */
  private readonly edges: Edge[] = [];

  addVertices(vertices: Vertex[], start: number, end: number): boolean {
    for (let index = start; index < end; index++) {
      const vertex = vertices[index];
      if (index > 0 && vertex.x === vertices[index - 1].x && vertex.y === vertices[index - 1].y) return false;
      const { firstEdge, secondEdge } = vertex;
      if (firstEdge && secondEdge) {
        if (!this.addLocalMaximum(vertex, firstEdge, secondEdge)) return false;
      } else if (firstEdge) {
        if (!this.addBend(vertex, firstEdge)) return false;
      } else if (!this.addLocalMinimum(vertex)) return false;
    }
    return true;
  }

  private addBend(vertex: Vertex, edge: Edge): boolean {
    if (!isBetween(vertex, edge.left, edge.right)) return false;
    if (edge.winding === 0) edge.front.extendRight(vertex);
    else edge.front.extendLeft(vertex);
    startEdge(edge, vertex);
    return true;
  }

  private addLocalMinimum(vertex: Vertex): boolean {
    const index = this.findEdgeIndex(vertex);
    const left = index > 0 ? this.edges[index - 1] : null;
    const right = index < this.edges.length ? this.edges[index] : null;
    const turn = computeCross(vertex.previous, vertex, vertex.next);
    const outerWinding = left ? left.winding : 0;
    const innerWinding = outerWinding + Math.sign(turn);
    if (turn === 0 || Math.abs(innerWinding) > 1 || !isBetween(vertex, left, right)) return false;

    const triangles = innerWinding > 0 ? this.triangulation.positive : this.triangulation.negative;
    const isSplit = left !== null && right !== null && outerWinding !== 0;
    const leftFront = isSplit ? left.front : SweepFront.create(vertex, triangles);
    const rightFront = isSplit ? (right.front = leftFront.split(vertex)) : leftFront;
    const leftEdge = createEdge(vertex, turn < 0, innerWinding, leftFront);
    const rightEdge = createEdge(vertex, turn > 0, outerWinding, rightFront);
    linkEdges(left, leftEdge);
    linkEdges(leftEdge, rightEdge);
    linkEdges(rightEdge, right);
    this.edges.splice(index, 0, leftEdge, rightEdge);
    return true;
  }

  private addLocalMaximum(vertex: Vertex, firstEdge: Edge, secondEdge: Edge): boolean {
    const leftEdge = firstEdge.right === secondEdge ? firstEdge : secondEdge;
    const rightEdge = leftEdge === firstEdge ? secondEdge : firstEdge;
    const { right } = rightEdge;
    if (leftEdge.right !== rightEdge || !isBetween(vertex, leftEdge.left, right)) return false;
    if (computeCross(leftEdge.lower, rightEdge.lower, vertex) <= 0) return false;

    if (right && leftEdge.winding === 0) {
      leftEdge.front.merge(rightEdge.front, vertex);
      right.front = leftEdge.front;
    } else {
      leftEdge.front.extendLeft(vertex);
    }
    linkEdges(leftEdge.left, right);
    this.edges.splice(this.edges.indexOf(leftEdge), 2);
    return true;
  }

  /** Returns the index of the first edge that is not to the left of `vertex`. */
  private findEdgeIndex(vertex: Vertex): number {
    let low = 0;
    let high = this.edges.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const edge = this.edges[middle];
      if (computeCross(edge.lower, edge.upper, vertex) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

function isBetween(vertex: Vertex, left: Edge | null, right: Edge | null): boolean {
  return (
    (!left || computeCross(left.lower, left.upper, vertex) < 0) &&
    (!right || computeCross(right.lower, right.upper, vertex) > 0)
  );
}

function createEdge(lower: Vertex, isAscending: boolean, winding: number, front: SweepFront): Edge {
  const edge = { lower, upper: lower, isAscending, left: null, right: null, winding, front };
  startEdge(edge, lower);
  return edge;
}

/** Makes `edge` the segment of its contour that leaves `lower` upward. */
function startEdge(edge: Edge, lower: Vertex): void {
  const upper = edge.isAscending ? lower.next : lower.previous;
  edge.lower = lower;
  edge.upper = upper;
  if (upper.firstEdge) upper.secondEdge = edge;
  else upper.firstEdge = edge;
}

function linkEdges(left: Edge | null, right: Edge | null): void {
  if (left) left.right = right;
  if (right) right.left = left;
}

import { GRID_UNITS_PER_MM } from '../geometry/grid';
import { runInSteps, type Task } from '../task/task';
import { countTriangles, type Mesh } from './mesh';
import { computeTriangleNormal } from './triangleNormal';

export const MAX_TRIANGLE_COUNT = 500_000;

export type MeshDefect =
  'empty' | 'tooManyTriangles' | 'degenerateTriangle' | 'openEdge' | 'nonManifoldEdge' | 'nonManifoldVertex';

const ITEMS_PER_STEP = 4096;

/**
 * Returns the first defect of `mesh`, or `null` if it is a closed, oriented manifold within the
 * triangle limit. Vertices are welded by position first, as a slicer welds an STL. Linear time.
 */
export function* checkMesh(mesh: Mesh): Task<MeshDefect | null> {
  const triangleCount = countTriangles(mesh);
  if (triangleCount === 0) return 'empty';
  if (triangleCount > MAX_TRIANGLE_COUNT) return 'tooManyTriangles';

  const { positions, indices } = mesh;
  const vertexCount = positions.length / 3;
  const weldedVertices = yield* weldVertices(positions);
  const defects = new Set<MeshDefect>();

  // A corner is an offset into `indices`. The corners at each vertex form a linked list.
  const firstCorners = new Int32Array(vertexCount).fill(-1);
  const nextCorners = new Int32Array(indices.length);
  // The edge opposite each corner, in the triangle's direction.
  const edgeStarts = new Int32Array(indices.length);
  const edgeEnds = new Int32Array(indices.length);
  const addCorner = (corner: number, vertex: number, edgeStart: number, edgeEnd: number) => {
    nextCorners[corner] = firstCorners[vertex];
    firstCorners[vertex] = corner;
    edgeStarts[corner] = edgeStart;
    edgeEnds[corner] = edgeEnd;
  };
  const normal = new Float64Array(3);
  yield* runInSteps(triangleCount, ITEMS_PER_STEP, (start, end) => {
    for (let corner = 3 * start; corner < 3 * end; corner += 3) {
      const a = weldedVertices[indices[corner]];
      const b = weldedVertices[indices[corner + 1]];
      const c = weldedVertices[indices[corner + 2]];
      // The negation also catches the area of a triangle with a NaN coordinate.
      if (!(computeTriangleNormal(mesh, corner / 3, normal) > 0)) defects.add('degenerateTriangle');
      addCorner(corner, a, b, c);
      addCorner(corner + 1, b, c, a);
      addCorner(corner + 2, c, a, b);
    }
  });
  if (defects.size > 0) return 'degenerateTriangle';

  // Around a manifold vertex, the opposite edges form exactly one cycle.
  const successors = new Int32Array(vertexCount);
  const lastFanVertices = new Int32Array(vertexCount).fill(-1);
  const findFanDefect = (vertex: number): MeshDefect | null => {
    let cornerCount = 0;
    for (let corner = firstCorners[vertex]; corner >= 0; corner = nextCorners[corner]) {
      const neighbor = edgeStarts[corner];
      if (lastFanVertices[neighbor] === vertex) return 'nonManifoldEdge';
      lastFanVertices[neighbor] = vertex;
      successors[neighbor] = edgeEnds[corner];
      cornerCount++;
    }
    if (cornerCount === 0) return null;
    const firstNeighbor = edgeStarts[firstCorners[vertex]];
    for (let stepCount = 1, neighbor = firstNeighbor; stepCount <= cornerCount; stepCount++) {
      neighbor = successors[neighbor];
      if (lastFanVertices[neighbor] !== vertex) return 'openEdge';
      if (neighbor === firstNeighbor) return stepCount === cornerCount ? null : 'nonManifoldVertex';
    }
    return 'nonManifoldEdge';
  };
  yield* runInSteps(vertexCount, ITEMS_PER_STEP, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const defect = findFanDefect(vertex);
      if (defect) defects.add(defect);
    }
  });
  return (
    (['nonManifoldEdge', 'openEdge', 'nonManifoldVertex'] as const).find((item) => defects.has(item)) ?? null
  );
}

/** Maps each vertex to the first vertex with its position, through an open-addressing hash table. */
function* weldVertices(positions: Float32Array): Task<Int32Array> {
  const vertexCount = positions.length / 3;
  const slots = new Int32Array(2 * vertexCount + 1).fill(-1);
  const weldedVertices = new Int32Array(vertexCount);
  yield* runInSteps(vertexCount, ITEMS_PER_STEP, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const x = positions[3 * vertex];
      const y = positions[3 * vertex + 1];
      const z = positions[3 * vertex + 2];
      let slot =
        (((x * 73_856_093 + y * 19_349_663 + z * 83_492_791) * GRID_UNITS_PER_MM) >>> 0) % slots.length;
      for (let other = slots[slot]; other >= 0; other = slots[slot]) {
        if (positions[3 * other] === x && positions[3 * other + 1] === y && positions[3 * other + 2] === z)
          break;
        slot = (slot + 1) % slots.length;
      }
      if (slots[slot] < 0) slots[slot] = vertex;
      weldedVertices[vertex] = slots[slot];
    }
  });
  return weldedVertices;
}

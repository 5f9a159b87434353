import { countTriangles, type Mesh } from '@label-designer/generator/mesh/mesh';
import { computeTriangleNormal } from '@label-designer/generator/mesh/triangleNormal';
import type { Task } from '@label-designer/generator/task/task';

/** A mesh with a unit normal at each vertex. A vertex on a crease is repeated for each side of it. */
export interface ShadedMesh extends Mesh {
  normals: Float32Array;
}

/** Faces that meet at less than 40° are shaded as one smooth surface. */
const CREASE_COSINE = Math.cos((40 * Math.PI) / 180);
const TRIANGLES_PER_STEP = 500;
const NONE = -1;

const shadedMeshes = new WeakMap<Mesh, ShadedMesh>();

/** Collects output vertices. Those made from one source vertex form a linked list. */
class VertexSplitter {
  count = 0;
  readonly positions: Float32Array;
  /** The sum of the face normals at each output vertex, weighted by the faces' areas. */
  readonly normalSums: Float32Array;
  private readonly firstNormals: Float32Array;
  private readonly listHeads: Int32Array;
  private readonly nextInList: Int32Array;

  constructor(private readonly source: Mesh) {
    const maxCount = source.indices.length;
    this.positions = new Float32Array(3 * maxCount);
    this.normalSums = new Float32Array(3 * maxCount);
    this.firstNormals = new Float32Array(3 * maxCount);
    this.listHeads = new Int32Array(source.positions.length / 3).fill(NONE);
    this.nextInList = new Int32Array(maxCount);
  }

  /** Returns the output vertex for a corner of a face with the unit normal (`x`, `y`, `z`). */
  addCorner(sourceIndex: number, x: number, y: number, z: number, area: number): number {
    const { firstNormals, normalSums } = this;
    let index = this.listHeads[sourceIndex];
    for (; index !== NONE; index = this.nextInList[index]) {
      const offset = 3 * index;
      const cosine = firstNormals[offset] * x + firstNormals[offset + 1] * y + firstNormals[offset + 2] * z;
      if (cosine > CREASE_COSINE) break;
    }
    if (index === NONE) index = this.addVertex(sourceIndex, x, y, z);
    normalSums[3 * index] += area * x;
    normalSums[3 * index + 1] += area * y;
    normalSums[3 * index + 2] += area * z;
    return index;
  }

  private addVertex(sourceIndex: number, x: number, y: number, z: number): number {
    const index = this.count++;
    this.nextInList[index] = this.listHeads[sourceIndex];
    this.listHeads[sourceIndex] = index;
    this.firstNormals[3 * index] = x;
    this.firstNormals[3 * index + 1] = y;
    this.firstNormals[3 * index + 2] = z;
    for (let axis = 0; axis < 3; axis++) {
      this.positions[3 * index + axis] = this.source.positions[3 * sourceIndex + axis];
    }
    return index;
  }
}

function normalizeVectors(vectors: Float32Array): Float32Array {
  for (let offset = 0; offset < vectors.length; offset += 3) {
    const length = Math.hypot(vectors[offset], vectors[offset + 1], vectors[offset + 2]);
    vectors[offset] /= length;
    vectors[offset + 1] /= length;
    vectors[offset + 2] /= length;
  }
  return vectors;
}

/**
 * Gives `mesh` crisp edges and smooth curves, in linear time. three's `toCreasedNormals` does the
 * same, but hashes every corner as a string and cannot yield, which is too slow for each keystroke.
 */
export function* computeShadedMesh(mesh: Mesh): Task<ShadedMesh> {
  const cachedMesh = shadedMeshes.get(mesh);
  if (cachedMesh) return cachedMesh;

  const splitter = new VertexSplitter(mesh);
  const indices = new Uint32Array(mesh.indices.length);
  const normal = new Float64Array(3);
  const triangleCount = countTriangles(mesh);
  for (let triangleIndex = 0; triangleIndex < triangleCount; triangleIndex++) {
    if (triangleIndex % TRIANGLES_PER_STEP === 0) yield;
    const area = computeTriangleNormal(mesh, triangleIndex, normal);
    for (let corner = 3 * triangleIndex; corner < 3 * triangleIndex + 3; corner++) {
      indices[corner] = splitter.addCorner(mesh.indices[corner], normal[0], normal[1], normal[2], area);
    }
  }

  const shadedMesh = {
    positions: splitter.positions.slice(0, 3 * splitter.count),
    normals: normalizeVectors(splitter.normalSums.slice(0, 3 * splitter.count)),
    indices,
  };
  shadedMeshes.set(mesh, shadedMesh);
  return shadedMesh;
}

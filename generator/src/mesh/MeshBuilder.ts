import { GRID_UNITS_PER_MM } from '../geometry/grid';
import type { Contour } from '../geometry/region';
import type { Task } from '../task/task';
import type { Mesh } from './mesh';

/** `contour` translated by (`x`, `y`, `z`). All surfaces that meet at a ring share its vertices. */
export interface Ring {
  contour: Contour;
  x: number;
  y: number;
  z: number;
  /** The mesh index of the ring's first vertex, or -1 while no surface uses the ring. */
  firstVertex: number;
}

interface Surface {
  rings: Ring[];
  /** Indices into the concatenated vertices of `rings`. */
  triangles: number[];
  isReversed: boolean;
}

const INDICES_PER_STEP = 30_000;

/** Collects surfaces, then writes them into buffers of the exact size. */
export class MeshBuilder {
  private readonly rings: Ring[] = [];
  private readonly surfaces: Surface[] = [];
  private vertexCount = 0;
  private indexCount = 0;

  addSurface(rings: Ring[], triangles: number[], isReversed: boolean): void {
    for (const ring of rings) {
      if (ring.firstVertex >= 0) continue;
      ring.firstVertex = this.vertexCount;
      this.vertexCount += ring.contour.length;
      this.rings.push(ring);
    }
    this.surfaces.push({ rings, triangles, isReversed });
    this.indexCount += triangles.length;
  }

  *buildMesh(): Task<Mesh> {
    const positions = new Float32Array(3 * this.vertexCount);
    for (const ring of this.rings) writePositions(ring, positions);

    const indices = new Uint32Array(this.indexCount);
    const vertexMap = new Uint32Array(this.vertexCount);
    let offset = 0;
    let stepEnd = INDICES_PER_STEP;
    for (const surface of this.surfaces) {
      writeIndices(surface, vertexMap, indices, offset);
      offset += surface.triangles.length;
      if (offset >= stepEnd) {
        stepEnd = offset + INDICES_PER_STEP;
        yield;
      }
    }
    return { positions, indices };
  }
}

function writePositions({ contour, x, y, z, firstVertex }: Ring, positions: Float32Array): void {
  const scale = 1 / GRID_UNITS_PER_MM;
  for (let index = 0, offset = 3 * firstVertex; index < contour.length; index++, offset += 3) {
    const point = contour[index];
    positions[offset] = (point.x + x) * scale;
    positions[offset + 1] = (point.y + y) * scale;
    positions[offset + 2] = z * scale;
  }
}

/** `vertexMap` is scratch space for the mapping from the surface's vertex indices to the mesh's. */
function writeIndices(surface: Surface, vertexMap: Uint32Array, indices: Uint32Array, offset: number): void {
  const { rings, triangles, isReversed } = surface;
  let mappedCount = 0;
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const { firstVertex, contour } = rings[ringIndex];
    const endVertex = firstVertex + contour.length;
    for (let vertex = firstVertex; vertex < endVertex; vertex++) vertexMap[mappedCount++] = vertex;
  }
  // Writing the indices backwards reverses each triangle.
  const indexCount = triangles.length;
  const step = isReversed ? -1 : 1;
  let target = isReversed ? offset + indexCount - 1 : offset;
  for (let index = 0; index < indexCount; index++, target += step)
    indices[target] = vertexMap[triangles[index]];
}

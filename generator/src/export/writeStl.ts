import { countTriangles, type Mesh } from '../mesh/mesh';
import { computeTriangleNormal } from '../mesh/triangleNormal';
import type { Task } from '../task/task';
import { MM_PER_UNIT, type ExportUnit } from './options';

const HEADER_BYTES = 80;
const COUNT_BYTES = 4;
/** A normal and three vertices in float32, and a 16-bit attribute that stays 0. */
const TRIANGLE_BYTES = 50;
const VECTOR_BYTES = 12;
const TRIANGLES_PER_STEP = 1000;

export function computeStlSize(triangleCount: number): number {
  return HEADER_BYTES + COUNT_BYTES + TRIANGLE_BYTES * triangleCount;
}

/** Writes `solids` as one binary STL file. Yields the completed fraction. */
export function* writeStl(solids: Mesh[], unit: ExportUnit): Task<Uint8Array> {
  const triangleCount = solids.reduce((total, solid) => total + countTriangles(solid), 0);
  const bytes = new Uint8Array(computeStlSize(triangleCount));
  const view = new DataView(bytes.buffer);
  // A header that starts with "solid" would mark the file as ASCII STL.
  bytes.set(Array.from(`Binary STL, unit: ${unit}`, (character) => character.charCodeAt(0)));
  view.setUint32(HEADER_BYTES, triangleCount, true);

  const mmPerUnit = MM_PER_UNIT[unit];
  const normal = new Float64Array(3);
  let writtenCount = 0;
  for (const solid of solids) {
    const solidTriangleCount = countTriangles(solid);
    for (let triangle = 0; triangle < solidTriangleCount; triangle++) {
      const offset = computeStlSize(writtenCount);
      computeTriangleNormal(solid, triangle, normal);
      writeVector(view, offset, normal, 0, 1);
      for (let corner = 0; corner < 3; corner++) {
        const vertex = solid.indices[3 * triangle + corner];
        writeVector(view, offset + VECTOR_BYTES * (corner + 1), solid.positions, 3 * vertex, mmPerUnit);
      }
      if (++writtenCount % TRIANGLES_PER_STEP === 0) yield writtenCount / triangleCount;
    }
  }
  return bytes;
}

function writeVector(
  view: DataView,
  offset: number,
  values: ArrayLike<number>,
  start: number,
  divisor: number,
): void {
  view.setFloat32(offset, values[start] / divisor, true);
  view.setFloat32(offset + 4, values[start + 1] / divisor, true);
  view.setFloat32(offset + 8, values[start + 2] / divisor, true);
}

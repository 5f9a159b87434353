import { countTriangles, type Mesh } from '../mesh/mesh';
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

  let writtenCount = 0;
  for (const solid of solids) {
    const solidTriangleCount = countTriangles(solid);
    for (let triangle = 0; triangle < solidTriangleCount; triangle++) {
      writeTriangle(view, computeStlSize(writtenCount), solid, triangle, MM_PER_UNIT[unit]);
      if (++writtenCount % TRIANGLES_PER_STEP === 0) yield writtenCount / triangleCount;
    }
  }
  return bytes;
}

function writeTriangle(
  view: DataView,
  offset: number,
  mesh: Mesh,
  triangle: number,
  mmPerUnit: number,
): void {
  const { positions, indices } = mesh;
  const a = 3 * indices[3 * triangle];
  const b = 3 * indices[3 * triangle + 1];
  const c = 3 * indices[3 * triangle + 2];

  const abX = positions[b] - positions[a];
  const abY = positions[b + 1] - positions[a + 1];
  const abZ = positions[b + 2] - positions[a + 2];
  const acX = positions[c] - positions[a];
  const acY = positions[c + 1] - positions[a + 1];
  const acZ = positions[c + 2] - positions[a + 2];
  const normalX = abY * acZ - abZ * acY;
  const normalY = abZ * acX - abX * acZ;
  const normalZ = abX * acY - abY * acX;
  const normalLength = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);

  writeVector(view, offset, normalX, normalY, normalZ, normalLength);
  writeVector(view, offset + VECTOR_BYTES, positions[a], positions[a + 1], positions[a + 2], mmPerUnit);
  writeVector(view, offset + 2 * VECTOR_BYTES, positions[b], positions[b + 1], positions[b + 2], mmPerUnit);
  writeVector(view, offset + 3 * VECTOR_BYTES, positions[c], positions[c + 1], positions[c + 2], mmPerUnit);
}

function writeVector(view: DataView, offset: number, x: number, y: number, z: number, divisor: number): void {
  view.setFloat32(offset, x / divisor, true);
  view.setFloat32(offset + 4, y / divisor, true);
  view.setFloat32(offset + 8, z / divisor, true);
}

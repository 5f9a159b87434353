import type { Mesh } from './mesh';

/**
 * Writes the unit normal of the triangle at `triangleIndex` into `normal`, which a loop can reuse,
 * and returns the triangle's area. A degenerate triangle has area 0 and a normal of NaN.
 */
export function computeTriangleNormal(
  { positions, indices }: Mesh,
  triangleIndex: number,
  normal: Float64Array,
): number {
  const a = 3 * indices[3 * triangleIndex];
  const b = 3 * indices[3 * triangleIndex + 1];
  const c = 3 * indices[3 * triangleIndex + 2];
  const abX = positions[b] - positions[a];
  const abY = positions[b + 1] - positions[a + 1];
  const abZ = positions[b + 2] - positions[a + 2];
  const acX = positions[c] - positions[a];
  const acY = positions[c + 1] - positions[a + 1];
  const acZ = positions[c + 2] - positions[a + 2];
  const x = abY * acZ - abZ * acY;
  const y = abZ * acX - abX * acZ;
  const z = abX * acY - abY * acX;
  const length = Math.sqrt(x * x + y * y + z * z);
  normal[0] = x / length;
  normal[1] = y / length;
  normal[2] = z / length;
  return length / 2;
}

import type { Box, Mesh, Vector3 } from './mesh';

/** Returns the volume that the closed `mesh` encloses, in mm³. */
export function computeVolume({ positions, indices }: Mesh): number {
  let sum = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = 3 * indices[offset];
    const b = 3 * indices[offset + 1];
    const c = 3 * indices[offset + 2];
    // The prism between the triangle and z = 0: twice its base area times three times its mean height.
    const doubleArea =
      (positions[b] - positions[a]) * (positions[c + 1] - positions[a + 1]) -
      (positions[b + 1] - positions[a + 1]) * (positions[c] - positions[a]);
    sum += doubleArea * (positions[a + 2] + positions[b + 2] + positions[c + 2]);
  }
  return sum / 6;
}

/** Returns the bounding box of `mesh`. An empty mesh has infinite, inverted bounds. */
export function computeBox({ positions }: Mesh): Box {
  const min: Vector3 = [Infinity, Infinity, Infinity];
  const max: Vector3 = [-Infinity, -Infinity, -Infinity];
  for (let axis = 0; axis < 3; axis++) {
    for (let offset = axis; offset < positions.length; offset += 3) {
      const coordinate = positions[offset];
      if (coordinate < min[axis]) min[axis] = coordinate;
      if (coordinate > max[axis]) max[axis] = coordinate;
    }
  }
  return { min, max };
}

/** An indexed triangle mesh in millimetres, wound counter-clockwise as seen from outside. */
export interface Mesh {
  /** x, y and z of each vertex. */
  positions: Float32Array;
  /** Three vertex indices for each triangle. */
  indices: Uint32Array;
}

export type Vector3 = [x: number, y: number, z: number];

export interface Box {
  min: Vector3;
  max: Vector3;
}

export function countTriangles(mesh: Mesh): number {
  return mesh.indices.length / 3;
}

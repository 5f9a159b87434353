import { runTask } from '@label-designer/generator/task/task';
import { BoxGeometry, IcosahedronGeometry, Vector3 } from 'three';
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import { expect, test } from 'vitest';
import { computeShadedMesh } from './shadedMesh';

function shadeGeometry(geometry) {
  const welded = mergeVertices(geometry.deleteAttribute('normal').deleteAttribute('uv'));
  const mesh = { positions: welded.attributes.position.array, indices: Uint32Array.from(welded.index.array) };
  return runTask(computeShadedMesh(mesh));
}

test('a box keeps its edges crisp: every normal lies along an axis', () => {
  const { normals } = shadeGeometry(new BoxGeometry(80, 25, 3));
  expect(new Set(normals.map(Math.abs))).toEqual(new Set([0, 1]));
});

test('a sphere is smooth: every normal points away from its centre', () => {
  const { positions, normals } = shadeGeometry(new IcosahedronGeometry(1, 2));
  for (let offset = 0; offset < positions.length; offset += 3) {
    const normal = new Vector3().fromArray(normals, offset);
    expect(normal.dot(new Vector3().fromArray(positions, offset))).toBeGreaterThan(0.999);
  }
});

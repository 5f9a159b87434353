import { describe, expect, it } from 'vitest';
import { runTask } from '../task/task';
import { checkMesh, MAX_TRIANGLE_COUNT } from './checkMesh';

const FACES = [0, 2, 1, 0, 1, 3, 0, 3, 2, 1, 2, 3];

/** A tetrahedron with one corner at the origin, rotated by half a turn about x if `turn` is -1. */
const listCorners = (turn = 1, x = 0) => [x, 0, 0, x + 1, 0, 0, x, turn, 0, x, 0, turn];
const joinTetrahedra = (first, second) => [
  [...first, ...second],
  [...FACES, ...FACES.map((vertex) => vertex + 4)],
];
const findDefect = (positions, indices) =>
  runTask(checkMesh({ positions: Float32Array.from(positions), indices: Uint32Array.from(indices) }));

describe('checkMesh', () => {
  it('accepts a tetrahedron', () => {
    expect(findDefect(listCorners(), FACES)).toBeNull();
  });

  it('welds vertices by position', () => {
    const positions = FACES.flatMap((vertex) => listCorners().slice(3 * vertex, 3 * vertex + 3));
    expect(findDefect(positions, FACES.keys())).toBeNull();
  });

  it('reports a mesh without triangles', () => {
    expect(findDefect([], [])).toBe('empty');
  });

  it('reports a mesh over the triangle limit', () => {
    expect(findDefect(listCorners(), new Uint32Array(3 * (MAX_TRIANGLE_COUNT + 1)))).toBe('tooManyTriangles');
  });

  it('reports a missing triangle', () => {
    expect(findDefect(listCorners(), FACES.slice(3))).toBe('openEdge');
  });

  it('reports a reversed triangle', () => {
    expect(findDefect(listCorners(), [0, 1, 2, ...FACES.slice(3)])).toBe('nonManifoldEdge');
  });

  it('reports a triangle without area', () => {
    expect(findDefect([0, 0, 0, 1, 0, 0, 2, 0, 0, 0, 0, 1], FACES)).toBe('degenerateTriangle');
  });

  it('reports solids that share an edge', () => {
    expect(findDefect(...joinTetrahedra(listCorners(), listCorners(-1)))).toBe('nonManifoldEdge');
  });

  it('reports solids that share a vertex', () => {
    expect(findDefect(...joinTetrahedra(listCorners(), listCorners(1, 1)))).toBe('nonManifoldVertex');
  });
});

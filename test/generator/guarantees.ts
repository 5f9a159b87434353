import { checkMesh } from '@label-designer/generator/mesh/checkMesh';
import { computeBox, computeVolume } from '@label-designer/generator/mesh/measure';
import type { Mesh } from '@label-designer/generator/mesh/mesh';
import { meshExtrusions } from '@label-designer/generator/mesh/meshExtrusions';
import type { Model, Piece } from '@label-designer/generator/model/model';
import { runTask } from '@label-designer/generator/task/task';
import { expect } from 'vitest';
import { withManifold } from './manifold';

const EXACT_TOLERANCE = 1e-6;

/** manifold-3d's solid only approximates the sloped walls of chamfers and domes. */
const REFERENCE_TOLERANCE = 5e-3;

export function meshFusedSolid(piece: Piece): Mesh {
  return runTask(meshExtrusions(piece.extrusions));
}

function expectVolume(actual: number, expected: number, tolerance: number, subject: string): void {
  expect(Math.abs(actual - expected) / expected, `relative volume error of ${subject}`).toBeLessThan(
    tolerance,
  );
}

/** Counts the connected components of `mesh` by union-find. */
function countComponents({ positions, indices }: Mesh): number {
  const parents = Uint32Array.from({ length: positions.length / 3 }, (_, vertex) => vertex);
  const findRoot = (vertex: number) => {
    while (parents[vertex] !== vertex) vertex = parents[vertex] = parents[parents[vertex]];
    return vertex;
  };
  indices.forEach((vertex, corner) => {
    parents[findRoot(vertex)] = findRoot(indices[corner - (corner % 3)]);
  });
  return parents.filter((parent, vertex) => parent === vertex).length;
}

function expectClosedPiece(piece: Piece): void {
  const fusedMesh = meshFusedSolid(piece);
  const fusedVolume = computeVolume(fusedMesh);
  expect(runTask(checkMesh(fusedMesh)), `defect of the fused ${piece.name}`).toBeNull();
  expect(computeBox(fusedMesh).min[2], `bottom of the ${piece.name}`).toBe(0);

  const partVolumeSum = piece.parts.reduce((sum, { mesh }) => sum + computeVolume(mesh), 0);
  expectVolume(partVolumeSum, fusedVolume, EXACT_TOLERANCE, 'the sum of the parts');
  for (const { name, mesh } of piece.parts) {
    expect(runTask(checkMesh(mesh)), `defect of the ${name} part`).toBeNull();
  }
  expect(countComponents(fusedMesh), `components of the ${piece.name}`).toBe(1);
}

function expectReferenceVolumes(piece: Piece): void {
  withManifold((scope) => {
    const referenceParts = piece.parts.map(({ name, mesh }) => {
      const reference = scope.buildSolid(piece.extrusions.filter(({ part }) => part === name));
      expectVolume(computeVolume(mesh), reference.volume(), REFERENCE_TOLERANCE, `the ${name} part`);
      return reference;
    });
    const referenceVolumeSum = referenceParts.reduce((sum, part) => sum + part.volume(), 0);
    expectVolume(
      scope.unite(referenceParts).volume(),
      referenceVolumeSum,
      EXACT_TOLERANCE,
      'the union of the parts',
    );
  });
}

/** Asserts that the letters stand on the base, so that none overhangs its edge or a hole. */
function expectSupportedLetters({ pieces: [label], letters, params }: Model): void {
  if (params.embossMode === 'engraved') return;
  withManifold((scope) => {
    const topFace = scope.track(scope.importMesh(label.parts[0].mesh).slice(params.baseThicknessMm - 0.01));
    const overhang = scope.track(scope.createCrossSection(letters).subtract(topFace));
    expect(overhang.area(), 'unsupported area of the letters').toBe(0);
  });
}

/** Asserts that each piece is one closed solid on the bed, and that its parts are closed and add up to it. */
export function expectClosedSolids(model: Model): void {
  model.pieces.forEach(expectClosedPiece);
}

/** Also asserts that manifold-3d's 3D booleans, which are slow, give the same volumes, no overlap and no overhang. */
export function expectGuarantees(model: Model): void {
  expectClosedSolids(model);
  model.pieces.forEach(expectReferenceVolumes);
  expectSupportedLetters(model);
}

import { toMillimetres } from '@label-designer/generator/geometry/grid';
import type { Footprint } from '@label-designer/generator/geometry/region';
import type { Model, Piece } from '@label-designer/generator/model/model';
import { Matrix4, Vector3 } from 'three';

/** Returns the transform from the print position of `piece` to its assembled position. */
export function getAssemblyMatrix({ assemblyPose }: Piece): Matrix4 {
  if (!assemblyPose) return new Matrix4();
  return new Matrix4().makeRotationX(assemblyPose.rotationX).setPosition(...assemblyPose.translationMm);
}

export function getLabelMatrix(model: Model): Matrix4 {
  return getAssemblyMatrix(model.pieces[0]);
}

/** Returns the points of `footprint` in millimetres, in the order that `triangulateRegion` indexes. */
export function listFootprintPoints({ region, x, y }: Footprint, zMm: number): Vector3[] {
  return region
    .flat()
    .map((point) => new Vector3(toMillimetres(point.x + x), toMillimetres(point.y + y), zMm));
}

export function computePieceHeightMm({ extrusions }: Piece): number {
  return toMillimetres(
    extrusions.reduce((maxZ, { sections }) => Math.max(maxZ, sections[sections.length - 1].z), 0),
  );
}

/** Returns the outline of `piece` at the print height `zMm`, in its assembled position. */
export function listOutlinePoints(piece: Piece, zMm: number): Vector3[] {
  const matrix = getAssemblyMatrix(piece);
  return listFootprintPoints(piece.outline, zMm).map((point) => point.applyMatrix4(matrix));
}

/** Returns points whose convex hull contains the assembled model. */
export function listHullPoints(model: Model): Vector3[] {
  return model.pieces.flatMap((piece) => [
    ...listOutlinePoints(piece, 0),
    ...listOutlinePoints(piece, computePieceHeightMm(piece)),
  ]);
}

import { PART_NAMES } from '../design/options';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import type { Mesh } from '../mesh/mesh';
import type { Part } from '../model/model';
import type { PlacedLabel } from './placedLabel';

/** One label as a slicer sees it: a named object with at most one part of each name, in bed coordinates. */
export interface PrintObject {
  name: string;
  parts: Part[];
}

/** A part that several pieces have, such as the base of a label and of its foot, becomes one mesh. */
export function createPrintObject(label: PlacedLabel): PrintObject {
  const modelParts = label.model.pieces.flatMap((piece) => piece.parts);
  const parts = PART_NAMES.flatMap((name): Part[] => {
    const namedParts = modelParts.filter((part) => part.name === name);
    if (namedParts.length === 0) return [];
    const meshes = namedParts.map((part) => part.mesh);
    return [{ name, color: namedParts[0].color.toUpperCase(), mesh: placeMeshes(meshes, label) }];
  });
  return { name: label.name, parts };
}

/** Concatenates `meshes` at the label's offset, which is snapped to the grid so that float32 stays exact. */
export function placeMeshes(meshes: Mesh[], { offsetXMm, offsetYMm }: PlacedLabel): Mesh {
  const deltaX = toMillimetres(toGridUnits(offsetXMm));
  const deltaY = toMillimetres(toGridUnits(offsetYMm));
  const positions = new Float32Array(meshes.reduce((total, mesh) => total + mesh.positions.length, 0));
  const indices = new Uint32Array(meshes.reduce((total, mesh) => total + mesh.indices.length, 0));

  let positionOffset = 0;
  let indexOffset = 0;
  for (const mesh of meshes) {
    positions.set(mesh.positions, positionOffset);
    indices.set(mesh.indices, indexOffset);
    const indexEnd = indexOffset + mesh.indices.length;
    if (positionOffset > 0) {
      for (let offset = indexOffset; offset < indexEnd; offset++) indices[offset] += positionOffset / 3;
    }
    positionOffset += mesh.positions.length;
    indexOffset = indexEnd;
  }
  for (let offset = 0; offset < positions.length; offset += 3) {
    positions[offset] += deltaX;
    positions[offset + 1] += deltaY;
  }
  return { positions, indices };
}

/** Returns the first part of each name among `objects`, in the order of `PART_NAMES`. */
export function listDistinctParts(objects: PrintObject[]): Part[] {
  const parts = objects.flatMap((object) => object.parts);
  return PART_NAMES.flatMap((name) => parts.find((part) => part.name === name) ?? []);
}

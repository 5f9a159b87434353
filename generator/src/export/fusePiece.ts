import type { Mesh } from '../mesh/mesh';
import { meshExtrusions } from '../mesh/meshExtrusions';
import type { Piece } from '../model/model';
import type { Task } from '../task/task';

const solidsByPiece = new WeakMap<Piece, Mesh>();

/** Returns `piece` as one solid, with no faces between its parts. */
export function* fusePiece(piece: Piece): Task<Mesh> {
  const solid = solidsByPiece.get(piece) ?? (yield* meshExtrusions(piece.extrusions));
  solidsByPiece.set(piece, solid);
  return solid;
}

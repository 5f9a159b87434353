import type { DesignIssue } from '../design/issue';
import type { PartName } from '../design/options';
import type { DesignParams } from '../design/params';
import type { Footprint } from '../geometry/region';
import type { Extrusion } from '../mesh/extrusion';
import type { Box, Mesh, Vector3 } from '../mesh/mesh';

/** The closed mesh of one colour. */
export interface Part {
  name: PartName;
  /** `#RRGGBB`. */
  color: string;
  mesh: Mesh;
}

/** Moves a piece from its print position to its assembled position: first the rotation, then the translation. */
export interface AssemblyPose {
  /** The angle about the x axis through the origin, in radians. */
  rotationX: number;
  translationMm: Vector3;
}

/** One physical object, in its print position: on z = 0, beside the model's other pieces. */
export interface Piece {
  name: 'label' | 'foot';
  /** The input of `meshExtrusions`, which returns the fused solid when given all of them. */
  extrusions: Extrusion[];
  /** The non-empty parts, in the order of `PART_NAMES`. */
  parts: Part[];
  /** The silhouette seen from above, brim included. */
  outline: Footprint;
  /** `null` if the piece is used as it is printed. */
  assemblyPose: AssemblyPose | null;
}

export interface Model {
  /** The parameters as built: after normalisation, auto-fit, auto-width and brick snapping. */
  params: DesignParams;
  pieces: Piece[];
  /** The label piece in its print position, without brim: what Show Dimensions measures. */
  labelBox: Box;
  /** The label piece with its brim. `null` if it has none. */
  brimBox: Box | null;
  /** Every piece in its print position, brim included. */
  printBox: Box;
  /** The merged letters and icons, in the label's coordinates. Excludes Braille dots and QR modules. */
  letters: Footprint[];
}

export type BuildResult = { ok: true; model: Model } | { ok: false; errors: DesignIssue[] };

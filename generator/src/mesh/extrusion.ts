import type { PartName } from '../design/options';
import type { Footprint } from '../geometry/region';

/** A horizontal cross-section at height `z`, in grid units. */
export interface Section {
  footprint: Footprint;
  z: number;
}

/**
 * The volume swept through `sections`, which ascend strictly in z. Contour i of one section joins
 * contour i of the next: with a vertical wall if both are the same contour at the same position,
 * otherwise with a sloped wall (chamfer, countersink, dome, leaning slot), for which their vertex
 * counts may differ.
 *
 * A solid is the signed sum of its extrusions. That needs no 3D boolean if, at every height:
 * - two contours either are the same `Contour` object at the same position, or do not touch;
 * - a `cut` lies inside material that its own part adds, and added volumes do not overlap.
 */
export interface Extrusion {
  part: PartName;
  operation: 'add' | 'cut';
  sections: Section[];
}

export function createPrism(
  part: PartName,
  operation: Extrusion['operation'],
  footprint: Footprint,
  bottomZ: number,
  topZ: number,
): Extrusion {
  return {
    part,
    operation,
    sections: [
      { footprint, z: bottomZ },
      { footprint, z: topZ },
    ],
  };
}

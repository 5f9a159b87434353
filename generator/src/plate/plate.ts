import type { Contour, Footprint } from '../geometry/region';

/** A contour in plate coordinates that content must stay `clearance` away from. */
export interface Obstacle {
  contour: Contour;
  clearance: number;
}

/** An opening through the base. `seat` is the upper rim of its countersink. */
export interface Hole {
  footprint: Footprint;
  seat: Footprint | null;
}

/** The second piece of a stand, centred on its own origin. */
export interface Foot {
  outline: Contour;
  height: number;
  /** The slot's cross-section at its floor and at the top of the foot. */
  slotFloor: Footprint;
  slotMouth: Footprint;
  slotFloorZ: number;
  /** Where the label's back face meets the slot's floor. */
  contactY: number;
}

/** What a mounting adds to an outline. */
export interface MountingLayout {
  holes: Hole[];
  pocket: Footprint | null;
  /** A stake's spike or a stand's tab, which overlaps the outline and extends below it. */
  extension: Contour | null;
  foot: Foot | null;
  obstacles: Obstacle[];
}

/** The 2D layout of a label without its content, in grid units, centred on the origin. */
export interface Plate extends MountingLayout {
  /** The face that carries the border and the content. */
  outline: Contour;
  /** The y on which content is centred. */
  centerY: number;
}

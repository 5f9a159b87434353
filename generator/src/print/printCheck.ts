import type { DesignIssue } from '../design/issue';
import type { Footprint } from '../geometry/region';

/** An area of the label that is too fine for the nozzle. */
export interface PrintMark {
  kind: 'thinStroke' | 'narrowGap';
  /** In the label piece's print coordinates. */
  footprint: Footprint;
  /** The height of the surface that the mark lies on, in grid units. */
  z: number;
}

export interface PrintCheck {
  /** Empty if the model is ready to print. Warnings never block an export. */
  warnings: DesignIssue[];
  marks: PrintMark[];
}

import { moveBounds } from '../content/content';
import type { DesignParams } from '../design/params';
import { toGridUnits } from '../geometry/grid';
import { computeBounds, type Bounds } from '../geometry/region';
import type { Foot, Plate } from '../plate/plate';
import { BRIM_WIDTH } from '../plate/plateRegions';
import type { DesignPlan } from './layoutDesign';

/** The gap on the bed between a label and its foot. */
const PIECE_GAP = toGridUnits(4);

/** More than the lugs of a text outline can reach beyond the rectangle that it was fitted in. */
const TEXT_OUTLINE_OVERHANG = toGridUnits(1);

function getBrimWidth({ brim }: DesignParams): number {
  return brim ? BRIM_WIDTH : 0;
}

/** Returns the bounds of the label's outline with its spike or tab. */
export function computePlateBounds({ outline, extension }: Plate): Bounds {
  return computeBounds(extension ? [outline, extension] : [outline]);
}

/** Returns the y of the foot's centre in the print position, in front of the label. */
export function computeFootY(foot: Foot, plate: Plate, params: DesignParams): number {
  const footMaxY = computeBounds([foot.outline]).maxY;
  return computePlateBounds(plate).minY - 2 * getBrimWidth(params) - PIECE_GAP - footMaxY;
}

/** Returns bounds, in grid units, that contain every piece of the plan's model with its brim. */
export function computePrintBounds({ plate, params }: DesignPlan): Bounds {
  const bounds = computePlateBounds(plate);
  if (plate.foot) {
    const footBounds = computeBounds([plate.foot.outline]);
    bounds.minX = Math.min(bounds.minX, footBounds.minX);
    bounds.maxX = Math.max(bounds.maxX, footBounds.maxX);
    bounds.minY = computeFootY(plate.foot, plate, params) + footBounds.minY;
  }
  const growth = getBrimWidth(params) + (params.shape === 'textOutline' ? TEXT_OUTLINE_OVERHANG : 0);
  return moveBounds(bounds, { x: 0, y: 0 }, growth);
}

import type { DesignParams } from '../design/params';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import { createFootprint } from '../geometry/region';
import { computeTabHalfWidth, createTab } from './extensions';
import type { Outline } from './outlines';
import type { MountingLayout } from './plate';
import { createCenteredBounds, createRectangle, createRoundedRectangle } from './polygons';

/** The angle by which the label leans back from the vertical, in radians. */
export const LEAN_ANGLE = (15 * Math.PI) / 180;

const SLOT_CLEARANCE_MM = 0.3;
const SLOT_FLOOR_MM = 1.6;
const FOOT_FRONT_MM = 9;
const FOOT_SIDE_MM = 8;
const FOOT_CORNER_RADIUS_MM = 5;

/** The gap between the assembled label's lower edge and the top of the foot. */
const LABEL_GAP_MM = 0.2;

/** Returns the label's tab, and a foot whose slot holds it at `LEAN_ANGLE`. */
export function layoutStand(
  outline: Outline,
  params: DesignParams,
): Pick<MountingLayout, 'extension' | 'foot'> {
  const { widthMm, heightMm, baseThicknessMm, fitOffsetMm } = params;
  const clearanceMm = SLOT_CLEARANCE_MM - fitOffsetMm;

  // Leaning lifts the tab's front edge off the floor, which the slot's depth makes up for.
  const gripDepthMm = Math.min(12, Math.max(5, 0.06 * heightMm));
  const slotDepthMm = gripDepthMm + baseThicknessMm * Math.sin(LEAN_ANGLE);
  const tabHalfWidth = computeTabHalfWidth(outline, params);
  const tabLength = toGridUnits(slotDepthMm / Math.cos(LEAN_ANGLE) + LABEL_GAP_MM);

  const slotWidthMm = 2 * toMillimetres(tabHalfWidth) + 2 * clearanceMm;
  const slotGapMm = (baseThicknessMm + clearanceMm) / Math.cos(LEAN_ANGLE);
  const slot = [createRectangle(createCenteredBounds(slotWidthMm, slotGapMm))];

  // The label's centre of mass lies about 0.13 of its height behind the slot.
  const footBackMm = Math.max(12, 0.22 * heightMm);
  const footDepthMm = FOOT_FRONT_MM + slotGapMm + footBackMm;
  const footWidthMm = Math.max(slotWidthMm + 2 * FOOT_SIDE_MM, widthMm / 2);
  const slotYMm = -footDepthMm / 2 + FOOT_FRONT_MM + slotGapMm / 2;

  return {
    extension: createTab(outline, tabHalfWidth, tabLength, params),
    foot: {
      outline: createRoundedRectangle(footWidthMm, footDepthMm, FOOT_CORNER_RADIUS_MM),
      height: toGridUnits(SLOT_FLOOR_MM + slotDepthMm),
      slotFloor: createFootprint(slot, 0, toGridUnits(slotYMm)),
      slotMouth: createFootprint(slot, 0, toGridUnits(slotYMm + slotDepthMm * Math.tan(LEAN_ANGLE))),
      slotFloorZ: toGridUnits(SLOT_FLOOR_MM),
      contactY: toGridUnits(slotYMm + baseThicknessMm / Math.cos(LEAN_ANGLE) / 2),
    },
  };
}

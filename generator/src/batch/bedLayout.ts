import type { Printer } from '../print/printer';

/** Measured from the bed's front left corner. */
export interface BedRectangle {
  xMm: number;
  yMm: number;
  widthMm: number;
  depthMm: number;
}

export type BedSize = Pick<BedRectangle, 'widthMm' | 'depthMm'>;

/** The space on a bed that labels of one depth can use. */
export interface BedLayout {
  /** From the back of the bed to the front, each as deep as the deepest label. */
  shelves: BedRectangle[];
  /** The excluded corner and the prime tower, where present. */
  reservedAreas: BedRectangle[];
  primeTower: BedRectangle | null;
}

export const LABEL_GAP_MM = 4;

/** Leaves room for a skirt and the purge line. */
const BED_MARGIN_MM = 5;

/** PrusaSlicer's default tower is 60 mm wide and Bambu Studio's 35 mm, each with a brim. */
const PRIME_TOWER_SIZE: BedSize = { widthMm: 66, depthMm: 46 };

function isWithinGap(
  firstStart: number,
  firstLength: number,
  secondStart: number,
  secondLength: number,
): boolean {
  return (
    firstStart < secondStart + secondLength + LABEL_GAP_MM &&
    secondStart < firstStart + firstLength + LABEL_GAP_MM
  );
}

/** Returns whether two rectangles overlap, or are closer than the gap between labels. */
export function areTooClose(first: BedRectangle, second: BedRectangle): boolean {
  return (
    isWithinGap(first.xMm, first.widthMm, second.xMm, second.widthMm) &&
    isWithinGap(first.yMm, first.depthMm, second.yMm, second.depthMm)
  );
}

function createLayout(
  printer: Printer,
  shelfDepthMm: number,
  marginMm: number,
  hasPrimeTower: boolean,
): BedLayout {
  const rightMm = printer.bedWidthMm - marginMm;
  const backMm = printer.bedDepthMm - marginMm;
  const corner = printer.excludedCorner && { xMm: 0, yMm: 0, ...printer.excludedCorner };
  const primeTower = hasPrimeTower
    ? { xMm: rightMm - PRIME_TOWER_SIZE.widthMm, yMm: backMm - PRIME_TOWER_SIZE.depthMm, ...PRIME_TOWER_SIZE }
    : null;

  const shelves: BedRectangle[] = [];
  for (let yMm = backMm - shelfDepthMm; yMm >= marginMm; yMm -= shelfDepthMm + LABEL_GAP_MM) {
    const fullShelf = { xMm: 0, yMm, widthMm: printer.bedWidthMm, depthMm: shelfDepthMm };
    const startMm = corner && areTooClose(fullShelf, corner) ? corner.widthMm + LABEL_GAP_MM : 0;
    const endMm = primeTower && areTooClose(fullShelf, primeTower) ? primeTower.xMm - LABEL_GAP_MM : rightMm;
    const xMm = Math.max(marginMm, startMm);
    shelves.push({ ...fullShelf, xMm, widthMm: endMm - xMm });
  }
  return { shelves, primeTower, reservedAreas: [corner, primeTower].filter((area) => area !== null) };
}

/**
 * Returns a layout with a shelf that holds a label of `labelSize`, or `null` if the bed is too
 * small. For a label that nearly fills the bed it gives up the margin first, then the prime tower.
 */
export function findBedLayout(
  printer: Printer,
  labelSize: BedSize,
  needsPrimeTower: boolean,
): BedLayout | null {
  for (const hasPrimeTower of needsPrimeTower ? [true, false] : [false]) {
    for (const marginMm of [BED_MARGIN_MM, 0]) {
      const layout = createLayout(printer, labelSize.depthMm, marginMm, hasPrimeTower);
      if (layout.shelves.some((shelf) => shelf.widthMm >= labelSize.widthMm)) return layout;
    }
  }
  return null;
}

import type { DesignParams } from '../design/params';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import type { Contour } from '../geometry/region';
import { findFreeSpan, findVerticalSpan } from './freeSpan';
import type { Outline } from './outlines';
import { createRectangle, fitContour, roundCorners } from './polygons';

const MIN_STAKE_WIDTH_MM = 6;
const MAX_STAKE_WIDTH_MM = 10;
const STAKE_TIP_RADIUS_MM = 0.8;

const MIN_TAB_HALF_WIDTH = toGridUnits(3);

/** How far an extension reaches into a text outline, whose centre may be a gap between letters. */
const TEXT_OUTLINE_OVERLAP = toGridUnits(3);

export function getStakeWidthMm({ widthMm }: Pick<DesignParams, 'widthMm'>): number {
  return Math.min(MAX_STAKE_WIDTH_MM, Math.max(MIN_STAKE_WIDTH_MM, 0.15 * widthMm));
}

function getBottomY({ heightMm }: DesignParams): number {
  return -toGridUnits(heightMm / 2);
}

function getExtensionTopY(outline: Outline, params: DesignParams): number {
  return params.shape === 'textOutline' ? getBottomY(params) + TEXT_OUTLINE_OVERLAP : outline.centerY;
}

/** Returns the spike of the `stake` mounting, which ends `stakeLengthMm` below the outline. */
export function createSpike(outline: Outline, params: DesignParams): Contour {
  const halfWidthMm = getStakeWidthMm(params) / 2;
  const bounds = {
    minX: -toGridUnits(halfWidthMm),
    maxX: toGridUnits(halfWidthMm),
    minY: getBottomY(params) - toGridUnits(params.stakeLengthMm),
    maxY: getExtensionTopY(outline, params),
  };
  const lengthMm = toMillimetres(bounds.maxY - bounds.minY);
  const taperMm = 3.5 * halfWidthMm;
  const points = roundCorners([
    { x: 0, y: 0, radiusMm: STAKE_TIP_RADIUS_MM },
    { x: halfWidthMm, y: taperMm, radiusMm: 0 },
    { x: halfWidthMm, y: lengthMm, radiusMm: 0 },
    { x: -halfWidthMm, y: lengthMm, radiusMm: 0 },
    { x: -halfWidthMm, y: taperMm, radiusMm: 0 },
  ]);
  return fitContour(points, bounds);
}

/** Returns the half width of a tab that is narrower than the bottom of the outline. */
export function computeTabHalfWidth({ contour }: Outline, params: DesignParams): number {
  const bottomY = findVerticalSpan(contour, 0)?.min ?? getBottomY(params);
  const y = bottomY + toGridUnits(0.12 * params.heightMm);
  const span = findFreeSpan(contour, 'inside', { minY: y, maxY: y + 1 }, 0);
  return Math.max(MIN_TAB_HALF_WIDTH, span ? Math.round(0.75 * Math.min(-span.min, span.max)) : 0);
}

/** Returns the tab of the `stand` mounting. Only the tab enters the foot, so the slot hides no content. */
export function createTab(
  outline: Outline,
  halfWidth: number,
  length: number,
  params: DesignParams,
): Contour {
  return createRectangle({
    minX: -halfWidth,
    maxX: halfWidth,
    minY: getBottomY(params) - length,
    maxY: getExtensionTopY(outline, params),
  });
}

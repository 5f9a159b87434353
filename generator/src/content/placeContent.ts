import type { DesignParams } from '../design/params';
import { toGridUnits } from '../geometry/grid';
import type { Point } from '../geometry/region';
import { bisect } from './bisect';
import { findOffsetSpan } from '../plate/freeArea';
import type { Span } from '../plate/freeSpan';
import type { Plate } from '../plate/plate';
import type { Task } from '../task/task';
import type { Content } from './content';

/** The resolution of the vertical search, in grid units. */
const Y_STEP = 32;

/** Left- and right-aligned content keeps this much more than the margin, where there is room. */
const ALIGNMENT_INSET = toGridUnits(1);

/** Returns whether `content` lies in the free area of `plate` when it is centred vertically. */
export function doesContentFit(content: Content, plate: Plate): boolean {
  return findOffsetSpan(plate, content.boxes, plate.centerY - content.centerY) !== null;
}

function alignInSpan({ min, max }: Span, { textAlign }: DesignParams): number {
  const center = Math.round((min + max) / 2);
  if (textAlign === 'left') return Math.min(center, min + ALIGNMENT_INSET);
  if (textAlign === 'right') return Math.max(center, max - ALIGNMENT_INSET);
  return center;
}

/**
 * Returns the position on `plate` of `content`, which must fit: optically centred and aligned, then
 * moved by the text offset as far as the free area allows.
 */
export function* placeContent(content: Content, plate: Plate, params: DesignParams): Task<Point> {
  if (content.boxes.length === 0) return { x: 0, y: 0 };
  const isMovable = params.shape !== 'textOutline';
  const shiftX = isMovable ? toGridUnits(params.textOffsetXMm) : 0;
  const shiftY = isMovable ? content.centerY - content.opticalCenterY + toGridUnits(params.textOffsetYMm) : 0;

  const getY = (stepCount: number) => plate.centerY - content.centerY + stepCount * Y_STEP;
  const findSpan = (stepCount: number) => findOffsetSpan(plate, content.boxes, getY(stepCount));
  const stepCount = yield* bisect(0, Math.round(shiftY / Y_STEP), (count) => findSpan(count) !== null);
  const span = findSpan(stepCount);
  if (!span) throw new Error('content does not fit plate');
  return {
    x: Math.min(span.max, Math.max(span.min, alignInSpan(span, params) + shiftX)),
    y: getY(stepCount),
  };
}

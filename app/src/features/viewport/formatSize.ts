import type { Box } from '@label-designer/generator/mesh/mesh';
import { roundDecimal } from '../../ui/decimal';

/** Formats a length in millimetres, such as "4.2", without its unit. */
export function formatLength(lengthMm: number): string {
  return String(roundDecimal(lengthMm, 1));
}

/** Returns the formatted width, depth and height of a box. */
export function listBoxLengths({ min, max }: Box): string[] {
  return max.map((end, axis) => formatLength(end - min[axis]));
}

/** Formats the size of `box`, such as "80 × 25 × 4.2 mm". */
export function formatBoxSize(box: Box): string {
  return `${listBoxLengths(box).join(' × ')} mm`;
}

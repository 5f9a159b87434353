/** Leaves room for a field's label. */
const MAX_SPACE_ABOVE_INPUT = 32;

/** Returns the offset that puts `input` near the top of the frame. Of a taller input it shows the end. */
export function computeScrollOffset(
  input: { y: number; height: number },
  frameHeight: number,
  minOffset = 0,
): number {
  const freeHeight = frameHeight - input.height;
  const spaceAbove = freeHeight < 0 ? freeHeight : Math.min(MAX_SPACE_ABOVE_INPUT, freeHeight / 2);
  return Math.max(minOffset, input.y - spaceAbove);
}

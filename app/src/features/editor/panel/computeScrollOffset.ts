/** Leaves room for a field's label. */
const MAX_SPACE_ABOVE_INPUT = 32;
/** An offset below this height would cut through the first section's title. */
const SECTION_HEADER_HEIGHT = 44;

/** Returns the offset that puts `input` near the top of the frame. Of a taller input it shows the end. */
export function computeScrollOffset(input: { y: number; height: number }, frameHeight: number): number {
  const freeHeight = frameHeight - input.height;
  const spaceAbove = freeHeight < 0 ? freeHeight : Math.min(MAX_SPACE_ABOVE_INPUT, freeHeight / 2);
  return Math.max(SECTION_HEADER_HEIGHT, input.y - spaceAbove);
}

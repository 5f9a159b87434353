/** Rounds away the binary floating-point error of a sum of decimal lengths. */
export function roundLength(lengthMm: number): number {
  return Math.round(lengthMm * 100) / 100;
}

export function formatLength(lengthMm: number): string {
  return `${roundLength(lengthMm)} mm`;
}

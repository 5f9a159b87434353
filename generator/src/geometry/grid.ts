/**
 * All 2D geometry and all heights are integers on a grid of 1/1024 mm. A power of two is exact in
 * float32, so writing a mesh cannot flip a thin triangle.
 */
export const GRID_UNITS_PER_MM = 1024;

/** The maximum distance between a curve and the polygon that approximates it. */
export const CURVE_TOLERANCE_MM = 0.02;

export function toGridUnits(lengthMm: number): number {
  return Math.round(lengthMm * GRID_UNITS_PER_MM);
}

export function toMillimetres(gridLength: number): number {
  return gridLength / GRID_UNITS_PER_MM;
}

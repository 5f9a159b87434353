import type { DesignParams } from './params';

export const STUD_PITCH_MM = 8;
export const MIN_STUD_COUNT = 2;
export const MAX_STUD_COUNT = 25;
export const BRICK_PLATE_THICKNESS_MM = 3.2;
export const FULL_BRICK_THICKNESS_MM = 9.6;
export const BRICK_THICKNESSES_MM = [BRICK_PLATE_THICKNESS_MM, FULL_BRICK_THICKNESS_MM] as const;

/** The gap between two adjacent bricks. */
const BRICK_GAP_MM = 0.2;

/** Returns the number of studs of the brick whose side is nearest to `lengthMm`. */
export function countStuds(lengthMm: number): number {
  const studCount = Math.round((lengthMm + BRICK_GAP_MM) / STUD_PITCH_MM);
  return Math.min(MAX_STUD_COUNT, Math.max(MIN_STUD_COUNT, studCount));
}

export function computeBrickLength(studCount: number): number {
  return studCount * STUD_PITCH_MM - BRICK_GAP_MM;
}

/** Returns `params` with the nearest valid brick dimensions. Other shapes are returned unchanged. */
export function snapBrickSize(params: DesignParams): DesignParams {
  if (params.shape !== 'brick') return params;
  const isPlate = params.baseThicknessMm < (BRICK_PLATE_THICKNESS_MM + FULL_BRICK_THICKNESS_MM) / 2;
  return {
    ...params,
    widthMm: computeBrickLength(countStuds(params.widthMm)),
    heightMm: computeBrickLength(countStuds(params.heightMm)),
    baseThicknessMm: isPlate ? BRICK_PLATE_THICKNESS_MM : FULL_BRICK_THICKNESS_MM,
  };
}

import {
  BRICK_PLATE_THICKNESS_MM,
  computeBrickLength,
  FULL_BRICK_THICKNESS_MM,
  MAX_STUD_COUNT,
  MIN_STUD_COUNT,
  STUD_PITCH_MM,
} from './brick';
import type { DesignField, DesignParams } from './params';

/** The fields that take any number in a range. */
export type NumericField = {
  [Field in DesignField]: number extends DesignParams[Field] ? Field : never;
}[DesignField];

/** `step` is the increment of the field's control. Only `wallMm` must be a multiple of it. */
export interface Limit {
  min: number;
  max: number;
  step: number;
}

export const MAX_LINE_COUNT = 6;
export const MAX_CHARACTER_COUNT = 120;

export const LIMITS: Record<NumericField, Limit> = {
  fontSizeMm: { min: 4, max: 100, step: 0.5 },
  lineSpacing: { min: 0.6, max: 2.5, step: 0.05 },
  letterSpacingMm: { min: -2, max: 10, step: 0.1 },
  secondaryLineScale: { min: 0.4, max: 1, step: 0.05 },
  strokeOffsetMm: { min: 0, max: 1, step: 0.05 },
  textOffsetXMm: { min: -100, max: 100, step: 0.5 },
  textOffsetYMm: { min: -100, max: 100, step: 0.5 },
  reliefMm: { min: 0.4, max: 5, step: 0.2 },
  widthMm: { min: 10, max: 200, step: 1 },
  heightMm: { min: 10, max: 200, step: 1 },
  baseThicknessMm: { min: 1, max: 10, step: 0.2 },
  cornerRadiusMm: { min: 0, max: 100, step: 0.5 },
  holeDiameterMm: { min: 2, max: 10, step: 0.1 },
  stakeLengthMm: { min: 20, max: 120, step: 1 },
  magnetDiameterMm: { min: 4, max: 25, step: 0.5 },
  magnetHeightMm: { min: 1, max: 5, step: 0.1 },
  fitOffsetMm: { min: -0.3, max: 0.3, step: 0.02 },
  wallMm: { min: 0.8, max: 4, step: 0.4 },
};

const BRICK_SIDE_LIMIT: Limit = {
  min: computeBrickLength(MIN_STUD_COUNT),
  max: computeBrickLength(MAX_STUD_COUNT),
  step: STUD_PITCH_MM,
};

const BRICK_LIMITS: Partial<Record<NumericField, Limit>> = {
  widthMm: BRICK_SIDE_LIMIT,
  heightMm: BRICK_SIDE_LIMIT,
  baseThicknessMm: {
    min: BRICK_PLATE_THICKNESS_MM,
    max: FULL_BRICK_THICKNESS_MM,
    step: FULL_BRICK_THICKNESS_MM - BRICK_PLATE_THICKNESS_MM,
  },
};

/** Returns half the shorter side. With `autoWidth` the width is not an input, so only the height counts. */
export function getMaxCornerRadius({ widthMm, heightMm, autoWidth }: DesignParams): number {
  return (autoWidth ? heightMm : Math.min(widthMm, heightMm)) / 2;
}

/** Returns the range that the control of `field` offers for this design. */
export function getLimit(field: NumericField, params: DesignParams): Limit {
  if (field === 'cornerRadiusMm') return { ...LIMITS.cornerRadiusMm, max: getMaxCornerRadius(params) };
  return (params.shape === 'brick' ? BRICK_LIMITS[field] : undefined) ?? LIMITS[field];
}

export function isWithinLimit(value: number, { min, max }: Limit): boolean {
  return value >= min && value <= max;
}

import { type } from 'arktype';
import { isFieldApplicable } from './applicability';
import type { DesignIssue } from './issue';
import { formatLength, roundLength } from './length';
import { getMaxCornerRadius, LIMITS, type NumericField } from './limits';
import type { DesignParams } from './params';

const FIELD_NAMES: Record<NumericField, string> = {
  fontSizeMm: 'Font size',
  lineSpacing: 'Line spacing',
  letterSpacingMm: 'Letter spacing',
  secondaryLineScale: 'The size of the other lines',
  strokeOffsetMm: 'Extra letter thickness',
  textOffsetXMm: 'The sideways position',
  textOffsetYMm: 'The vertical position',
  reliefMm: 'Relief',
  widthMm: 'Width',
  heightMm: 'Height',
  baseThicknessMm: 'Thickness',
  cornerRadiusMm: 'Corner radius',
  holeDiameterMm: 'Hole size',
  stakeLengthMm: 'Stake length',
  magnetDiameterMm: 'Magnet diameter',
  magnetHeightMm: 'Magnet height',
  fitOffsetMm: 'Fit adjustment',
  wallMm: 'Wall thickness',
};

const RANGE_RULES = (Object.keys(LIMITS) as NumericField[]).map((field) => ({
  field,
  schema: type.number.atLeast(LIMITS[field].min).atMost(LIMITS[field].max),
}));

function formatValue(field: NumericField, value: number): string {
  return field.endsWith('Mm') ? formatLength(value) : `${value}`;
}

function createIssue(field: NumericField, requirement: string, validValue: number): DesignIssue {
  return {
    field,
    message: `${FIELD_NAMES[field]} must be ${requirement}`,
    fix: { label: `Set to ${formatValue(field, validValue)}`, patch: { [field]: validValue } },
  };
}

function createRangeIssue(field: NumericField, value: number, max: number): DesignIssue {
  const { min } = LIMITS[field];
  return createIssue(field, `between ${min} and ${formatValue(field, max)}`, value > max ? max : min);
}

function validateCornerRadius(params: DesignParams): DesignIssue[] {
  const maxRadiusMm = getMaxCornerRadius(params);
  const isTooLarge = isFieldApplicable(params, 'cornerRadiusMm') && params.cornerRadiusMm > maxRadiusMm;
  return isTooLarge ? [createRangeIssue('cornerRadiusMm', params.cornerRadiusMm, maxRadiusMm)] : [];
}

function validateWallStep({ wallMm }: DesignParams): DesignIssue[] {
  const { step } = LIMITS.wallMm;
  const nearestMm = roundLength(Math.round(wallMm / step) * step);
  if (nearestMm === roundLength(wallMm)) return [];
  return [createIssue('wallMm', `a multiple of ${formatLength(step)}`, nearestMm)];
}

/** Returns an error for each applicable numeric field that is outside its limits. */
export function validateLimits(params: DesignParams): DesignIssue[] {
  const rangeIssues = RANGE_RULES.filter(
    ({ field, schema }) => isFieldApplicable(params, field) && !schema.allows(params[field]),
  ).map(({ field }) => createRangeIssue(field, params[field], LIMITS[field].max));
  return rangeIssues.length > 0
    ? rangeIssues
    : [...validateCornerRadius(params), ...validateWallStep(params)];
}

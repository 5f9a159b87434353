import type { DesignFix, DesignIssue } from '../design/issue';
import { roundLength } from '../design/length';
import { LIMITS, type NumericField } from '../design/limits';
import type { Model } from '../model/model';

/** Absorbs the rounding of a division by a step. */
const STEP_TOLERANCE = 1e-6;

export interface CandidateFix extends DesignFix {
  /** Rejects a rebuilt model that has lost something, although it no longer has the problem. */
  isAcceptable?: (fixedModel: Model) => boolean;
}

/** A warning, with the fixes that might clear it, from the least intrusive. */
export interface Problem extends Omit<DesignIssue, 'fix'> {
  candidateFixes: CandidateFix[];
}

export function roundUpToStep(field: NumericField, value: number): number {
  const { step } = LIMITS[field];
  return roundLength(Math.ceil(value / step - STEP_TOLERANCE) * step);
}

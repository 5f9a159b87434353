import { formatLength } from '../design/length';
import type { DesignParams } from '../design/params';
import type { Model } from '../model/model';
import { getStakeWidthMm } from '../plate/extensions';
import { type Problem, roundUpToStep } from './problem';

/** A firm push with one hand, into potting soil. */
const PUSH_FORCE_N = 30;
const PLA_ELASTIC_MODULUS_MPA = 3000;
/** A thinner stake snaps on a stone, however short it is. */
const MIN_STAKE_THICKNESS_MM = 2;

/** Returns the thickness at which a flat bar takes the push without buckling, by Euler's formula. */
function computeSturdyThickness(lengthMm: number, widthMm: number): number {
  const secondMomentOfArea = (PUSH_FORCE_N * lengthMm ** 2) / (Math.PI ** 2 * PLA_ELASTIC_MODULUS_MPA);
  return Math.max(MIN_STAKE_THICKNESS_MM, Math.cbrt((12 * secondMomentOfArea) / widthMm));
}

function getRequiredThickness(params: DesignParams): number {
  return Math.max(
    params.mounting === 'stake' ? computeSturdyThickness(params.stakeLengthMm, getStakeWidthMm(params)) : 0,
    params.shape === 'stake' ? computeSturdyThickness(params.widthMm, params.heightMm) : 0,
  );
}

export function findStakeProblem({ params }: Model): Problem | null {
  const requiredThicknessMm = getRequiredThickness(params);
  if (params.baseThicknessMm >= requiredThicknessMm) return null;

  const baseThicknessMm = roundUpToStep('baseThicknessMm', requiredThicknessMm);
  return {
    field: 'baseThicknessMm',
    message: `At ${formatLength(params.baseThicknessMm)} thick, the stake may bend or snap as you push it in`,
    candidateFixes: [{ label: `Make it ${formatLength(baseThicknessMm)} thick`, patch: { baseThicknessMm } }],
  };
}

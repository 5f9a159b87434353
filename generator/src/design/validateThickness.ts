import { BRICK_PLATE_THICKNESS_MM, FULL_BRICK_THICKNESS_MM } from './brick';
import type { DesignFix, DesignIssue } from './issue';
import { formatLength, roundLength } from './length';
import { LIMITS } from './limits';
import type { DesignParams } from './params';
import {
  getBrickCavityDepthMm,
  getCountersinkDepthMm,
  getEngravingDepthMm,
  getPocketDepthMm,
} from './thickness';

/** The least height of the straight hole below a countersink. */
const MIN_SHANK_HEIGHT_MM = 0.4;

/** A stud's height, plus room for the sag of the bridged roof. */
const MIN_BRICK_CAVITY_DEPTH_MM = 1.9;

/** The widest wall that leaves room for every brick's studs and cavity, and for the deepest pocket. */
const THIN_WALL_MM = 1.2;
const THIN_WALL_FIX: DesignFix = {
  label: `Use a ${formatLength(THIN_WALL_MM)} wall`,
  patch: { wallMm: THIN_WALL_MM },
};

function createThicknessFix(baseThicknessMm: number): DesignFix {
  return { label: `Make it ${formatLength(baseThicknessMm)} thick`, patch: { baseThicknessMm } };
}

/** Returns the fix for a design whose engraving, pocket and wall add up to more than the thickest base. */
function createThickestBaseFix(params: DesignParams): DesignFix {
  const baseThicknessMm = LIMITS.baseThicknessMm.max;
  const wallMm = Math.min(params.wallMm, THIN_WALL_MM);
  const reliefMm = Math.min(
    params.reliefMm,
    roundLength(baseThicknessMm - wallMm - getPocketDepthMm(params)),
  );
  return {
    label: `Make it ${formatLength(baseThicknessMm)} thick, with less depth`,
    patch: { baseThicknessMm, wallMm, reliefMm },
  };
}

function validateRecesses(params: DesignParams): DesignIssue[] {
  const pocketDepthMm = getPocketDepthMm(params);
  const depthMm = getEngravingDepthMm(params) + pocketDepthMm;
  const requiredMm = roundLength(depthMm + params.wallMm);
  if (depthMm === 0 || requiredMm <= params.baseThicknessMm) return [];

  const fix =
    requiredMm <= LIMITS.baseThicknessMm.max ? createThicknessFix(requiredMm) : createThickestBaseFix(params);
  const problem = `is too deep for a ${formatLength(params.baseThicknessMm)} base`;
  return pocketDepthMm > 0
    ? [{ field: 'magnetHeightMm', message: `The magnet pocket ${problem}`, fix }]
    : [{ field: 'reliefMm', message: `The engraving ${problem}`, fix }];
}

function validateCountersink(params: DesignParams): DesignIssue[] {
  const requiredMm = roundLength(getCountersinkDepthMm(params) + MIN_SHANK_HEIGHT_MM);
  if (requiredMm <= params.baseThicknessMm) return [];
  const message = `The screw heads are too deep for a ${formatLength(params.baseThicknessMm)} base`;
  return [{ field: 'countersink', message, fix: createThicknessFix(requiredMm) }];
}

function validateBrick(params: DesignParams): DesignIssue[] {
  if (params.baseThicknessMm === BRICK_PLATE_THICKNESS_MM && params.embossMode === 'engraved') {
    return [
      {
        field: 'embossMode',
        message: 'A flat plate is too thin to engrave',
        fix: { label: 'Use a full-height brick', patch: { baseThicknessMm: FULL_BRICK_THICKNESS_MM } },
      },
    ];
  }
  if (getBrickCavityDepthMm(params) < MIN_BRICK_CAVITY_DEPTH_MM) {
    return [{ field: 'wallMm', message: 'The wall leaves no room for studs underneath', fix: THIN_WALL_FIX }];
  }
  if (params.border && roundLength(params.wallMm) > THIN_WALL_MM) {
    return [{ field: 'wallMm', message: 'The border would run into the studs', fix: THIN_WALL_FIX }];
  }
  return [];
}

/** Returns an error for each recess that leaves too little material. A brick's size must be snapped. */
export function validateThickness(params: DesignParams): DesignIssue[] {
  if (params.shape === 'brick') return validateBrick(params);
  return [...validateRecesses(params), ...validateCountersink(params)];
}

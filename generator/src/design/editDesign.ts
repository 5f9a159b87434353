import { snapBrickSize } from './brick';
import { getMaxCornerRadius, isWithinLimit, LIMITS } from './limits';
import type { Mounting } from './options';
import type { DesignParams } from './params';

/** Returns why `mounting` cannot be combined with the design's shape, in the user's words. */
export function getMountingDisabledReason(params: DesignParams, mounting: Mounting): string | null {
  const isBrick = params.shape === 'brick';
  if (isBrick === (mounting === 'studs')) return null;
  return isBrick ? 'A brick attaches only by its studs' : 'Studs need the Brick shape';
}

/** Merges `patch` into `params`, and updates the fields that depend on the patched ones. */
export function applyEdit(params: DesignParams, patch: Partial<DesignParams>): DesignParams {
  const edited = { ...params, ...patch };

  if (patch.shape !== undefined && getMountingDisabledReason(edited, edited.mounting) !== null) {
    edited.mounting = edited.shape === 'brick' ? 'studs' : 'none';
  }
  // A border would keep other bricks from seating.
  if (patch.shape === 'brick' && params.shape !== 'brick') edited.border = false;
  if (patch.widthMm !== undefined && patch.autoWidth === undefined) edited.autoWidth = false;
  if (patch.embossMode === 'qr' && edited.qrPayload === null) edited.qrPayload = edited.text;

  // An out-of-range size is kept as typed, so that validation reports it.
  const isSizeValid =
    isWithinLimit(edited.widthMm, LIMITS.widthMm) &&
    isWithinLimit(edited.heightMm, LIMITS.heightMm) &&
    isWithinLimit(edited.baseThicknessMm, LIMITS.baseThicknessMm);
  if (!isSizeValid) return edited;

  const maxCornerRadiusMm = getMaxCornerRadius(edited);
  if (patch.cornerRadiusMm === undefined && maxCornerRadiusMm !== getMaxCornerRadius(params)) {
    edited.cornerRadiusMm = Math.min(edited.cornerRadiusMm, maxCornerRadiusMm);
  }
  return snapBrickSize(edited);
}

import { hasLetters } from '../design/applicability';
import { snapBrickSize } from '../design/brick';
import type { DesignIssue } from '../design/issue';
import type { DesignParams } from '../design/params';
import { validateDesign } from '../design/validateDesign';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { normalizeText } from '../text/normalizeText';
import { validateCharacters } from '../text/validateCharacters';
import { diagnoseLayout } from './diagnoseLayout';
import { layoutDesign, type DesignPlan } from './layoutDesign';

export type PlanResult = { ok: true; plan: DesignPlan } | { ok: false; errors: DesignIssue[] };

/**
 * Validates a design and decides its sizes and positions. It finds every error that `buildModel`
 * reports, without outlining a letter or meshing. `fonts` must have loaded the design's fonts.
 */
export function* planDesign(typedParams: DesignParams, fonts: FontLibrary): Task<PlanResult> {
  const limitErrors = validateDesign(typedParams);
  if (limitErrors.length > 0) return { ok: false, errors: limitErrors };

  const params = snapBrickSize({ ...typedParams, text: normalizeText(typedParams.text) });
  const characterErrors = hasLetters(params) ? validateCharacters(params.text, params.fontId, fonts) : [];
  if (characterErrors.length > 0) return { ok: false, errors: characterErrors };

  const plan = yield* layoutDesign(params, fonts);
  return plan ? { ok: true, plan } : { ok: false, errors: [yield* diagnoseLayout(params, fonts)] };
}

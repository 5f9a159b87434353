import type { DesignIssue } from '../design/issue';
import type { DesignParams } from '../design/params';
import { toMillimetres } from '../geometry/grid';
import { planDesign } from '../model/planDesign';
import { computePrintBounds } from '../model/printBounds';
import type { Printer } from '../print/printer';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import type { LetterSizing } from './batchList';
import { findBedLayout } from './bedLayout';
import type { LabelContent } from './labelRows';

export type ContentCheck = { ok: true; fontSizeMm: number } | { ok: false; error: DesignIssue };

/** With `same`, a design whose auto-fit is off keeps its exact font size. */
export function createLabelParams(
  design: DesignParams,
  content: LabelContent,
  sizing: LetterSizing,
): DesignParams {
  return { ...design, ...content, autoFit: design.autoFit || sizing === 'fitted' };
}

/** A fix is applied to the design, so one that edits a single label's content does not apply. */
function removeContentFix(issue: DesignIssue): DesignIssue {
  const { fix, ...issueWithoutFix } = issue;
  return fix && ('text' in fix.patch || 'qrPayload' in fix.patch) ? issueWithoutFix : issue;
}

/** Validates one label and fits its letters, without meshing it. The fonts of its text must be loaded. */
export function* checkContent(
  params: DesignParams,
  printer: Printer,
  fonts: FontLibrary,
): Task<ContentCheck> {
  const result = yield* planDesign(params, fonts);
  if (!result.ok) return { ok: false, error: removeContentFix(result.errors[0]) };

  const { minX, minY, maxX, maxY } = computePrintBounds(result.plan);
  const size = { widthMm: toMillimetres(maxX - minX), depthMm: toMillimetres(maxY - minY) };
  if (!findBedLayout(printer, size, false)) {
    const message = `At ${Math.ceil(size.widthMm)} × ${Math.ceil(size.depthMm)} mm, this is too large for your printer’s bed`;
    return { ok: false, error: { field: 'widthMm', message } };
  }
  return { ok: true, fontSizeMm: result.plan.params.fontSizeMm };
}

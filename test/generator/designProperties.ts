import { isFieldApplicable } from '@label-designer/generator/design/applicability';
import { applyEdit } from '@label-designer/generator/design/editDesign';
import type { DesignParams } from '@label-designer/generator/design/params';
import { CURVE_TOLERANCE_MM, toMillimetres } from '@label-designer/generator/geometry/grid';
import type { Model } from '@label-designer/generator/model/model';
import { planDesign } from '@label-designer/generator/model/planDesign';
import { computePrintBounds } from '@label-designer/generator/model/printBounds';
import { runTask } from '@label-designer/generator/task/task';
import { expect } from 'vitest';
import { buildParams, fonts } from './buildDesign';
import { expectClosedSolids } from './guarantees';
import { withManifold } from './manifold';

const MAX_FIX_COUNT = 8;

/** The margin of 2 mm, less the error of approximating curves with polygons. */
const MIN_MARGIN_MM = 1.97;

/**
 * Applies the fix of the first error until the design builds, asserting that each fix removes its
 * error. Returns `null` at text that is too long for any plate, the only error without a fix.
 */
export async function buildWithFixes(initialParams: DesignParams): Promise<Model | null> {
  let params = initialParams;
  let result = await buildParams(params);
  for (let fixCount = 0; !result.ok; fixCount++) {
    const { field, message, fix } = result.errors[0];
    expect(fixCount, `fixes before "${message}"`).toBeLessThan(MAX_FIX_COUNT);
    expect(isFieldApplicable(params, field), `${field} is applicable`).toBe(true);
    if (!fix) {
      expect(message).toBe('Text too long for this size');
      return null;
    }
    params = applyEdit(params, fix.patch);
    result = await buildParams(params);
    const remainingMessages = result.ok ? [] : result.errors.map((error) => error.message);
    expect(remainingMessages, `errors after "${fix.label}"`).not.toContain(message);
  }
  return result.model;
}

/** Asserts that the letters and the through holes are at least 2 mm inside the label's edge. */
export function expectMargins({ pieces: [label], letters, params }: Model): void {
  const body = label.extrusions[params.brim ? 1 : 0];
  const { footprint: silhouette, z: topZ } = body.sections[body.sections.length - 1];
  const holes = label.extrusions
    .filter(({ operation, sections }) => operation === 'cut' && sections[0].z === 0)
    .map(({ sections }) => sections[sections.length - 1])
    .filter(({ z }) => z === topZ)
    .map(({ footprint }) => footprint);
  withManifold((scope) => {
    const freeArea = scope.track(
      scope.createCrossSection([silhouette]).offset(-MIN_MARGIN_MM, 'Round', 2, 64),
    );
    const excess = scope.track(scope.createCrossSection([...letters, ...holes]).subtract(freeArea));
    expect(excess.area(), 'area of letters and holes within the margin').toBe(0);
  });
}

/** Asserts that the bounds known before meshing, by which beds are packed, contain the model. */
function expectPrintBounds({ params, printBox }: Model): void {
  const result = runTask(planDesign(params, fonts));
  expect(result.ok, 'the parameters as built are valid').toBe(true);
  if (!result.ok) return;
  const { minX, minY, maxX, maxY } = computePrintBounds(result.plan);
  const overhangsMm = [
    toMillimetres(minX) - printBox.min[0],
    toMillimetres(minY) - printBox.min[1],
    printBox.max[0] - toMillimetres(maxX),
    printBox.max[1] - toMillimetres(maxY),
  ];
  expect(Math.max(...overhangsMm), 'overhang beyond the print bounds').toBeLessThan(CURVE_TOLERANCE_MM);
}

export async function expectBuildableDesign(params: DesignParams): Promise<void> {
  const model = await buildWithFixes(params);
  if (!model) return;
  expectClosedSolids(model);
  expectMargins(model);
  expectPrintBounds(model);
}

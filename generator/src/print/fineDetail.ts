import { toGridUnits } from '../geometry/grid';
import {
  type Bounds,
  computeBounds,
  type Footprint,
  type Region,
  resolveFootprint,
} from '../geometry/region';
import type { Task } from '../task/task';
import { areWithinDistance, findFacingEdges, listEdges, measureSpans } from './facingEdges';
import { type FeatureRule, findNarrowFeatures, type NarrowFeature } from './narrowFeatures';
import type { PrintMark } from './printCheck';

/** The features of one kind that are too fine, relative to the point (`x`, `y`). */
export interface FineDetail {
  kind: PrintMark['kind'];
  features: NarrowFeature[];
  x: number;
  y: number;
}

interface RegionAnalysis {
  nozzleMm: number;
  bounds: Bounds;
  strokes: NarrowFeature[];
  gaps: NarrowFeature[];
}

const analysisByRegion = new WeakMap<Region, RegionAnalysis>();

/** A stroke needs one line from the nozzle. */
export function getStrokeRule(nozzleMm: number): FeatureRule {
  const nozzle = toGridUnits(nozzleMm);
  return { maxWidth: nozzle, minLength: 0.75 * nozzle, minPerimeter: nozzle };
}

/** The lines on either side of a gap bulge into it, and close one of under half the nozzle. */
export function getGapRule(nozzleMm: number): FeatureRule {
  const nozzle = toGridUnits(nozzleMm);
  return { maxWidth: nozzle / 2, minLength: 2.5 * nozzle, minPerimeter: 2.5 * nozzle };
}

/** Finds the strokes and gaps of the disjoint `letters` that are too fine for the nozzle. Cached by region. */
export function* findFineDetail(letters: Footprint[], nozzleMm: number): Task<FineDetail[]> {
  const details: FineDetail[] = [];
  const letterBounds: Bounds[] = [];
  for (const { region, x, y } of letters) {
    const { strokes, gaps, bounds } = yield* analyzeRegion(region, nozzleMm);
    details.push(
      { kind: 'thinStroke', features: strokes, x, y },
      { kind: 'narrowGap', features: gaps, x, y },
    );
    letterBounds.push({
      minX: bounds.minX + x,
      minY: bounds.minY + y,
      maxX: bounds.maxX + x,
      maxY: bounds.maxY + y,
    });
  }

  const gapRule = getGapRule(nozzleMm);
  for (let index = 0; index < letters.length; index++) {
    for (let next = index + 1; next < letters.length; next++) {
      if (!areWithinDistance(letterBounds[index], letterBounds[next], gapRule.maxWidth)) continue;
      const features = yield* findGapsBetween(letters[index], letters[next], gapRule);
      details.push({ kind: 'narrowGap', features, x: 0, y: 0 });
    }
  }
  return details.filter(({ features }) => features.length > 0);
}

function* analyzeRegion(region: Region, nozzleMm: number): Task<RegionAnalysis> {
  const cachedAnalysis = analysisByRegion.get(region);
  if (cachedAnalysis?.nozzleMm === nozzleMm) return cachedAnalysis;

  const strokeRule = getStrokeRule(nozzleMm);
  const gapRule = getGapRule(nozzleMm);
  const pairs = yield* findFacingEdges(listEdges(region), strokeRule.maxWidth);
  const strokes = findNarrowFeatures(measureSpans(pairs, 1, strokeRule.maxWidth), strokeRule);
  yield;
  const gaps = findNarrowFeatures(measureSpans(pairs, -1, gapRule.maxWidth), gapRule);
  const analysis = { nozzleMm, bounds: computeBounds(region), strokes, gaps };
  analysisByRegion.set(region, analysis);
  return analysis;
}

function* findGapsBetween(first: Footprint, second: Footprint, rule: FeatureRule): Task<NarrowFeature[]> {
  const firstEdges = new Set(listEdges(resolveFootprint(first)));
  const pairs = yield* findFacingEdges(
    [...firstEdges, ...listEdges(resolveFootprint(second))],
    rule.maxWidth,
  );
  const mixedPairs = pairs.filter(([edge, other]) => firstEdges.has(edge) !== firstEdges.has(other));
  yield;
  return findNarrowFeatures(measureSpans(mixedPairs, -1, rule.maxWidth), rule);
}

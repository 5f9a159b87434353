import { area } from 'clipper2-ts';
import type { DesignParams } from '../design/params';
import { offsetRegion } from '../geometry/booleans';
import { toGridUnits } from '../geometry/grid';
import { type Contour, createFootprint, type Region } from '../geometry/region';
import type { Task } from '../task/task';
import type { FineDetail } from './fineDetail';
import type { NarrowFeature } from './narrowFeatures';
import type { PrintMark } from './printCheck';

/** A hairline is too thin to see in the preview, so its mark is wider by this on each side. */
const MARK_MARGIN = toGridUnits(0.12);

const markRegionByFeatures = new WeakMap<NarrowFeature[], Region>();

export function* createMarks(details: FineDetail[], params: DesignParams): Task<PrintMark[]> {
  const z = toGridUnits(params.baseThicknessMm + (params.embossMode === 'engraved' ? 0 : params.reliefMm));
  const marks: PrintMark[] = [];
  for (const { kind, features, x, y } of details) {
    let region = markRegionByFeatures.get(features);
    if (!region) {
      region = offsetRegion(features.map(traceFeature), MARK_MARGIN);
      markRegionByFeatures.set(features, region);
      yield;
    }
    marks.push({ kind, footprint: createFootprint(region, x, y), z });
  }
  return marks;
}

/** Returns the counter-clockwise polygon that the feature's crossings sweep. */
function traceFeature({ crossings }: NarrowFeature): Contour {
  const nearSide = crossings.map(({ point }) => point);
  const farSide = crossings.map(({ point, normal, width }) => ({
    x: point.x + width * normal.x,
    y: point.y + width * normal.y,
  }));
  const contour = [...nearSide, ...farSide.reverse()].map(({ x, y }) => ({
    x: Math.round(x),
    y: Math.round(y),
  }));
  return area(contour) < 0 ? contour.reverse() : contour;
}

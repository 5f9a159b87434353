import { formatLength, roundLength } from '../design/length';
import type { Model } from '../model/model';
import type { Printer } from './printer';
import type { CandidateFix, Problem } from './problem';

/** A fix leaves this much room on each side, for a skirt. */
const BED_MARGIN_MM = 5;

/** Whether a footprint of this size fits in the middle of the bed, where exports put it. */
function fitsOnBed(widthMm: number, depthMm: number, printer: Printer): boolean {
  const marginXMm = (printer.bedWidthMm - widthMm) / 2;
  const marginYMm = (printer.bedDepthMm - depthMm) / 2;
  const corner = printer.excludedCorner;
  const isOnCorner = corner !== null && marginXMm < corner.widthMm && marginYMm < corner.depthMm;
  return marginXMm >= 0 && marginYMm >= 0 && !isOnCorner;
}

export function findBedProblem(model: Model, printer: Printer): Problem | null {
  const { min, max } = model.printBox;
  const widthMm = roundLength(max[0] - min[0]);
  const depthMm = roundLength(max[1] - min[1]);
  if (fitsOnBed(widthMm, depthMm, printer)) return null;

  const size = `${Math.ceil(widthMm)} × ${Math.ceil(depthMm)} mm`;
  const bedSize = `${printer.bedWidthMm} × ${printer.bedDepthMm} mm`;
  const advice = fitsOnBed(depthMm, widthMm, printer) ? ', unless you turn it in your slicer' : '';
  const excessWidthMm = Math.max(0, widthMm - printer.bedWidthMm + 2 * BED_MARGIN_MM);
  const excessDepthMm = Math.max(0, depthMm - printer.bedDepthMm + 2 * BED_MARGIN_MM);
  return {
    field: excessWidthMm >= excessDepthMm ? 'widthMm' : 'heightMm',
    message: `At ${size}, this doesn’t fit your ${bedSize} bed${advice}`,
    candidateFixes: listBedFixes(model, excessWidthMm, excessDepthMm),
  };
}

function listBedFixes({ params }: Model, excessWidthMm: number, excessDepthMm: number): CandidateFix[] {
  const fixes: CandidateFix[] = [];
  if (params.brim) fixes.push({ label: 'Remove the brim', patch: { brim: false } });
  if (params.mounting === 'stake') {
    const stakeLengthMm = Math.floor(params.stakeLengthMm - excessDepthMm);
    fixes.push({ label: `Shorten the stake to ${formatLength(stakeLengthMm)}`, patch: { stakeLengthMm } });
  }

  const widthMm = Math.floor(params.widthMm - excessWidthMm);
  const heightMm = Math.floor(params.heightMm - excessDepthMm);
  fixes.push({
    label: `Resize to ${widthMm} × ${heightMm} mm`,
    patch: { widthMm, heightMm, autoWidth: false, autoFit: true },
  });
  return fixes;
}

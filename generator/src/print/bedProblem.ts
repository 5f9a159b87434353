import { formatLength, roundLength } from '../design/length';
import type { Model } from '../model/model';
import type { Printer } from './printer';
import type { CandidateFix, Problem } from './problem';

/** A fix leaves this much room on each side, for a skirt. */
const BED_MARGIN_MM = 5;

type Size = [widthMm: number, depthMm: number];

/** Returns the largest size that keeps `marginMm` from the bed's edges and, when centred, off its excluded corner. */
function getUsableSize(printer: Printer, depthMm: number, marginMm: number): Size {
  const { bedWidthMm, bedDepthMm, excludedCorner: corner } = printer;
  const isBesideCorner = corner !== null && depthMm > bedDepthMm - 2 * corner.depthMm;
  const sideMarginMm = isBesideCorner ? Math.max(marginMm, corner.widthMm) : marginMm;
  return [bedWidthMm - 2 * sideMarginMm, bedDepthMm - 2 * marginMm];
}

/** Whether a model of this size fits in the middle of the bed, where exports put it. */
function fitsOnBed([widthMm, depthMm]: Size, printer: Printer): boolean {
  const [maxWidthMm, maxDepthMm] = getUsableSize(printer, depthMm, 0);
  return widthMm <= maxWidthMm && depthMm <= maxDepthMm;
}

export function findBedProblem(model: Model, printer: Printer): Problem | null {
  const { min, max } = model.printBox;
  const size: Size = [roundLength(max[0] - min[0]), roundLength(max[1] - min[1])];
  if (fitsOnBed(size, printer)) return null;

  const [widthMm, depthMm] = size;
  const [maxWidthMm, maxDepthMm] = getUsableSize(printer, depthMm, BED_MARGIN_MM);
  const excessWidthMm = Math.max(0, widthMm - maxWidthMm);
  const excessDepthMm = Math.max(0, depthMm - maxDepthMm);
  return {
    field: excessWidthMm >= excessDepthMm ? 'widthMm' : 'heightMm',
    message: `At ${Math.ceil(widthMm)} × ${Math.ceil(depthMm)} mm, ${describeMisfit(size, printer)}`,
    candidateFixes: listBedFixes(model, excessWidthMm, excessDepthMm),
  };
}

function describeMisfit([widthMm, depthMm]: Size, printer: Printer): string {
  if (fitsOnBed([widthMm, depthMm], { ...printer, excludedCorner: null })) {
    return 'this reaches the corner of the bed that your printer can’t use';
  }
  const advice = fitsOnBed([depthMm, widthMm], printer) ? ', unless you turn it in your slicer' : '';
  return `this doesn’t fit your ${printer.bedWidthMm} × ${printer.bedDepthMm} mm bed${advice}`;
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

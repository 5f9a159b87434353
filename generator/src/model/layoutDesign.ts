import { enlargeQrCode, fitContent } from '../content/fitContent';
import type { Content } from '../content/content';
import { doesContentFit, placeContent } from '../content/placeContent';
import { snapBrickSize } from '../design/brick';
import { LIMITS } from '../design/limits';
import type { DesignParams } from '../design/params';
import type { Point } from '../geometry/region';
import { bisect } from '../content/bisect';
import { layoutPlate } from '../plate/layoutPlate';
import type { Plate } from '../plate/plate';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';

/** A design whose every size and position is decided, but none of whose letters is outlined yet. */
export interface DesignPlan {
  /** The parameters as built: after normalisation, auto-fit, auto-width and brick snapping. */
  params: DesignParams;
  plate: Plate;
  content: Content;
  contentPosition: Point;
}

interface Fit {
  params: DesignParams;
  plate: Plate;
  content: Content;
}

type Side = 'widthMm' | 'heightMm';

/** The share of an oval's height that auto-width fills. All of it would need the greatest width. */
const OVAL_HEIGHT_SHARE = 0.75;

/** Auto-width adds half a capital height, and at least this, so that the content does not look cramped. */
const MIN_PADDING_MM = 3;

export function resizeDesign(params: DesignParams, size: Partial<Pick<DesignParams, Side>>): DesignParams {
  return snapBrickSize({ ...params, ...size });
}

/** Returns `params` at the greatest width that the design may take. */
export function widenDesign(params: DesignParams): DesignParams {
  return params.autoWidth ? resizeDesign(params, { widthMm: LIMITS.widthMm.max }) : params;
}

function* fitDesign(params: DesignParams, fonts: FontLibrary): Task<Fit | null> {
  const plate = layoutPlate(params);
  const content = plate && (yield* fitContent(plate, params, fonts));
  return content && { params, plate, content: yield* enlargeQrCode(content, plate, params) };
}

/** Returns the same content on a plate with another `side`, or `null` if it does not fit there. */
function resizeFit({ params, content }: Fit, side: Side, lengthMm: number): Fit | null {
  const resizedParams = resizeDesign(params, { [side]: lengthMm });
  const plate = layoutPlate(resizedParams);
  return plate && doesContentFit(content, plate) ? { params: resizedParams, plate, content } : null;
}

/** Returns `fit` with the least whole `side`, down to `minLengthMm`, that still holds its content. */
function* shrinkFit(fit: Fit, side: Side, minLengthMm: number): Task<Fit> {
  const isValid = (lengthMm: number) => resizeFit(fit, side, lengthMm) !== null;
  const maxLengthMm = Math.ceil(fit.params[side]);
  const lengthMm = yield* bisect(maxLengthMm, Math.min(maxLengthMm, Math.ceil(minLengthMm)), isValid);
  return (lengthMm < maxLengthMm && resizeFit(fit, side, lengthMm)) || fit;
}

function* fitWidestDesign(params: DesignParams, fonts: FontLibrary): Task<Fit | null> {
  const widest = widenDesign(params);
  if (params.autoWidth && params.shape === 'oval') {
    const lowFit = yield* fitDesign({ ...widest, heightMm: OVAL_HEIGHT_SHARE * params.heightMm }, fonts);
    const fit = lowFit && resizeFit(lowFit, 'heightMm', params.heightMm);
    if (fit) return fit;
  }
  return yield* fitDesign(widest, fonts);
}

/** Returns the widest fit of `params`, shrunk around its content where the design asks for that. */
function* shrinkToContent(widestFit: Fit, params: DesignParams): Task<Fit> {
  if (widestFit.content.boxes.length === 0) {
    return params.autoWidth ? yield* shrinkFit(widestFit, 'widthMm', params.widthMm) : widestFit;
  }
  if (params.shape === 'textOutline') {
    const narrowFit = yield* shrinkFit(widestFit, 'widthMm', LIMITS.widthMm.min);
    return yield* shrinkFit(narrowFit, 'heightMm', LIMITS.heightMm.min);
  }
  if (!params.autoWidth) return widestFit;

  const minWidthMm = params.embossMode === 'qr' ? LIMITS.widthMm.min : params.heightMm;
  const fit = yield* shrinkFit(widestFit, 'widthMm', minWidthMm);
  const paddingMm = Math.max(MIN_PADDING_MM, Math.round((fit.content.letters?.fontSizeMm ?? 0) / 2));
  const paddedWidthMm = Math.min(LIMITS.widthMm.max, fit.params.widthMm + paddingMm);
  return resizeFit(fit, 'widthMm', paddedWidthMm) ?? fit;
}

/** Fits the content of a valid, normalised design to its plate. Returns `null` if it or the mounting cannot fit. */
export function* layoutDesign(params: DesignParams, fonts: FontLibrary): Task<DesignPlan | null> {
  const widestFit = yield* fitWidestDesign(params, fonts);
  if (!widestFit) return null;
  const { params: plateParams, plate, content } = yield* shrinkToContent(widestFit, params);
  return {
    params: {
      ...params,
      widthMm: params.autoWidth ? plateParams.widthMm : params.widthMm,
      fontSizeMm: content.letters?.fontSizeMm ?? params.fontSizeMm,
    },
    plate,
    content,
    contentPosition: yield* placeContent(content, plate, params),
  };
}

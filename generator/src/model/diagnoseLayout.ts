import { composeContent } from '../content/content';
import { createSmallestQrCode, fitContent } from '../content/fitContent';
import { doesContentFit } from '../content/placeContent';
import { hasLetters } from '../design/applicability';
import type { DesignFix, DesignIssue } from '../design/issue';
import { formatLength } from '../design/length';
import { LIMITS } from '../design/limits';
import type { Mounting } from '../design/options';
import type { DesignParams } from '../design/params';
import { MIN_EDGE_DISTANCE_MM } from '../plate/holes';
import { layoutPlate } from '../plate/layoutPlate';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { widenDesign } from './layoutDesign';
import { findSizeFix } from './sizeFix';

/** A resize aims at letters of this size, which print well and leave auto-fit room for further typing. */
const READABLE_FONT_SIZE_MM = 6;

const OPENING_NAMES: Partial<Record<Mounting, string>> = {
  keyring: 'The hole',
  tieSlots: 'Each slot',
  magnet: 'The magnet pocket',
};

const SHRINK_FIX: DesignFix = { label: 'Shrink the text to fit', patch: { autoFit: true } };
const WRAP_FIX: DesignFix = { label: 'Wrap the text to fit', patch: { autoFit: true, wordWrap: true } };

/** Returns whether the design fits with its letters at `fontSizeMm`, without searching for a size. */
function* fitsAtFontSize(params: DesignParams, fontSizeMm: number, fonts: FontLibrary): Task<boolean> {
  yield;
  const probe = { ...widenDesign(params), fontSizeMm, autoFit: false };
  const plate = layoutPlate(probe);
  return plate !== null && (yield* fitContent(plate, probe, fonts)) !== null;
}

function fitsAtAll(params: DesignParams, fonts: FontLibrary): Task<boolean> {
  return fitsAtFontSize(params, params.autoFit ? LIMITS.fontSizeMm.min : params.fontSizeMm, fonts);
}

function* findResizeFix(params: DesignParams, fonts: FontLibrary): Task<DesignFix | undefined> {
  const fontSizeMm = params.autoFit ? Math.min(params.fontSizeMm, READABLE_FONT_SIZE_MM) : params.fontSizeMm;
  const isValid = (resized: DesignParams) => fitsAtAll(resized, fonts);
  // Both sizes are tried: in a tapering shape, smaller letters can sit where it is narrower.
  function* isReadable(resized: DesignParams): Task<boolean> {
    return (yield* fitsAtFontSize(resized, fontSizeMm, fonts)) && (yield* isValid(resized));
  }
  return (yield* findSizeFix(params, isReadable)) ?? (yield* findSizeFix(params, isValid));
}

/** Returns the least intrusive change that makes the whole design fit, if there is one. */
function* findFitFix(params: DesignParams, fonts: FontLibrary): Task<DesignFix | undefined> {
  if (!hasLetters(params)) return yield* findResizeFix(params, fonts);
  for (const fix of [SHRINK_FIX, WRAP_FIX]) {
    if (yield* fitsAtAll({ ...params, ...fix.patch }, fonts)) return fix;
  }
  for (const patch of [{}, SHRINK_FIX.patch, WRAP_FIX.patch]) {
    const fix = yield* findResizeFix({ ...params, ...patch }, fonts);
    if (fix) return { label: fix.label, patch: { ...patch, ...fix.patch } };
  }
  return undefined;
}

function describeMountingError({ mounting }: DesignParams): DesignIssue {
  const subject = OPENING_NAMES[mounting] ?? 'Each hole';
  return {
    field: mounting === 'magnet' ? 'magnetDiameterMm' : 'holeDiameterMm',
    message: `${subject} needs ${formatLength(MIN_EDGE_DISTANCE_MM)} of material around it`,
  };
}

function* doesMountingFit(params: DesignParams): Task<boolean> {
  yield;
  return layoutPlate(widenDesign(params)) !== null;
}

function* doesQrCodeFit(params: DesignParams): Task<boolean> {
  yield;
  const plate = layoutPlate(widenDesign(params));
  return plate !== null && doesContentFit(composeContent(createSmallestQrCode(params), null, params), plate);
}

/** Returns the error of a design that `layoutDesign` rejected, with a fix that was tried. */
export function* diagnoseLayout(params: DesignParams, fonts: FontLibrary): Task<DesignIssue> {
  const fitFix = yield* findFitFix(params, fonts);

  // Where no change makes the whole design fit, the fix resolves only the reported error.
  if (!(yield* doesMountingFit(params))) {
    return { ...describeMountingError(params), fix: fitFix ?? (yield* findSizeFix(params, doesMountingFit)) };
  }
  if (params.embossMode === 'qr' && !(yield* doesQrCodeFit(params))) {
    const { sizeMm } = createSmallestQrCode(params);
    return {
      field: 'qrPayload',
      message: `This QR code needs a clear area of ${sizeMm} × ${formatLength(sizeMm)}`,
      fix: fitFix ?? (yield* findSizeFix(params, doesQrCodeFit)),
    };
  }
  return { field: 'text', message: 'Text too long for this size', fix: fitFix };
}

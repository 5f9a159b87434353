import { BRAILLE_CELL_PITCH_MM } from '../braille/brailleDimensions';
import { layoutBraille } from '../braille/brailleLayout';
import { hasLetters } from '../design/applicability';
import { LIMITS, MAX_LINE_COUNT } from '../design/limits';
import type { DesignParams } from '../design/params';
import { bisect } from './bisect';
import type { Plate } from '../plate/plate';
import { getMinQrSizeMm } from '../qr/qrLayout';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { layoutText } from '../text/layoutText';
import { listWrappings } from '../text/wrapText';
import { composeContent, type Code, type Content } from './content';
import { doesContentFit } from './placeContent';

const FONT_SIZE_STEPS_PER_MM = 10;
const MIN_FONT_SIZE_STEP = LIMITS.fontSizeMm.min * FONT_SIZE_STEPS_PER_MM;
const QR_SIZE_STEPS_PER_MM = 2;

/** Line breaks are chosen at one size, so that a fix tried at any font size has the same ones. */
const WRAPPING_FONT_SIZE_MM = 10;

/** Returns `code` with the design's letters, wrapped as little as possible at the largest size that fits. */
function* fitLetters(
  code: Code | null,
  plate: Plate,
  params: DesignParams,
  fonts: FontLibrary,
): Task<Content | null> {
  const codeOnly = composeContent(code, null, params);
  if (!doesContentFit(codeOnly, plate)) return null;
  if (!hasLetters(params)) return codeOnly;

  const createContent = (text: string, fontSizeMm: number) => {
    const layout = layoutText(text, { ...params, fontSizeMm }, fonts);
    const hasInk = layout.lines.some(({ glyphs }) => glyphs.length > 0);
    return hasInk ? composeContent(code, { layout, fontSizeMm }, params) : codeOnly;
  };
  const wrappings = params.wordWrap
    ? listWrappings(params.text, { ...params, fontSizeMm: WRAPPING_FONT_SIZE_MM }, MAX_LINE_COUNT, fonts)
    : [params.text];
  for (const text of wrappings) {
    const content = createContent(text, params.fontSizeMm);
    if (doesContentFit(content, plate)) return content;
    yield;
  }
  if (!params.autoFit) return null;

  const maxStep = Math.floor(params.fontSizeMm * FONT_SIZE_STEPS_PER_MM);
  let best: Content | null = null;
  let minStep = MIN_FONT_SIZE_STEP;
  for (const text of wrappings) {
    const fitsAtStep = (step: number) =>
      doesContentFit(createContent(text, step / FONT_SIZE_STEPS_PER_MM), plate);
    if (minStep > maxStep || !fitsAtStep(minStep)) continue;
    const step = yield* bisect(minStep, maxStep, fitsAtStep);
    best = createContent(text, step / FONT_SIZE_STEPS_PER_MM);
    minStep = step + 1;
  }
  return best;
}

/** Tries ever narrower wrappings, since the free area of a curved or pierced plate has no single width. */
function* fitBraille(plate: Plate, params: DesignParams, fonts: FontLibrary): Task<Content | null> {
  let maxWidthMm = params.widthMm;
  for (;;) {
    const layout = layoutBraille(params.text, maxWidthMm, params.textAlign);
    if (layout.dots.length === 0) return yield* fitLetters(null, plate, params, fonts);
    if (layout.widthMm > maxWidthMm || layout.heightMm > params.heightMm) return null;
    const content = yield* fitLetters({ kind: 'braille', layout }, plate, params, fonts);
    if (content) return content;
    maxWidthMm = layout.widthMm - BRAILLE_CELL_PITCH_MM / 2;
    yield;
  }
}

export function createSmallestQrCode({ qrPayload }: DesignParams): Code & { kind: 'qr' } {
  return { kind: 'qr', sizeMm: getMinQrSizeMm(qrPayload ?? '') };
}

/** Returns the design's content fitted to `plate`, with a QR code at its smallest, or `null` if it cannot fit. */
export function* fitContent(plate: Plate, params: DesignParams, fonts: FontLibrary): Task<Content | null> {
  if (params.embossMode === 'braille') return yield* fitBraille(plate, params, fonts);
  const code = params.embossMode === 'qr' ? createSmallestQrCode(params) : null;
  return yield* fitLetters(code, plate, params, fonts);
}

/** Returns `content` with its QR code, if it has one, as large as `plate` allows. */
export function* enlargeQrCode(content: Content, plate: Plate, params: DesignParams): Task<Content> {
  if (content.code?.kind !== 'qr') return content;
  const createContent = (step: number) =>
    composeContent({ kind: 'qr', sizeMm: step / QR_SIZE_STEPS_PER_MM }, content.letters, params);
  const minStep = content.code.sizeMm * QR_SIZE_STEPS_PER_MM;
  const maxStep = Math.floor(params.heightMm * QR_SIZE_STEPS_PER_MM);
  return createContent(yield* bisect(minStep, maxStep, (step) => doesContentFit(createContent(step), plate)));
}

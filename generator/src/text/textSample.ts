import type { Point } from '../geometry/region';
import type { Curve } from './curve';
import type { FontLibrary } from './FontLibrary';
import { normalizeText, splitGraphemes } from './normalizeText';

const MAX_SAMPLE_CHARACTER_COUNT = 24;

/** The capital height in the coordinates of a sample's path. */
export const SAMPLE_CAP_HEIGHT = 1000;

/** A line of text as SVG path data, with y down and the baseline at y = 0. */
export interface TextSample {
  path: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the start of the first line of `text` that is not blank. */
export function getSampleText(text: string): string {
  const [firstLine] = normalizeText(text).trim().split('\n');
  return splitGraphemes(firstLine).slice(0, MAX_SAMPLE_CHARACTER_COUNT).join('');
}

/** Draws the one-line `text` without its missing characters. Returns `null` if that leaves no ink. */
export async function createTextSample(
  text: string,
  fontId: string,
  fonts: FontLibrary,
): Promise<TextSample | null> {
  await fonts.loadFonts(text, fontId);
  const printableText = fonts.removeMissingCharacters(text, fontId);
  await fonts.loadFonts(printableText, fontId);
  const [{ glyphs }] = fonts.shapeText(printableText, fontId, false);
  if (glyphs.length === 0) return null;

  const subpaths = glyphs.flatMap((glyph) =>
    glyph.outline.contours.map((curves) => formatContour(curves, glyph)),
  );
  return {
    path: subpaths.join(''),
    left: SAMPLE_CAP_HEIGHT * Math.min(...glyphs.map(({ x, outline }) => x + outline.bounds.minX)),
    right: SAMPLE_CAP_HEIGHT * Math.max(...glyphs.map(({ x, outline }) => x + outline.bounds.maxX)),
    top: -SAMPLE_CAP_HEIGHT * Math.max(...glyphs.map(({ y, outline }) => y + outline.bounds.maxY)),
    bottom: -SAMPLE_CAP_HEIGHT * Math.min(...glyphs.map(({ y, outline }) => y + outline.bounds.minY)),
  };
}

function formatContour(curves: Curve[], origin: Point): string {
  const formatPoint = ({ x, y }: Point) =>
    `${Math.round((origin.x + x) * SAMPLE_CAP_HEIGHT)} ${Math.round((origin.y + y) * -SAMPLE_CAP_HEIGHT)}`;
  const commands = curves.map(({ control, end }) => `Q${formatPoint(control)} ${formatPoint(end)}`);
  return `M${formatPoint(curves[0].start)}${commands.join('')}Z`;
}

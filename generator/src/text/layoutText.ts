import type { DesignParams } from '../design/params';
import { GRID_UNITS_PER_MM } from '../geometry/grid';
import { type Bounds, computeBounds, type Point } from '../geometry/region';
import type { FontLibrary } from './FontLibrary';
import type { GlyphOutline } from './glyphOutline';
import type { ShapedLine } from './shapeLine';

export type TextStyle = Pick<
  DesignParams,
  'fontId' | 'fontSizeMm' | 'lineSpacing' | 'textAlign' | 'letterSpacingMm' | 'secondaryLineScale'
>;

/** `outline`, multiplied by `scale` and moved to the grid point (`x`, `y`) from its line's origin. */
export interface PlacedGlyph {
  outline: GlyphOutline;
  scale: number;
  x: number;
  y: number;
}

export interface LineLayout {
  /** The grid point of the line's origin, on its baseline. */
  x: number;
  y: number;
  glyphs: PlacedGlyph[];
  /** The line's ink, in the layout's coordinates. */
  bounds: Bounds;
}

/** Text at one size, in grid units. The first baseline is y = 0 and the ink starts at x = 0. */
export interface TextLayout {
  lines: LineLayout[];
  /** The ink. Infinite and inverted if there is none. */
  bounds: Bounds;
  /** The ink's width, from the last inked line's baseline to the top of the first one's capitals. */
  capBounds: Bounds;
}

/** The share of a line's spare width that goes to its left. */
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/** Lays out the normalised `text`. Shaping is cached, so a further size costs O(glyph count). */
export function layoutText(text: string, style: TextStyle, fonts: FontLibrary): TextLayout {
  const shapedLines = fonts.shapeText(text, style.fontId, style.letterSpacingMm !== 0);
  const glyphLines = shapedLines.map((line, index) => placeGlyphs(line, index, style));
  const inkBounds = glyphLines.map(computeInkBounds);
  const blockWidth = Math.max(...inkBounds.map(getWidth));

  let baselineY = 0;
  const lines = glyphLines.map((glyphs, index) => {
    if (index > 0) {
      const descent = shapedLines[index - 1].descent * getLineScale(index - 1, style);
      const ascent = shapedLines[index].ascent * getLineScale(index, style);
      baselineY -= style.lineSpacing * (descent + ascent);
    }
    const ink = inkBounds[index];
    const indent = (blockWidth - getWidth(ink)) * ALIGNMENT_FACTORS[style.textAlign];
    const x = glyphs.length > 0 ? Math.round(indent - ink.minX) : 0;
    const y = Math.round(baselineY);
    const bounds = { minX: ink.minX + x, minY: ink.minY + y, maxX: ink.maxX + x, maxY: ink.maxY + y };
    return { x, y, glyphs, bounds };
  });

  const inkCorners: Point[][] = [];
  const capCorners: Point[][] = [];
  lines.forEach(({ y, glyphs, bounds }, index) => {
    if (glyphs.length === 0) return;
    inkCorners.push(listCorners(bounds));
    capCorners.push(listCorners({ ...bounds, minY: y, maxY: y + getLineScale(index, style) }));
  });
  return { lines, bounds: computeBounds(inkCorners), capBounds: computeBounds(capCorners) };
}

/** Returns the capital height of the line at `lineIndex`, in grid units. */
export function getLineScale(lineIndex: number, style: TextStyle): number {
  return style.fontSizeMm * GRID_UNITS_PER_MM * (lineIndex === 0 ? 1 : style.secondaryLineScale);
}

/** Rounds positions within the line, so that moving the line keeps its glyphs' relative positions. */
function placeGlyphs(line: ShapedLine, lineIndex: number, style: TextStyle): PlacedGlyph[] {
  const scale = getLineScale(lineIndex, style);
  const letterSpacing = style.letterSpacingMm * GRID_UNITS_PER_MM;
  return line.glyphs.map(({ outline, x, y, spacingCount }) => ({
    outline,
    scale,
    x: Math.round(x * scale + spacingCount * letterSpacing),
    y: Math.round(y * scale),
  }));
}

function computeInkBounds(glyphs: PlacedGlyph[]): Bounds {
  return computeBounds(
    glyphs.map(({ outline: { bounds }, scale, x, y }) => [
      { x: x + bounds.minX * scale, y: y + bounds.minY * scale },
      { x: x + bounds.maxX * scale, y: y + bounds.maxY * scale },
    ]),
  );
}

function listCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: maxY },
  ];
}

function getWidth(bounds: Bounds): number {
  return Math.max(0, bounds.maxX - bounds.minX);
}

import type { FontFace } from './FontFace';
import type { GlyphOutline } from './glyphOutline';
import { isRightToLeft, type Run } from './splitRuns';

/** Letter spacing would cut the joins of Arabic and the headline of Devanagari. */
const JOINED_SCRIPTS = ['Arabic', 'Devanagari'];

/** The least distance from a fallback glyph to the edge of its line, in capital heights. */
const FALLBACK_CLEARANCE = 0.08;

/** A glyph with ink. Lengths are in capital heights. */
export interface ShapedGlyph {
  outline: GlyphOutline;
  x: number;
  y: number;
  /** The number of times that letter spacing moves the glyph to the right. Marks share their base's. */
  spacingCount: number;
}

/** A line of text at any size. Lengths are in capital heights. */
export interface ShapedLine {
  /** From left to right. */
  glyphs: ShapedGlyph[];
  /** The line's width without letter spacing. */
  advance: number;
  /** The number of units that letter spacing separates: letters, spaces and joined words. */
  letterCount: number;
  /** The line's extent above and below its baseline: the label font's, or more for tall fallback glyphs. */
  ascent: number;
  descent: number;
}

/** Shapes `runs`, which are in visual order. `isLetterSpaced` takes optional ligatures apart. */
export function shapeLine(runs: Run[], labelFace: FontFace, isLetterSpaced: boolean): ShapedLine {
  const { ascent, descent } = labelFace;
  const line: ShapedLine = { glyphs: [], advance: 0, letterCount: 0, ascent, descent };
  for (const run of runs) {
    const isJoined = JOINED_SCRIPTS.includes(run.script);
    const direction = isRightToLeft(run) ? 'rtl' : 'ltr';
    const runGlyphs = run.face.shapeRun(run.text, { direction, hasLigatures: isJoined || !isLetterSpaced });
    if (isJoined) line.letterCount++;

    for (const { outline, advance, offsetX, offsetY } of runGlyphs) {
      const isMark = advance === 0;
      if (!isJoined && !isMark) line.letterCount++;
      // In a right-to-left run, a mark comes before its base.
      const precedesBase = !isJoined && isMark && direction === 'rtl';
      if (outline) {
        const spacingCount = precedesBase ? line.letterCount : line.letterCount - 1;
        const glyph = { outline, x: line.advance + offsetX, y: offsetY, spacingCount };
        line.glyphs.push(glyph);
        if (run.face !== labelFace) extendLineToGlyph(line, glyph);
      }
      line.advance += advance;
    }
  }
  return line;
}

function extendLineToGlyph(line: ShapedLine, { outline, y }: ShapedGlyph): void {
  line.ascent = Math.max(line.ascent, y + outline.bounds.maxY + FALLBACK_CLEARANCE);
  line.descent = Math.max(line.descent, FALLBACK_CLEARANCE - y - outline.bounds.minY);
}

import { create, type Font, type Glyph, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HangulShaper } from 'fontkit/shapers/HangulShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import { ThaiShaper } from 'fontkit/shapers/ThaiShaper';
import { LRUCache } from 'lru-cache';
import type { FontFileId } from './fontCatalog';
import { createGlyphOutline, fillOutline, type GlyphOutline } from './glyphOutline';
import { listVisibleCodePoints } from './unicode';

registerFormat(TTFFont);
for (const shaper of [ArabicShaper, HangulShaper, HebrewShaper, IndicShaper, ThaiShaper]) {
  registerShaper(shaper);
}

const SPACE = 0x20;
const MAX_CACHED_OUTLINE_COUNT = 500;

/** The bottom and top of the capitals, in font units, of the fonts whose `capHeight` misstates them. */
const CAPITAL_EXTENTS: Partial<Record<FontFileId, { bottom: number; top: number }>> = {
  courgette: { bottom: 0, top: 1555 },
  'press-start-2p': { bottom: 125, top: 1000 },
  'noto-sans-symbols-2': { bottom: 0, top: 714 },
  // Icons span -350 to 1750. This centres them on the capitals, at 1.3 times their height.
  'noto-emoji': { bottom: -100, top: 1500 },
};

/** Noto Emoji shows the colour of these hearts and shapes as a hatching that is too fine to print. */
const HATCHED_EMOJI = '❤🧡💛💚💙💜🖤🤎🩷🩵🩶🔴🟠🟡🟢🔵🟣🟤⚫🟥🟧🟨🟩🟦🟪🟫⬛🔶🔷🔸🔹';

export interface ShapingOptions {
  direction: 'ltr' | 'rtl';
  /** Whether optional ligatures and contextual alternates apply. */
  hasLigatures: boolean;
}

/** A glyph of a shaped run. Lengths are in capital heights. */
export interface RunGlyph {
  /** `null` for a glyph without ink. */
  outline: GlyphOutline | null;
  advance: number;
  offsetX: number;
  offsetY: number;
}

/** One parsed font file. It measures in capital heights, so that glyphs of different fonts match in size. */
export class FontFace {
  /** The parts of the font's own line height that lie above and below the baseline. Both are positive. */
  readonly ascent: number;
  readonly descent: number;
  readonly spaceAdvance: number;
  /** The capital height in font units. */
  readonly capHeight: number;

  private readonly font: Font;
  private readonly baseline: number;
  private readonly hatchedGlyphIds: number[];
  private readonly outlines = new LRUCache<number, GlyphOutline>({ max: MAX_CACHED_OUTLINE_COUNT });

  constructor(
    readonly id: FontFileId,
    bytes: Uint8Array,
  ) {
    const font = create(bytes);
    if (font.type !== 'TTF') throw new Error(`The font "${id}" has type ${font.type}, expected TTF`);
    const { bottom, top } = CAPITAL_EXTENTS[id] ?? { bottom: 0, top: font.capHeight };
    this.font = font;
    this.hatchedGlyphIds =
      id === 'noto-emoji' ? font.glyphsForString(HATCHED_EMOJI).map((glyph) => glyph.id) : [];
    this.baseline = bottom;
    this.capHeight = top - bottom;
    this.ascent = (font.ascent + font.lineGap / 2 - bottom) / this.capHeight;
    this.descent = (bottom - font.descent + font.lineGap / 2) / this.capHeight;
    this.spaceAdvance = font.glyphForCodePoint(SPACE).advanceWidth / this.capHeight;
  }

  coversGrapheme(grapheme: string): boolean {
    return listVisibleCodePoints(grapheme).every((codePoint) => this.font.hasGlyphForCodePoint(codePoint));
  }

  /** Shapes `text`, which has one script and one direction. Returns its glyphs from left to right. */
  shapeRun(text: string, { direction, hasLigatures }: ShapingOptions): RunGlyph[] {
    const features = hasLigatures ? [] : { liga: false, clig: false, calt: false };
    const { glyphs, positions } = this.font.layout(text, features, null, null, direction);
    return glyphs.map((glyph, index) => ({
      outline: this.getOutline(glyph),
      advance: positions[index].xAdvance / this.capHeight,
      offsetX: positions[index].xOffset / this.capHeight,
      offsetY: positions[index].yOffset / this.capHeight,
    }));
  }

  private getOutline(glyph: Glyph): GlyphOutline | null {
    const cachedOutline = this.outlines.get(glyph.id);
    if (cachedOutline) return cachedOutline;
    const outline = createGlyphOutline(`${this.id}/${glyph.id}`, glyph.path.commands, (x, y) => ({
      x: x / this.capHeight,
      y: (y - this.baseline) / this.capHeight,
    }));
    if (!outline) return null;
    const printableOutline = this.hatchedGlyphIds.includes(glyph.id) ? fillOutline(outline) : outline;
    this.outlines.set(glyph.id, printableOutline);
    return printableOutline;
  }
}

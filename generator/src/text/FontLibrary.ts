import { LRUCache } from 'lru-cache';
import { createFontPreference, type FontPreference, listCandidateFonts } from './fallback';
import { findLabelFont, type FontFileId, type FontId } from './fontCatalog';
import { FontFace } from './FontFace';
import { normalizeText, splitGraphemes } from './normalizeText';
import { type ShapedLine, shapeLine } from './shapeLine';
import { splitRuns } from './splitRuns';

const MAX_CACHED_LINE_COUNT = 1000;
const MAX_CACHED_GRAPHEME_COUNT = 2000;

export type FontBytesLoader = (fileId: FontFileId) => Promise<Uint8Array>;

/**
 * Loads font files on first use, and shapes text with them. Await `loadFonts` for a text; every other
 * method is then synchronous for that text and for any wrapping of it.
 */
export class FontLibrary {
  private readonly faceLoads = new Map<FontFileId, Promise<FontFace>>();
  private readonly faces = new Map<FontFileId, FontFace>();
  private readonly graphemeFaces = new LRUCache<string, FontFace>({ max: MAX_CACHED_GRAPHEME_COUNT });
  private readonly shapedLines = new LRUCache<string, ShapedLine>({ max: MAX_CACHED_LINE_COUNT });

  constructor(private readonly loadFontBytes: FontBytesLoader) {}

  /** Loads the font and the fallbacks that `text` needs. An unknown `fontId` is left to validation. */
  async loadFonts(text: string, fontId: string): Promise<void> {
    const labelFont = findLabelFont(fontId);
    if (!labelFont) return;
    await this.loadFace(labelFont.id);

    const preference = createFontPreference(text, labelFont.id);
    for (const grapheme of listDistinctGraphemes(text)) {
      if (this.graphemeFaces.has(createCacheKey(grapheme, preference))) continue;
      for (const fileId of listCandidateFonts(grapheme, preference)) {
        const face = await this.loadFace(fileId);
        if (face.coversGrapheme(grapheme)) break;
      }
    }
  }

  /** Returns the distinct graphemes of `text` that no font covers. */
  findMissingCharacters(text: string, fontId: string): string[] {
    const preference = createFontPreference(text, requireFontId(fontId));
    return listDistinctGraphemes(text).filter((grapheme) => !this.findFace(grapheme, preference));
  }

  /** Returns the normalised `text` without the graphemes that no font covers. */
  removeMissingCharacters(text: string, fontId: string): string {
    const missingCharacters = this.findMissingCharacters(text, fontId);
    const isCovered = (grapheme: string) =>
      !missingCharacters.includes(grapheme) && !missingCharacters.includes(grapheme.trim());
    return splitGraphemes(normalizeText(text)).filter(isCovered).join('');
  }

  /** Shapes each line of the normalised `text`, without the spaces at its ends. */
  shapeText(text: string, fontId: string, isLetterSpaced: boolean): ShapedLine[] {
    const preference = createFontPreference(text, requireFontId(fontId));
    return text.split('\n').map((line) => this.getShapedLine(line.trim(), preference, isLetterSpaced));
  }

  /** Returns the advance of a space, in capital heights. */
  measureSpace(fontId: string): number {
    return this.getFace(requireFontId(fontId)).spaceAdvance;
  }

  private getShapedLine(line: string, preference: FontPreference, isLetterSpaced: boolean): ShapedLine {
    const key = `${isLetterSpaced} ${createCacheKey(line, preference)}`;
    let shapedLine = this.shapedLines.get(key);
    if (!shapedLine) {
      const runs = splitRuns(line, (grapheme) => {
        const face = this.findFace(grapheme, preference);
        if (!face) throw new Error(`No font covers the grapheme ${JSON.stringify(grapheme)}`);
        return face;
      });
      shapedLine = shapeLine(runs, this.getFace(preference.fontId), isLetterSpaced);
      this.shapedLines.set(key, shapedLine);
    }
    return shapedLine;
  }

  private findFace(grapheme: string, preference: FontPreference): FontFace | undefined {
    const key = createCacheKey(grapheme, preference);
    const cachedFace = this.graphemeFaces.get(key);
    if (cachedFace) return cachedFace;
    for (const fileId of listCandidateFonts(grapheme, preference)) {
      const face = this.getFace(fileId);
      if (face.coversGrapheme(grapheme)) {
        this.graphemeFaces.set(key, face);
        return face;
      }
    }
    return undefined;
  }

  private getFace(fileId: FontFileId): FontFace {
    const face = this.faces.get(fileId);
    if (!face) throw new Error(`The font "${fileId}" is not loaded: await loadFonts(text, fontId) first`);
    return face;
  }

  /** Concurrent calls share one read of the file. A failed read is retried by the next call. */
  private async loadFace(fileId: FontFileId): Promise<FontFace> {
    let faceLoad = this.faceLoads.get(fileId);
    if (!faceLoad) {
      faceLoad = this.loadFontBytes(fileId).then((bytes) => new FontFace(fileId, bytes));
      this.faceLoads.set(fileId, faceLoad);
    }
    try {
      const face = await faceLoad;
      this.faces.set(fileId, face);
      return face;
    } catch (error) {
      this.faceLoads.delete(fileId);
      throw error;
    }
  }
}

function requireFontId(fontId: string): FontId {
  const labelFont = findLabelFont(fontId);
  if (!labelFont) throw new Error(`fontId "${fontId}" is not in LABEL_FONTS`);
  return labelFont.id;
}

function createCacheKey(text: string, { fontId, ideographFontId }: FontPreference): string {
  return `${fontId} ${ideographFontId} ${text}`;
}

/** Trims each line as `shapeText` does, because that can separate a mark from the space before it. */
function listDistinctGraphemes(text: string): string[] {
  const lines = normalizeText(text).split('\n');
  return [...new Set(lines.flatMap((line) => splitGraphemes(line.trim())))];
}

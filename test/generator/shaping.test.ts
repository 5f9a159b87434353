import { readFileSync } from 'node:fs';
import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { FontFace } from '@label-designer/generator/text/FontFace';
import { normalizeText } from '@label-designer/generator/text/normalizeText';
import * as harfbuzz from 'harfbuzzjs';
import { describe, expect, test } from 'vitest';
import { createNodeFontLibrary, resolveFontPath } from '../../scripts/lib/createNodeFontLibrary';
import { SCRIPT_SAMPLES } from './scriptSamples';

const LATIN_SAMPLES = ['AVATAR To Wyoming', 'office fjord affix', 'Hannah & Zoë', '“No. 1174”, é-ñ?'];
/** This font has only Western European letters, so each script's sample reaches its fallback font. */
const SPARSE_FONT_ID = 'lilita-one';

/** Righteous is kerned by a legacy `kern` table, which the harfbuzzjs build does not read. */
const COMPARABLE_FONTS = LABEL_FONTS.filter(({ id }) => id !== 'righteous');

const fonts = createNodeFontLibrary();

/** Returns functions that list the inked glyphs of a text, in font units, from each of the two shapers. */
function createShapers(fileId, fontId) {
  const bytes = readFileSync(resolveFontPath(fileId));
  const { capHeight } = new FontFace(fileId, bytes);
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(bytes)));

  async function shapeWithLibrary(text) {
    await fonts.loadFonts(text, fontId);
    const [{ glyphs }] = fonts.shapeText(normalizeText(text), fontId, false);
    return glyphs.map(
      ({ outline, x, y }) => `${outline.key} ${Math.round(x * capHeight)} ${Math.round(y * capHeight)}`,
    );
  }

  function shapeWithHarfBuzz(text) {
    const buffer = new harfbuzz.Buffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    // HarfBuzz leaves the bidirectional algorithm to its caller, and digits run left to right.
    if (/^\p{Nd}+$/u.test(text)) buffer.setDirection(harfbuzz.Direction.LTR);
    harfbuzz.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    let penX = 0;
    return buffer.getGlyphInfos().flatMap(({ codepoint: glyphId }, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const glyph = `${fileId}/${glyphId} ${penX + xOffset} ${yOffset}`;
      penX += xAdvance;
      return font.glyphToPath(glyphId) === '' ? [] : [glyph];
    });
  }

  return { shapeWithLibrary, shapeWithHarfBuzz };
}

describe('glyphs and positions agree with HarfBuzz', () => {
  test.each(COMPARABLE_FONTS)('in $name', async ({ id }) => {
    const { shapeWithLibrary, shapeWithHarfBuzz } = createShapers(id, id);
    for (const text of LATIN_SAMPLES)
      expect(await shapeWithLibrary(text), text).toEqual(shapeWithHarfBuzz(text));
  });

  test.each(SCRIPT_SAMPLES)('for $script', async ({ fileId, words }) => {
    const { shapeWithLibrary, shapeWithHarfBuzz } = createShapers(fileId, SPARSE_FONT_ID);
    for (const word of words)
      expect.soft(await shapeWithLibrary(word), word).toEqual(shapeWithHarfBuzz(word));
  });
});

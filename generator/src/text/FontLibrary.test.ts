import { readFile } from 'node:fs/promises';
import { describe, expect, test, vi } from 'vitest';
import { createNodeFontLibrary, resolveFontPath } from '../../../scripts/lib/createNodeFontLibrary';
import { FontLibrary } from './FontLibrary';
import { validateCharacters } from './validateCharacters';

const fonts = createNodeFontLibrary();

/** Returns the outlines of a line's glyphs, from left to right. */
async function shapeOutlines(text, fontId = 'bebas-neue') {
  await fonts.loadFonts(text, fontId);
  return fonts.shapeText(text, fontId, false)[0].glyphs.map(({ outline }) => outline);
}

async function listGlyphKeys(...texts) {
  const outlines = await Promise.all(texts.map((text) => shapeOutlines(text)));
  return outlines.flat().map(({ key }) => key);
}

async function listGlyphFonts(text) {
  return (await listGlyphKeys(text)).map((key) => key.split('/')[0]);
}

function createRecordingLibrary() {
  const loadFontBytes = vi.fn((fileId) => readFile(resolveFontPath(fileId)));
  const listLoadedFiles = () => loadFontBytes.mock.calls.map(([fileId]) => fileId);
  return { library: new FontLibrary(loadFontBytes), loadFontBytes, listLoadedFiles };
}

describe('loading', () => {
  test.each([
    ['Anna', ['inter']],
    ['Anna שלום', ['inter', 'noto-sans-hebrew']],
    ['山田さん', ['inter', 'noto-sans-jp']],
    ['தமிழ்', ['inter']],
  ])('reads only the files that %s needs', async (text, expectedFiles) => {
    const { library, listLoadedFiles } = createRecordingLibrary();

    await library.loadFonts(text, 'inter');

    expect(listLoadedFiles()).toEqual(expectedFiles);
  });

  test('concurrent loads read a file once', async () => {
    const { library, listLoadedFiles } = createRecordingLibrary();

    await Promise.all([library.loadFonts('A', 'inter'), library.loadFonts('B', 'inter')]);

    expect(listLoadedFiles()).toEqual(['inter']);
  });

  test('a failed read is retried by the next load', async () => {
    const { library, loadFontBytes } = createRecordingLibrary();
    loadFontBytes.mockRejectedValueOnce(new Error('Read failed'));

    await expect(library.loadFonts('A', 'inter')).rejects.toThrow('Read failed');
    await library.loadFonts('A', 'inter');

    expect(library.findMissingCharacters('A', 'inter')).toEqual([]);
  });

  test('an unknown font loads nothing', async () => {
    const { library, listLoadedFiles } = createRecordingLibrary();

    await library.loadFonts('A', 'comic-sans');

    expect(listLoadedFiles()).toEqual([]);
  });
});

describe('fallback', () => {
  test('only the graphemes that the font lacks come from another', async () => {
    expect(await listGlyphFonts('AЖ1')).toEqual(['bebas-neue', 'noto-sans', 'bebas-neue']);
  });

  test('a letter and its mark come from one font', async () => {
    expect(await listGlyphFonts('q\u0353')).toEqual(['noto-sans', 'noto-sans']);
  });

  test.each([
    ['直', 'noto-sans-sc'],
    ['佐々木', 'noto-sans-jp'],
    ['直す', 'noto-sans-jp'],
    ['直한', 'noto-sans-kr'],
  ])('the ideograph in %s comes from %s', async (text, expectedFont) => {
    expect((await listGlyphFonts(text))[0]).toBe(expectedFont);
  });

  test('a symbol comes from the label font unless a selector makes it an emoji', async () => {
    expect(await listGlyphFonts('©©\ufe0f')).toEqual(['bebas-neue', 'noto-emoji']);
  });
});

describe('direction', () => {
  test('a number in right-to-left text reads left to right', async () => {
    expect(await listGlyphKeys('سلام 12')).toEqual(await listGlyphKeys('1', '2', 'سلام'));
  });

  test('a right-to-left word keeps its place in left-to-right text', async () => {
    expect(await listGlyphKeys('A אב C')).toEqual(await listGlyphKeys('A', 'ב', 'א', 'C'));
  });

  test('brackets still enclose right-to-left text', async () => {
    expect(await listGlyphKeys('א(ב)')).toEqual(await listGlyphKeys('(', 'ב', ')', 'א'));
  });

  test('an emoji takes the direction of the text around it', async () => {
    expect(await listGlyphKeys('🏠🐾 אב')).toEqual(await listGlyphKeys('ב', 'א', '🐾', '🏠'));
  });

  test('a direction mark has an effect but no glyph', async () => {
    expect(await listGlyphKeys('\u200fA!')).toEqual(await listGlyphKeys('!', 'A'));
  });
});

describe('emoji', () => {
  test.each(['🏠\ufe0f', '👍🏽', '👨‍👩‍👧', '🇬🇧', '1️⃣'])('%s is one icon', async (emoji) => {
    expect(await listGlyphFonts(emoji)).toEqual(['noto-emoji']);
  });

  test.each(['❤️', '💛', '🔵', '🟩'])('%s is solid, without its hatching', async (emoji) => {
    const [outline] = await shapeOutlines(emoji);

    expect(outline.contours).toHaveLength(1);
  });
});

describe('missing characters', () => {
  async function validateText(text) {
    await fonts.loadFonts(text, 'inter');
    return validateCharacters(text, 'inter', fonts);
  }

  test('each is named once in the error', async () => {
    const [error] = await validateText('aԱbԱᚠ');

    expect(error).toMatchObject({ field: 'text', message: expect.stringMatching(/^“Ա”, “ᚠ” can’t/) });
  });

  test('the fix removes only them', async () => {
    const [error] = await validateText('aԱ b\nᚠc');

    expect(error.fix?.patch).toEqual({ text: 'a b\nc' });
  });

  test('a long list is cut short', async () => {
    const [error] = await validateText('ԱԲԳԴԵԶԷԸԹԺ');

    expect(error.message).toContain('“Ը” and 2 more');
  });

  test('half of a surrogate pair is one', async () => {
    expect(await validateText('a\ud83d')).toHaveLength(1);
  });
});

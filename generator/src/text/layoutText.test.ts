import { area } from 'clipper2-ts';
import { describe, expect, test } from 'vitest';
import { createNodeFontLibrary } from '../../../scripts/lib/createNodeFontLibrary';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import { computeBounds, resolveFootprint } from '../geometry/region';
import { flattenLayout } from './flattenLayout';
import { LABEL_FONTS } from './fontCatalog';
import { layoutText, type TextStyle } from './layoutText';
import { listWrappings } from './wrapText';

const STYLE: TextStyle = {
  fontId: 'inter',
  fontSizeMm: 10,
  lineSpacing: 1,
  textAlign: 'left',
  letterSpacingMm: 0,
  secondaryLineScale: 1,
};

const fonts = createNodeFontLibrary();

async function createLayout(text, overrides = {}) {
  const style = { ...STYLE, ...overrides };
  await fonts.loadFonts(text, style.fontId);
  return layoutText(text, style, fonts);
}

function getHeightMm({ minY, maxY }) {
  return toMillimetres(maxY - minY);
}

/** Returns how far a letter spacing of 1 mm moves each glyph from the first, in whole mm. */
async function measureSpacingShifts(text) {
  const layouts = await Promise.all([1, 2].map((letterSpacingMm) => createLayout(text, { letterSpacingMm })));
  const [narrow, wide] = layouts.map(({ lines: [{ glyphs }] }) => glyphs.map(({ x }) => x - glyphs[0].x));
  return wide.map((x, index) => Math.abs(Math.round(toMillimetres(x - narrow[index]))));
}

describe('size', () => {
  test.each(LABEL_FONTS)('a capital of $name is the font size, to within 6%', async ({ id }) => {
    const { bounds } = await createLayout('H', { fontId: id });

    expect(Math.abs(getHeightMm(bounds) - 10)).toBeLessThan(0.6);
  });

  test('a fallback capital is as high as the font’s own', async () => {
    const { bounds } = await createLayout('П', { fontId: 'bebas-neue' });

    expect(getHeightMm(bounds)).toBeCloseTo(10, 1);
  });

  test('an icon is centred on the capitals', async () => {
    const { bounds } = await createLayout('🙂');

    expect(toMillimetres(bounds.minY + bounds.maxY) / 2).toBeCloseTo(5, 1);
  });

  test('lines after the first take the secondary scale', async () => {
    const { lines } = await createLayout('H\nH\nH', { secondaryLineScale: 0.5 });

    expect(lines.map(({ bounds }) => getHeightMm(bounds))).toEqual([10, 5, 5]);
  });

  test('capBounds ignores accents and descenders', async () => {
    expect(getHeightMm((await createLayout('Égy')).capBounds)).toBe(10);
  });
});

describe('lines', () => {
  test('baselines are the line spacing times the font’s line height apart', async () => {
    const interLineHeight = (1984 + 494) / 1490;

    const { lines } = await createLayout('A\nB', { lineSpacing: 1.5 });

    expect(toMillimetres(lines[0].y - lines[1].y)).toBeCloseTo(1.5 * 10 * interLineHeight, 2);
  });

  test('an empty line keeps its height', async () => {
    const [blank, filled] = await Promise.all([createLayout('A\n\nB'), createLayout('A\nA\nB')]);

    expect(blank.lines[2].y).toBe(filled.lines[2].y);
  });

  test('tall fallback glyphs do not reach into the next line', async () => {
    const { lines } = await createLayout('جميع\nที่นี่', { fontId: 'press-start-2p' });

    expect(lines[0].bounds.minY).toBeGreaterThan(lines[1].bounds.maxY);
  });

  test.each([
    ['left', ({ minX }) => minX],
    ['center', ({ minX, maxX }) => (minX + maxX) / 2],
    ['right', ({ maxX }) => maxX],
  ])('%s alignment lines up the ink', async (textAlign, getEdge) => {
    const { lines } = await createLayout('Wide line\n i ', { textAlign });

    expect(Math.abs(getEdge(lines[0].bounds) - getEdge(lines[1].bounds))).toBeLessThanOrEqual(1);
  });

  test('blank text has no glyphs', async () => {
    expect(flattenLayout(await createLayout(' \n'))).toEqual([]);
  });
});

describe('letter spacing', () => {
  test('moves each letter by one more step', async () => {
    expect(await measureSpacingShifts('ABC')).toEqual([0, 1, 2]);
  });

  test('takes a ligature apart', async () => {
    const { lines } = await createLayout('fi', { fontId: 'lora', letterSpacingMm: 1 });

    expect(lines[0].glyphs).toHaveLength(2);
  });

  test.each(['محمد', 'नमस्ते'])('keeps the letters of %s joined', async (word) => {
    expect(new Set(await measureSpacingShifts(word))).toEqual(new Set([0]));
  });

  test('keeps a Thai mark on its letter', async () => {
    expect(await measureSpacingShifts('ดีด')).toEqual([0, 0, 1]);
  });

  test('keeps a Hebrew mark on its letter', async () => {
    expect(await measureSpacingShifts('לָם')).toEqual([0, 1, 1]);
  });
});

describe('flattening', () => {
  test('a glyph at one size is one Region object in every layout', async () => {
    const [first] = flattenLayout(await createLayout('A'));
    const [, second] = flattenLayout(await createLayout('BA'), 100, 200);

    expect(second.region).toBe(first.region);
  });

  test('typing a centred line keeps the distances between its glyphs', async () => {
    const layouts = await Promise.all(
      ['WWWWWW\nAnn', 'WWWWWW\nAnna'].map((text) =>
        createLayout(text, { textAlign: 'center', fontSizeMm: 7.3 }),
      ),
    );
    const [before, after] = layouts.map((layout) => flattenLayout(layout, 0.4).slice(6, 9));

    expect(after.map(({ x }) => x - after[0].x)).toEqual(before.map(({ x }) => x - before[0].x));
  });

  test.each(LABEL_FONTS)('outer contours of $name are counter-clockwise', async ({ id }) => {
    for (const { region } of flattenLayout(await createLayout('O()<>bd¿', { fontId: id }))) {
      expect(region.reduce((total, contour) => total + area(contour), 0)).toBeGreaterThan(0);
    }
  });

  test('the contours fill the layout’s bounds', async () => {
    const layout = await createLayout('Ségy\nJoQ', { fontId: 'pacifico' });

    const bounds = computeBounds(flattenLayout(layout).flatMap(resolveFootprint));

    for (const side of ['minX', 'minY', 'maxX', 'maxY']) {
      expect(Math.abs(bounds[side] - layout.bounds[side])).toBeLessThan(toGridUnits(0.021));
    }
  });
});

describe('wrapping', () => {
  async function wrapText(text, maxLineCount) {
    await fonts.loadFonts(text, STYLE.fontId);
    return listWrappings(text, STYLE, maxLineCount, fonts);
  }

  test('lists the text, then a balanced wrapping for each line count', async () => {
    expect(await wrapText('one two three four five six', 3)).toEqual([
      'one two three four five six',
      'one two three\nfour five six',
      'one two\nthree four\nfive six',
    ]);
  });

  test('counts typed line breaks towards the limit', async () => {
    expect(await wrapText('Title\nlonger second line', 3)).toEqual([
      'Title\nlonger second line',
      'Title\nlonger\nsecond line',
    ]);
  });

  test('never breaks a word or a no-break space', async () => {
    expect(await wrapText('Room\u00a0101', 6)).toEqual(['Room\u00a0101']);
  });

  test('breaks Chinese text between its characters', async () => {
    expect(await wrapText('请保持安静随手关门吧', 2)).toContain('请保持安静\n随手关门吧');
  });

  test('starts no line with a closing sign', async () => {
    expect(await wrapText('请保持安静，随手关门', 2)).toContain('请保持安静，\n随手关门');
  });

  test('keeps a Japanese name whole', async () => {
    expect(await wrapText('長谷川 翔', 6)).toEqual(['長谷川 翔', '長谷川\n翔']);
  });

  test('makes no empty line of repeated spaces', async () => {
    expect(await wrapText('one   two', 6)).toHaveLength(2);
  });
});

import { expect, test } from 'vitest';
import { createNodeFontLibrary } from '../../../scripts/lib/createNodeFontLibrary';
import { ICON_GROUPS, searchIcons } from './iconCatalog';

const EMOJI = ICON_GROUPS.flatMap(({ icons }) => icons.map(({ emoji }) => emoji));

function searchNames(query) {
  return searchIcons(query).flatMap(({ icons }) => icons.map(({ name }) => name));
}

test('every icon is one glyph, even with a font that has no symbols', async () => {
  const fonts = createNodeFontLibrary();
  await fonts.loadFonts(EMOJI.join('\n'), 'lilita-one');

  const lines = fonts.shapeText(EMOJI.join('\n'), 'lilita-one', false);

  expect(EMOJI.filter((_, index) => lines[index].glyphs.length !== 1)).toEqual([]);
});

test('no icon is listed twice', () => {
  expect(new Set(EMOJI).size).toBe(EMOJI.length);
});

test('a blank query lists every icon', () => {
  expect(searchIcons(' ')).toEqual(ICON_GROUPS);
});

test('finds an icon by the start of a keyword, in any case', () => {
  expect(searchNames('WREN')).toEqual(['Spanner']);
});

test('requires every word of the query', () => {
  expect(searchNames('dog paw')).toEqual(['Paw prints']);
});

test('finds the icons of a group by its name', () => {
  expect(searchNames('garden')).toContain('Tulip');
});

test('returns no group if nothing matches', () => {
  expect(searchIcons('xylophone')).toEqual([]);
});

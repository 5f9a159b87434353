import { describe, expect, test } from 'vitest';
import { translateBraille, validateBrailleText } from './translateBraille';

function translateLine(text) {
  return translateBraille(text).lines[0];
}

describe('translateBraille', () => {
  test.each([
    ['a space between digits is an ordinary space', '12 34', '⠼⠁⠃⠀⠼⠉⠙'],
    ['A to J after a digit in a passage takes the grade 1 indicator', 'GO TO 4B', '⠠⠠⠠⠛⠕⠀⠞⠕⠀⠼⠙⠰⠃⠠⠄'],
    ['a passage ends before a trailing number', 'A B C 1', '⠠⠠⠠⠁⠀⠃⠀⠉⠠⠄⠀⠼⠁'],
    ['a word with a lowercase letter interrupts a passage', 'A B c D', '⠠⠁⠀⠠⠃⠀⠉⠀⠠⠙'],
    ['a quotation that ends in a digit is closed', '"Room 1"', '⠦⠠⠗⠕⠕⠍⠀⠼⠁⠴'],
    ['a quotation in brackets is directional', '("a")', '⠐⠣⠦⠁⠴⠐⠜'],
    ['a curly apostrophe outside a quotation is an apostrophe', 'kids’ ’90s', '⠅⠊⠙⠎⠄⠀⠄⠼⠊⠚⠎'],
    ['a stroke precedes its letter', 'Łø', '⠠⠈⠡⠇⠈⠡⠕'],
    ['a ligature after a digit takes the grade 1 indicator', '1æ', '⠼⠁⠰⠁⠘⠖⠑'],
    ['a decomposed accent is translated like a composed one', 'e\u0301', '⠘⠌⠑'],
    ['a run of spaces is one blank cell', ' a \u00a0 b ', '⠁⠀⠃'],
  ])('%s', (_, text, expectedCells) => {
    expect(translateLine(text)).toBe(expectedCells);
  });

  test('maps every printable ASCII character', () => {
    const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
    expect(translateBraille(ascii).unmappedCharacters).toEqual([]);
  });

  test('translates each line on its own', () => {
    expect(translateBraille('A\r\nB\nC').lines).toEqual(['⠠⠁', '⠠⠃', '⠠⠉']);
  });

  test('names each unmapped grapheme once', () => {
    expect(translateBraille('a中👩‍🏫ą中').unmappedCharacters).toEqual(['中', '👩‍🏫', 'ą']);
  });
});

describe('validateBrailleText', () => {
  test('accepts text that has cells', () => {
    expect(validateBrailleText('Zoë, 3B')).toEqual([]);
  });

  test('names an unmapped character, with a fix that removes it', () => {
    expect(validateBrailleText('a中b')).toMatchObject([
      { field: 'text', message: expect.stringContaining('中'), fix: { patch: { text: 'ab' } } },
    ]);
  });
});

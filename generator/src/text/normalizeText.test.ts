import { expect, test } from 'vitest';
import { countCharacters, countLines, normalizeText } from './normalizeText';

test('composes decomposed accents', () => {
  expect(normalizeText('r\u030c')).toBe('ř');
});

test.each(['\r\n', '\r', '\u2028', '\u0085'])('turns %j into one line feed', (lineBreak) => {
  expect(normalizeText(`A${lineBreak}B`)).toBe('A\nB');
});

test('turns a tab into a space', () => {
  expect(normalizeText('A\tB')).toBe('A B');
});

test('removes control characters, soft hyphens and byte order marks', () => {
  expect(normalizeText('\ufeffAn\u00adna\u0000\u007f')).toBe('Anna');
});

test('keeps the joiners and selectors of emoji', () => {
  expect(normalizeText('🏳️‍🌈')).toBe('🏳️‍🌈');
});

test('counts a joined emoji, a flag and an accented letter as one character each', () => {
  expect(countCharacters('👨‍👩‍👧🇬🇧q\u0303')).toBe(3);
});

test('does not count line breaks as characters', () => {
  expect(countCharacters('A\r\nB\n')).toBe(2);
});

test('counts CRLF as one line break', () => {
  expect(countLines('A\r\nB')).toBe(2);
});

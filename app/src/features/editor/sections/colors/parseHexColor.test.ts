import { expect, it } from 'vitest';
import { parseHexColor } from './parseHexColor';

it.each([
  ['#1e3a8a', '#1E3A8A'],
  [' 1E3A8A ', '#1E3A8A'],
  ['#f80', '#FF8800'],
  ['#1E3A8', null],
  ['#1E3A8AFF', null],
  ['red', null],
  ['', null],
])('parses "%s" as %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

import { expect, test } from 'vitest';
import { parseDecimal, roundDecimal } from './decimal';

test.each([
  ['4.2', 4.2],
  ['4,2', 4.2],
  [' 12 ', 12],
  [',5', 0.5],
  ['3.', 3],
  ['-0,15', -0.15],
  ['−2', -2],
  ['１２．５', 12.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', '.', '1,2,3', '1.2,3', '1e3', '0x10', 'Infinity', '12 mm'])(
  'parseDecimal rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('roundDecimal removes the error of adding steps', () => {
  expect(roundDecimal(0.1 + 0.2)).toBe(0.3);
});

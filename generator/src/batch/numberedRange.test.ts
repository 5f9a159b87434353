import { expect, test } from 'vitest';
import { expandRange, parseRangePhrase } from './numberedRange';

function expandRows(prefix, first, last, linkPrefix = '') {
  return expandRange({ prefix, first, last, linkPrefix }).rows;
}

test.each([
  ['Table', '1', '2', ['Table 1', 'Table 2']],
  ['A', '9', '10', ['A9', 'A10']],
  ['Bay-', '1', '1', ['Bay-1']],
  ['', '009', '10', ['009', '010']],
  ['', '2', '0', ['2', '1', '0']],
])('expands %j from %s to %s', (prefix, first, last, expectedTexts) => {
  expect(expandRows(prefix, first, last).flat()).toEqual(expectedTexts);
});

test('ends each link with its number', () => {
  expect(expandRows('Table', '7', '7', 'example.com/?t=')).toEqual([['Table 7', 'example.com/?t=7']]);
});

test.each([
  ['1001', '1,000 labels'],
  ['2.5', 'whole number'],
])('refuses a range from 1 to %s', (last, expectedMessage) => {
  expect(() => expandRows('', '1', last)).toThrow(expectedMessage);
});

test.each(['Table 1 to 12', 'Table 1 to Table 12'])('reads the phrase %j', (text) => {
  expect(parseRangePhrase(text)).toMatchObject({ prefix: 'Table ', first: '1', last: '12' });
});

test('does not read a phrase in a list of several lines', () => {
  expect(parseRangePhrase('Ages 3 to 5\nAges 6 to 8')).toBeNull();
});

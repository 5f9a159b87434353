import { expect, it } from 'vitest';
import { formatUpdatedAt } from './formatUpdatedAt';

const CURRENT_TIME = new Date(2027, 0, 10, 9, 41).getTime();

it.each([
  ['Just now', new Date(2027, 0, 10, 9, 40, 30)],
  ['Today, 08:12', new Date(2027, 0, 10, 8, 12)],
  ['Yesterday, 23:59', new Date(2027, 0, 9, 23, 59)],
  ['4 Jan', new Date(2027, 0, 4)],
  ['28 Dec 2026', new Date(2026, 11, 28)],
])('formats a date as "%s"', (expectedText, date) => {
  expect(formatUpdatedAt(date.toISOString(), CURRENT_TIME)).toBe(expectedText);
});

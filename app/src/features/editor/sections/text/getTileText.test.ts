import { expect, it } from 'vitest';
import { getTileText } from './getTileText';

it.each([
  ['Desk 4', 'Desk 4'],
  ['Milo\n555 0142', 'Milo'],
  ['Meeting room', 'Meeting'],
  ['Wilhelmina', 'Wilhelmi'],
  ['Familie👨‍👩‍👧s', 'Familie👨‍👩‍👧'],
])('shortens %j to %j', (text, expectedText) => {
  expect(getTileText(text)).toBe(expectedText);
});

import { expect, test } from 'vitest';
import { TEMPLATE_CATEGORIES } from './template';
import { searchTemplates, TEMPLATES } from './templates';

const searchIds = (...query: Parameters<typeof searchTemplates>) =>
  searchTemplates(...query).map(({ id }) => id);

test('template ids are unique', () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
});

test.each(TEMPLATE_CATEGORIES)('the %s category has at least three templates', (category) => {
  expect(searchTemplates('', category).length).toBeGreaterThanOrEqual(3);
});

test('a search matches names, whatever the case and spacing', () => {
  expect(searchIds(' BRAILLE  tag ', null)).toEqual(['braille-tag', 'braille-key-tag']);
});

test('a search matches keywords', () => {
  expect(searchIds('dog', null)).toEqual(['pet-tag']);
});

test('a category narrows a search', () => {
  expect(searchIds('keychain', 'qr')).toEqual(['qr-keychain']);
});

import { expect, test } from 'vitest';
import { completeParams, storedParamsSchema } from './completeParams';
import { getTemplate } from './templates';

const keychain = getTemplate('keychain').defaults;

test('missing fields come from the template', () => {
  expect(completeParams('keychain', { text: 'Sam' })).toEqual({ ...keychain, text: 'Sam' });
});

test('missing colours come from the template', () => {
  const stored = storedParamsSchema.assert({ colors: { base: '#000000' } });
  expect(completeParams('keychain', stored).colors).toEqual({ ...keychain.colors, base: '#000000' });
});

test('an unknown template falls back to the name plate', () => {
  expect(completeParams('removed-template', {})).toEqual(getTemplate('nameplate').defaults);
});

test('a stored field of the wrong type is rejected', () => {
  expect(storedParamsSchema.allows({ widthMm: '80' })).toBe(false);
});

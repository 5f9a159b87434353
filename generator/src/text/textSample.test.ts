import { expect, test } from 'vitest';
import { createNodeFontLibrary } from '../../../scripts/lib/createNodeFontLibrary';
import { createTextSample, getSampleText, SAMPLE_CAP_HEIGHT } from './textSample';

const fonts = createNodeFontLibrary();

test('the sample text is the first line that is not blank', () => {
  expect(getSampleText('\n  Anna\r\nSmith')).toBe('Anna');
});

test('a long sample text is cut between graphemes', () => {
  expect(getSampleText('🇬🇧'.repeat(40))).toBe('🇬🇧'.repeat(24));
});

test('a capital rises from the baseline, with y down', async () => {
  const sample = await createTextSample('H', 'inter', fonts);

  expect(sample?.top).toBe(-SAMPLE_CAP_HEIGHT);
});

test('a missing character is left out', async () => {
  expect(await createTextSample('AԱ', 'inter', fonts)).toEqual(await createTextSample('A', 'inter', fonts));
});

test('text without ink has no sample', async () => {
  expect(await createTextSample('Ա', 'inter', fonts)).toBeNull();
});

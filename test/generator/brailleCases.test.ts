import { readFileSync } from 'node:fs';
import { translateBraille } from '@label-designer/generator/braille/translateBraille';
import { expect, test } from 'vitest';

const [, , ...caseLines] = readFileSync(new URL('fixtures/brailleCases.tsv', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n');

test.each(caseLines.map((line) => line.split('\t')))(
  '%s: %s agrees with liblouis',
  (_, text, expectedCells) => {
    expect(translateBraille(text)).toEqual({ lines: [expectedCells], unmappedCharacters: [] });
  },
);

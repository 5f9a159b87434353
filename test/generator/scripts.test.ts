import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { ICON_GROUPS } from '@label-designer/generator/text/iconCatalog';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDesign, buildValidModel } from './buildDesign';
import { expectGuarantees } from './guarantees';
import { SCRIPT_SAMPLES } from './scriptSamples';

const SEED = 6;
const LARGE_PLATE = { widthMm: 200, heightMm: 80, mounting: 'none', autoFit: true } as const;

/** Letters and marks of each script, which random order combines in ways that no language does. */
const CODE_POINT_RANGES = [
  [0x0100, 0x024f],
  [0x0300, 0x0308],
  [0x1ea0, 0x1ef9],
  [0x03b1, 0x03c9],
  [0x0400, 0x045f],
  [0x05b0, 0x05ea],
  [0x0621, 0x0652],
  [0x0901, 0x094d],
  [0x0e01, 0x0e4c],
  [0x3041, 0x30fc],
  [0x4e00, 0x9fa5],
  [0xac00, 0xd7a3],
  [0x1f300, 0x1f64f],
  [0x200b, 0x200f],
];

const sampleWord = fc.constantFrom(
  ...SCRIPT_SAMPLES.flatMap(({ words }) => words),
  ...ICON_GROUPS.flatMap(({ icons }) => icons.map(({ emoji }) => emoji)),
);
const randomWord = fc
  .constantFrom(...CODE_POINT_RANGES)
  .chain(([min, max]) => fc.array(fc.integer({ min, max }), { minLength: 1, maxLength: 4 }))
  .map((codePoints) => String.fromCodePoint(...codePoints));

function createDesignArbitrary(word) {
  return fc.record({
    text: fc
      .array(fc.tuple(word, fc.constantFrom('', ' ', '\n')), { minLength: 1, maxLength: 3 })
      .map((parts) => parts.flat().join('')),
    fontId: fc.constantFrom(...LABEL_FONTS.map(({ id }) => id)),
    fontSizeMm: fc.integer({ min: 4, max: 40 }),
    embossMode: fc.constantFrom('raised', 'engraved'),
    letterSpacingMm: fc.constantFrom(0, 0, -0.5, 1),
    strokeOffsetMm: fc.constantFrom(0, 0, 0.2),
  });
}

test('words of every script and every icon keep the guarantees', async () => {
  await fc.assert(
    fc.asyncProperty(createDesignArbitrary(sampleWord), async (overrides) => {
      await expectGuarantees(await buildValidModel('nameplate', { ...LARGE_PLATE, ...overrides }));
    }),
    { seed: SEED, numRuns: 40 },
  );
});

test('random code points give an error on the text or a model that keeps the guarantees', async () => {
  await fc.assert(
    fc.asyncProperty(createDesignArbitrary(randomWord), async (overrides) => {
      const result = await buildDesign('nameplate', { ...LARGE_PLATE, ...overrides });
      if (result.ok) await expectGuarantees(result.model);
      else
        expect(result.errors).toMatchObject([
          { field: 'text', message: expect.stringMatching(/can’t be printed/) },
        ]);
    }),
    { seed: SEED, numRuns: 50 },
  );
});

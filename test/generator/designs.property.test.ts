import { EMBOSS_MODES, MOUNTINGS, SHAPES } from '@label-designer/generator/design/options';
import fc from 'fast-check';
import { test } from 'vitest';
import { designArbitrary } from './designArbitraries';
import { buildWithFixes, expectBuildableDesign } from './designProperties';
import { expectGuarantees } from './guarantees';

// A longer search: DESIGN_SEED=7 DESIGN_RUNS=10 npx vitest run designs.property
const SEED = Number(process.env.DESIGN_SEED ?? 1);
const RUN_COUNT = Number(process.env.DESIGN_RUNS ?? 1);
const REFERENCE_DESIGN_COUNT = 3;

const COMBINATIONS = SHAPES.flatMap((shape) =>
  MOUNTINGS.filter((mounting) => (shape === 'brick') === (mounting === 'studs')).flatMap((mounting) =>
    EMBOSS_MODES.map((embossMode) => ({ shape, mounting, embossMode })),
  ),
).map((combination, index) => ({ ...combination, index }));

test.each(COMBINATIONS)(
  '$shape, $mounting, $embossMode: a random design is closed and within its margins once its fixes are applied',
  async ({ index, ...combination }) => {
    const designs = designArbitrary.map((params) => ({ ...params, ...combination }));
    await fc.assert(fc.asyncProperty(designs, expectBuildableDesign), {
      seed: SEED * COMBINATIONS.length + index,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);

test.each(EMBOSS_MODES)('%s: random designs have the volumes that manifold-3d gives', async (embossMode) => {
  const property = fc.asyncProperty(designArbitrary, async (params) => {
    const model = await buildWithFixes({ ...params, embossMode });
    fc.pre(model !== null);
    expectGuarantees(model);
  });
  await fc.assert(property, {
    seed: SEED * EMBOSS_MODES.length + EMBOSS_MODES.indexOf(embossMode),
    numRuns: RUN_COUNT * REFERENCE_DESIGN_COUNT,
    endOnFailure: true,
  });
});

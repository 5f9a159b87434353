import { TEMPLATES } from '@label-designer/generator/design/templates';
import { describe, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { expectGuarantees } from './guarantees';

describe.each(TEMPLATES)('$id', ({ id }) => {
  test('builds a model that keeps the guarantees', async () => {
    expectGuarantees(await buildValidModel(id));
  });
});

import { TEMPLATES } from '@label-designer/generator/design/templates';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { expectGuarantees } from './guarantees';

describe.each(TEMPLATES)('$id', ({ id, defaults }) => {
  test('builds a model that keeps the guarantees', async () => {
    expectGuarantees(await buildValidModel(id));
  });

  test('fits its text at the font size that the editor shows', async () => {
    expect((await buildValidModel(id)).params.fontSizeMm).toBe(defaults.fontSizeMm);
  });
});

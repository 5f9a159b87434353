import { TEMPLATES } from '@label-designer/generator/design/templates';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import { describe, expect, test } from 'vitest';
import { buildValidModel, fonts } from './buildDesign';
import { expectGuarantees } from './guarantees';

describe.each(TEMPLATES)('$id', ({ id, defaults }) => {
  test('builds a model that keeps the guarantees', async () => {
    expectGuarantees(await buildValidModel(id));
  });

  test('fits its text at the font size that the editor shows', async () => {
    expect((await buildValidModel(id)).params.fontSizeMm).toBe(defaults.fontSizeMm);
  });

  test('is ready to print', async () => {
    expect(runTask(checkPrint(await buildValidModel(id), DEFAULT_PRINTER, fonts)).warnings).toEqual([]);
  });
});

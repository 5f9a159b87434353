import { TEMPLATES } from '@label-designer/generator/design/templates';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import { expect, test } from 'vitest';
import { buildValidModel, fonts } from './buildDesign';

test.each(TEMPLATES)('the $id template opens as ready to print', async ({ id }) => {
  const model = await buildValidModel(id);

  expect(runTask(checkPrint(model, DEFAULT_PRINTER, fonts)).warnings).toEqual([]);
});

import type { DesignParams } from '@label-designer/generator/design/params';
import { getTemplate } from '@label-designer/generator/design/templates';
import { buildModel } from '@label-designer/generator/model/buildModel';
import { runTask } from '@label-designer/generator/task/task';
import { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { nodeFontFileReader } from './nodeFontFileReader';

const fonts = new FontLibrary(nodeFontFileReader.readFontFile);

/** Builds a template's model under Jest, which cannot load the helpers of `test/generator`. */
export async function buildTestModel(templateId: string, overrides: Partial<DesignParams> = {}) {
  const params = { ...getTemplate(templateId).defaults, ...overrides };
  await fonts.loadFonts(params.text, params.fontId);
  const result = runTask(buildModel(params, fonts));
  if (!result.ok) throw new Error(`Expected a model, got errors: ${JSON.stringify(result.errors)}`);
  return result.model;
}

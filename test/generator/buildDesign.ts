import type { DesignParams } from '@label-designer/generator/design/params';
import { getTemplate } from '@label-designer/generator/design/templates';
import { buildModel } from '@label-designer/generator/model/buildModel';
import type { BuildResult, Model } from '@label-designer/generator/model/model';
import { runTask } from '@label-designer/generator/task/task';
import { createNodeFontLibrary } from '../../scripts/lib/createNodeFontLibrary';

export const fonts = createNodeFontLibrary();

export function createParams(templateId: string, overrides: Partial<DesignParams> = {}): DesignParams {
  return { ...getTemplate(templateId).defaults, ...overrides };
}

export async function buildParams(params: DesignParams): Promise<BuildResult> {
  await fonts.loadFonts(params.text, params.fontId);
  return runTask(buildModel(params, fonts));
}

export function buildDesign(templateId: string, overrides: Partial<DesignParams> = {}): Promise<BuildResult> {
  return buildParams(createParams(templateId, overrides));
}

export async function buildValidModel(
  templateId: string,
  overrides: Partial<DesignParams> = {},
): Promise<Model> {
  const result = await buildDesign(templateId, overrides);
  if (!result.ok) throw new Error(`Expected a model, got errors: ${JSON.stringify(result.errors)}`);
  return result.model;
}

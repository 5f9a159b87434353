import { completeParams, storedParamsSchema } from '@label-designer/generator/design/completeParams';
import type { DesignIssue } from '@label-designer/generator/design/issue';
import { getTemplate } from '@label-designer/generator/design/templates';
import { exportLabels } from '@label-designer/generator/export/exportLabels';
import type { ExportFormat } from '@label-designer/generator/export/options';
import { centerLabel } from '@label-designer/generator/export/placedLabel';
import { buildModel } from '@label-designer/generator/model/buildModel';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import { DEFAULT_PRINTER, type Slicer } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import type { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { type } from 'arktype';

/** `name` becomes part of a file name, so it cannot contain a path separator. */
export const exportCaseSchema = type({ name: /^[^/\\]+$/, templateId: 'string', 'params?': 'object' });
export type ExportCase = typeof exportCaseSchema.infer;

/** `field` is a design parameter, or `mesh` for a failed mesh check. */
interface CaseIssue {
  field: string;
  message: string;
}

export interface CaseResult {
  errors: CaseIssue[];
  warnings: CaseIssue[];
  /** The content of each file, by the suffix of its name. Empty if there are errors. */
  files: Record<string, Uint8Array>;
}

const OUTPUTS: { suffix: string; format: ExportFormat; slicer: Slicer }[] = [
  { suffix: '.stl', format: 'stl', slicer: 'standard' },
  { suffix: '.3mf', format: '3mf', slicer: 'standard' },
  { suffix: '.prusa.3mf', format: '3mf', slicer: 'prusaSlicer2' },
  { suffix: '.obj.zip', format: 'obj', slicer: 'standard' },
];

/** Builds one design, checks it for the default printer and writes it in every format. Throws on an unknown template. */
export async function runExportCase(exportCase: ExportCase, fonts: FontLibrary): Promise<CaseResult> {
  const template = getTemplate(exportCase.templateId);
  const overrides = storedParamsSchema(exportCase.params ?? {});
  if (overrides instanceof type.errors) {
    return createFailure(overrides.issues.map(({ path, message }) => ({ field: String(path[0]), message })));
  }

  const params = completeParams(template.id, overrides);
  await fonts.loadFonts(params.text, params.fontId);
  const build = runTask(buildModel(params, fonts));
  if (!build.ok) return createFailure(build.errors.map(omitFix));

  const title = params.text.trim() || template.name;
  const labels = [centerLabel(title, build.model, DEFAULT_PRINTER)];
  const files: CaseResult['files'] = {};
  for (const { suffix, format, slicer } of OUTPUTS) {
    const result = runTask(
      exportLabels(title, labels, { format, unit: 'mm', printer: { ...DEFAULT_PRINTER, slicer } }),
    );
    if (!result.ok) return createFailure([{ field: 'mesh', message: result.message }]);
    files[suffix] = result.file.bytes;
  }
  const { warnings } = runTask(checkPrint(build.model, DEFAULT_PRINTER, fonts));
  return { errors: [], warnings: warnings.map(omitFix), files };
}

function createFailure(errors: CaseIssue[]): CaseResult {
  return { errors, warnings: [], files: {} };
}

function omitFix({ field, message }: DesignIssue): CaseIssue {
  return { field, message };
}

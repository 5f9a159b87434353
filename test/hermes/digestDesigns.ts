import { crc32 } from '@exodus/bytes/crc.js';
import { getTemplate } from '@label-designer/generator/design/templates';
import { exportLabels } from '@label-designer/generator/export/exportLabels';
import { centerLabel } from '@label-designer/generator/export/placedLabel';
import { buildModel } from '@label-designer/generator/model/buildModel';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';

export const FILE_OPTIONS = {
  stl: { format: 'stl', unit: 'mm', printer: DEFAULT_PRINTER },
  standard3mf: { format: '3mf', unit: 'mm', printer: DEFAULT_PRINTER },
  prusa3mf: { format: '3mf', unit: 'inch', printer: { ...DEFAULT_PRINTER, slicer: 'prusaSlicer2' } },
  obj: { format: 'obj', unit: 'cm', printer: DEFAULT_PRINTER },
};

/** `fileKinds` are keys of `FILE_OPTIONS`. */
export function createDesign(name, templateId, overrides = {}, fileKinds = []) {
  return { name, params: { ...getTemplate(templateId).defaults, ...overrides }, fileKinds };
}

function digestDesign({ params, fileKinds }, fonts) {
  const result = runTask(buildModel(params, fonts));
  if (!result.ok) return { errors: result.errors };
  const { model } = result;
  const meshes = model.pieces
    .flatMap(({ parts }) => parts)
    .map(({ mesh }) => [mesh.positions, mesh.indices].map(({ buffer }) => crc32(new Uint8Array(buffer))));
  const labels = [centerLabel(params.text, model, DEFAULT_PRINTER)];
  const files = fileKinds.map((kind) =>
    crc32(runTask(exportLabels(params.text, labels, FILE_OPTIONS[kind])).file.bytes),
  );
  return { meshes, files, warnings: runTask(checkPrint(model, DEFAULT_PRINTER, fonts)).warnings };
}

/** Returns, by name, each design's errors, or its warnings and the checksums of its meshes and files. */
export async function digestDesigns(designs, fonts) {
  const digests = {};
  for (const design of designs) {
    await fonts.loadFonts(design.params.text, design.params.fontId);
    digests[design.name] = digestDesign(design, fonts);
  }
  return digests;
}

import { exportLabels } from '@label-designer/generator/export/exportLabels';
import { centerLabel } from '@label-designer/generator/export/placedLabel';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import { strFromU8, unzipSync } from 'fflate';

/** Exports `model` from the centre of the bed, and throws if that is blocked. `printer` overrides the default's fields. */
export function exportModel(
  model,
  format,
  { title = 'Label', unit = 'mm', printer = {}, thumbnailPng = undefined } = {},
) {
  const options = { format, unit, printer: { ...DEFAULT_PRINTER, ...printer }, thumbnailPng };
  const result = runTask(exportLabels(title, [centerLabel(title, model, options.printer)], options));
  if (!result.ok) throw new Error(`The export of format=${format} was blocked: ${result.message}`);
  return result.file;
}

/** Returns the text of each file in a 3MF or ZIP archive, by path. */
export function readArchiveTexts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [path, strFromU8(content)]),
  );
}

import { checkLabels, type BlockedExport } from '@label-designer/generator/export/checkLabels';
import { estimateFileSize, estimateWeightGrams } from '@label-designer/generator/export/estimates';
import { exportLabels } from '@label-designer/generator/export/exportLabels';
import { centerLabel } from '@label-designer/generator/export/placedLabel';
import type { Model } from '@label-designer/generator/model/model';
import type { Task } from '@label-designer/generator/task/task';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import type { EditorDocument } from '../editor/EditorDocument';
import { renderThumbnail } from '../thumbnail/renderThumbnail';
import type { ExportSource } from './exportSource';

const TYPICAL_THUMBNAIL_BYTES = 10_000;

/** Exports the document's current parameters, even if the preview still shows earlier ones. */
export async function prepareLabelSource(
  editorDocument: EditorDocument,
  signal: AbortSignal,
): Promise<ExportSource | BlockedExport> {
  const build = await editorDocument.preview.getCurrentResult();
  if (!build.ok) return { ok: false, message: build.errors[0].message };
  const text = build.model.params.text.trim();
  const title = editorDocument.designId === null && text !== '' ? text : editorDocument.name;
  return runTaskInSlices(createLabelSource(title, build.model), { signal });
}

/** Checks every format at once, so that choosing another one shows its figures with no wait. */
function* createLabelSource(title: string, model: Model): Task<ExportSource> {
  const labels = [{ name: title, model }];
  const checks = {
    '3mf': yield* checkLabels(labels, '3mf'),
    stl: yield* checkLabels(labels, 'stl'),
    obj: yield* checkLabels(labels, 'obj'),
  };
  const weightGrams = estimateWeightGrams(model);

  return {
    getEstimate({ format, unit }) {
      const check = checks[format];
      if (!check.ok) return check;
      const thumbnailBytes = format === '3mf' ? TYPICAL_THUMBNAIL_BYTES : 0;
      const sizeBytes = estimateFileSize(format, check.triangleCount, unit) + thumbnailBytes;
      return { triangleCount: check.triangleCount, sizeBytes, weightGrams };
    },

    *writeFile(options) {
      const thumbnailPng = options.format === '3mf' ? yield* renderThumbnail(model) : undefined;
      const label = centerLabel(title, model, options.printer);
      return yield* exportLabels(title, [label], { ...options, thumbnailPng });
    },
  };
}

import { exportLabels, type ExportResult } from '../export/exportLabels';
import { createFileStem, createStemWithUnit } from '../export/fileName';
import type { ExportOptions } from '../export/options';
import { ZipWriter } from '../export/ZipWriter';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { buildBed } from './buildBed';
import type { BatchPlan, PlannedLabel } from './planBatch';
import { mapProgress } from './progress';

/** The share of a bed's export time that building its labels takes. */
const BUILDING_FRACTION = 0.3;

function* exportBed(
  title: string,
  bed: PlannedLabel[],
  options: ExportOptions,
  fonts: FontLibrary,
): Task<ExportResult> {
  const labels = yield* mapProgress(buildBed(bed, fonts), 0, BUILDING_FRACTION);
  return yield* mapProgress(exportLabels(title, labels, options), BUILDING_FRACTION, 1);
}

/** The number comes first, so that shortening a long file name cannot make two names equal. */
function createBedTitle(title: string, bedIndex: number, bedCount: number): string {
  return `Bed ${String(bedIndex + 1).padStart(String(bedCount).length, '0')} ${createFileStem(title)}`;
}

/**
 * Writes the file of a plan's only bed, or a ZIP archive with a file for each bed. It holds the
 * meshes of one bed at a time.
 */
export function* exportBatch(
  title: string,
  { beds }: BatchPlan,
  options: ExportOptions,
  fonts: FontLibrary,
): Task<ExportResult> {
  if (beds.length === 1) return yield* exportBed(title, beds[0], options, fonts);

  const zip = new ZipWriter();
  let triangleCount = 0;
  for (const [bedIndex, bed] of beds.entries()) {
    const task = exportBed(createBedTitle(title, bedIndex, beds.length), bed, options, fonts);
    const result = yield* mapProgress(task, bedIndex / beds.length, (bedIndex + 1) / beds.length);
    if (!result.ok) return result;
    const { name, extension, bytes } = result.file;
    yield* extension === 'stl' ? zip.addCompressedFile(name, bytes) : zip.addStoredFile(name, bytes);
    triangleCount += result.triangleCount;
  }
  const name = `${createStemWithUnit(title, options.format, options.unit)}-${beds.length}-beds.zip`;
  return { ok: true, file: { name, extension: 'zip', bytes: zip.finish() }, triangleCount };
}

import type { Mesh } from '../mesh/mesh';
import type { Task } from '../task/task';
import { write3mf } from './3mf/write3mf';
import { checkLabels, type BlockedExport } from './checkLabels';
import { getFileExtension, type ExportFile } from './exportFile';
import { createFileName, createStemWithUnit } from './fileName';
import { fusePiece } from './fusePiece';
import { ROWS_PER_CHUNK } from './meshText';
import { planOneNozzle, type FilamentChange } from './oneNozzlePlan';
import type { ExportOptions } from './options';
import type { PlacedLabel } from './placedLabel';
import { createPrintObject, placeMeshes, type PrintObject } from './printObject';
import { writeObj } from './writeObj';
import { writeStl } from './writeStl';

export type ExportResult = { ok: true; file: ExportFile; triangleCount: number } | BlockedExport;

/** A closed mesh has about half as many vertices as triangles, and each takes one row of text. */
const TEXT_ROWS_PER_TRIANGLE = 1.5;

/** Checks `labels` and writes them as one file that is named after `title`. Yields the completed fraction. */
export function* exportLabels(
  title: string,
  labels: PlacedLabel[],
  options: ExportOptions,
): Task<ExportResult> {
  const { format, unit } = options;
  const check = yield* checkLabels(labels, format);
  if (!check.ok) return check;

  const { triangleCount } = check;
  const textChunkCount = (TEXT_ROWS_PER_TRIANGLE * triangleCount) / ROWS_PER_CHUNK;
  const bytes =
    format === 'stl'
      ? yield* writeStl(yield* placeSolids(labels), unit)
      : yield* reportProgress(writeParts(title, labels, options), textChunkCount);
  const file = { name: createFileName(title, format, unit), extension: getFileExtension(format), bytes };
  return { ok: true, file, triangleCount };
}

function* placeSolids(labels: PlacedLabel[]): Task<Mesh[]> {
  const solids: Mesh[] = [];
  for (const label of labels) {
    for (const piece of label.model.pieces) solids.push(placeMeshes([yield* fusePiece(piece)], label));
    yield;
  }
  return solids;
}

function* writeParts(title: string, labels: PlacedLabel[], options: ExportOptions): Task<Uint8Array> {
  const { format, unit } = options;
  const objects: PrintObject[] = [];
  for (const label of labels) {
    objects.push(createPrintObject(label));
    yield;
  }
  return format === 'obj'
    ? yield* writeObj(createStemWithUnit(title, format, unit), objects, unit)
    : yield* write3mf(title, objects, findFilamentChange(labels, options), options);
}

/** The labels of a bed have the same heights, but a blank one needs no change. */
function findFilamentChange(labels: PlacedLabel[], { printer }: ExportOptions): FilamentChange | null {
  if (printer.isMultiColor) return null;
  for (const { model } of labels) {
    const plan = planOneNozzle(model, printer.layerHeightMm);
    if (plan.kind === 'filamentChange') return plan;
  }
  return null;
}

/** Runs `task`, yielding the fraction of `expectedStepCount` that it has taken. */
function* reportProgress<Result>(task: Task<Result>, expectedStepCount: number): Task<Result> {
  for (let stepCount = 1; ; stepCount++) {
    const step = task.next();
    if (step.done) return step.value;
    yield Math.min(1, stepCount / expectedStepCount);
  }
}

import type { DesignParams } from '../design/params';
import { countModelTriangles, estimateWeightGrams } from '../export/estimates';
import { buildModel } from '../model/buildModel';
import type { Model } from '../model/model';
import type { Printer } from '../print/printer';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { MAX_LABEL_COUNT, type BatchList } from './batchList';
import { findBedLayout, type BedLayout, type BedRectangle } from './bedLayout';
import { createLabelParams } from './checkContent';
import { countLabels, readLabelRows, type LabelRow } from './labelRows';
import { TOO_MANY_LABELS_MESSAGE } from './ListError';
import { packBeds, type PackableLabel } from './packBeds';
import { mapProgress } from './progress';
import { RowChecker } from './RowChecker';

/** What packing needs to know of a label. The copies of a row share their `params` object. */
interface MeasuredLabel extends PackableLabel {
  name: string;
  params: DesignParams;
  /** As built, after auto-fit. */
  fontSizeMm: number;
  colorCount: number;
  weightGrams: number;
}

export type PlannedLabel = MeasuredLabel & BedRectangle;

/** The position of every label, without any mesh: `buildBed` builds one bed at a time. */
export interface BatchPlan {
  beds: PlannedLabel[][];
  layout: BedLayout;
  /** Whether the labels need a prime tower, but are too large to leave room for one. */
  isPrimeTowerMissing: boolean;
}

/** `message` is shown to the user. */
export interface BatchFailure {
  ok: false;
  message: string;
}

export type BatchPlanResult = { ok: true; plan: BatchPlan } | BatchFailure;

/** The share of the planning time that fitting the letters takes. Meshing takes the rest. */
const FITTING_FRACTION = 0.2;

function createRowFailure(rowIndex: number, message: string): BatchFailure {
  return { ok: false, message: `Row ${rowIndex + 1}: ${message}` };
}

/** Returns the parameters of each row's label, or `null` for a row with a quantity of 0. */
function* fitLetters(
  design: DesignParams,
  { letterSizing }: BatchList,
  rows: LabelRow[],
  printer: Printer,
  fonts: FontLibrary,
): Task<(DesignParams | null)[] | BatchFailure> {
  const checks = yield* new RowChecker(design, letterSizing, printer).checkRows(rows, fonts);
  let commonFontSizeMm = design.fontSizeMm;
  for (const [rowIndex, check] of checks.entries()) {
    if (!check) continue;
    if (!check.ok) return createRowFailure(rowIndex, check.error.message);
    commonFontSizeMm = Math.min(commonFontSizeMm, check.fontSizeMm);
  }
  const sizedDesign = letterSizing === 'same' ? { ...design, fontSizeMm: commonFontSizeMm } : design;
  return rows.map((row) =>
    row.quantity === 0 ? null : createLabelParams(sizedDesign, row.content, letterSizing),
  );
}

function measureLabel(params: DesignParams, model: Model): MeasuredLabel {
  const { min, max } = model.printBox;
  const colors = model.pieces.flatMap((piece) => piece.parts.map((part) => part.color.toUpperCase()));
  return {
    name: params.text.replace(/\n/g, ' ') || (params.qrPayload ?? ''),
    params,
    fontSizeMm: model.params.fontSizeMm,
    widthMm: max[0] - min[0],
    depthMm: max[1] - min[1],
    triangleCount: countModelTriangles(model),
    colorCount: new Set(colors).size,
    weightGrams: estimateWeightGrams(model),
  };
}

/** Builds each row's model to measure it, and keeps none of them. */
function* measureLabels(
  rows: LabelRow[],
  rowParams: (DesignParams | null)[],
  fonts: FontLibrary,
): Task<MeasuredLabel[] | BatchFailure> {
  const labels: MeasuredLabel[] = [];
  for (const [rowIndex, params] of rowParams.entries()) {
    if (!params) continue;
    const result = yield* buildModel(params, fonts);
    if (!result.ok) return createRowFailure(rowIndex, result.errors[0].message);

    const label = measureLabel(params, result.model);
    for (let copyIndex = 0; copyIndex < rows[rowIndex].quantity; copyIndex++) labels.push(label);
    yield (rowIndex + 1) / rows.length;
  }
  return labels;
}

function arrangeLabels(labels: MeasuredLabel[], printer: Printer): BatchPlanResult {
  const largestSize = {
    widthMm: Math.max(...labels.map((label) => label.widthMm)),
    depthMm: Math.max(...labels.map((label) => label.depthMm)),
  };
  const needsPrimeTower = printer.isMultiColor && labels.some((label) => label.colorCount > 1);
  const layout = findBedLayout(printer, largestSize, needsPrimeTower);
  if (!layout) return { ok: false, message: 'These labels are too large for your printer’s bed' };
  const isPrimeTowerMissing = needsPrimeTower && layout.primeTower === null;
  return { ok: true, plan: { beds: packBeds(labels, layout, printer), layout, isPrimeTowerMissing } };
}

/**
 * Lays out a label of `design` for each row of `list` on the beds of `printer`. It fails at the
 * first row that cannot be built, so that none is left out. The fonts of all rows must be loaded.
 */
export function* planBatch(
  design: DesignParams,
  list: BatchList,
  printer: Printer,
  fonts: FontLibrary,
): Task<BatchPlanResult> {
  const rows = readLabelRows(list, design);
  for (const [rowIndex, { error }] of rows.entries()) {
    if (error !== null) return createRowFailure(rowIndex, error);
  }
  const labelCount = countLabels(rows);
  if (labelCount > MAX_LABEL_COUNT) return { ok: false, message: TOO_MANY_LABELS_MESSAGE };
  if (labelCount === 0) return { ok: false, message: 'The list has no labels' };

  const rowParams = yield* mapProgress(fitLetters(design, list, rows, printer, fonts), 0, FITTING_FRACTION);
  if (!Array.isArray(rowParams)) return rowParams;
  const labels = yield* mapProgress(measureLabels(rows, rowParams, fonts), FITTING_FRACTION, 1);
  return Array.isArray(labels) ? arrangeLabels(labels, printer) : labels;
}

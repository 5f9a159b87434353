import type { DesignParams } from '../design/params';
import { placeLabel, type PlacedLabel } from '../export/placedLabel';
import { buildModel } from '../model/buildModel';
import type { Model } from '../model/model';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import type { PlannedLabel } from './planBatch';

export function* buildPlannedModel({ name, params }: PlannedLabel, fonts: FontLibrary): Task<Model> {
  const result = yield* buildModel(params, fonts);
  if (!result.ok) throw new Error(`The planned label "${name}" has an error on ${result.errors[0].field}`);
  return result.model;
}

/** Builds the labels of one of a plan's beds. The copies of a row share their model. */
export function* buildBed(bed: PlannedLabel[], fonts: FontLibrary): Task<PlacedLabel[]> {
  const modelByParams = new Map<DesignParams, Model>();
  const placedLabels: PlacedLabel[] = [];
  for (const label of bed) {
    const model = modelByParams.get(label.params) ?? (yield* buildPlannedModel(label, fonts));
    modelByParams.set(label.params, model);
    placedLabels.push(placeLabel(label.name, model, label.xMm, label.yMm));
    yield placedLabels.length / bed.length;
  }
  return placedLabels;
}

import type { FilamentChange, OneNozzlePlan } from '@label-designer/generator/export/oneNozzlePlan';
import { computeBox } from '@label-designer/generator/mesh/measure';
import type { Model } from '@label-designer/generator/model/model';

/** Returns the sentences that tell the user how to print `model` with one nozzle, and what will differ. */
export function describeOneNozzlePlan(plan: OneNozzlePlan, model: Model): string[] {
  switch (plan.kind) {
    case 'singleColor':
      return ['This design prints in one colour, with no filament change.'];
    case 'inlay':
      return [
        'One nozzle cannot colour a flush inlay, so its text would not show. Turn the inlay off to engrave it instead.',
      ];
    case 'filamentChange':
      return [describeChange(plan, model), ...listSideEffects(plan, model)];
  }
}

function startsWithText(change: FilamentChange, model: Model): boolean {
  return change.colorBelow !== model.params.colors.base;
}

function describeChange(change: FilamentChange, model: Model): string {
  const position = `layer ${change.layerNumber} (${change.heightMm}\u00a0mm)`;
  return startsWithText(change, model)
    ? `With one nozzle, start in the text colour and change filament at ${position}.`
    : `With one nozzle, change filament at ${position}.`;
}

function listSideEffects(change: FilamentChange, model: Model): string[] {
  const [label, foot] = model.pieces;
  const sentences: string[] = [];
  const raisedParts = label.parts.filter((part) => computeBox(part.mesh).min[2] >= change.boundaryZMm);
  for (const { name, color } of raisedParts) {
    if (color.toUpperCase() === change.colorAbove.toUpperCase()) continue;
    const colorSource = startsWithText(change, model) ? 'base' : name === 'text' ? 'border' : 'text';
    sentences.push(`The ${name} will match the ${colorSource}.`);
  }
  if (model.params.mounting === 'studs' && !startsWithText(change, model)) {
    sentences.push('The studs change colour too.');
  }
  if (foot && computeBox(foot.parts[0].mesh).max[2] > change.boundaryZMm) {
    sentences.push('The foot changes colour at the same height.');
  }
  return sentences;
}

import type { Model } from '../model/model';
import type { Printer } from '../print/printer';

/**
 * A label on the bed. The offset is added to every coordinate of `model`. The labels of one file
 * are variants of one design: they have the same colours and heights.
 */
export interface PlacedLabel {
  name: string;
  model: Model;
  offsetXMm: number;
  offsetYMm: number;
}

/** Puts the minimum corner of `model.printBox` at (`minXMm`, `minYMm`). */
export function placeLabel(name: string, model: Model, minXMm: number, minYMm: number): PlacedLabel {
  const { min } = model.printBox;
  return { name, model, offsetXMm: minXMm - min[0], offsetYMm: minYMm - min[1] };
}

/** Centres `model` on the bed. A model that is larger than the bed stays in positive coordinates. */
export function centerLabel(name: string, model: Model, printer: Printer): PlacedLabel {
  const { min, max } = model.printBox;
  const marginXMm = Math.max(0, (printer.bedWidthMm - (max[0] - min[0])) / 2);
  const marginYMm = Math.max(0, (printer.bedDepthMm - (max[1] - min[1])) / 2);
  return placeLabel(name, model, marginXMm, marginYMm);
}

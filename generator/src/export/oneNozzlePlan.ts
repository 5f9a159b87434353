import type { PartName } from '../design/options';
import { computeBox } from '../mesh/measure';
import type { Model, Part } from '../model/model';

/** Absorbs the rounding of a division by the layer height. It is far below one grid unit. */
const LAYER_TOLERANCE = 1e-6;

export interface FilamentChange {
  kind: 'filamentChange';
  /** The first layer of `colorAbove`, counted from 1. */
  layerNumber: number;
  /** The top of that layer, which is how slicers name it. */
  heightMm: number;
  /** The height in the model at which the colours meet. */
  boundaryZMm: number;
  colorBelow: string;
  colorAbove: string;
}

/**
 * How a printer with one nozzle can colour a model. `singleColor` needs no change. `inlay` has its
 * colours side by side in the same layers, so no change can separate them.
 */
export type OneNozzlePlan = FilamentChange | { kind: 'singleColor' | 'inlay'; color: string };

/** Assumes that every layer, the first included, is `layerHeightMm` high. */
export function planOneNozzle(model: Model, layerHeightMm: number): OneNozzlePlan {
  const { colors, embossMode, inlay } = model.params;
  const baseColor = colors.base.toUpperCase();
  const findContrastingPart = (name: PartName): Part | undefined =>
    model.pieces
      .flatMap((piece) => piece.parts)
      .find((part) => part.name === name && part.color.toUpperCase() !== baseColor);

  const text = findContrastingPart('text');
  if (text && embossMode === 'engraved') {
    if (inlay) return { kind: 'inlay', color: colors.base };
    const floorZMm = computeBox(text.mesh).max[2];
    return createFilamentChange(floorZMm, layerHeightMm, text.color, colors.base);
  }

  const raisedPart = text ?? findContrastingPart('border');
  if (!raisedPart) return { kind: 'singleColor', color: colors.base };
  const baseTopZMm = computeBox(raisedPart.mesh).min[2];
  return createFilamentChange(baseTopZMm, layerHeightMm, colors.base, raisedPart.color);
}

/**
 * A slicer prints the cross-section at the middle of each layer, so the new colour starts with the
 * first layer whose middle is above the boundary. A layer whose middle is on the boundary keeps the
 * old colour: changing too early would cover the lower surface with the new one.
 */
function createFilamentChange(
  boundaryZMm: number,
  layerHeightMm: number,
  colorBelow: string,
  colorAbove: string,
): FilamentChange {
  const layerNumber = Math.round(boundaryZMm / layerHeightMm + LAYER_TOLERANCE) + 1;
  const heightMm = Number((layerNumber * layerHeightMm).toFixed(3));
  return { kind: 'filamentChange', layerNumber, heightMm, boundaryZMm, colorBelow, colorAbove };
}

/** Returns the colour of the print from each height upwards, in ascending order. */
export function listColorBands(plan: OneNozzlePlan): { fromZMm: number; color: string }[] {
  if (plan.kind !== 'filamentChange') return [{ fromZMm: 0, color: plan.color }];
  return [
    { fromZMm: 0, color: plan.colorBelow },
    { fromZMm: plan.boundaryZMm, color: plan.colorAbove },
  ];
}

import { triangulateRegion } from '@label-designer/generator/geometry/triangulate';
import type { Model } from '@label-designer/generator/model/model';
import type { Task } from '@label-designer/generator/task/task';
import { Box2, Vector2, type Vector3 } from 'three';
import { computePieceHeightMm, listOutlinePoints } from './placement';
import { scanTriangle } from './scanTriangle';

/** A soft shadow on z = 0. Row 0 of `coverage` is at the least y of `boundsMm`. */
export interface ContactShadow {
  boundsMm: Box2;
  width: number;
  height: number;
  /** From 0 (lit) to 255 (fully shadowed). */
  coverage: Uint8Array;
}

/** The pixel count along the shadow's longer side. */
const RESOLUTION = 96;
const BLUR_PASS_COUNT = 2;
const MARGIN_PIXELS = BLUR_PASS_COUNT + 2;
/** How far a shadow falls to the right and to the front, for each millimetre of height. */
const SHADOW_SLOPE = new Vector2(0.42, -0.42);
/** Higher points cast their shadow as if from this height, so that it stays at the model's foot. */
const MAX_CASTING_HEIGHT_MM = 7;

function castPoint({ x, y, z }: Vector3): Vector2 {
  return new Vector2(x, y).addScaledVector(SHADOW_SLOPE, Math.min(z, MAX_CASTING_HEIGHT_MM));
}

/** Averages each value with its two neighbours at a distance of `stride`. The margin stays empty. */
function blurValues(values: Uint8Array, stride: number): Uint8Array {
  const blurred = new Uint8Array(values.length);
  for (let index = stride; index < values.length - stride; index++) {
    blurred[index] = (values[index - stride] + values[index] + values[index + stride]) / 3;
  }
  return blurred;
}

/** Casts the outline of each assembled piece on the ground, from its bottom, its middle and its top. */
export function* computeContactShadow(model: Model): Task<ContactShadow> {
  const layers = model.pieces.flatMap((piece) =>
    [0, 0.5, 1].map((fraction) => ({
      points: listOutlinePoints(piece, fraction * computePieceHeightMm(piece)).map(castPoint),
      indices: triangulateRegion(piece.outline.region) ?? [],
    })),
  );
  const boundsMm = new Box2().setFromPoints(layers.flatMap((layer) => layer.points));
  const sizeMm = boundsMm.getSize(new Vector2());
  const pixelSizeMm = Math.max(sizeMm.x, sizeMm.y) / RESOLUTION;
  const width = Math.ceil(sizeMm.x / pixelSizeMm) + 2 * MARGIN_PIXELS;
  const height = Math.ceil(sizeMm.y / pixelSizeMm) + 2 * MARGIN_PIXELS;
  boundsMm.min.subScalar(MARGIN_PIXELS * pixelSizeMm);
  boundsMm.max.set(width, height).multiplyScalar(pixelSizeMm).add(boundsMm.min);

  let coverage: Uint8Array = new Uint8Array(width * height);
  const fillSpan = (y: number, startX: number, endX: number) =>
    coverage.fill(255, y * width + startX, y * width + endX);
  for (const { points, indices } of layers) {
    yield;
    const pixels = points.map((point) => point.sub(boundsMm.min).divideScalar(pixelSizeMm));
    for (let offset = 0; offset < indices.length; offset += 3) {
      const [a, b, c] = [indices[offset], indices[offset + 1], indices[offset + 2]];
      scanTriangle([pixels[a], pixels[b], pixels[c]], width, height, fillSpan);
    }
  }
  for (let pass = 0; pass < BLUR_PASS_COUNT; pass++) {
    yield;
    coverage = blurValues(blurValues(coverage, 1), width);
  }
  return { boundsMm, width, height, coverage };
}

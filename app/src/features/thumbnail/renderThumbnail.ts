import type { Model } from '@label-designer/generator/model/model';
import type { Task } from '@label-designer/generator/task/task';
import { PerspectiveCamera } from 'three';
import { applyCameraPose, computeFraming, getHomeAngles, type Size } from '../viewport/camera/cameraPose';
import { computeContactShadow } from '../viewport/scene/contactShadow';
import { computeShadeRange, type ShadeRange } from '../viewport/scene/lighting';
import { getAssemblyMatrix, listHullPoints } from '../viewport/scene/placement';
import { computeShadedMesh } from '../viewport/scene/shadedMesh';
import { createShadowSampler } from './createShadowSampler';
import { encodePng } from './encodePng';
import { NO_PART, Rasterizer } from './Rasterizer';

export interface PictureOptions extends Size {
  /** The number of samples along each side of a pixel. */
  supersampling?: number;
  /** The fraction of the picture's width and height that the model may fill. */
  fillRatio?: number;
}

const THUMBNAIL_SIZE = { width: 240, height: 192 };
const SHADOW_OPACITY = 0.22;

function createCamera(model: Model, size: Size, fillRatio: number): PerspectiveCamera {
  const angles = getHomeAngles(model);
  const frame = { width: fillRatio * size.width, height: fillRatio * size.height };
  const framing = computeFraming(listHullPoints(model), angles, frame, size.height);
  const camera = new PerspectiveCamera();
  applyCameraPose(camera, { ...angles, ...framing, zoom: 1, shiftX: 0, shiftY: 0 }, size);
  return camera;
}

/** Draws `model` as the viewport first shows it, on a transparent background. Returns RGBA pixels. */
export function* renderPixels(model: Model, options: PictureOptions): Task<Uint8ClampedArray> {
  const { width, height, supersampling = 2, fillRatio = 0.82 } = options;
  const camera = createCamera(model, options, fillRatio);
  const rasterizer = new Rasterizer(camera, { width: width * supersampling, height: height * supersampling });
  // The part with the id n has the range at index n - 1.
  const shadeRanges: ShadeRange[] = [];
  for (const piece of model.pieces) {
    for (const part of piece.parts) {
      shadeRanges.push(computeShadeRange(part.color));
      yield* rasterizer.drawMesh(
        yield* computeShadedMesh(part.mesh),
        getAssemblyMatrix(piece),
        shadeRanges.length,
      );
    }
  }
  const sampleShadow = createShadowSampler(yield* computeContactShadow(model), camera, options);

  const { partIds, lights } = rasterizer;
  const sampleCount = supersampling ** 2;
  const pixels = new Uint8ClampedArray(4 * width * height);

  function resolvePixel(x: number, y: number) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let coveredCount = 0;
    for (let row = y * supersampling; row < (y + 1) * supersampling; row++) {
      const startIndex = (row * width + x) * supersampling;
      for (let index = startIndex; index < startIndex + supersampling; index++) {
        if (partIds[index] === NO_PART) continue;
        const { lit, shaded } = shadeRanges[partIds[index] - 1];
        const light = lights[index];
        red += lit.r * light + shaded.r * (255 - light);
        green += lit.g * light + shaded.g * (255 - light);
        blue += lit.b * light + shaded.b * (255 - light);
        coveredCount++;
      }
    }
    // The other samples show the black shadow, which adds opacity and no colour.
    const uncoveredCount = sampleCount - coveredCount;
    const opacitySum =
      coveredCount + (uncoveredCount > 0 ? uncoveredCount * SHADOW_OPACITY * sampleShadow(x, y) : 0);
    if (opacitySum === 0) return;
    const offset = 4 * (y * width + x);
    pixels[offset] = red / opacitySum;
    pixels[offset + 1] = green / opacitySum;
    pixels[offset + 2] = blue / opacitySum;
    pixels[offset + 3] = (255 * opacitySum) / sampleCount;
  }

  for (let y = 0; y < height; y++) {
    yield;
    for (let x = 0; x < width; x++) resolvePixel(x, y);
  }
  return pixels;
}

/** Returns a PNG of `model` with a transparent background. */
export function* renderPng(model: Model, options: PictureOptions): Task<Uint8Array> {
  return yield* encodePng(yield* renderPixels(model, options), options.width, options.height);
}

const thumbnails = new WeakMap<Model, Uint8Array>();

/** Returns the small PNG that stands for `model` in lists and in exported files. */
export function* renderThumbnail(model: Model): Task<Uint8Array> {
  const pngBytes = thumbnails.get(model) ?? (yield* renderPng(model, THUMBNAIL_SIZE));
  thumbnails.set(model, pngBytes);
  return pngBytes;
}

import type { Task } from '@label-designer/generator/task/task';
import { MathUtils, Matrix3, Matrix4, Vector3, type PerspectiveCamera } from 'three';
import type { Size } from '../viewport/camera/cameraPose';
import { FULL_LIGHT_COSINE, FULL_SHADE_COSINE, LIGHT_DIRECTION } from '../viewport/scene/lighting';
import { scanTriangle } from '../viewport/scene/scanTriangle';
import type { ShadedMesh } from '../viewport/scene/shadedMesh';

/** A vertex in pixels with y down, its depth as z, and its light from 0 (shaded) to 1 (lit). */
interface ScreenVertex {
  x: number;
  y: number;
  z: number;
  light: number;
}

export const NO_PART = 0;
const ITEMS_PER_STEP = 100;

/** A depth-buffered software rasteriser. It needs no GL context, so it runs in the background and in scripts. */
export class Rasterizer {
  /** For each pixel, the id of the nearest part, or `NO_PART`. */
  readonly partIds: Uint8Array;
  /** For each pixel, the light on the nearest part, from 0 to 255. */
  readonly lights: Uint8ClampedArray;
  private readonly depths: Float32Array;

  constructor(
    private readonly camera: PerspectiveCamera,
    readonly size: Size,
  ) {
    const pixelCount = size.width * size.height;
    this.partIds = new Uint8Array(pixelCount);
    this.lights = new Uint8ClampedArray(pixelCount);
    this.depths = new Float32Array(pixelCount).fill(Infinity);
  }

  *drawMesh(mesh: ShadedMesh, modelMatrix: Matrix4, partId: number): Task<void> {
    const vertices = yield* this.projectVertices(mesh, modelMatrix);
    const { indices } = mesh;
    for (let offset = 0; offset < indices.length; offset += 3) {
      if (offset % (3 * ITEMS_PER_STEP) === 0) yield;
      this.drawTriangle(
        vertices[indices[offset]],
        vertices[indices[offset + 1]],
        vertices[indices[offset + 2]],
        partId,
      );
    }
  }

  private *projectVertices({ positions, normals }: ShadedMesh, modelMatrix: Matrix4): Task<ScreenVertex[]> {
    const modelViewMatrix = new Matrix4().multiplyMatrices(this.camera.matrixWorldInverse, modelMatrix);
    const clipMatrix = new Matrix4().multiplyMatrices(this.camera.projectionMatrix, modelViewMatrix);
    const normalMatrix = new Matrix3().getNormalMatrix(modelViewMatrix);
    const vector = new Vector3();
    const vertices: ScreenVertex[] = [];
    for (let offset = 0; offset < positions.length; offset += 3) {
      if (offset % (3 * ITEMS_PER_STEP) === 0) yield;
      const cosine = vector.fromArray(normals, offset).applyMatrix3(normalMatrix).dot(LIGHT_DIRECTION);
      const { x, y, z } = vector.fromArray(positions, offset).applyMatrix4(clipMatrix);
      vertices.push({
        x: ((x + 1) * this.size.width) / 2,
        y: ((1 - y) * this.size.height) / 2,
        z,
        light: MathUtils.inverseLerp(FULL_SHADE_COSINE, FULL_LIGHT_COSINE, cosine),
      });
    }
    return vertices;
  }

  private drawTriangle(a: ScreenVertex, b: ScreenVertex, c: ScreenVertex, partId: number): void {
    // With y down, a triangle that faces the camera has a negative area.
    const doubleArea = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    if (doubleArea >= 0) return;

    const getGradient = (key: 'z' | 'light') => ({
      x: ((b[key] - a[key]) * (c.y - a.y) - (c[key] - a[key]) * (b.y - a.y)) / doubleArea,
      y: ((c[key] - a[key]) * (b.x - a.x) - (b[key] - a[key]) * (c.x - a.x)) / doubleArea,
    });
    const depthGradient = getGradient('z');
    const lightGradient = getGradient('light');
    const { depths, lights, partIds } = this;
    const { width, height } = this.size;

    scanTriangle([a, b, c], width, height, (y, startX, endX) => {
      const deltaX = startX + 0.5 - a.x;
      const deltaY = y + 0.5 - a.y;
      let depth = a.z + deltaX * depthGradient.x + deltaY * depthGradient.y;
      let light = a.light + deltaX * lightGradient.x + deltaY * lightGradient.y;
      for (let index = y * width + startX; index < y * width + endX; index++) {
        if (depth < depths[index]) {
          depths[index] = depth;
          lights[index] = 255 * light;
          partIds[index] = partId;
        }
        depth += depthGradient.x;
        light += lightGradient.x;
      }
    });
  }
}

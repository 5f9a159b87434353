import { MathUtils, Matrix3, Matrix4, Vector2, Vector3, type PerspectiveCamera } from 'three';
import type { Size } from '../viewport/camera/cameraPose';
import type { ContactShadow } from '../viewport/scene/contactShadow';

/** Returns a function that gives the shadow's coverage, from 0 to 1, at a pixel of a picture of `size`. */
export function createShadowSampler(shadow: ContactShadow, camera: PerspectiveCamera, size: Size) {
  const { boundsMm, coverage, width, height } = shadow;
  const texelSizeMm = boundsMm.getSize(new Vector2()).x / width;
  const texelToGround = new Matrix4()
    .makeScale(texelSizeMm, texelSizeMm, 1)
    .setPosition(boundsMm.min.x + texelSizeMm / 2, boundsMm.min.y + texelSizeMm / 2, 0);
  const texelToClip = camera.projectionMatrix
    .clone()
    .multiply(camera.matrixWorldInverse)
    .multiply(texelToGround);
  // On the plane z = 0 the projection is a 3 × 3 homography, which can be inverted.
  const m = texelToClip.elements;
  const clipToTexel = new Matrix3(m[0], m[4], m[12], m[1], m[5], m[13], m[3], m[7], m[15]).invert();
  const point = new Vector3();

  return function sampleShadow(pixelX: number, pixelY: number): number {
    point
      .set((2 * pixelX + 1) / size.width - 1, 1 - (2 * pixelY + 1) / size.height, 1)
      .applyMatrix3(clipToTexel);
    const x = point.x / point.z;
    const y = point.y / point.z;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 0;
    const index = Math.floor(y) * width + Math.floor(x);
    const lowerRow = MathUtils.lerp(coverage[index], coverage[index + 1], x % 1);
    const upperRow = MathUtils.lerp(coverage[index + width], coverage[index + width + 1], x % 1);
    return MathUtils.lerp(lowerRow, upperRow, y % 1) / 255;
  };
}

import type { Model } from '@label-designer/generator/model/model';
import { Box3, MathUtils, Sphere, Vector3, type PerspectiveCamera } from 'three';

export interface Size {
  width: number;
  height: number;
}

/** In radians. At azimuth 0 the camera is in front of the model; a negative elevation shows the underside. */
export interface ViewAngles {
  azimuth: number;
  elevation: number;
}

/** Where the camera looks, and from how far, in millimetres. */
export interface Framing {
  targetX: number;
  targetY: number;
  targetZ: number;
  distance: number;
  /** The radius of the framed points, which sets the clipping planes. */
  radius: number;
}

export interface CameraPose extends ViewAngles, Framing {
  zoom: number;
  /** How far the target is drawn to the right of and below the view's centre, in points. */
  shiftX: number;
  shiftY: number;
}

const FIELD_OF_VIEW_DEGREES = 22;
const HALF_VIEW_SLOPE = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
/** The visible depth on each side of the target, in radii. It is tight for Android's 16-bit depth buffer. */
const CLIP_RADIUS_RATIO = 3.5;
const UP = new Vector3(0, 0, 1);

function createAngles(azimuthDegrees: number, elevationDegrees: number): ViewAngles {
  return { azimuth: MathUtils.degToRad(azimuthDegrees), elevation: MathUtils.degToRad(elevationDegrees) };
}

const FLAT_ANGLES = createAngles(19, 54);
const STANDING_ANGLES = createAngles(20, 20);
export const BED_ANGLES = createAngles(0, 60);

/** Returns the angles from which the text of `model` reads best. */
export function getHomeAngles(model: Model): ViewAngles {
  return model.pieces.some(({ assemblyPose }) => assemblyPose) ? STANDING_ANGLES : FLAT_ANGLES;
}

/** Returns the unit vector from the target towards the camera. */
export function getViewDirection({ azimuth, elevation }: ViewAngles): Vector3 {
  const horizontal = Math.cos(elevation);
  return new Vector3(horizontal * Math.sin(azimuth), -horizontal * Math.cos(azimuth), Math.sin(elevation));
}

/** Finds the closest view from `angles` that centres `points` within `frame`, in a view `viewHeight` points high. */
export function computeFraming(
  points: Vector3[],
  angles: ViewAngles,
  frame: Size,
  viewHeight: number,
): Framing {
  const backward = getViewDirection(angles);
  const right = new Vector3().crossVectors(UP, backward).normalize();
  const up = new Vector3().crossVectors(backward, right);
  const { center, radius } = new Box3().setFromPoints(points).getBoundingSphere(new Sphere());
  const offsets = points.map((point) => point.clone().sub(center));

  // Slides the two opposite side planes of the frame's pyramid until each touches a point.
  function fitAxis(axis: Vector3, frameLength: number) {
    const slope = (HALF_VIEW_SLOPE * frameLength) / viewHeight;
    let low = Infinity;
    let high = -Infinity;
    for (const offset of offsets) {
      const spread = slope * offset.dot(backward);
      low = Math.min(low, offset.dot(axis) - spread);
      high = Math.max(high, offset.dot(axis) + spread);
    }
    return { middle: (low + high) / 2, distance: (high - low) / (2 * slope) };
  }

  const horizontal = fitAxis(right, frame.width);
  const vertical = fitAxis(up, frame.height);
  const target = center.addScaledVector(right, horizontal.middle).addScaledVector(up, vertical.middle);
  const distance = Math.max(horizontal.distance, vertical.distance);
  return { targetX: target.x, targetY: target.y, targetZ: target.z, distance, radius };
}

export function applyCameraPose(camera: PerspectiveCamera, pose: CameraPose, { width, height }: Size): void {
  const target = new Vector3(pose.targetX, pose.targetY, pose.targetZ);
  const clipDistance = CLIP_RADIUS_RATIO * pose.radius;
  camera.up.copy(UP);
  camera.position.copy(target).addScaledVector(getViewDirection(pose), pose.distance);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  camera.fov = FIELD_OF_VIEW_DEGREES;
  camera.zoom = pose.zoom;
  camera.near = Math.max(pose.distance - clipDistance, pose.distance / 10);
  camera.far = pose.distance + clipDistance;
  // This also sets the aspect ratio and updates the projection matrix.
  camera.setViewOffset(width, height, -pose.shiftX, -pose.shiftY, width, height);
}

/** Returns the position of `point` in a view of `size`, with y down, and its depth from -1 to 1 as z. */
export function projectPoint(point: Vector3, camera: PerspectiveCamera, size: Size): Vector3 {
  const { x, y, z } = point.clone().project(camera);
  return new Vector3(((x + 1) * size.width) / 2, ((1 - y) * size.height) / 2, z);
}

import type { Shape } from '../design/options';
import type { DesignParams } from '../design/params';
import { countCircleSegments } from '../geometry/circle';
import { toGridUnits } from '../geometry/grid';
import type { Contour } from '../geometry/region';
import {
  createArc,
  createCenteredBounds,
  createRoundedRectangle,
  fitContour,
  roundCorners,
  type Corner,
  type PointMm,
} from './polygons';

/** A shape's contour, centred on the origin, with the heights at which things are placed on it. */
export interface Outline {
  contour: Contour;
  /** The y of the largest area for content. */
  centerY: number;
  /** The y at which the shape is widest, where holes at its ends go. */
  axisY: number;
  /** The distance from x = 0 at which each half has the most room on that axis: a heart's is in its lobe. */
  lobeX: number;
}

type OutlineParams = Pick<DesignParams, 'shape' | 'widthMm' | 'heightMm' | 'cornerRadiusMm'>;

const STAKE_TIP_RADIUS_MM = 0.8;

/** The heart's right half in a unit square, from its tip to its notch, as cubic Bézier curves. */
// prettier-ignore
const HEART_CURVES = [
  [[0, -0.5], [0.16, -0.35], [0.5, -0.13], [0.5, 0.2]],
  [[0.5, 0.2], [0.5, 0.38], [0.385, 0.5], [0.245, 0.5]],
  [[0.245, 0.5], [0.14, 0.5], [0.05, 0.44], [0, 0.34]],
];

/** A fraction of the width. */
const HEART_LOBE_X = 0.22;

/** Fractions of the height. */
const HEART_CENTER_Y = 0.07;
const HEART_AXIS_Y = 0.2;
const BONE_KNOB_RADIUS = 0.28;
const BONE_SHAFT_HALF_HEIGHT = 0.33;

/** Returns a polygon that is symmetric about y = 0, given its upper corners from right to left. */
function mirrorCorners(upperCorners: Corner[]): Corner[] {
  const lowerCorners = upperCorners.filter(({ y }) => y > 0).map((corner) => ({ ...corner, y: -corner.y }));
  return [...upperCorners, ...lowerCorners.reverse()];
}

function traceTag({ widthMm, heightMm, cornerRadiusMm: radiusMm }: OutlineParams): PointMm[] {
  const taperMm = 0.3 * Math.min(widthMm, heightMm);
  return roundCorners(
    mirrorCorners([
      { x: widthMm, y: heightMm / 2, radiusMm },
      { x: taperMm, y: heightMm / 2, radiusMm },
      { x: 0, y: heightMm / 4, radiusMm },
    ]),
  );
}

function traceStake({ widthMm, heightMm, cornerRadiusMm: radiusMm }: OutlineParams): PointMm[] {
  const taperMm = Math.min(2.2 * heightMm, 0.35 * widthMm);
  return roundCorners(
    mirrorCorners([
      { x: widthMm, y: 0, radiusMm: STAKE_TIP_RADIUS_MM },
      { x: widthMm - taperMm, y: heightMm / 2, radiusMm },
      { x: 0, y: heightMm / 2, radiusMm },
    ]),
  );
}

function traceHexagon({ widthMm, heightMm, cornerRadiusMm: radiusMm }: OutlineParams): PointMm[] {
  const taperMm = Math.min(heightMm / (2 * Math.sqrt(3)), widthMm / 4);
  return roundCorners(
    mirrorCorners([
      { x: widthMm, y: 0, radiusMm },
      { x: widthMm - taperMm, y: heightMm / 2, radiusMm },
      { x: taperMm, y: heightMm / 2, radiusMm },
      { x: 0, y: 0, radiusMm },
    ]),
  );
}

function traceOval({ widthMm, heightMm }: OutlineParams): PointMm[] {
  return createArc({ x: 0, y: 0 }, { x: widthMm / 2, y: heightMm / 2 }, 0, 2 * Math.PI);
}

/** Returns a polygon that is symmetric about x = 0, given its right half from bottom to top. */
function mirrorRightHalf(rightHalf: PointMm[]): PointMm[] {
  return [...rightHalf, ...rightHalf.map(({ x, y }) => ({ x: -x, y })).reverse()];
}

function traceHeart({ widthMm, heightMm }: OutlineParams): PointMm[] {
  const segmentCount = countCircleSegments(Math.max(widthMm, heightMm) / 2) / 4;
  const rightHalf = HEART_CURVES.flatMap((controlPoints) =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const t = index / segmentCount;
      const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
      const interpolateAxis = (axis: number) =>
        controlPoints.reduce((sum, point, pointIndex) => sum + weights[pointIndex] * point[axis], 0);
      return { x: interpolateAxis(0), y: interpolateAxis(1) };
    }),
  );
  return mirrorRightHalf(rightHalf);
}

function traceBone({ widthMm, heightMm }: OutlineParams): PointMm[] {
  const radii = { x: Math.min(BONE_KNOB_RADIUS * heightMm, widthMm / 5), y: BONE_KNOB_RADIUS * heightMm };
  const center = { x: widthMm / 2 - radii.x, y: heightMm / 2 - radii.y };
  const notchAngle = -Math.asin(center.y / radii.y);
  const shaftAngle = Math.PI - Math.asin((BONE_SHAFT_HALF_HEIGHT * heightMm - center.y) / radii.y);
  const upperKnob = createArc(center, radii, notchAngle, shaftAngle);
  const lowerKnob = upperKnob.map(({ x, y }) => ({ x, y: -y })).reverse();
  return mirrorRightHalf([...lowerKnob, ...upperKnob]);
}

const TRACERS: Partial<Record<Shape, (params: OutlineParams) => PointMm[]>> = {
  oval: traceOval,
  tag: traceTag,
  stake: traceStake,
  hexagon: traceHexagon,
  heart: traceHeart,
  bone: traceBone,
};

function createContour(params: OutlineParams): Contour {
  const { shape, widthMm, heightMm, cornerRadiusMm } = params;
  const trace = TRACERS[shape];
  if (trace) return fitContour(trace(params), createCenteredBounds(widthMm, heightMm));
  if (shape === 'rounded') return createRoundedRectangle(widthMm, heightMm, cornerRadiusMm);
  return createRoundedRectangle(widthMm, heightMm, shape === 'strip' ? Infinity : 0);
}

/** Returns the outline of the design's shape. For `textOutline` it is the rectangle that bounds the shape. */
export function createOutline(params: OutlineParams): Outline {
  const isHeart = params.shape === 'heart';
  return {
    contour: createContour(params),
    centerY: isHeart ? toGridUnits(HEART_CENTER_Y * params.heightMm) : 0,
    axisY: isHeart ? toGridUnits(HEART_AXIS_Y * params.heightMm) : 0,
    lobeX: isHeart ? toGridUnits(HEART_LOBE_X * params.widthMm) : 0,
  };
}

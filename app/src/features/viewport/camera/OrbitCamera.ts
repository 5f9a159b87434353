import { MathUtils } from 'three';
import type { CameraPose, Framing, ViewAngles } from './cameraPose';

export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 5;
/** Short of the poles, where the camera's up direction is undefined. */
export const MAX_ELEVATION = MathUtils.degToRad(88);
const RADIANS_PER_POINT = 0.007;
/** How far the view can be moved for each unit of zoom above 1, in points. */
const PAN_RANGE_PER_ZOOM = 190;
const MAX_FLING_POINTS_PER_SECOND = 1200;

/** The time in which the remaining distance to the goal falls to 1/e, in seconds. */
const DAMPING_TIMES = { gesture: 0.07, fling: 0.3, transition: 0.12 };
/** Differences below these are invisible. */
const TOLERANCES: CameraPose = {
  azimuth: 0.001,
  elevation: 0.001,
  zoom: 0.001,
  targetX: 0.02,
  targetY: 0.02,
  targetZ: 0.02,
  distance: 0.1,
  radius: 1,
  shiftX: 0.2,
  shiftY: 0.2,
};
const POSE_KEYS = Object.keys(TOLERANCES) as (keyof CameraPose)[];

/** The view that a reset returns to. `shiftY` centres it between the controls that cover the viewport. */
export interface HomeView extends ViewAngles, Framing {
  shiftY: number;
}

/** A camera pose that follows gestures with damping. Inputs move a goal, and `advance` eases towards it. */
export class OrbitCamera {
  pose: CameraPose;
  private angles: ViewAngles;
  private zoom = 1;
  private pan = { x: 0, y: 0 };
  private dampingTime = DAMPING_TIMES.transition;

  constructor(
    private home: HomeView,
    private readonly isMotionReduced: boolean,
  ) {
    this.angles = { azimuth: home.azimuth, elevation: home.elevation };
    this.pose = this.getGoal();
  }

  /** Frames new content. The user's rotation and zoom stay, unless the content is best seen from elsewhere. */
  setHome(home: HomeView): void {
    const hasNewAngles = home.azimuth !== this.home.azimuth || home.elevation !== this.home.elevation;
    this.home = home;
    this.dampingTime = DAMPING_TIMES.transition;
    if (hasNewAngles) this.reset();
  }

  /** Catches the model where it is, as a finger on a spinning object would. */
  stopRotation(): void {
    this.angles = { azimuth: this.pose.azimuth, elevation: this.pose.elevation };
  }

  /** Turns the model by a drag, in points. */
  rotateBy(deltaX: number, deltaY: number): void {
    this.angles = {
      azimuth: this.angles.azimuth - deltaX * RADIANS_PER_POINT,
      elevation: MathUtils.clamp(
        this.angles.elevation + deltaY * RADIANS_PER_POINT,
        -MAX_ELEVATION,
        MAX_ELEVATION,
      ),
    };
    this.dampingTime = DAMPING_TIMES.gesture;
  }

  /** Lets the model computeFlingDistance on from a drag that ended at this velocity, in points per second. */
  fling(velocityX: number, velocityY: number): void {
    if (this.isMotionReduced) return;
    const computeFlingDistance = (velocity: number) =>
      MathUtils.clamp(velocity, -MAX_FLING_POINTS_PER_SECOND, MAX_FLING_POINTS_PER_SECOND) *
      DAMPING_TIMES.fling;
    this.rotateBy(computeFlingDistance(velocityX), computeFlingDistance(velocityY));
    this.dampingTime = DAMPING_TIMES.fling;
  }

  zoomBy(factor: number): void {
    const zoom = MathUtils.clamp(this.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    // Scaling the pan as well keeps the same point of the model in the middle.
    const growth = zoom / this.zoom - 1;
    this.zoom = zoom;
    this.panBy(this.pan.x * growth, this.pan.y * growth);
  }

  /** Moves a zoomed view by a drag, in points. */
  panBy(deltaX: number, deltaY: number): void {
    const range = Math.max(0, this.zoom - 1) * PAN_RANGE_PER_ZOOM;
    this.pan = {
      x: MathUtils.clamp(this.pan.x + deltaX, -range, range),
      y: MathUtils.clamp(this.pan.y + deltaY, -range, range),
    };
    this.dampingTime = DAMPING_TIMES.gesture;
  }

  /** Returns to the home view by the shorter way round. */
  reset(): void {
    const turnCount = Math.round((this.pose.azimuth - this.home.azimuth) / (2 * Math.PI));
    this.angles = { azimuth: this.home.azimuth + 2 * Math.PI * turnCount, elevation: this.home.elevation };
    this.zoom = 1;
    this.pan = { x: 0, y: 0 };
    this.dampingTime = DAMPING_TIMES.transition;
  }

  /** Moves `pose` towards the goal. Returns whether it is still moving. */
  advance(elapsedSeconds: number): boolean {
    const goal = this.getGoal();
    const isMoving =
      !this.isMotionReduced &&
      POSE_KEYS.some((key) => Math.abs(goal[key] - this.pose[key]) > TOLERANCES[key]);
    if (isMoving) {
      for (const key of POSE_KEYS) {
        this.pose[key] = MathUtils.damp(this.pose[key], goal[key], 1 / this.dampingTime, elapsedSeconds);
      }
      // The clipping planes must hold a larger model from its first frame.
      this.pose.radius = Math.max(this.pose.radius, goal.radius);
    } else {
      this.pose = goal;
    }
    return isMoving;
  }

  private getGoal(): CameraPose {
    return {
      ...this.home,
      ...this.angles,
      zoom: this.zoom,
      shiftX: this.pan.x,
      shiftY: this.home.shiftY + this.pan.y,
    };
  }
}

import { createAtom } from 'mobx';
import { PerspectiveCamera, type Vector3 } from 'three';
import type { SceneRenderer } from '../../services/RenderSurface';
import { applyCameraPose, computeFraming, type Size } from './camera/cameraPose';
import { OrbitCamera } from './camera/OrbitCamera';
import type { Stage } from './scene/Stage';

/** The area around the model that the camera keeps clear, in points. */
export interface Margins {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface Frame {
  stage: Stage;
  camera: PerspectiveCamera;
  size: Size;
}

const MIN_FRAME_LENGTH = 48;
const FIRST_FRAME_DURATION_MS = 16;

/** Draws a stage on a renderer, one frame for each change and no frame while nothing moves. */
export class ViewportController {
  private readonly camera = new PerspectiveCamera();
  private readonly frameAtom = createAtom('ViewportController.frame');
  private renderer: SceneRenderer | null = null;
  private stage: Stage | null = null;
  private orbit: OrbitCamera | null = null;
  private margins: Margins = { top: 0, bottom: 0, horizontal: 0 };
  private extraPoints: Vector3[] = [];
  private lastFrame: Frame | null = null;
  private frameRequestId: number | null = null;
  private previousFrameTime: number | null = null;
  private isActive = false;

  constructor(private readonly isMotionReduced: boolean) {}

  /** Returns the last frame that was drawn. MobX observers of it run again after each frame. */
  getLastFrame(): Frame | null {
    this.frameAtom.reportObserved();
    return this.lastFrame;
  }

  setRenderer(renderer: SceneRenderer): void {
    this.renderer = renderer;
    this.frameStage();
  }

  setStage(stage: Stage | null): void {
    this.stage = stage;
    this.frameStage();
  }

  /** `extraPoints` stay in view along with the stage. */
  setFraming(margins: Margins, extraPoints: Vector3[]): void {
    this.margins = margins;
    this.extraPoints = extraPoints;
    this.frameStage();
  }

  /** Drawing must pause while the app is not in the foreground: iOS ends an app that uses GL there. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.previousFrameTime = null;
    this.requestFrame();
  }

  moveCamera(move: (orbit: OrbitCamera) => void): void {
    if (this.orbit) move(this.orbit);
    this.requestFrame();
  }

  dispose(): void {
    this.setActive(false);
    this.lastFrame?.stage.dispose();
  }

  private frameStage(): void {
    if (!this.renderer || !this.stage) return;
    const { width, height } = this.renderer.size;
    const { top, bottom, horizontal } = this.margins;
    const { hullPoints, homeAngles } = this.stage;
    const frame = {
      width: Math.max(MIN_FRAME_LENGTH, width - 2 * horizontal),
      height: Math.max(MIN_FRAME_LENGTH, height - top - bottom),
    };
    const framing = computeFraming([...hullPoints, ...this.extraPoints], homeAngles, frame, height);
    const home = { ...homeAngles, ...framing, shiftY: (top - bottom) / 2 };
    this.orbit ??= new OrbitCamera(home, this.isMotionReduced);
    this.moveCamera((orbit) => orbit.setHome(home));
  }

  private requestFrame(): void {
    if (this.isActive) this.frameRequestId ??= requestAnimationFrame((time) => this.drawFrame(time));
  }

  private drawFrame(time: number): void {
    this.frameRequestId = null;
    const { renderer, stage, orbit, camera } = this;
    if (!renderer || !stage || !orbit) return;

    const elapsedMs =
      this.previousFrameTime === null ? FIRST_FRAME_DURATION_MS : time - this.previousFrameTime;
    const isMoving = orbit.advance(elapsedMs / 1000);
    this.previousFrameTime = isMoving ? time : null;
    applyCameraPose(camera, orbit.pose, renderer.size);
    renderer.render(stage.scene, camera);

    // Freeing the old stage only now lets the new one reuse its compiled shaders.
    if (this.lastFrame?.stage !== stage) this.lastFrame?.stage.dispose();
    this.lastFrame = { stage, camera, size: renderer.size };
    this.frameAtom.reportChanged();
    if (isMoving) this.requestFrame();
  }
}

import type { ComponentType } from 'react';
import type { Camera, Scene } from 'three';

export interface SceneRenderer {
  /** The size of the surface in points. */
  size: { width: number; height: number };
  render(scene: Scene, camera: Camera): void;
}

export interface RenderSurfaceProps {
  /** Called when the surface can be drawn on, and again whenever its size or its GL context has changed. */
  onRendererCreate: (renderer: SceneRenderer) => void;
}

/** A transparent view that fills its parent, for three to draw on. Rendering it throws if the device has no 3D graphics. */
export type RenderSurface = ComponentType<RenderSurfaceProps>;

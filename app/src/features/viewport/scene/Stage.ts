import { Mesh, PlaneGeometry, Scene, Vector2, type Box2, type Material, type Vector3 } from 'three';
import type { ViewAngles } from '../camera/cameraPose';
import type { ViewportContent } from '../viewportContent';

interface GpuResource {
  dispose(): void;
}

/** Just under the model, so that no layer is coplanar with its bottom face. */
const GROUND_Z_MM = -0.05;

/** A scene, what a camera needs to frame it, and the GPU resources to free when it is replaced. */
export class Stage {
  readonly scene = new Scene();
  private readonly resources: GpuResource[] = [];

  constructor(
    content: ViewportContent,
    /** Points whose convex hull the camera keeps in view. */
    readonly hullPoints: Vector3[],
    readonly homeAngles: ViewAngles,
  ) {
    this.scene.userData = { content };
  }

  /** Returns `resource`, which `dispose` will now free. */
  trackResource<Resource extends GpuResource>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  /** Adds a rectangle on the ground, above the earlier ones. It is invisible from below. */
  addGroundLayer(boundsMm: Box2, material: Material): void {
    const size = boundsMm.getSize(new Vector2());
    const center = boundsMm.getCenter(new Vector2());
    const layer = new Mesh(
      this.trackResource(new PlaneGeometry(size.x, size.y)),
      this.trackResource(material),
    );
    layer.position.set(center.x, center.y, GROUND_Z_MM);
    layer.renderOrder = this.scene.children.length;
    this.scene.add(layer);
  }

  dispose(): void {
    for (const resource of this.resources) resource.dispose();
  }
}

import { createCircle } from '@label-designer/generator/geometry/circle';
import { toGridUnits } from '@label-designer/generator/geometry/grid';
import { createFootprint } from '@label-designer/generator/geometry/region';
import { withManifold } from './manifold';

/** The polygon of an outline lies up to this far inside its curve. */
const OUTLINE_TOLERANCE_MM = 0.02;
const PROBE_RADIUS_MM = 0.01;

/** Returns the box and the number of holes of each connected solid in `mesh`, from left to right. */
export function splitShells(mesh) {
  return withManifold((scope) =>
    scope
      .importMesh(mesh)
      .decompose()
      .map((shell) => {
        const { min, max } = scope.track(shell).boundingBox();
        return { min, size: max.map((value, axis) => value - min[axis]), genus: shell.genus() };
      })
      .sort((first, second) => first.min[0] - second.min[0]),
  );
}

/** Returns whether `mesh`, seen from above, covers the point. */
export function containsPoint(mesh, xMm, yMm) {
  return withManifold((scope) => {
    const silhouette = scope.track(scope.importMesh(mesh).project());
    const footprint = createFootprint([createCircle(PROBE_RADIUS_MM)], toGridUnits(xMm), toGridUnits(yMm));
    const probe = scope.createCrossSection([footprint]);
    return scope.track(probe.subtract(silhouette)).isEmpty();
  });
}

/** Returns the area of `mesh`, seen from above, that is not at least `marginMm` inside `baseMesh`, in mm². */
export function measureAreaNearEdge(mesh, baseMesh, marginMm) {
  return withManifold((scope) => {
    const [silhouette, base] = [mesh, baseMesh].map((item) => scope.track(scope.importMesh(item).project()));
    const interior = scope.track(base.offset(OUTLINE_TOLERANCE_MM - marginMm, 'Round'));
    return scope.track(silhouette.subtract(interior)).area();
  });
}

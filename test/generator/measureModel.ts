import type { PartName } from '@label-designer/generator/design/options';
import { computeBox } from '@label-designer/generator/mesh/measure';
import type { Box } from '@label-designer/generator/mesh/mesh';
import type { Model, Piece } from '@label-designer/generator/model/model';
import { meshFusedSolid } from './guarantees';
import { withManifold } from './manifold';

/** A closed contour of a horizontal slice, in millimetres rounded to two decimals. */
export interface Outline {
  x: number;
  y: number;
  width: number;
  height: number;
}

const roundLength = (value: number) => Math.round(value * 100) / 100 + 0;

export function getBoxSize({ min, max }: Box): number[] {
  return max.map((value, axis) => roundLength(value - min[axis]));
}

export function getPartBox({ pieces: [label] }: Model, partName: PartName): Box {
  return computeBox(label.parts.find(({ name }) => name === partName)!.mesh);
}

export function getPartZRange(model: Model, partName: PartName): number[] {
  const { min, max } = getPartBox(model, partName);
  return [roundLength(min[2]), roundLength(max[2])];
}

/** Returns the contours of the piece's fused solid at height `z`, widest first, then from left to right. */
export function sliceOutlines(piece: Piece, z: number): Outline[] {
  const polygons = withManifold((scope) =>
    scope.track(scope.importMesh(meshFusedSolid(piece)).slice(z)).toPolygons(),
  );
  return polygons
    .map((polygon) => {
      const [xs, ys] = [polygon.map(([x]) => x), polygon.map(([, y]) => y)];
      const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
      return {
        x: roundLength((minX + maxX) / 2),
        y: roundLength((minY + maxY) / 2),
        width: roundLength(maxX - minX),
        height: roundLength(maxY - minY),
      };
    })
    .sort((first, second) => second.width - first.width || first.x - second.x || first.y - second.y);
}

import type { Model } from '@label-designer/generator/model/model';
import { Box3, Vector3 } from 'three';
import { getLabelMatrix } from './scene/placement';

export type Segment = [start: Vector3, end: Vector3];

export interface DimensionLine {
  lengthMm: number;
  segment: Segment;
}

/** The gap between the label and a dimension line, as a fraction of the label's longer side. */
const GAP_RATIO = 0.075;

function getLabelBox({ labelBox }: Model): Box3 {
  return new Box3(new Vector3(...labelBox.min), new Vector3(...labelBox.max));
}

/** Returns the width, depth and height lines of the assembled label, on the sides that face `viewDirection`. */
export function listDimensionLines(model: Model, viewDirection: Vector3): DimensionLine[] {
  const matrix = getLabelMatrix(model);
  const direction = viewDirection.clone().transformDirection(matrix.clone().invert());
  const box = getLabelBox(model);
  const { min, max } = box;
  const size = box.getSize(new Vector3());
  const outer = box.clone().expandByScalar(GAP_RATIO * Math.max(size.x, size.y));
  const [nearX, farX] = direction.x >= 0 ? [outer.max.x, outer.min.x] : [outer.min.x, outer.max.x];
  const [nearY, nearEdgeY] = direction.y > 0 ? [outer.max.y, max.y] : [outer.min.y, min.y];
  const transformPoint = (x: number, y: number, z: number) => new Vector3(x, y, z).applyMatrix4(matrix);
  return [
    { lengthMm: size.x, segment: [transformPoint(min.x, nearY, min.z), transformPoint(max.x, nearY, min.z)] },
    { lengthMm: size.y, segment: [transformPoint(nearX, min.y, min.z), transformPoint(nearX, max.y, min.z)] },
    {
      lengthMm: size.z,
      segment: [transformPoint(farX, nearEdgeY, min.z), transformPoint(farX, nearEdgeY, max.z)],
    },
  ];
}

/** Returns the twelve edges of the assembled label's bounding box. */
export function listBoxEdges(model: Model): Segment[] {
  const matrix = getLabelMatrix(model);
  const { min, max } = getLabelBox(model);
  const corners = [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => new Vector3(x, y, z))),
  );
  return corners.flatMap((corner) =>
    (['x', 'y', 'z'] as const)
      .filter((axis) => corner[axis] === min[axis])
      .map((axis): Segment => {
        const end = corner.clone();
        end[axis] = max[axis];
        return [corner.clone().applyMatrix4(matrix), end.applyMatrix4(matrix)];
      }),
  );
}

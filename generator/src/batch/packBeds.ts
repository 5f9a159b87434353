import { MAX_TRIANGLE_COUNT } from '../mesh/checkMesh';
import type { Printer } from '../print/printer';
import { areTooClose, LABEL_GAP_MM, type BedLayout, type BedRectangle, type BedSize } from './bedLayout';

export interface PackableLabel extends BedSize {
  triangleCount: number;
}

/**
 * The limit on the triangles of a bed's parts. Fusing parts for STL adds 4 triangles for each
 * raised island, which has at least 12, so the same beds stay within the limit in every format.
 */
const MAX_BED_TRIANGLE_COUNT = (MAX_TRIANGLE_COUNT * 3) / 4;

/** Moves `labels` towards the bed's centre, where it is most evenly heated, along each axis that is clear. */
function centerLabels<Label extends BedRectangle>(
  labels: Label[],
  layout: BedLayout,
  printer: Printer,
): Label[] {
  const minXMm = Math.min(...labels.map((label) => label.xMm));
  const minYMm = Math.min(...labels.map((label) => label.yMm));
  const maxXMm = Math.max(...labels.map((label) => label.xMm + label.widthMm));
  const maxYMm = Math.max(...labels.map((label) => label.yMm + label.depthMm));
  const deltaXMm = (printer.bedWidthMm - minXMm - maxXMm) / 2;
  const deltaYMm = (printer.bedDepthMm - minYMm - maxYMm) / 2;
  const shifts = [
    { xMm: deltaXMm, yMm: deltaYMm },
    { xMm: 0, yMm: deltaYMm },
    { xMm: deltaXMm, yMm: 0 },
  ];
  for (const shift of shifts) {
    const shifted = labels.map((label) => ({
      ...label,
      xMm: label.xMm + shift.xMm,
      yMm: label.yMm + shift.yMm,
    }));
    if (!shifted.some((label) => layout.reservedAreas.some((area) => areTooClose(label, area))))
      return shifted;
  }
  return labels;
}

/** Puts each label from `startIndex` on the first shelf with room, until one does not fit the bed. */
function fillBed<Label extends PackableLabel>(
  labels: Label[],
  startIndex: number,
  layout: BedLayout,
): (Label & BedRectangle)[] {
  const freeShelves = layout.shelves.map((shelf) => ({ ...shelf }));
  const bed: (Label & BedRectangle)[] = [];
  let triangleCount = 0;
  for (let index = startIndex; index < labels.length; index++) {
    const label = labels[index];
    const shelf = freeShelves.find(({ widthMm }) => widthMm >= label.widthMm);
    triangleCount += label.triangleCount;
    if (!shelf || (triangleCount > MAX_BED_TRIANGLE_COUNT && bed.length > 0)) break;
    bed.push({ ...label, xMm: shelf.xMm, yMm: shelf.yMm + (shelf.depthMm - label.depthMm) / 2 });
    shelf.xMm += label.widthMm + LABEL_GAP_MM;
    shelf.widthMm -= label.widthMm + LABEL_GAP_MM;
  }
  return bed;
}

/**
 * Returns the labels of each bed, with their positions. Each bed holds a run of consecutive
 * labels, and stays within the triangle limit. `layout` must hold the largest of `labels`.
 */
export function packBeds<Label extends PackableLabel>(
  labels: Label[],
  layout: BedLayout,
  printer: Printer,
): (Label & BedRectangle)[][] {
  const beds = [];
  for (let startIndex = 0; startIndex < labels.length;) {
    const bed = fillBed(labels, startIndex, layout);
    if (bed.length === 0)
      throw new Error(`No shelf of layout holds a widthMm of ${labels[startIndex].widthMm}`);
    beds.push(centerLabels(bed, layout, printer));
    startIndex += bed.length;
  }
  return beds;
}

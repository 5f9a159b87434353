import { area } from 'clipper2-ts';
import type { DesignParams } from '../design/params';
import { offsetRegion, unionRegion } from '../geometry/booleans';
import { CURVE_TOLERANCE_MM, toGridUnits } from '../geometry/grid';
import type { Contour, Region } from '../geometry/region';
import type { Plate } from './plate';

export const CHAMFER_SIZE = toGridUnits(0.5);
export const BRIM_HEIGHT = toGridUnits(0.2);
export const BRIM_WIDTH = toGridUnits(5);

/** The horizontal sections of one piece, each a single contour. */
export interface BodyRegions {
  silhouette: Region;
  /** The lower edge of the chamfer: on the bed, or on top of the brim. */
  chamferBottom: Region | null;
  brim: Region | null;
}

export interface PlateRegions {
  label: BodyRegions;
  foot: BodyRegions | null;
  border: Region | null;
}

const regionsByPlate = new WeakMap<Plate, PlateRegions>();

/** Returns the outer contour of the largest component of `region`. */
export function findOuterContour(region: Region): Contour {
  return region.reduce((largest, contour) => (area(contour) > area(largest) ? contour : largest));
}

function offsetContour(contour: Contour, distance: number): Contour {
  return findOuterContour(offsetRegion([contour], distance));
}

function createBodyRegions(silhouette: Contour, { chamfer, brim }: DesignParams): BodyRegions {
  const chamferInset = CHAMFER_SIZE - (brim ? BRIM_HEIGHT : 0);
  return {
    silhouette: [silhouette],
    chamferBottom: chamfer ? [offsetContour(silhouette, -chamferInset)] : null,
    brim: brim ? [offsetContour(silhouette, BRIM_WIDTH)] : null,
  };
}

function createBorderRegion({ outline, extension }: Plate, { wallMm }: DesignParams): Region {
  // With an extension the base has another contour than the border, and two contours must not touch.
  const outerContour = extension ? offsetContour(outline, -toGridUnits(CURVE_TOLERANCE_MM)) : outline;
  const innerContours = offsetRegion([outline], -toGridUnits(wallMm));
  return [outerContour, ...innerContours.map((contour) => [...contour].reverse())];
}

/** Returns the regions of `plate`, which must have been laid out from `params`. They are cached by plate. */
export function getPlateRegions(plate: Plate, params: DesignParams): PlateRegions {
  let regions = regionsByPlate.get(plate);
  if (!regions) {
    const { outline, extension, foot } = plate;
    const silhouette = extension ? findOuterContour(unionRegion([outline, extension])) : outline;
    regions = {
      label: createBodyRegions(silhouette, params),
      foot: foot && createBodyRegions(foot.outline, params),
      border: params.border ? createBorderRegion(plate, params) : null,
    };
    regionsByPlate.set(plate, regions);
  }
  return regions;
}

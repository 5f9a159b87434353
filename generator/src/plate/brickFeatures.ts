import { countStuds, STUD_PITCH_MM } from '../design/brick';
import type { DesignParams } from '../design/params';
import { getBrickCavityDepthMm } from '../design/thickness';
import { createCircle } from '../geometry/circle';
import { toGridUnits } from '../geometry/grid';
import { createFootprint, type Bounds, type Point, type Region } from '../geometry/region';
import { createPrism, type Extrusion } from '../mesh/extrusion';
import type { Obstacle, Plate } from './plate';
import { createCenteredBounds, createRectangle } from './polygons';

const STUD_DIAMETER_MM = 4.8;
const STUD_HEIGHT_MM = 1.7;
const WALL_MM = 1.5;
const TUBE_OUTER_DIAMETER_MM = 6.51;

/** A multiple of eight, so that studs and tubes have vertices where they touch walls and each other. */
const SEGMENT_COUNT = 32;

/** The least distance between a stud and the content. */
const STUD_CLEARANCE = toGridUnits(0.8);

interface BrickRegions {
  stud: Region;
  tube: Region;
  cavity: Region;
}

const regionsByPlate = new WeakMap<Plate, BrickRegions>();

function getStudRadiusMm({ fitOffsetMm }: DesignParams): number {
  return (STUD_DIAMETER_MM + fitOffsetMm) / 2;
}

function getBrickRegions(plate: Plate, params: DesignParams): BrickRegions {
  let regions = regionsByPlate.get(plate);
  if (!regions) {
    const { widthMm, heightMm, fitOffsetMm } = params;
    regions = {
      stud: [createCircle(getStudRadiusMm(params), SEGMENT_COUNT)],
      tube: [
        createCircle((TUBE_OUTER_DIAMETER_MM + fitOffsetMm) / 2, SEGMENT_COUNT),
        createCircle(STUD_DIAMETER_MM / 2, SEGMENT_COUNT).reverse(),
      ],
      cavity: [createRectangle(createCenteredBounds(widthMm - 2 * WALL_MM, heightMm - 2 * WALL_MM))],
    };
    regionsByPlate.set(plate, regions);
  }
  return regions;
}

/** Returns the points of a grid at the stud pitch, centred on the origin. */
function listGridPoints(columnCount: number, rowCount: number): Point[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: toGridUnits(((index % columnCount) - (columnCount - 1) / 2) * STUD_PITCH_MM),
    y: toGridUnits((Math.floor(index / columnCount) - (rowCount - 1) / 2) * STUD_PITCH_MM),
  }));
}

/** Returns the back row of studs, which content never displaces, so that every brick can be built on. */
export function createStudRowObstacle(params: DesignParams): Obstacle {
  const rowYMm = ((countStuds(params.heightMm) - 1) / 2) * STUD_PITCH_MM;
  const bounds = createCenteredBounds(params.widthMm, params.heightMm);
  const contour = createRectangle({ ...bounds, minY: toGridUnits(rowYMm - getStudRadiusMm(params)) });
  return { contour, clearance: STUD_CLEARANCE };
}

function computeDistanceToBounds({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): number {
  return Math.hypot(Math.max(0, minX - x, x - maxX), Math.max(0, minY - y, y - maxY));
}

function extrudeStuds({ stud }: BrickRegions, params: DesignParams, contentBlocks: Bounds[]): Extrusion[] {
  // Half the clearance, so that rounding cannot remove a stud that the content was fitted against.
  const minDistance = toGridUnits(getStudRadiusMm(params)) + STUD_CLEARANCE / 2;
  const bottomZ = toGridUnits(params.baseThicknessMm);
  const topZ = bottomZ + toGridUnits(STUD_HEIGHT_MM);
  return listGridPoints(countStuds(params.widthMm), countStuds(params.heightMm))
    .filter((center) => contentBlocks.every((block) => computeDistanceToBounds(center, block) >= minDistance))
    .map(({ x, y }) => createPrism('base', 'add', createFootprint(stud, x, y), bottomZ, topZ));
}

function extrudeUnderside({ tube, cavity }: BrickRegions, params: DesignParams): Extrusion[] {
  const { widthMm, heightMm } = params;
  const roofZ = toGridUnits(getBrickCavityDepthMm(params));
  const tubes = listGridPoints(countStuds(widthMm) - 1, countStuds(heightMm) - 1).map(({ x, y }) =>
    createPrism('base', 'add', createFootprint(tube, x, y), 0, roofZ),
  );
  return [createPrism('base', 'cut', createFootprint(cavity), 0, roofZ), ...tubes];
}

/** Returns a brick's hollow underside, and a stud wherever `contentBlocks` leave room. */
export function extrudeBrickFeatures(
  plate: Plate,
  params: DesignParams,
  contentBlocks: Bounds[],
): Extrusion[] {
  const regions = getBrickRegions(plate, params);
  return [...extrudeUnderside(regions, params), ...extrudeStuds(regions, params, contentBlocks)];
}

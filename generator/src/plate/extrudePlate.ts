import type { DesignParams } from '../design/params';
import { getCountersinkDepthMm, getPocketDepthMm } from '../design/thickness';
import { toGridUnits } from '../geometry/grid';
import { createFootprint, translateFootprint, type Region } from '../geometry/region';
import { createPrism, type Extrusion } from '../mesh/extrusion';
import type { Foot, Hole, Plate } from './plate';
import { BRIM_HEIGHT, CHAMFER_SIZE, getPlateRegions, type BodyRegions } from './plateRegions';

function extrudeBody({ silhouette, chamferBottom, brim }: BodyRegions, topZ: number, y: number): Extrusion[] {
  const createSection = (region: Region, z: number) => ({ footprint: createFootprint(region, 0, y), z });
  const bottomZ = brim ? BRIM_HEIGHT : 0;
  const lowerSections = chamferBottom
    ? [createSection(chamferBottom, bottomZ), createSection(silhouette, CHAMFER_SIZE)]
    : [createSection(silhouette, bottomZ)];
  const body: Extrusion = {
    part: 'base',
    operation: 'add',
    sections: [...lowerSections, createSection(silhouette, topZ)],
  };
  return brim ? [createPrism('base', 'add', createFootprint(brim, 0, y), 0, BRIM_HEIGHT), body] : [body];
}

function extrudeHole({ footprint, seat }: Hole, topZ: number, seatDepth: number): Extrusion {
  if (!seat) return createPrism('base', 'cut', footprint, 0, topZ);
  const sections = [
    { footprint, z: 0 },
    { footprint, z: topZ - seatDepth },
    { footprint: seat, z: topZ },
  ];
  return { part: 'base', operation: 'cut', sections };
}

/** Returns the label without its content: body, chamfer, brim, holes, pocket and border. */
export function extrudePlate(plate: Plate, params: DesignParams): Extrusion[] {
  const { label, border } = getPlateRegions(plate, params);
  const topZ = toGridUnits(params.baseThicknessMm);
  const seatDepth = toGridUnits(getCountersinkDepthMm(params));
  const extrusions = [
    ...extrudeBody(label, topZ, 0),
    ...plate.holes.map((hole) => extrudeHole(hole, topZ, seatDepth)),
  ];
  if (plate.pocket) {
    extrusions.push(createPrism('base', 'cut', plate.pocket, 0, toGridUnits(getPocketDepthMm(params))));
  }
  if (border) {
    extrusions.push(
      createPrism('border', 'add', createFootprint(border), topZ, topZ + toGridUnits(params.reliefMm)),
    );
  }
  return extrusions;
}

/** Returns a stand's foot, centred on (0, `y`). */
export function extrudeFoot(foot: Foot, regions: BodyRegions, y: number): Extrusion[] {
  const slotSections = [
    { footprint: translateFootprint(foot.slotFloor, 0, y), z: foot.slotFloorZ },
    { footprint: translateFootprint(foot.slotMouth, 0, y), z: foot.height },
  ];
  return [
    ...extrudeBody(regions, foot.height, y),
    { part: 'base', operation: 'cut', sections: slotSections },
  ];
}

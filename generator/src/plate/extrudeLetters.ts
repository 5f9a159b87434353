import type { DesignParams } from '../design/params';
import { toGridUnits } from '../geometry/grid';
import type { Footprint } from '../geometry/region';
import { createPrism, type Extrusion } from '../mesh/extrusion';

/** The thickness of the text part at the floor of an engraving. */
const ENGRAVING_FLOOR_MM = 0.4;

/** Returns `letters`, which must not touch each other, as raised, engraved or inlaid text. */
export function extrudeLetters(letters: Footprint[], params: DesignParams): Extrusion[] {
  const topZ = toGridUnits(params.baseThicknessMm);
  const relief = toGridUnits(params.reliefMm);
  if (params.embossMode !== 'engraved') {
    return letters.map((letter) => createPrism('text', 'add', letter, topZ, topZ + relief));
  }
  const floorZ = topZ - relief;
  const textBottomZ = params.inlay ? floorZ : floorZ - toGridUnits(ENGRAVING_FLOOR_MM);
  const textTopZ = params.inlay ? topZ : floorZ;
  return letters.flatMap((letter) => [
    createPrism('base', 'cut', letter, textBottomZ, topZ),
    createPrism('text', 'add', letter, textBottomZ, textTopZ),
  ]);
}

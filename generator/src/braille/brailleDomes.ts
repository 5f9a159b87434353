import { createCircle } from '../geometry/circle';
import { CURVE_TOLERANCE_MM, toGridUnits } from '../geometry/grid';
import type { Point, Region } from '../geometry/region';
import type { Extrusion } from '../mesh/extrusion';
import { BRAILLE_DOT_DIAMETER_MM, BRAILLE_DOT_HEIGHT_MM } from './brailleDimensions';

interface DomeRing {
  region: Region;
  /** Above the dome's base, in grid units. */
  height: number;
}

/**
 * Approximates a spherical cap with the fewest rings that stay within the curve tolerance. The
 * top ring is a flat at the full height, as wide as the tolerance allows.
 */
function createDomeRings(): DomeRing[] {
  const baseRadiusMm = BRAILLE_DOT_DIAMETER_MM / 2;
  const sphereRadiusMm = (baseRadiusMm ** 2 + BRAILLE_DOT_HEIGHT_MM ** 2) / (2 * BRAILLE_DOT_HEIGHT_MM);
  const centerHeightMm = BRAILLE_DOT_HEIGHT_MM - sphereRadiusMm;

  // Angles are measured from the top of the sphere.
  const baseAngle = Math.asin(baseRadiusMm / sphereRadiusMm);
  const topAngle = Math.acos(1 - CURVE_TOLERANCE_MM / sphereRadiusMm);
  const maxBandAngle = 2 * topAngle;
  const bandCount = Math.ceil((baseAngle - topAngle) / maxBandAngle);

  return Array.from({ length: bandCount + 1 }, (_, index) => {
    const angle = baseAngle + ((topAngle - baseAngle) * index) / bandCount;
    const heightMm =
      index === bandCount ? BRAILLE_DOT_HEIGHT_MM : centerHeightMm + sphereRadiusMm * Math.cos(angle);
    return { region: [createCircle(sphereRadiusMm * Math.sin(angle))], height: toGridUnits(heightMm) };
  });
}

const DOME_RINGS = createDomeRings();

/** Returns a dome on the plane `baseZ` for each of `dots`, which are relative to `origin`. */
export function createBrailleDomes(dots: Point[], origin: Point, baseZ: number): Extrusion[] {
  return dots.map((dot) => {
    const x = origin.x + dot.x;
    const y = origin.y + dot.y;
    const sections = DOME_RINGS.map(({ region, height }) => ({
      footprint: { region, x, y },
      z: baseZ + height,
    }));
    return { part: 'text', operation: 'add', sections };
  });
}

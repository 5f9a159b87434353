import type { DesignField, DesignParams } from '../design/params';
import { createGeometryCache } from '../geometry/geometryCache';
import { computeBounds } from '../geometry/region';
import { createStudRowObstacle } from './brickFeatures';
import { createSpike } from './extensions';
import { findVerticalSpan } from './freeSpan';
import {
  createHoleObstacle,
  layoutKeyringHole,
  layoutMagnetPocket,
  layoutScrewHoles,
  layoutTieSlots,
} from './holes';
import { getContentMargin } from './margins';
import { createOutline, type Outline } from './outlines';
import type { Hole, MountingLayout, Obstacle, Plate } from './plate';
import { layoutStand } from './stand';

/** The fields that a plate and its regions depend on. */
const PLATE_FIELDS = [
  'shape',
  'widthMm',
  'heightMm',
  'baseThicknessMm',
  'cornerRadiusMm',
  'border',
  'mounting',
  'holeDiameterMm',
  'keyringPosition',
  'screwCount',
  'countersink',
  'stakeLengthMm',
  'magnetDiameterMm',
  'fitOffsetMm',
  'chamfer',
  'brim',
  'wallMm',
] as const satisfies DesignField[];

const NO_MOUNTING: MountingLayout = { holes: [], pocket: null, extension: null, foot: null, obstacles: [] };

const plateCache = createGeometryCache<Plate>({ max: 128 });

function createHoleMounting(holes: Hole[] | null): Partial<MountingLayout> | null {
  return holes && { holes, obstacles: holes.map(createHoleObstacle) };
}

function layoutMounting(outline: Outline, params: DesignParams): Partial<MountingLayout> | null {
  switch (params.mounting) {
    case 'none':
      return NO_MOUNTING;
    case 'keyring':
      return createHoleMounting(layoutKeyringHole(outline, params));
    case 'screws':
      return createHoleMounting(layoutScrewHoles(outline, params));
    case 'tieSlots':
      return createHoleMounting(layoutTieSlots(outline, params));
    case 'magnet': {
      const pocket = layoutMagnetPocket(outline, params);
      return pocket && { pocket };
    }
    case 'stake':
      return { extension: createSpike(outline, params) };
    case 'stand':
      return layoutStand(outline, params);
    case 'studs':
      return { obstacles: [createStudRowObstacle(params)] };
  }
}

/** Returns the outline's centre, lowered by half of the height that an obstacle across x = 0 takes away. */
function findContentCenterY(outline: Outline, obstacles: Obstacle[], params: DesignParams): number {
  for (const { contour, clearance } of obstacles) {
    const { minX, maxX, minY } = computeBounds([contour]);
    if (minX > 0 || maxX < 0) continue;
    const freeSpan = findVerticalSpan(outline.contour, getContentMargin(params));
    if (freeSpan) return Math.round(outline.centerY - (freeSpan.max - (minY - clearance)) / 2);
  }
  return outline.centerY;
}

/**
 * Returns the design's outline with its mounting, or `null` if the mounting does not fit. It uses no
 * polygon boolean, so a search over sizes can afford it, and equal parameters return the same object.
 */
export function layoutPlate(params: DesignParams): Plate | null {
  const key = PLATE_FIELDS.map((field) => params[field]).join();
  const cachedPlate = plateCache.get(key);
  if (cachedPlate) return cachedPlate;

  const outline = createOutline(params);
  const features = layoutMounting(outline, params);
  if (!features) return null;
  const mounting = { ...NO_MOUNTING, ...features };
  const centerY = findContentCenterY(outline, mounting.obstacles, params);
  const plate = { ...mounting, outline: outline.contour, centerY };
  plateCache.set(key, plate);
  return plate;
}

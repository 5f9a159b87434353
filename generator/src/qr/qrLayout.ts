import { createGeometryCache } from '../geometry/geometryCache';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import type { Region } from '../geometry/region';
import { encodeQrMatrix, type QrMatrix } from './qrMatrix';
import { isQrInverted, MIN_QR_MODULE_MM } from './qrRules';
import { traceModules, type ModuleGrid } from './traceModules';

const QUIET_ZONE_MODULE_COUNT = 4;

export interface QrLayout {
  /** The raised area, centred on the origin. */
  region: Region;
  /** The side of the code, quiet zone included. */
  sizeMm: number;
  moduleSizeMm: number;
  /** Whether the light modules and the quiet zone are raised, instead of the dark modules. */
  isInverted: boolean;
}

const regionCache = createGeometryCache<Region>({ max: 8 });

function countModulesPerSide(matrix: QrMatrix): number {
  return matrix.size + 2 * QUIET_ZONE_MODULE_COUNT;
}

/** Returns the raised modules with y up, inside the quiet zone and the empty margin that tracing needs. */
function createRaisedGrid(matrix: QrMatrix, isInverted: boolean): ModuleGrid {
  const size = countModulesPerSide(matrix) + 2;
  const cells = new Uint8Array(size * size);
  if (isInverted) {
    for (let row = 1; row < size - 1; row++) cells.fill(1, row * size + 1, (row + 1) * size - 1);
  }
  const modules = isInverted ? matrix.data.map((isDark) => 1 - isDark) : matrix.data;
  const margin = QUIET_ZONE_MODULE_COUNT + 1;
  for (let row = 0; row < matrix.size; row++) {
    const rowModules = modules.subarray(row * matrix.size, (row + 1) * matrix.size);
    cells.set(rowModules, (size - 1 - margin - row) * size + margin);
  }
  return { size, cells };
}

/** Returns the side of the smallest square that holds the code of `payload` and its quiet zone. */
export function getMinQrSizeMm(payload: string): number {
  return countModulesPerSide(encodeQrMatrix(payload)) * MIN_QR_MODULE_MM;
}

/**
 * Lays out the largest code that fits a square of `maxSizeMm`, so that it reads dark on light in
 * `colors`. Returns `null` if its modules would be smaller than `MIN_QR_MODULE_MM`.
 */
export function layoutQrCode(
  payload: string,
  colors: { base: string; text: string },
  maxSizeMm: number,
): QrLayout | null {
  const matrix = encodeQrMatrix(payload);
  const moduleCount = countModulesPerSide(matrix);
  const moduleSize = 2 * Math.floor(toGridUnits(maxSizeMm) / moduleCount / 2);
  if (moduleSize < toGridUnits(MIN_QR_MODULE_MM)) return null;

  const isInverted = isQrInverted(colors);
  const cacheKey = `${moduleSize} ${isInverted} ${payload}`;
  let region = regionCache.get(cacheKey);
  if (!region) {
    region = traceModules(createRaisedGrid(matrix, isInverted), moduleSize);
    regionCache.set(cacheKey, region);
  }
  const moduleSizeMm = toMillimetres(moduleSize);
  return { region, sizeMm: moduleCount * moduleSizeMm, moduleSizeMm, isInverted };
}

import type { Contour, Region } from '../geometry/region';

/** A square bitmap, row by row from the bottom left. Its outermost cells must be 0. */
export interface ModuleGrid {
  size: number;
  cells: Uint8Array;
}

/**
 * Modules that meet only at a corner would extrude to a non-manifold edge, so each of the two
 * corners moves into its own module by this many grid units (0.008 mm) on both axes.
 */
const CONTACT_INSET = 8;

/** Directions in counter-clockwise order, so that adding 1 is a left turn: east, north, west, south. */
const EAST = 0;

/** For each direction, the signs of the offset from a cell's centre to its front right corner. */
const CORNER_SIGN_X = [1, 1, -1, -1];
const CORNER_SIGN_Y = [-1, 1, 1, -1];

/**
 * Returns the boundary of the set cells, centred on the origin, with a vertex only where it turns.
 * `moduleSize` is in grid units and must be even. Takes time linear in the number of cells.
 */
export function traceModules({ size, cells }: ModuleGrid, moduleSize: number): Region {
  const indexSteps = [1, size, -1, -size];
  const firstCenter = (-(size - 1) * moduleSize) / 2;
  const isBottomEdgeTraced = new Uint8Array(cells.length);

  /** Walks from cell to cell along the inside of a boundary, which stays on the right. */
  function traceContour(startIndex: number): Contour {
    const contour: Contour = [];
    let index = startIndex;
    let direction = EAST;
    do {
      if (direction === EAST) isBottomEdgeTraced[index] = 1;
      const rightDirection = (direction + 3) % 4;
      const aheadIndex = index + indexSteps[direction];
      const diagonalIndex = aheadIndex + indexSteps[rightDirection];
      const isAheadSet = cells[aheadIndex] === 1;
      const isDiagonalSet = cells[diagonalIndex] === 1;
      if (isAheadSet && !isDiagonalSet) {
        index = aheadIndex;
        continue;
      }

      const isPointContact = !isAheadSet && isDiagonalSet;
      const cornerOffset = moduleSize / 2 - (isPointContact ? CONTACT_INSET : 0);
      const column = index % size;
      const row = (index - column) / size;
      contour.push({
        x: firstCenter + column * moduleSize + CORNER_SIGN_X[direction] * cornerOffset,
        y: firstCenter + row * moduleSize + CORNER_SIGN_Y[direction] * cornerOffset,
      });
      if (isAheadSet) {
        index = diagonalIndex;
        direction = rightDirection;
      } else {
        direction = (direction + 1) % 4;
      }
    } while (index !== startIndex || direction !== EAST);
    return contour;
  }

  // Every contour includes the bottom edge of at least one set cell.
  const region: Region = [];
  for (let index = size; index < cells.length; index++) {
    if (cells[index] === 1 && cells[index - size] === 0 && isBottomEdgeTraced[index] === 0) {
      region.push(traceContour(index));
    }
  }
  return region;
}

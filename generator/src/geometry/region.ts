/** A point in grid units, with y up. */
export interface Point {
  x: number;
  y: number;
}

/** A closed polygon whose first point is not repeated. Caches key on its identity: never mutate one. */
export type Contour = Point[];

/** An area bounded by counter-clockwise outer contours and clockwise holes. Never mutate one. */
export type Region = Contour[];

/** `region` translated by (`x`, `y`), so that repeated shapes share one region and its cached results. */
export interface Footprint {
  region: Region;
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function createFootprint(region: Region, x = 0, y = 0): Footprint {
  return { region, x, y };
}

export function translateFootprint(footprint: Footprint, deltaX: number, deltaY: number): Footprint {
  return { region: footprint.region, x: footprint.x + deltaX, y: footprint.y + deltaY };
}

/** Returns the contours of `footprint` in absolute coordinates. */
export function resolveFootprint({ region, x, y }: Footprint): Region {
  return region.map((contour) => contour.map((point) => ({ x: point.x + x, y: point.y + y })));
}

/** Returns the bounding box of `region`. An empty region has infinite, inverted bounds. */
export function computeBounds(region: Region): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const contour of region) {
    for (const { x, y } of contour) {
      if (x < bounds.minX) bounds.minX = x;
      if (x > bounds.maxX) bounds.maxX = x;
      if (y < bounds.minY) bounds.minY = y;
      if (y > bounds.maxY) bounds.maxY = y;
    }
  }
  return bounds;
}

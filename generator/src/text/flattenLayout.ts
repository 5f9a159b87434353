import { createGeometryCache } from '../geometry/geometryCache';
import { CURVE_TOLERANCE_MM, GRID_UNITS_PER_MM } from '../geometry/grid';
import { type Contour, createFootprint, type Footprint, type Region } from '../geometry/region';
import { countChords, type Curve, evaluateCurve } from './curve';
import type { GlyphOutline } from './glyphOutline';
import type { TextLayout } from './layoutText';

const MAX_CACHED_REGION_COUNT = 1000;

const glyphRegions = createGeometryCache<Region>({ max: MAX_CACHED_REGION_COUNT });

/**
 * Returns one footprint for each glyph of `layout`, moved by the offset. Their contours may overlap.
 * A glyph has the same `Region` object wherever it occurs at one size, for the caches downstream.
 */
export function flattenLayout(layout: TextLayout, offsetX = 0, offsetY = 0): Footprint[] {
  const originX = Math.round(offsetX);
  const originY = Math.round(offsetY);
  return layout.lines.flatMap((line) =>
    line.glyphs.map(({ outline, scale, x, y }) =>
      createFootprint(getGlyphRegion(outline, scale), originX + line.x + x, originY + line.y + y),
    ),
  );
}

function getGlyphRegion(outline: GlyphOutline, scale: number): Region {
  const key = `${outline.key} ${scale}`;
  let region = glyphRegions.get(key);
  if (!region) {
    region = outline.contours
      .map((curves) => flattenContour(curves, scale))
      .filter((contour) => contour.length >= 3);
    glyphRegions.set(key, region);
  }
  return region;
}

function flattenContour(curves: Curve[], scale: number): Contour {
  const tolerance = (CURVE_TOLERANCE_MM * GRID_UNITS_PER_MM) / scale;
  const points: Contour = [];
  for (const curve of curves) {
    const chordCount = countChords(curve, tolerance);
    for (let index = 0; index < chordCount; index++) {
      const { x, y } = evaluateCurve(curve, index / chordCount);
      points.push({ x: Math.round(x * scale), y: Math.round(y * scale) });
    }
  }
  return points.filter((point, index) => {
    const nextPoint = points[(index + 1) % points.length];
    return point.x !== nextPoint.x || point.y !== nextPoint.y;
  });
}

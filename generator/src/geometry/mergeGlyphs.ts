import type { Task } from '../task/task';
import { offsetRegion, unionRegion } from './booleans';
import { createGeometryCache } from './geometryCache';
import {
  computeBounds,
  createFootprint,
  resolveFootprint,
  translateFootprint,
  type Bounds,
  type Footprint,
  type Region,
} from './region';

/** More than merging can grow a cluster by, so that separate clusters never touch. In grid units. */
const CLUSTER_MARGIN = 96;
const MAX_CACHED_POINT_COUNT = 100_000;

interface RegionInfo {
  id: number;
  bounds: Bounds;
}

interface Glyph extends Bounds {
  footprint: Footprint;
  regionId: number;
  /** The glyphs whose bounds overlap this one's, directly or through others. Shared by all of them. */
  cluster: Glyph[];
}

const infoByRegion = new WeakMap<Region, RegionInfo>();
let nextRegionId = 0;

const mergedRegionByKey = createGeometryCache<Region>({
  maxSize: MAX_CACHED_POINT_COUNT,
  sizeCalculation: (region) => region.reduce((pointCount, contour) => pointCount + contour.length, 1),
});

/**
 * Merges `glyphs`, whose contours may overlap, into footprints that do not touch, each grown by
 * `strokeOffset` grid units. Clusters are cached, so typing a character merges only its own.
 */
export function* mergeGlyphs(glyphs: Footprint[], strokeOffset: number): Task<Footprint[]> {
  const merged: Footprint[] = [];
  for (const cluster of findClusters(glyphs, strokeOffset + CLUSTER_MARGIN)) {
    const { x, y } = cluster[0].footprint;
    const glyphKeys = cluster.map(
      ({ regionId, footprint }) => `${regionId},${footprint.x - x},${footprint.y - y}`,
    );
    const key = `${strokeOffset};${glyphKeys.join(';')}`;
    let region = mergedRegionByKey.get(key);
    if (!region) {
      region = unionRegion(
        cluster.flatMap(({ footprint }) => resolveFootprint(translateFootprint(footprint, -x, -y))),
      );
      if (strokeOffset !== 0) {
        yield;
        region = offsetRegion(region, strokeOffset);
      }
      mergedRegionByKey.set(key, region);
      yield;
    }
    if (region.length > 0) merged.push(createFootprint(region, x, y));
  }
  return merged;
}

/** Groups glyphs whose bounds overlap when grown by `margin`. */
function findClusters(footprints: Footprint[], margin: number): Glyph[][] {
  const glyphs = footprints
    .filter(({ region }) => region.length > 0)
    .map((item) => createGlyph(item, margin));
  glyphs.sort((first, second) => first.minX - second.minX);
  glyphs.forEach((glyph, index) => {
    for (let next = index + 1; next < glyphs.length && glyphs[next].minX <= glyph.maxX; next++) {
      const other = glyphs[next];
      if (other.cluster === glyph.cluster || other.minY > glyph.maxY || other.maxY < glyph.minY) continue;
      for (const member of other.cluster) {
        member.cluster = glyph.cluster;
        glyph.cluster.push(member);
      }
    }
  });
  return glyphs.filter((glyph) => glyph.cluster[0] === glyph).map((glyph) => glyph.cluster);
}

function createGlyph(footprint: Footprint, margin: number): Glyph {
  let info = infoByRegion.get(footprint.region);
  if (!info) {
    info = { id: nextRegionId++, bounds: computeBounds(footprint.region) };
    infoByRegion.set(footprint.region, info);
  }
  const glyph: Glyph = {
    footprint,
    regionId: info.id,
    cluster: [],
    minX: info.bounds.minX + footprint.x - margin,
    minY: info.bounds.minY + footprint.y - margin,
    maxX: info.bounds.maxX + footprint.x + margin,
    maxY: info.bounds.maxY + footprint.y + margin,
  };
  glyph.cluster.push(glyph);
  return glyph;
}

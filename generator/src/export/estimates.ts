import { computeVolume } from '../mesh/measure';
import { countTriangles } from '../mesh/mesh';
import type { Model, Part } from '../model/model';
import type { ExportFormat, ExportUnit } from './options';
import { computeStlSize } from './writeStl';

const PLA_GRAMS_PER_MM3 = 1.24 / 1000;

/** Compressed sizes, averaged over the templates. Coordinates in inches have more digits. */
const BYTES_PER_TRIANGLE = {
  '3mf': { mm: 10, cm: 10, inch: 12 },
  obj: { mm: 8, cm: 8, inch: 10 },
};
const ARCHIVE_OVERHEAD_BYTES = { '3mf': 1600, obj: 400 };

function listParts(model: Model): Part[] {
  return model.pieces.flatMap((piece) => piece.parts);
}

/** Counts the triangles of the parts, as 3MF and OBJ hold them. The fused solid's count differs. */
export function countModelTriangles(model: Model): number {
  return listParts(model).reduce((total, part) => total + countTriangles(part.mesh), 0);
}

/** Returns the weight in solid PLA. Infill makes a print lighter. */
export function estimateWeightGrams(model: Model): number {
  return PLA_GRAMS_PER_MM3 * listParts(model).reduce((total, part) => total + computeVolume(part.mesh), 0);
}

/** Returns the size in bytes, without a thumbnail. It is exact for STL. */
export function estimateFileSize(format: ExportFormat, triangleCount: number, unit: ExportUnit): number {
  if (format === 'stl') return computeStlSize(triangleCount);
  return ARCHIVE_OVERHEAD_BYTES[format] + BYTES_PER_TRIANGLE[format][unit] * triangleCount;
}

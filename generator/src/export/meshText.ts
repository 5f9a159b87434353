import { countTriangles, type Mesh } from '../mesh/mesh';
import { MM_PER_UNIT, type ExportUnit } from './options';

/** About 8 KB of text, which Hermes formats and compresses in a few milliseconds. */
export const ROWS_PER_CHUNK = 160;

type RowFormatter = (first: number, second: number, third: number) => string;

/**
 * Yields the vertices of `mesh` in `unit`, a chunk of rows at a time. `formatRow` must not round:
 * faces contain triangles so thin that a change in the eighth decimal would flip them.
 */
export function formatVertices(mesh: Mesh, unit: ExportUnit, formatRow: RowFormatter): Iterable<string> {
  const { positions } = mesh;
  const scale = MM_PER_UNIT[unit];
  return formatRows(positions.length / 3, (offset) =>
    formatRow(positions[offset] / scale, positions[offset + 1] / scale, positions[offset + 2] / scale),
  );
}

/** Yields the triangles of `mesh`, a chunk of rows at a time, with its vertices numbered from `firstIndex`. */
export function formatTriangles(mesh: Mesh, firstIndex: number, formatRow: RowFormatter): Iterable<string> {
  const { indices } = mesh;
  return formatRows(countTriangles(mesh), (offset) =>
    formatRow(
      firstIndex + indices[offset],
      firstIndex + indices[offset + 1],
      firstIndex + indices[offset + 2],
    ),
  );
}

function* formatRows(rowCount: number, formatRowAt: (offset: number) => string): Iterable<string> {
  for (let startRow = 0; startRow < rowCount; startRow += ROWS_PER_CHUNK) {
    const endRow = Math.min(rowCount, startRow + ROWS_PER_CHUNK);
    // Appending to a string in a loop is quadratic on Hermes; joining an array is linear.
    const rows: string[] = [];
    for (let row = startRow; row < endRow; row++) rows.push(formatRowAt(3 * row));
    yield rows.join('');
  }
}

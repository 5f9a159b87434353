import type { TextAlignment } from '../design/options';
import { toGridUnits } from '../geometry/grid';
import type { Point } from '../geometry/region';
import {
  BRAILLE_CELL_PITCH_MM,
  BRAILLE_DOT_DIAMETER_MM,
  BRAILLE_DOT_PITCH_MM,
  BRAILLE_LINE_PITCH_MM,
} from './brailleDimensions';
import { translateBraille } from './translateBraille';
import { BLANK_CELL } from './uebSymbols';

export interface BrailleLayout {
  /** The Unicode cells of each line, after wrapping. */
  lines: string[];
  /** The size of the block of cells, to the edges of their dots. */
  widthMm: number;
  heightMm: number;
  /** The dots' centres, relative to the centre of the block. */
  dots: Point[];
}

const CELL_WIDTH_MM = BRAILLE_DOT_PITCH_MM + BRAILLE_DOT_DIAMETER_MM;
const CELL_HEIGHT_MM = 2 * BRAILLE_DOT_PITCH_MM + BRAILLE_DOT_DIAMETER_MM;

/** The share of a line's unused cells that lies to its left. */
const INDENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** The offset from a cell's centre of dots 1 to 6, which are bits 0 to 5 of the cell's code point. */
const DOT_OFFSETS: Point[] = [-0.5, 0.5].flatMap((column) =>
  [1, 0, -1].map((row) => ({
    x: toGridUnits(column * BRAILLE_DOT_PITCH_MM),
    y: toGridUnits(row * BRAILLE_DOT_PITCH_MM),
  })),
);

function wrapLine(line: string, maxCellCount: number): string[] {
  const lines = [];
  let startIndex = 0;
  while (line.length - startIndex > maxCellCount) {
    const lastFittingBlankIndex = line.lastIndexOf(BLANK_CELL, startIndex + maxCellCount);
    const breakIndex =
      lastFittingBlankIndex > startIndex ? lastFittingBlankIndex : line.indexOf(BLANK_CELL, startIndex);
    if (breakIndex === -1) break;
    lines.push(line.slice(startIndex, breakIndex));
    startIndex = breakIndex + 1;
  }
  return [...lines, line.slice(startIndex)];
}

/**
 * Translates `text` and wraps it at spaces to `maxWidthMm`. A word that is wider than that stays
 * whole, so the layout's `widthMm` can exceed it.
 */
export function layoutBraille(text: string, maxWidthMm: number, alignment: TextAlignment): BrailleLayout {
  const maxCellCount = Math.floor((maxWidthMm - CELL_WIDTH_MM) / BRAILLE_CELL_PITCH_MM) + 1;
  const lines = translateBraille(text.trim()).lines.flatMap((line) =>
    wrapLine(line, Math.max(1, maxCellCount)),
  );
  const columnCount = Math.max(...lines.map((line) => line.length));
  if (columnCount === 0) return { lines: [], widthMm: 0, heightMm: 0, dots: [] };

  const dots: Point[] = [];
  lines.forEach((line, lineIndex) => {
    const cellY = toGridUnits(((lines.length - 1) / 2 - lineIndex) * BRAILLE_LINE_PITCH_MM);
    const firstColumn = (columnCount - line.length) * INDENT_FRACTIONS[alignment] - (columnCount - 1) / 2;
    for (let cellIndex = 0; cellIndex < line.length; cellIndex++) {
      const cellX = toGridUnits((firstColumn + cellIndex) * BRAILLE_CELL_PITCH_MM);
      const dotBits = line.charCodeAt(cellIndex);
      for (let bit = 0; bit < DOT_OFFSETS.length; bit++) {
        if (dotBits & (1 << bit)) dots.push({ x: cellX + DOT_OFFSETS[bit].x, y: cellY + DOT_OFFSETS[bit].y });
      }
    }
  });
  return {
    lines,
    widthMm: (columnCount - 1) * BRAILLE_CELL_PITCH_MM + CELL_WIDTH_MM,
    heightMm: (lines.length - 1) * BRAILLE_LINE_PITCH_MM + CELL_HEIGHT_MM,
    dots,
  };
}

import type { PathCommand } from 'fontkit/core';
import { type Bounds, computeBounds, type Point } from '../geometry/region';
import { type Curve, listExtremePoints, reverseCurve } from './curve';

/** The shape of a glyph at any size, in capital heights, with the origin on the baseline. */
export interface GlyphOutline {
  /** Unique among the glyphs of all fonts. */
  key: string;
  /** Outer contours are counter-clockwise. Contours may overlap, and fill by the non-zero rule. */
  contours: Curve[][];
  bounds: Bounds;
}

/** Converts the path of a TrueType glyph. Returns `null` if it has no ink, like a space. */
export function createGlyphOutline(
  key: string,
  commands: PathCommand[],
  convertPoint: (x: number, y: number) => Point,
): GlyphOutline | null {
  const contours = orientContours(readContours(commands, convertPoint));
  if (contours.length === 0) return null;
  return { key, contours, bounds: computeBounds(contours.flat().map(listExtremePoints)) };
}

/** Returns `outline` with only its largest contour, which fills whatever was drawn inside that. */
export function fillOutline(outline: GlyphOutline): GlyphOutline {
  const areas = outline.contours.map(estimateArea);
  return { ...outline, contours: [outline.contours[areas.indexOf(Math.max(...areas))]] };
}

function readContours(commands: PathCommand[], convertPoint: (x: number, y: number) => Point): Curve[][] {
  const contours: Curve[][] = [];
  let curves: Curve[] = [];
  let pen: Point = { x: 0, y: 0 };
  const addCurve = (control: Point, end: Point) => {
    curves.push({ start: pen, control, end });
    pen = end;
  };

  for (const { command, args } of commands) {
    switch (command) {
      case 'moveTo':
        pen = convertPoint(args[0], args[1]);
        break;
      case 'lineTo':
        addCurve(pen, convertPoint(args[0], args[1]));
        break;
      case 'quadraticCurveTo':
        addCurve(convertPoint(args[0], args[1]), convertPoint(args[2], args[3]));
        break;
      case 'closePath':
        // Some fonts mark anchors with contours of one point.
        if (curves.length >= 2) {
          addCurve(pen, curves[0].start);
          contours.push(curves);
        }
        curves = [];
        break;
      case 'bezierCurveTo':
        throw new Error('commands has a cubic curve; only TrueType outlines are supported');
    }
  }
  return contours;
}

/** TrueType winds outer contours clockwise, but a mirrored composite glyph winds the other way. */
function orientContours(contours: Curve[][]): Curve[][] {
  const isCounterClockwise = estimateArea(contours.flat()) > 0;
  return isCounterClockwise ? contours : contours.map((curves) => curves.map(reverseCurve).reverse());
}

/** Returns the signed area of the control polygon of `curves`. */
function estimateArea(curves: Curve[]): number {
  let doubleArea = 0;
  for (const { start, control, end } of curves) {
    doubleArea += start.x * control.y - control.x * start.y + control.x * end.y - end.x * control.y;
  }
  return doubleArea / 2;
}

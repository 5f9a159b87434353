import { BRAILLE_CAPTION_GAP_MM } from '../braille/brailleDimensions';
import type { BrailleLayout } from '../braille/brailleLayout';
import type { DesignParams } from '../design/params';
import { toGridUnits } from '../geometry/grid';
import { computeBounds, type Bounds, type Point } from '../geometry/region';
import type { ContentBox } from '../plate/freeArea';
import { getContentMargin, getQuietZoneMargin } from '../plate/margins';
import { createCenteredBounds, createRectangle } from '../plate/polygons';
import type { LineLayout, TextLayout } from '../text/layoutText';

/** The quiet zone already separates a QR code from its caption. */
const QR_CAPTION_GAP_MM = 1;

export type Code = { kind: 'braille'; layout: BrailleLayout } | { kind: 'qr'; sizeMm: number };

export interface Letters {
  layout: TextLayout;
  fontSizeMm: number;
}

/** Everything that goes on a plate, in its own coordinates, in which a code is centred on the origin. */
export interface Content {
  code: Code | null;
  letters: Letters | null;
  lettersOffset: Point;
  /** The content fits a plate if all of these do. */
  boxes: ContentBox[];
  /** The bounds of the code and of each line of letters. */
  blocks: Bounds[];
  /** The middle of the ink. */
  centerY: number;
  /** The middle as the eye sees it, which descenders and accents do not move. */
  opticalCenterY: number;
}

export function getCodeBounds(code: Code): Bounds {
  return code.kind === 'qr'
    ? createCenteredBounds(code.sizeMm, code.sizeMm)
    : createCenteredBounds(code.layout.widthMm, code.layout.heightMm);
}

export function moveBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point, growth = 0): Bounds {
  return {
    minX: minX + x - growth,
    minY: minY + y - growth,
    maxX: maxX + x + growth,
    maxY: maxY + y + growth,
  };
}

/** Returns the boxes that extend the y range of those before them, each widened to that range. */
function traceStaircase(boxes: Bounds[]): Bounds[] {
  const steps: Bounds[] = [];
  let minY = Infinity;
  let maxY = -Infinity;
  for (const box of boxes) {
    if (box.minY >= minY && box.maxY <= maxY) continue;
    minY = Math.min(minY, box.minY);
    maxY = Math.max(maxY, box.maxY);
    steps.push({ minX: box.minX, minY, maxX: box.maxX, maxY });
  }
  return steps;
}

/** Returns the few boxes that bound a line from the left and from the right. Its other glyphs lie between them. */
function listLineBoxes(line: LineLayout): Bounds[] {
  const glyphBoxes = line.glyphs.map(({ outline: { bounds }, scale, x, y }) => ({
    minX: line.x + x + bounds.minX * scale,
    minY: line.y + y + bounds.minY * scale,
    maxX: line.x + x + bounds.maxX * scale,
    maxY: line.y + y + bounds.maxY * scale,
  }));
  const leftSteps = traceStaircase(glyphBoxes.sort((first, second) => first.minX - second.minX));
  const rightSteps = traceStaircase(glyphBoxes.sort((first, second) => second.maxX - first.maxX));
  return [...leftSteps, ...rightSteps];
}

/** Returns the offset that puts a caption above Braille or below a QR code. */
function getCaptionOffset(ink: Bounds, code: Code, { textAlign }: DesignParams): Point {
  const codeBounds = getCodeBounds(code);
  const x = {
    left: codeBounds.minX - ink.minX,
    center: -(ink.minX + ink.maxX) / 2,
    right: codeBounds.maxX - ink.maxX,
  }[textAlign];
  const y =
    code.kind === 'braille'
      ? codeBounds.maxY + toGridUnits(BRAILLE_CAPTION_GAP_MM) - ink.minY
      : codeBounds.minY - toGridUnits(QR_CAPTION_GAP_MM) - ink.maxY;
  return { x: Math.round(x), y: Math.ceil(y) };
}

export function composeContent(code: Code | null, letters: Letters | null, params: DesignParams): Content {
  const margin = getContentMargin(params);
  const boxes: ContentBox[] = [];
  const blocks: Bounds[] = [];
  if (code) {
    const bounds = getCodeBounds(code);
    boxes.push({ ...bounds, margin: code.kind === 'qr' ? getQuietZoneMargin(params) : margin });
    blocks.push(bounds);
  }

  let lettersOffset = { x: 0, y: 0 };
  if (letters) {
    const growth = toGridUnits(params.strokeOffsetMm);
    const { lines, bounds } = letters.layout;
    if (code) lettersOffset = getCaptionOffset(moveBounds(bounds, lettersOffset, growth), code, params);
    for (const line of lines.filter(({ glyphs }) => glyphs.length > 0)) {
      for (const box of listLineBoxes(line))
        boxes.push({ ...moveBounds(box, lettersOffset, growth), margin });
      blocks.push(moveBounds(line.bounds, lettersOffset, growth));
    }
  }

  const centerY = blocks.length > 0 ? getCenterY(computeBounds(blocks.map(createRectangle))) : 0;
  const opticalCenterY = letters && !code ? getCenterY(letters.layout.capBounds) : centerY;
  return { code, letters, lettersOffset, boxes, blocks, centerY, opticalCenterY };
}

function getCenterY({ minY, maxY }: Bounds): number {
  return Math.round((minY + maxY) / 2);
}

import { createBrailleDomes } from '../braille/brailleDomes';
import { getCodeBounds, moveBounds } from '../content/content';
import { toGridUnits } from '../geometry/grid';
import { mergeGlyphs } from '../geometry/mergeGlyphs';
import { createFootprint, type Footprint } from '../geometry/region';
import { createPrism, type Extrusion } from '../mesh/extrusion';
import { extrudeBrickFeatures } from '../plate/brickFeatures';
import { extrudeLetters } from '../plate/extrudeLetters';
import { extrudePlate } from '../plate/extrudePlate';
import type { Plate } from '../plate/plate';
import { createRectangle, createRoundedRectangle } from '../plate/polygons';
import { traceTextOutline } from '../plate/textOutline';
import { layoutQrCode } from '../qr/qrLayout';
import type { Task } from '../task/task';
import { flattenLayout } from '../text/flattenLayout';
import type { DesignPlan } from './layoutDesign';

/** The corner radius of a text outline without text. A larger one would cut into the material around holes. */
const BLANK_CORNER_RADIUS_MM = 2;

export interface Label {
  /** The plan's plate, with the traced outline if the shape is `textOutline`. */
  plate: Plate;
  letters: Footprint[];
  extrusions: Extrusion[];
}

function* outlineLetters({ params, content, contentPosition }: DesignPlan): Task<Footprint[]> {
  if (!content.letters) return [];
  const { x, y } = content.lettersOffset;
  const glyphs = flattenLayout(content.letters.layout, contentPosition.x + x, contentPosition.y + y);
  yield;
  return yield* mergeGlyphs(glyphs, toGridUnits(params.strokeOffsetMm));
}

function* fitPlateToLetters(plan: DesignPlan, letters: Footprint[]): Task<Plate> {
  const { params, plate, content, contentPosition } = plan;
  const footprints = [...letters];
  if (content.code) {
    footprints.push(
      createFootprint([createRectangle(moveBounds(getCodeBounds(content.code), contentPosition))]),
    );
  }
  const outline =
    footprints.length > 0
      ? yield* traceTextOutline(plate, footprints, params)
      : createRoundedRectangle(params.widthMm, params.heightMm, BLANK_CORNER_RADIUS_MM);
  return { ...plate, outline };
}

function extrudeCode({ params, content: { code }, contentPosition }: DesignPlan): Extrusion[] {
  if (!code) return [];
  const baseZ = toGridUnits(params.baseThicknessMm);
  if (code.kind === 'braille') return createBrailleDomes(code.layout.dots, contentPosition, baseZ);

  const layout = layoutQrCode(params.qrPayload ?? '', params.colors, code.sizeMm);
  if (!layout) throw new Error(`sizeMm=${code.sizeMm} is too small for the QR payload`);
  const footprint = createFootprint(layout.region, contentPosition.x, contentPosition.y);
  return [createPrism('text', 'add', footprint, baseZ, baseZ + toGridUnits(params.reliefMm))];
}

export function* extrudeLabel(plan: DesignPlan): Task<Label> {
  const { params, content, contentPosition } = plan;
  const letters = yield* outlineLetters(plan);
  const plate = params.shape === 'textOutline' ? yield* fitPlateToLetters(plan, letters) : plan.plate;
  yield;
  const plateExtrusions = extrudePlate(plate, params);
  yield;
  const contentBlocks = content.blocks.map((block) => moveBounds(block, contentPosition));
  const extrusions = [
    ...plateExtrusions,
    ...(params.shape === 'brick' ? extrudeBrickFeatures(plate, params, contentBlocks) : []),
    ...extrudeLetters(letters, params),
    ...extrudeCode(plan),
  ];
  return { plate, letters, extrusions };
}

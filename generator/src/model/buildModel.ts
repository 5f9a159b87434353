import { PART_NAMES } from '../design/options';
import type { DesignParams } from '../design/params';
import { toMillimetres } from '../geometry/grid';
import { computeBounds, createFootprint, resolveFootprint, type Bounds } from '../geometry/region';
import type { Extrusion } from '../mesh/extrusion';
import type { Box } from '../mesh/mesh';
import { extrudeFoot } from '../plate/extrudePlate';
import type { Foot, Plate } from '../plate/plate';
import { getPlateRegions, type BodyRegions } from '../plate/plateRegions';
import { LEAN_ANGLE } from '../plate/stand';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { extrudeLabel, type Label } from './extrudeLabel';
import { meshPart } from './meshPart';
import type { AssemblyPose, BuildResult, Model, Part, Piece } from './model';
import { planDesign } from './planDesign';
import { computeFootY, computePlateBounds } from './printBounds';

function* meshParts(
  pieceName: Piece['name'],
  extrusions: Extrusion[],
  { colors }: DesignParams,
): Task<Part[]> {
  const parts: Part[] = [];
  for (const name of PART_NAMES) {
    const partExtrusions = extrusions.filter(({ part }) => part === name);
    if (partExtrusions.length === 0) continue;
    parts.push({ name, color: colors[name], mesh: yield* meshPart(`${pieceName} ${name}`, partExtrusions) });
    yield;
  }
  return parts;
}

/** Returns the pose that leans the label in a foot centred on the origin, with its tab on the slot's floor. */
function computeLeaningPose(plate: Plate, foot: Foot): AssemblyPose {
  const rotationX = Math.PI / 2 - LEAN_ANGLE;
  const tabBottomY = computePlateBounds(plate).minY;
  const y = foot.contactY - tabBottomY * Math.cos(rotationX);
  const z = foot.slotFloorZ - tabBottomY * Math.sin(rotationX);
  return { rotationX, translationMm: [0, toMillimetres(y), toMillimetres(z)] };
}

function* buildLabelPiece({ plate, extrusions }: Label, params: DesignParams): Task<Piece> {
  const { silhouette, brim } = getPlateRegions(plate, params).label;
  return {
    name: 'label',
    extrusions,
    parts: yield* meshParts('label', extrusions, params),
    outline: createFootprint(brim ?? silhouette),
    assemblyPose: plate.foot && computeLeaningPose(plate, plate.foot),
  };
}

function* buildFootPiece(foot: Foot, regions: BodyRegions, y: number, params: DesignParams): Task<Piece> {
  const extrusions = extrudeFoot(foot, regions, y);
  return {
    name: 'foot',
    extrusions,
    parts: yield* meshParts('foot', extrusions, params),
    outline: createFootprint(regions.brim ?? regions.silhouette, 0, y),
    assemblyPose: { rotationX: 0, translationMm: [0, -toMillimetres(y), 0] },
  };
}

/** Returns the box over `bounds` that reaches from the bed to the top of `pieces`. */
function createBox({ minX, minY, maxX, maxY }: Bounds, pieces: Piece[]): Box {
  const topZ = pieces
    .flatMap(({ extrusions }) => extrusions)
    .reduce((maxZ, { sections }) => Math.max(maxZ, sections[sections.length - 1].z), 0);
  return {
    min: [toMillimetres(minX), toMillimetres(minY), 0],
    max: [toMillimetres(maxX), toMillimetres(maxY), toMillimetres(topZ)],
  };
}

function computePrintBox(pieces: Piece[]): Box {
  return createBox(computeBounds(pieces.flatMap(({ outline }) => resolveFootprint(outline))), pieces);
}

/** Builds the model of a design, or returns its errors. `fonts` must have loaded the design's fonts. */
export function* buildModel(typedParams: DesignParams, fonts: FontLibrary): Task<BuildResult> {
  const result = yield* planDesign(typedParams, fonts);
  if (!result.ok) return result;
  const { params } = result.plan;

  const label = yield* extrudeLabel(result.plan);
  const { plate } = label;
  const regions = getPlateRegions(plate, params);
  const labelPiece = yield* buildLabelPiece(label, params);
  const pieces = [labelPiece];
  if (plate.foot && regions.foot) {
    pieces.push(
      yield* buildFootPiece(plate.foot, regions.foot, computeFootY(plate.foot, plate, params), params),
    );
  }

  const model: Model = {
    params,
    pieces,
    labelBox: createBox(computeBounds(regions.label.silhouette), [labelPiece]),
    brimBox: params.brim ? computePrintBox([labelPiece]) : null,
    printBox: computePrintBox(pieces),
    letters: label.letters,
  };
  return { ok: true, model };
}

import { toMillimetres } from '@label-designer/generator/geometry/grid';
import { triangulateRegion } from '@label-designer/generator/geometry/triangulate';
import type { Model, Piece } from '@label-designer/generator/model/model';
import type { PrintMark } from '@label-designer/generator/print/printCheck';
import type { Task } from '@label-designer/generator/task/task';
import {
  Box2,
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  Group,
  LinearFilter,
  LineSegments,
  Matrix4,
  Mesh,
  RedFormat,
  Sphere,
  Vector2,
  Vector3,
} from 'three';
import { BED_ANGLES, getHomeAngles } from '../camera/cameraPose';
import type { BedArea, BedContent, ColorBand, ViewportContent } from '../viewportContent';
import { computeContactShadow } from './contactShadow';
import {
  createFlatMaterial,
  createGridMaterial,
  createPartMaterial,
  createShadowMaterial,
  UNBOUNDED_Z_MM,
} from './materials';
import { getAssemblyMatrix, getLabelMatrix, listFootprintPoints, listHullPoints } from './placement';
import { computeShadedMesh } from './shadedMesh';
import { Stage } from './Stage';

export interface StageColors {
  grid: string;
  bed: string;
  reservedArea: string;
  mark: string;
  shadowOpacity: number;
}

export interface StageOptions {
  colors: StageColors;
  gridLineWidthPixels: number;
  marks?: PrintMark[];
  colorBands?: ColorBand[];
}

/** The grid's radius, as a multiple of the model's. */
const GRID_RADIUS_RATIO = 3;
const RESERVED_AREA_OPACITY = 0.4;
/** Keeps the top face of the last layer before a filament change in the earlier colour. */
const BAND_TOLERANCE_MM = 0.02;
/** Keeps a mark clear of the face that it lies on. */
const MARK_LIFT_MM = 0.08;

function createBandMaterials(colorBands: ColorBand[]) {
  const boundaries = colorBands.slice(1).map(({ fromZMm }) => fromZMm + BAND_TOLERANCE_MM);
  return colorBands.map(({ color }, index) =>
    createPartMaterial(color, boundaries[index - 1] ?? -UNBOUNDED_Z_MM, boundaries[index] ?? UNBOUNDED_Z_MM),
  );
}

function* addPiece(
  stage: Stage,
  piece: Piece,
  matrix: Matrix4,
  colorBands: ColorBand[] | undefined,
): Task<void> {
  const group = new Group();
  group.applyMatrix4(matrix);
  for (const part of piece.parts) {
    const { positions, normals, indices } = yield* computeShadedMesh(part.mesh);
    const geometry = stage.trackResource(new BufferGeometry());
    geometry.setAttribute('position', new BufferAttribute(positions, 3));
    geometry.setAttribute('normal', new BufferAttribute(normals, 3));
    geometry.setIndex(new BufferAttribute(indices, 1));
    // Every part is always drawn, which spares three a pass over the vertices to find its bounds.
    geometry.boundingSphere = new Sphere(new Vector3(), Infinity);
    const materials = colorBands ? createBandMaterials(colorBands) : [createPartMaterial(part.color)];
    for (const material of materials) group.add(new Mesh(geometry, stage.trackResource(material)));
  }
  stage.scene.add(group);
}

/** Fills each mark and traces its triangles, so that one thinner than a pixel still shows. */
function addMarks(stage: Stage, model: Model, marks: PrintMark[], color: string): void {
  const corners = marks.flatMap(({ footprint, z }) => {
    const points = listFootprintPoints(footprint, toMillimetres(z) + MARK_LIFT_MM);
    return (triangulateRegion(footprint.region) ?? []).map((index) => points[index]);
  });
  const edgeEnds = corners.flatMap((corner, index) => [
    corner,
    corners[index % 3 === 2 ? index - 2 : index + 1],
  ]);
  const material = stage.trackResource(createFlatMaterial(color));
  const group = new Group().add(
    new Mesh(stage.trackResource(new BufferGeometry().setFromPoints(corners)), material),
    new LineSegments(stage.trackResource(new BufferGeometry().setFromPoints(edgeEnds)), material),
  );
  group.applyMatrix4(getLabelMatrix(model));
  group.renderOrder = 1;
  stage.scene.add(group);
}

function* buildModelStage(
  model: Model,
  { colors, gridLineWidthPixels, marks = [], colorBands }: StageOptions,
): Task<Stage> {
  const stage = new Stage({ kind: 'model', model }, listHullPoints(model), getHomeAngles(model));

  const { center, radius } = new Sphere().setFromPoints(stage.hullPoints);
  const gridBounds = new Box2()
    .expandByPoint(new Vector2(center.x, center.y))
    .expandByScalar(GRID_RADIUS_RATIO * radius);
  stage.addGroundLayer(gridBounds, createGridMaterial(colors.grid, gridLineWidthPixels, true));

  const shadow = yield* computeContactShadow(model);
  const texture = stage.trackResource(
    new DataTexture(shadow.coverage, shadow.width, shadow.height, RedFormat),
  );
  texture.setValues({ magFilter: LinearFilter, minFilter: LinearFilter });
  texture.needsUpdate = true;
  stage.addGroundLayer(shadow.boundsMm, createShadowMaterial(texture, colors.shadowOpacity));

  for (const piece of model.pieces) yield* addPiece(stage, piece, getAssemblyMatrix(piece), colorBands);
  if (marks.length > 0) addMarks(stage, model, marks, colors.mark);
  return stage;
}

function getAreaBounds({ xMm, yMm, widthMm, depthMm }: BedArea): Box2 {
  return new Box2(new Vector2(xMm, yMm), new Vector2(xMm + widthMm, yMm + depthMm));
}

function* buildBedStage(
  bed: BedContent,
  { colors, gridLineWidthPixels, colorBands }: StageOptions,
): Task<Stage> {
  const corners = [0, bed.widthMm].flatMap((x) => [0, bed.depthMm].map((y) => new Vector3(x, y, 0)));
  const stage = new Stage(bed, corners, BED_ANGLES);

  const bedBounds = getAreaBounds({ xMm: 0, yMm: 0, widthMm: bed.widthMm, depthMm: bed.depthMm });
  stage.addGroundLayer(bedBounds, createFlatMaterial(colors.bed));
  stage.addGroundLayer(bedBounds, createGridMaterial(colors.grid, gridLineWidthPixels, false));
  for (const area of bed.reservedAreas ?? []) {
    stage.addGroundLayer(getAreaBounds(area), createFlatMaterial(colors.reservedArea, RESERVED_AREA_OPACITY));
  }

  for (const { model, xMm, yMm, rotationZ = 0 } of bed.labels) {
    const matrix = new Matrix4().makeRotationZ(rotationZ).setPosition(xMm, yMm, 0);
    for (const piece of model.pieces) yield* addPiece(stage, piece, matrix, colorBands);
  }
  return stage;
}

/** Builds the scene of `content`. Nothing reaches the GPU until it is drawn, so a cancelled build leaks nothing. */
export function buildStage(content: ViewportContent, options: StageOptions): Task<Stage> {
  return content.kind === 'model' ? buildModelStage(content.model, options) : buildBedStage(content, options);
}

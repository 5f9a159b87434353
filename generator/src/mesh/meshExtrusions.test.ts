import { describe, expect, it } from 'vitest';
import { offsetRegion } from '../geometry/booleans';
import { createCircle } from '../geometry/circle';
import { toGridUnits } from '../geometry/grid';
import { createFootprint } from '../geometry/region';
import { runTask } from '../task/task';
import { checkMesh } from './checkMesh';
import { createPrism } from './extrusion';
import { computeVolume } from './measure';
import { countTriangles } from './mesh';
import { meshExtrusions } from './meshExtrusions';

function createSquare(sizeMm, xMm = 0) {
  const half = toGridUnits(sizeMm / 2);
  const contour = [
    { x: -half, y: -half },
    { x: half, y: -half },
    { x: half, y: half },
    { x: -half, y: half },
  ];
  return createFootprint([contour], toGridUnits(xMm));
}

const addPrism = (footprint, bottomMm, topMm, part = 'base') =>
  createPrism(part, 'add', footprint, toGridUnits(bottomMm), toGridUnits(topMm));
const cutPrism = (footprint, bottomMm, topMm) => ({
  ...addPrism(footprint, bottomMm, topMm),
  operation: 'cut',
});
const createSweep = (operation, ...sections) => ({
  part: 'base',
  operation,
  sections: sections.map(([footprint, zMm]) => ({ footprint, z: toGridUnits(zMm) })),
});

const plate = createSquare(20);
const letter = createSquare(4);
const slot = createSquare(2);
const chamferedPlate = createFootprint(offsetRegion(plate.region, toGridUnits(-1)));
const frustumVolume = (18 * 18 + 18 * 20 + 20 * 20) / 3;

describe('meshExtrusions', () => {
  it.each([
    ['a prism', [addPrism(plate, 0, 3)], 1200],
    ['a raised shape', [addPrism(plate, 0, 3), addPrism(letter, 3, 4, 'text')], 1216],
    ['a through hole', [addPrism(plate, 0, 3), cutPrism(letter, 0, 3)], 1152],
    [
      'a recess with a coloured floor',
      [addPrism(plate, 0, 3), cutPrism(letter, 1, 3), addPrism(letter, 1, 2, 'text')],
      1184,
    ],
    [
      'a pocket under a raised shape',
      [addPrism(plate, 0, 3), cutPrism(createSquare(4, 1), 0, 1), addPrism(letter, 3, 4)],
      1200,
    ],
    [
      'a rim on the outline',
      [addPrism(plate, 0, 3), addPrism(plate, 3, 4), cutPrism(createSquare(18), 3, 4)],
      1276,
    ],
    ['a brim', [addPrism(createSquare(30), 0, 0.25), addPrism(plate, 0.25, 3)], 1325],
    ['a chamfer', [createSweep('add', [chamferedPlate, 0], [plate, 1], [plate, 3])], frustumVolume + 800],
    [
      'a leaning slot',
      [addPrism(plate, 0, 3), createSweep('cut', [slot, 1], [{ ...slot, x: 4096 }, 3])],
      1192,
    ],
  ])('meshes %s as a manifold of the expected volume', (_, extrusions, expectedVolume) => {
    const mesh = runTask(meshExtrusions(extrusions));
    expect(runTask(checkMesh(mesh))).toBeNull();
    expect(computeVolume(mesh)).toBeCloseTo(expectedVolume, 3);
  });

  it('joins sections with different vertex counts', () => {
    const cone = createSweep(
      'add',
      [createFootprint([createCircle(5, 64)]), 0],
      [createFootprint([createCircle(1, 12)]), 2],
    );
    expect(runTask(checkMesh(runTask(meshExtrusions([cone]))))).toBeNull();
  });

  it('leaves no trace of a flush inlay in the fused solid', () => {
    const mesh = runTask(
      meshExtrusions([addPrism(plate, 0, 3), cutPrism(letter, 2, 3), addPrism(letter, 2, 3, 'text')]),
    );
    expect(countTriangles(mesh)).toBe(12);
  });

  it('names the height of contours that cross', () => {
    const extrusions = [addPrism(plate, 0, 3), addPrism(createSquare(4, 10), 3, 4)];
    expect(() => runTask(meshExtrusions(extrusions))).toThrow('z = 3 mm');
  });
});

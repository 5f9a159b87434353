import { Triangle, Vector3 } from 'three';
import { STLLoader } from 'three/addons/loaders/STLLoader.js';
import { expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { exportModel } from '../../../test/generator/exportModel';
import { readStl } from '../../../test/generator/readStl';
import { checkMesh } from '../mesh/checkMesh';
import { computeBox, computeVolume } from '../mesh/measure';
import { runTask } from '../task/task';
import { MM_PER_UNIT } from './options';

const model = await buildValidModel('nameplate', { text: 'ANNA', widthMm: 80, heightMm: 25 });

test('the file is one closed solid after welding', () => {
  const solid = readStl(exportModel(model, 'stl').bytes);

  expect(runTask(checkMesh(solid))).toBeNull();
});

test('the solid has the volume of the parts together', () => {
  const partsVolume = model.pieces[0].parts.reduce((total, part) => total + computeVolume(part.mesh), 0);

  expect(computeVolume(readStl(exportModel(model, 'stl').bytes))).toBeCloseTo(partsVolume, 4);
});

test.each(Object.entries(MM_PER_UNIT))('coordinates are in %s', (unit, mmPerUnit) => {
  const { min, max } = computeBox(readStl(exportModel(model, 'stl', { unit }).bytes));

  expect((max[0] - min[0]) * mmPerUnit).toBeCloseTo(80, 3);
});

test('each normal agrees with the winding of its triangle', () => {
  const { position, normal } = new STLLoader().parse(exportModel(model, 'stl').bytes.buffer).attributes;

  for (let corner = 0; corner < position.count; corner += 3) {
    const triangle = new Triangle().setFromAttributeAndIndices(position, corner, corner + 1, corner + 2);
    const writtenNormal = new Vector3().fromBufferAttribute(normal, corner);
    expect(writtenNormal.dot(triangle.getNormal(new Vector3()))).toBeCloseTo(1, 5);
  }
});

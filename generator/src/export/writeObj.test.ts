import { Box3, Vector3 } from 'three';
import { MTLLoader } from 'three/addons/loaders/MTLLoader.js';
import { OBJLoader } from 'three/addons/loaders/OBJLoader.js';
import { expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { exportModel, readArchiveTexts } from '../../../test/generator/exportModel';
import { computeVolume } from '../mesh/measure';

const COLORS = { base: '#FFFFFF', text: '#1E3A8A', border: '#D63A17' };
const model = await buildValidModel('nameplate', { text: 'ANNA', widthMm: 80, border: true, colors: COLORS });

/** Reads the archive with three's loaders, finding the MTL file through `mtllib`. */
function readObjArchive(options = {}) {
  const texts = readArchiveTexts(exportModel(model, 'obj', options).bytes);
  const objText = texts[Object.keys(texts).find((path) => path.endsWith('.obj'))];
  const materials = new MTLLoader().parse(texts[/^mtllib (\S+)$/m.exec(objText)[1]], '');
  return new OBJLoader().setMaterials(materials).parse(objText);
}

test('each part is a group with its colour', () => {
  const groups = readObjArchive({ title: 'Anna’s desk\n#4' }).children;

  const colors = groups.map(({ name, material }) => [
    name,
    `#${material.color.getHexString().toUpperCase()}`,
  ]);
  expect(colors).toEqual(Object.entries(COLORS));
});

test('each group has the volume of its part', () => {
  const volumes = readObjArchive().children.map(({ geometry }) => {
    const { array, count } = geometry.attributes.position;
    return computeVolume({ positions: array, indices: new Uint32Array(count).map((_, index) => index) });
  });

  expect(volumes).toEqual(model.pieces[0].parts.map((part) => expect.closeTo(computeVolume(part.mesh), 4)));
});

test('coordinates are in the chosen unit', () => {
  const size = new Box3().setFromObject(readObjArchive({ unit: 'cm' })).getSize(new Vector3());

  expect(size.x).toBeCloseTo(8, 4);
});

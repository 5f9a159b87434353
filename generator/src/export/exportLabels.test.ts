import { describe, expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { exportModel, readArchiveTexts } from '../../../test/generator/exportModel';
import { read3mf } from '../../../test/generator/read3mf';
import { removeTextTriangle } from '../../../test/generator/removeTextTriangle';
import { GRID_UNITS_PER_MM } from '../geometry/grid';
import { computeBox } from '../mesh/measure';
import { DEFAULT_PRINTER, SLICERS } from '../print/printer';
import { runTask } from '../task/task';
import { exportLabels } from './exportLabels';
import { EXPORT_FORMATS } from './options';
import { placeLabel } from './placedLabel';

const anna = await buildValidModel('nameplate', { text: 'ANNA' });
const ben = await buildValidModel('nameplate', { text: 'Ben' });
const bed = [placeLabel('ANNA', anna, 10.1234567, 20), placeLabel('Ben', ben, 120, 60)];

function exportBed(format, printer = {}, labels = bed) {
  return exportLabels('Class 4', labels, { format, unit: 'mm', printer: { ...DEFAULT_PRINTER, ...printer } });
}

test.each(SLICERS)('each label of a bed is a named object at its position in the %s variant', (slicer) => {
  const { objects } = read3mf(runTask(exportBed('3mf', { slicer })).file.bytes);

  expect(objects.map(({ name, parts }) => [name, computeBox(parts[0].mesh).min])).toEqual([
    ['ANNA', [expect.closeTo(10.123, 3), 20, 0]],
    ['Ben', [120, 60, 0]],
  ]);
});

test.each([
  ['3mf', '3D/3dmodel.model', /(?<= [xyz]=")[^"]+/g],
  ['obj', 'Class-4.obj', /(?<=^v .*)(?<= )\S+/gm],
])('the coordinates in %s text are exactly on the grid', (format, path, coordinatePattern) => {
  const text = readArchiveTexts(runTask(exportBed(format)).file.bytes)[path];

  const coordinates = text.match(coordinatePattern).map(Number);
  expect(coordinates.length).toBeGreaterThan(1000);
  expect(coordinates.filter((value) => !Number.isInteger(value * GRID_UNITS_PER_MM))).toEqual([]);
});

test('a model that is wider than the bed stays in positive coordinates', () => {
  const { bytes } = exportModel(anna, '3mf', { printer: { bedWidthMm: 50 } });

  expect(computeBox(read3mf(bytes).objects[0].parts[0].mesh).min[0]).toBe(0);
});

test('a mesh defect gives a message and no file', () => {
  const result = runTask(exportBed('3mf', {}, [placeLabel('ANNA', removeTextTriangle(anna), 0, 0)]));

  expect(result).toEqual({ ok: false, message: expect.stringContaining('not closed') });
});

describe.each(EXPORT_FORMATS)('%s', (format) => {
  test('reports progress that rises to nearly 1', () => {
    const labels = Array(10).fill(bed[0]);

    const fractions = Array.from(exportBed(format, {}, labels)).filter((step) => typeof step === 'number');

    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });
});

import { expect, test } from 'vitest';
import { buildValidModel } from '../../../test/generator/buildDesign';
import { removeTextTriangle } from '../../../test/generator/removeTextTriangle';
import { MAX_TRIANGLE_COUNT } from '../mesh/checkMesh';
import { runTask } from '../task/task';
import { checkLabels } from './checkLabels';
import { countModelTriangles } from './estimates';

const model = await buildValidModel('nameplate', { text: 'ANNA' });

test('a valid model passes with the triangle count of its parts', () => {
  const check = runTask(checkLabels([{ name: 'ANNA', model }], '3mf'));

  expect(check).toEqual({ ok: true, triangleCount: countModelTriangles(model) });
});

test('an open part blocks the export, and the message names the part and the cause', () => {
  const check = runTask(checkLabels([{ name: 'ANNA', model: removeTextTriangle(model) }], '3mf'));

  expect(check).toEqual({ ok: false, message: expect.stringMatching(/^The text is not closed/) });
});

test('on a bed, the message names the label', () => {
  const labels = [
    { name: 'ANNA', model },
    { name: 'BEN', model: removeTextTriangle(model) },
  ];

  expect(runTask(checkLabels(labels, 'obj')).message).toMatch(/^The text of “BEN” is not closed/);
});

test('the triangle limit applies to the whole file', () => {
  const labelCount = Math.floor(MAX_TRIANGLE_COUNT / countModelTriangles(model));
  const checkCopies = (count) => runTask(checkLabels(Array(count).fill({ name: 'ANNA', model }), '3mf'));

  expect(checkCopies(labelCount).ok).toBe(true);
  expect(checkCopies(labelCount + 1).message).toMatch(/has 50\d,\d{3} triangles, and the limit is 500,000/);
});

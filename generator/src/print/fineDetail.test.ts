import { expect, test } from 'vitest';
import { createCircle } from '../geometry/circle';
import { toGridUnits, toMillimetres } from '../geometry/grid';
import { createFootprint } from '../geometry/region';
import { runTask } from '../task/task';
import { findFineDetail } from './fineDetail';

const NOZZLE_MM = 0.4;

function createPolygon(...pointsMm) {
  return pointsMm.map(([x, y]) => ({ x: toGridUnits(x), y: toGridUnits(y) }));
}

function createBar(widthMm, xMm = 0) {
  return createPolygon([xMm, 0], [xMm + widthMm, 0], [xMm + widthMm, 5], [xMm, 5]);
}

function findDetails(...regions) {
  const letters = regions.map((region) => createFootprint(region));
  return runTask(findFineDetail(letters, NOZZLE_MM));
}

function findKinds(...regions) {
  return findDetails(...regions).map(({ kind }) => kind);
}

test('a stroke thinner than the nozzle is found, with its width', () => {
  const [{ kind, features }] = findDetails([createBar(0.25)]);

  expect([kind, toMillimetres(features[0].minWidth)]).toEqual(['thinStroke', 0.25]);
});

test('a stroke as wide as the nozzle passes', () => {
  expect(findKinds([createBar(0.4)])).toEqual([]);
});

test('a dot smaller than the nozzle is found', () => {
  expect(findKinds([createCircle(0.15)])).toEqual(['thinStroke']);
});

test('a short hairline between two thick strokes is found', () => {
  const lowerHalf = [
    [0, 0],
    [2, 0],
    [2, 2],
    [2.5, 2],
    [2.5, 0],
    [4.5, 0],
  ];
  const upperHalf = lowerHalf.map(([x, y]) => [x, 4.1 - y]).reverse();

  expect(findKinds([createPolygon(...lowerHalf, ...upperHalf)])).toEqual(['thinStroke']);
});

test.each([1, 2, 5])('the tip of a triangle with a %d mm base passes', (baseMm) => {
  expect(findKinds([createPolygon([0, 0], [baseMm, 0], [baseMm / 2, 10])])).toEqual([]);
});

test('a sharp notch passes', () => {
  const notchedBlock = createPolygon([0, 0], [5, 0], [5, 12], [3, 12], [2.5, 2], [2, 12], [0, 12]);

  expect(findKinds([notchedBlock])).toEqual([]);
});

test('a slit inside a letter is found', () => {
  const block = createPolygon([-2, -2], [2, -2], [2, 7], [-2, 7]);

  expect(findKinds([block, createBar(0.1).reverse()])).toEqual(['narrowGap']);
});

test('a narrow gap between two letters is found', () => {
  expect(findKinds([createBar(1)], [createBar(1, 1.1)])).toEqual(['narrowGap']);
});

test('a gap of more than half the nozzle passes', () => {
  expect(findKinds([createBar(1)], [createBar(1, 1.25)])).toEqual([]);
});

test('a region is analysed once for one nozzle', () => {
  const region = [createBar(0.25)];

  expect(findDetails(region)[0].features).toBe(findDetails(region)[0].features);
});

test('a region is analysed again for another nozzle', () => {
  const region = [createBar(0.25)];
  findDetails(region);

  expect(runTask(findFineDetail([createFootprint(region)], 0.2))).toEqual([]);
});

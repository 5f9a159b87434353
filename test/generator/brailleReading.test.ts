import { expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { exportModel } from './exportModel';
import { readStl } from './readStl';

const DOT_PITCH_MM = 2.5;
const CELL_PITCH_MM = 6;
const LINE_PITCH_MM = 10;

/** Returns the centre of each dot: the mean of a cluster of vertices 0.6 mm above the base. */
function findDotCenters({ positions }, baseThicknessMm) {
  const clusters = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const [x, y, z] = positions.subarray(offset, offset + 3);
    if (Math.abs(z - baseThicknessMm - 0.6) > 0.002) continue;
    const cluster = clusters.find(([first]) => Math.hypot(first.x - x, first.y - y) < 1);
    if (cluster) cluster.push({ x, y });
    else clusters.push([{ x, y }]);
  }
  return clusters.map((points) => ({
    x: points.reduce((total, { x }) => total + x, 0) / points.length,
    y: points.reduce((total, { y }) => total + y, 0) / points.length,
  }));
}

/** Splits a distance from the first dot position into whole cells or lines, and whole dots. */
function splitDistance(distanceMm, pitchMm) {
  const index = Math.floor(distanceMm / pitchMm + 0.01);
  const dotIndex = (distanceMm - index * pitchMm) / DOT_PITCH_MM;
  expect(dotIndex).toBeCloseTo(Math.round(dotIndex), 2);
  return [index, Math.round(dotIndex)];
}

/** The text must be left-aligned, with a dot in its first cell column and in its top dot row. */
function readCells(dots) {
  const left = Math.min(...dots.map(({ x }) => x));
  const top = Math.max(...dots.map(({ y }) => y));
  const lines = [];
  for (const { x, y } of dots) {
    const [cellIndex, column] = splitDistance(x - left, CELL_PITCH_MM);
    const [lineIndex, row] = splitDistance(top - y, LINE_PITCH_MM);
    (lines[lineIndex] ??= [])[cellIndex] |= 1 << (3 * column + row);
  }
  return lines.map((cells) => Array.from(cells, (bits = 0) => String.fromCharCode(0x2800 + bits)).join(''));
}

test.each([
  ['one line', { text: 'room 4B' }, ['⠗⠕⠕⠍⠀⠼⠙⠠⠃']],
  ['two typed lines', { text: 'tea\nCafé' }, ['⠞⠑⠁', '⠠⠉⠁⠋⠘⠌⠑']],
  ['a wrapped line', { text: 'black pepper corns' }, ['⠃⠇⠁⠉⠅⠀⠏⠑⠏⠏⠑⠗', '⠉⠕⠗⠝⠎']],
  ['a caption and a deep relief', { text: 'exit', brailleCaption: true, reliefMm: 3 }, ['⠑⠭⠊⠞']],
])('the dots of an exported tag with %s read back as its cells', async (_, overrides, expectedLines) => {
  const model = await buildValidModel('braille-tag', {
    widthMm: 90,
    heightMm: 50,
    mounting: 'none',
    textAlign: 'left',
    brailleCaption: false,
    ...overrides,
  });

  const dots = findDotCenters(readStl(exportModel(model, 'stl').bytes), model.params.baseThicknessMm);

  expect(readCells(dots)).toEqual(expectedLines);
});

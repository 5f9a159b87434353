import { checkMesh } from '@label-designer/generator/mesh/checkMesh';
import { computeVolume } from '@label-designer/generator/mesh/measure';
import { runTask } from '@label-designer/generator/task/task';
import jsQR from 'jsqr';
import { describe, expect, test } from 'vitest';
import { runExportCase } from '../../scripts/lib/runExportCase';
import { fonts } from './buildDesign';
import exportCases from './fixtures/exportCases.json';
import { read3mf } from './read3mf';
import { readStl } from './readStl';
import { renderTopView } from './renderTopView';
import { containsPoint, measureAreaNearEdge, splitShells } from './shells';

const EXPECTED_ERRORS = {
  'engraved-through': { field: 'reliefMm', message: expect.stringContaining('too deep') },
  'pocket-through': { field: 'magnetHeightMm', message: expect.stringContaining('too deep') },
  'hole-near-edge': { field: 'holeDiameterMm', message: expect.stringContaining('2 mm') },
  'qr-too-small': { field: 'qrPayload', message: expect.stringContaining('77 × 77 mm') },
  'braille-unmapped': { field: 'text', message: expect.stringContaining('中') },
};

function runCase(name, paramOverrides = {}) {
  const exportCase = exportCases.find((candidate) => candidate.name === name);
  return runExportCase({ ...exportCase, params: { ...exportCase.params, ...paramOverrides } }, fonts);
}

/** Returns the fused solid and the parts by name, as read back from the exported files. */
async function readCase(name, paramOverrides = {}) {
  const { errors, files } = await runCase(name, paramOverrides);
  expect(errors).toEqual([]);
  const { parts } = read3mf(files['.3mf']).objects[0];
  return {
    solid: readStl(files['.stl']),
    parts,
    ...Object.fromEntries(parts.map((part) => [part.name, part.mesh])),
  };
}

describe('a valid case', () => {
  const names = exportCases.map(({ name }) => name).filter((name) => !(name in EXPECTED_ERRORS));

  test.each(names)('%s has closed parts whose volumes add up to its closed solid', async (name) => {
    const { solid, parts } = await readCase(name);

    const meshes = parts.map((part) => part.mesh);
    for (const mesh of [solid, ...meshes]) expect(runTask(checkMesh(mesh))).toBeNull();
    expect(meshes.reduce((total, mesh) => total + computeVolume(mesh), 0)).toBeCloseTo(
      computeVolume(solid),
      3,
    );
  });
});

test.each(Object.entries(EXPECTED_ERRORS))('%s gives its error and no file', async (name, expectedError) => {
  const { errors, files } = await runCase(name);

  expect(errors).toContainEqual(expectedError);
  expect(files).toEqual({});
});

test('overlapping-contours keeps both strokes of the X', async () => {
  const { text } = await readCase('overlapping-contours');

  const { min, size } = splitShells(text).at(-1);
  const isFilled = ([u, v]) => containsPoint(text, min[0] + u * size[0], min[1] + v * size[1]);
  const diagonalPoints = [0.2, 0.5, 0.8].flatMap((fraction) => [
    [fraction, fraction],
    [fraction, 1 - fraction],
  ]);
  expect(diagonalPoints.filter((point) => !isFilled(point))).toEqual([]);
  expect(isFilled([0.5, 0.95])).toBe(false);
});

test('engraved-overlap has one recess for each letter, and the a and e keep their counters', async () => {
  const { text } = await readCase('engraved-overlap');

  expect(splitShells(text).map((shell) => shell.genus)).toEqual([0, 1, 0, 1]);
});

test('connected-script joins its letters into one solid', async () => {
  expect(splitShells((await readCase('connected-script')).text)).toHaveLength(1);
});

test('point-contacts joins the pixels of each letter', async () => {
  expect(splitShells((await readCase('point-contacts')).text)).toHaveLength(4);
});

test.each(['descenders', 'oval-corners'])('%s keeps its text 2 mm inside the outline', async (name) => {
  const { base, text } = await readCase(name);

  expect(measureAreaNearEdge(text, base, 2)).toBeLessThan(0.001);
});

test.each([
  ['decomposed-accent', '\u0159'],
  ['windows-line-break', 'A\nB'],
  ['emoji-variation-selector', '\u{1f3e0}'],
])('%s gives the mesh of the clean text', async (name, cleanText) => {
  expect((await readCase(name)).text).toEqual((await readCase(name, { text: cleanText })).text);
});

test('windows-line-break has two lines of one letter', async () => {
  const shells = splitShells((await readCase('windows-line-break')).text);

  const [lower, upper] = shells.sort((first, second) => first.min[1] - second.min[1]);
  expect(shells.map((shell) => shell.genus)).toEqual([2, 1]);
  expect(upper.min[1]).toBeGreaterThan(lower.min[1] + lower.size[1]);
});

test('fallback-font has two letters, neither of which is a hollow box', async () => {
  const [zhe, lambda, ...otherShells] = splitShells((await readCase('fallback-font')).text);

  expect([zhe.genus, lambda.genus, otherShells.length]).toEqual([0, 0, 0]);
  expect(zhe.size[0]).toBeGreaterThan(1.2 * lambda.size[0]);
});

test('right-to-left shows, from the left, 1, 2, the final meem and the three joined letters', async () => {
  const shells = splitShells((await readCase('right-to-left')).text);

  const [one, two, meem, joinedLetters] = shells;
  expect(shells).toHaveLength(4);
  expect(one.size[0]).toBeLessThan(two.size[0]);
  expect(meem.min[1]).toBeLessThan(two.min[1] - 1);
  expect(joinedLetters.size[0]).toBeGreaterThan(2 * meem.size[0]);
});

test('detached-dots is one piece', async () => {
  expect(splitShells((await readCase('detached-dots')).solid)).toHaveLength(1);
});

test('thin-strokes warns about the nozzle', async () => {
  const { warnings } = await runCase('thin-strokes');

  expect(warnings.map((warning) => warning.message)).toContainEqual(expect.stringMatching(/thin.*nozzle/));
});

test.each(['.3mf', '.prusa.3mf'])('markup-in-text is the name of the object in %s', async (suffix) => {
  const { files } = await runCase('markup-in-text');

  expect(read3mf(files[suffix]).objects[0].name).toBe('<a/> & "b"');
});

test.each([
  ['qr-diagonals', 'A'],
  ['qr-light-on-dark', 'https://example.com'],
])('%s scans as %s with a reader that does not invert', async (name, expectedPayload) => {
  const { pixels, size } = renderTopView((await readCase(name)).parts, 5);

  expect(jsQR(pixels, size, size, { inversionAttempts: 'dontInvert' })?.data).toBe(expectedPayload);
});

test('braille-number has the cells ⠠⠇⠼⠙', async () => {
  const shells = splitShells((await readCase('braille-number')).text);

  const dots = shells.filter(({ size }) => size[0] < 2).map(({ min: [x, y] }) => ({ x, y }));
  // The leftmost dot is dot 6 of the first cell: in its right column and bottom row.
  const origin = { x: dots[0].x - 2.5, y: dots[0].y + 5 };
  const cells = [0, 0, 0, 0];
  for (const { x, y } of dots) {
    const cellIndex = Math.floor((x - origin.x + 1) / 6);
    const column = Math.round((x - origin.x - 6 * cellIndex) / 2.5);
    cells[cellIndex] |= 1 << (3 * column + Math.round((origin.y - y) / 2.5));
  }
  expect(String.fromCharCode(...cells.map((bits) => 0x2800 + bits))).toBe('⠠⠇⠼⠙');
});

test('brick-snap is 47.8 mm wide', async () => {
  const [brick] = splitShells((await readCase('brick-snap')).solid);

  expect(brick.size[0]).toBeCloseTo(47.8, 2);
});

test('a parameter of the wrong type is an error at its field', async () => {
  const { errors } = await runCase('brick-snap', { widthMm: '50' });

  expect(errors).toEqual([{ field: 'widthMm', message: expect.stringContaining('number') }]);
});

import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from '../../../../test/generator/buildDesign';
import { exportModel, readArchiveTexts } from '../../../../test/generator/exportModel';
import { read3mf } from '../../../../test/generator/read3mf';
import { computeBox } from '../../mesh/measure';
import { countTriangles } from '../../mesh/mesh';
import { SLICERS } from '../../print/printer';
import { MM_PER_UNIT } from '../options';

const COLORS = { base: '#FFFFFF', text: '#1E3A8A', border: '#D63A17' };
const NAME_PLATE = {
  text: 'ANNA',
  widthMm: 80,
  heightMm: 25,
  baseThicknessMm: 3,
  border: true,
  colors: COLORS,
};
const COLOR_CHANGE_PATH = 'Metadata/Prusa_Slicer_custom_gcode_per_print_z.xml';

const model = await buildValidModel('nameplate', NAME_PLATE);

function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => Number(match[1]));
}

describe.each(SLICERS)('the %s variant', (slicer) => {
  const write = (options = {}) => exportModel(model, '3mf', { printer: { slicer }, ...options }).bytes;

  test('is one build item of closed meshes for lib3mf in strict mode', () => {
    const { objects } = read3mf(write());

    expect(objects).toHaveLength(1);
    expect(new Set(objects[0].parts.map((part) => part.isManifold))).toEqual(new Set([true]));
  });

  test.each(Object.entries(MM_PER_UNIT))('lies in the centre of the bed in %s', (unit, mmPerUnit) => {
    const file = read3mf(write({ unit }));

    const minMm = computeBox(file.objects[0].parts[0].mesh).min.map((value) => value * mmPerUnit);
    expect(file.unit).toBe(unit);
    expect(minMm).toEqual([expect.closeTo(88, 3), expect.closeTo(115.5, 3), 0]);
  });

  test('holds the thumbnail that it is given', () => {
    const thumbnailPng = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);

    const bytes = write({ thumbnailPng });

    expect(read3mf(bytes).hasThumbnail).toBe(true);
    expect(unzipSync(bytes)['Metadata/thumbnail.png']).toEqual(thumbnailPng);
  });

  test('keeps markup in a name as text', () => {
    const title = `<a/> & "b" 'c' ]]> 🏠`;

    expect(read3mf(write({ title })).objects[0].name).toBe(title);
  });

  test('is well formed for any name', () => {
    const titles = fc
      .array(fc.integer({ min: 0, max: 0xffff }))
      .map((units) => String.fromCharCode(0, ...units));
    fc.assert(
      fc.property(titles, (title) => read3mf(write({ title })).objects.length === 1),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('the standard variant', () => {
  function readExtruders(file) {
    const texts = readArchiveTexts(file.bytes);
    return {
      bambu: listMatches(texts['Metadata/model_settings.config'], /key="extruder" value="(\d+)"/g),
      cura: listMatches(texts['3D/3dmodel.model'], /"cura:extruder_nr">(\d+)</g),
    };
  }

  test('has a named, coloured object for each part', () => {
    const { parts } = read3mf(exportModel(model, '3mf').bytes).objects[0];

    expect(parts.map(({ name, color }) => [name, color])).toEqual(Object.entries(COLORS));
  });

  test('gives each colour its own extruder', () => {
    expect(readExtruders(exportModel(model, '3mf'))).toEqual({ bambu: [1, 2, 3], cura: [0, 1, 2] });
  });

  test('gives parts of the same colour one extruder', async () => {
    const twoColorModel = await buildValidModel('nameplate', {
      ...NAME_PLATE,
      colors: { ...COLORS, border: '#1e3a8a' },
    });

    expect(readExtruders(exportModel(twoColorModel, '3mf'))).toEqual({ bambu: [1, 2, 2], cura: [0, 1, 1] });
  });

  test('uses only the first extruder on a printer with one nozzle', () => {
    const file = exportModel(model, '3mf', { printer: { isMultiColor: false } });

    expect(readExtruders(file)).toEqual({ bambu: [1, 1, 1], cura: [0, 0, 0] });
  });

  test('has settings that refer to the objects of the model', () => {
    const texts = readArchiveTexts(exportModel(model, '3mf').bytes);
    const [modelXml, settings] = [texts['3D/3dmodel.model'], texts['Metadata/model_settings.config']];

    expect(listMatches(settings, /<object id="(\d+)"/g)).toEqual(
      listMatches(modelXml, /<item objectid="(\d+)"/g),
    );
    expect(listMatches(settings, /<part id="(\d+)"/g)).toEqual(
      listMatches(modelXml, /<component objectid="(\d+)"/g),
    );
  });

  test('puts the foot of a stand in the base part', async () => {
    const stand = await buildValidModel('nameplate', { ...NAME_PLATE, mounting: 'stand' });

    const [base] = read3mf(exportModel(stand, '3mf').bytes).objects[0].parts;

    const [labelBase, footBase] = stand.pieces.map((piece) => piece.parts[0].mesh);
    expect(countTriangles(base.mesh)).toBe(countTriangles(labelBase) + countTriangles(footBase));
    expect(base.isManifold).toBe(true);
  });
});

describe('the PrusaSlicer variant', () => {
  const readTexts = (printer) =>
    readArchiveTexts(exportModel(model, '3mf', { printer: { slicer: 'prusaSlicer2', ...printer } }).bytes);

  test('divides the triangles into one range for each part', () => {
    const [base, text, border] = model.pieces[0].parts.map((part) => countTriangles(part.mesh));

    const config = readTexts({})['Metadata/Slic3r_PE_model.config'];

    expect(listMatches(config, /firstid="(\d+)"/g)).toEqual([0, base, base + text]);
    expect(listMatches(config, /lastid="(\d+)"/g)).toEqual([
      base - 1,
      base + text - 1,
      base + text + border - 1,
    ]);
  });

  test('carries the filament change for a printer with one nozzle', () => {
    expect(readTexts({ isMultiColor: false })[COLOR_CHANGE_PATH]).toContain('print_z="3.2"');
  });

  test('carries no filament change for a printer that prints in several colours', () => {
    expect(Object.keys(readTexts({ isMultiColor: true }))).not.toContain(COLOR_CHANGE_PATH);
  });
});

import { TEMPLATES } from '@label-designer/generator/design/templates';
import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { beforeAll, describe, expect, it } from 'vitest';
import { createNodeFontLibrary } from '../../scripts/lib/createNodeFontLibrary';
import { SCRIPT_SAMPLES } from '../generator/scriptSamples';
import { createDesign, digestDesigns, FILE_OPTIONS } from './digestDesigns';
import { digestOnHermes } from './digestOnHermes';

const LARGE_PLATE = { widthMm: 200, heightMm: 60 };

const VALID_DESIGNS = [
  ...TEMPLATES.map(({ id }) => createDesign(`the template ${id}`, id)),
  ...LABEL_FONTS.map(({ id }) => createDesign(`the font ${id}`, 'nameplate', { fontId: id, text: 'Zoë 42' })),
  ...SCRIPT_SAMPLES.map(({ script, words }) =>
    createDesign(`${script} text`, 'nameplate', { ...LARGE_PLATE, text: words.slice(0, 4).join(' ') }),
  ),
  createDesign('a QR code of non-ASCII text', 'qr-stand', { qrPayload: 'Café ☕ 你好' }),
  createDesign('each file format', 'nameplate', { text: '<Zoë> & 🏠' }, Object.keys(FILE_OPTIONS)),
];

const INVALID_DESIGNS = [
  createDesign('a value out of range', 'nameplate', { widthMm: 500 }),
  createDesign('text that does not fit', 'plant-label', { text: 'W'.repeat(120) }),
  createDesign('unmapped Braille', 'braille-tag', { text: 'a中' }),
];

describe('the generator on Hermes', () => {
  let nodeDigests;
  let hermesDigests;

  beforeAll(async () => {
    const designs = [...VALID_DESIGNS, ...INVALID_DESIGNS];
    [hermesDigests, nodeDigests] = await Promise.all([
      digestOnHermes(designs),
      digestDesigns(designs, createNodeFontLibrary()),
    ]);
  });

  it.each(VALID_DESIGNS.map(({ name }) => name))('gives the same bytes as on Node for %s', (name) => {
    expect(hermesDigests[name]).toHaveProperty('meshes');
    expect(hermesDigests[name]).toEqual(nodeDigests[name]);
  });

  it.each(INVALID_DESIGNS.map(({ name }) => name))('gives the same errors as on Node for %s', (name) => {
    expect(hermesDigests[name]).toHaveProperty('errors');
    expect(hermesDigests[name]).toEqual(nodeDigests[name]);
  });
});

import { applyEdit } from '@label-designer/generator/design/editDesign';
import { TEMPLATES } from '@label-designer/generator/design/templates';
import { toGridUnits } from '@label-designer/generator/geometry/grid';
import { computeBounds, resolveFootprint } from '@label-designer/generator/geometry/region';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildParams, buildValidModel, createParams, fonts } from './buildDesign';

const HAIRLINES = { text: 'eee', fontId: 'playfair-display', fontSizeMm: 4 };
const SMALL_BED = { bedWidthMm: 180, bedDepthMm: 180 };
const ONE_NOZZLE = { isMultiColor: false };
const WHITE_ON_WHITE = { colors: { base: '#FFFFFF', text: '#F5F5F5', border: '#F5F5F5' } };
const INLAY = { embossMode: 'engraved', inlay: true };

async function checkParams(params, printerOverrides = {}) {
  const result = await buildParams(params);
  if (!result.ok) throw new Error(`Expected a model, got errors: ${JSON.stringify(result.errors)}`);
  return runTask(checkPrint(result.model, { ...DEFAULT_PRINTER, ...printerOverrides }, fonts));
}

const PROBLEM_CASES = [
  { name: 'thin strokes', templateId: 'nameplate', overrides: HAIRLINES, message: /strokes are thinner/ },
  {
    name: 'strokes too thin for a wide nozzle',
    templateId: 'nameplate',
    overrides: { text: 'Desk', fontId: 'inter', fontSizeMm: 4 },
    printer: { nozzleMm: 0.8 },
    message: /thinner than your 0.8 mm nozzle/,
  },
  {
    name: 'a small icon',
    templateId: 'nameplate',
    overrides: { text: '🏠', fontSizeMm: 5 },
    message: /strokes are thinner/,
  },
  {
    name: 'an icon whose strokes and gaps are both fine',
    templateId: 'drawer-label',
    overrides: { text: 'Bikes 🚲' },
    message: /strokes are thinner/,
  },
  {
    name: 'letters thickened until their gaps close',
    templateId: 'desk-sign',
    overrides: { text: 'M3 × 12 screws', fontId: 'alfa-slab-one', shape: 'tag', strokeOffsetMm: 0.3 },
    message: /gaps in the text/,
  },
  {
    name: 'crowded letters',
    templateId: 'nameplate',
    overrides: { text: 'HHH', fontId: 'inter', fontSizeMm: 10, letterSpacingMm: -1.7 },
    message: /gaps in the text/,
  },
  {
    name: 'narrow stencil bridges',
    templateId: 'nameplate',
    overrides: { text: 'MAX', fontId: 'black-ops-one', fontSizeMm: 4 },
    message: /gaps in the text/,
  },
  {
    name: 'a label wider than the bed',
    templateId: 'nameplate',
    overrides: { widthMm: 200 },
    printer: SMALL_BED,
    message: /200 × 25 mm.*180 × 180 mm bed$/,
  },
  {
    name: 'a label that fits only when turned',
    templateId: 'nameplate',
    overrides: { widthMm: 200 },
    printer: { bedWidthMm: 180 },
    message: /unless you turn it/,
  },
  {
    name: 'a label on the excluded corner',
    templateId: 'nameplate',
    overrides: { widthMm: 170, heightMm: 170 },
    printer: { ...SMALL_BED, excludedCorner: { widthMm: 18, depthMm: 28 } },
    message: /corner/,
  },
  {
    name: 'a thin spike',
    templateId: 'plant-label',
    overrides: { baseThicknessMm: 2, stakeLengthMm: 120 },
    message: /stake may bend/,
  },
  {
    name: 'a thin stake-shaped marker',
    templateId: 'herb-marker',
    overrides: { baseThicknessMm: 1.4 },
    message: /stake may bend/,
  },
  {
    name: 'text in the base’s colour',
    templateId: 'nameplate',
    overrides: WHITE_ON_WHITE,
    message: /colour/,
  },
  {
    name: 'a relief of one layer',
    templateId: 'nameplate',
    overrides: { reliefMm: 0.4 },
    printer: { layerHeightMm: 0.3 },
    message: /less than two 0.3 mm layers high/,
  },
  {
    name: 'an inlay on one nozzle',
    templateId: 'nameplate',
    overrides: INLAY,
    printer: ONE_NOZZLE,
    message: /flush/,
  },
];

describe.each(PROBLEM_CASES)('$name', ({ templateId, overrides, printer, message }) => {
  const params = createParams(templateId, overrides);

  test('gets one warning', async () => {
    const { warnings } = await checkParams(params, printer);

    expect(warnings).toMatchObject([{ message: expect.stringMatching(message) }]);
  });

  test('is ready to print after its fix', async () => {
    const [{ fix }] = (await checkParams(params, printer)).warnings;

    expect(await checkParams(applyEdit(params, fix.patch), printer)).toEqual({ warnings: [], marks: [] });
  });
});

describe('no false alarm', () => {
  const ALPHABET = 'ABCDEFGHIJKLM\nNOPQRSTUVWXYZ\nabcdefghijklm\nnopqrstuvwxyz\n0123456789&';
  const STURDY_FONT_IDS = ['inter', 'montserrat', 'bebas-neue', 'fredoka', 'roboto-slab', 'press-start-2p'];

  test.each(STURDY_FONT_IDS.flatMap((fontId) => [5, 14].map((fontSizeMm) => ({ fontId, fontSizeMm }))))(
    'for $fontId at $fontSizeMm mm',
    async (style) => {
      const params = createParams('nameplate', { ...style, text: ALPHABET, widthMm: 200, heightMm: 150 });

      expect((await checkParams(params)).warnings).toEqual([]);
    },
  );

  test('for an inlay on a printer with several colours', async () => {
    expect((await checkParams(createParams('nameplate', INLAY))).warnings).toEqual([]);
  });

  test('for Braille in the base’s colour', async () => {
    const params = createParams('braille-tag', { ...WHITE_ON_WHITE, brailleCaption: false });

    expect((await checkParams(params)).warnings).toEqual([]);
  });
});

describe('fixes', () => {
  test('thin strokes are thickened if that closes no gap', async () => {
    const { warnings } = await checkParams(createParams('nameplate', { ...HAIRLINES, fontSizeMm: 12 }));

    expect(warnings[0].fix?.label).toBe('Thicken the letters');
  });

  test('a brim is removed if that makes the label fit', async () => {
    const { warnings } = await checkParams(
      createParams('nameplate', { widthMm: 176, brim: true }),
      SMALL_BED,
    );

    expect(warnings[0].fix?.patch).toEqual({ brim: false });
  });

  test('none is offered if none works', async () => {
    const params = createParams('qr-stand', { qrPayload: 'x'.repeat(300), widthMm: 100, heightMm: 120 });

    const { warnings } = await checkParams(params, { bedWidthMm: 60, bedDepthMm: 60 });

    expect(warnings.map(({ fix }) => fix)).toEqual([undefined]);
  });

  test('every fix, applied to the design as typed, removes its warning and adds none', async () => {
    const design = fc.record({
      templateId: fc.constantFrom(...TEMPLATES.map(({ id }) => id)),
      text: fc.constantFrom('Max', 'Bee 🐝', 'Hannah Lee', '鬱金'),
      fontId: fc.constantFrom(...LABEL_FONTS.map(({ id }) => id)),
      fontSizeMm: fc.constantFrom(4, 6, 30),
      nozzleMm: fc.constantFrom(0.4, 0.6),
    });
    await fc.assert(
      fc.asyncProperty(design, async ({ templateId, nozzleMm, ...overrides }) => {
        const params = createParams(templateId, overrides);
        fc.pre((await buildParams(params)).ok);
        const { warnings } = await checkParams(params, { nozzleMm });
        for (const { field, fix } of warnings.filter((warning) => warning.fix)) {
          const fixedCheck = await checkParams(applyEdit(params, fix.patch), { nozzleMm });
          const otherFields = warnings.map((warning) => warning.field).filter((other) => other !== field);
          expect(otherFields).toEqual(
            expect.arrayContaining(fixedCheck.warnings.map((warning) => warning.field)),
          );
        }
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

test('marks lie on top of the thin letters only', async () => {
  const model = await buildValidModel('nameplate', { ...HAIRLINES, text: '➕ eee', fontSizeMm: 8 });
  const iconBounds = computeBounds(resolveFootprint(model.letters[0]));

  const { marks } = runTask(checkPrint(model, DEFAULT_PRINTER, fonts));

  const markBounds = computeBounds(marks.flatMap(({ footprint }) => resolveFootprint(footprint)));
  expect(markBounds.minX).toBeGreaterThan(iconBounds.maxX);
  expect(marks.map(({ z }) => z)).toEqual(Array(3).fill(toGridUnits(4.2)));
});

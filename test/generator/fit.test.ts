import { applyEdit } from '@label-designer/generator/design/editDesign';
import type { DesignParams } from '@label-designer/generator/design/params';
import { describe, expect, test } from 'vitest';
import { buildDesign, buildParams, buildValidModel, createParams } from './buildDesign';
import { expectBuildableDesign, expectMargins } from './designProperties';
import { getBoxSize, getPartBox } from './measureModel';

const TOO_LONG = { field: 'text', message: 'Text too long for this size' };
const PLAIN = { mounting: 'none', border: false, fontId: 'inter' } as const;

async function getTextBox(overrides: Partial<DesignParams>) {
  return getPartBox(await buildValidModel('nameplate', { ...PLAIN, text: 'HI', ...overrides }), 'text');
}

describe('auto-fit', () => {
  test('keeps a size that fits', async () => {
    expect(getBoxSize(await getTextBox({ fontSizeMm: 12 }))[1]).toBe(12);
  });

  test('shrinks text only as far as the 2 mm margin', async () => {
    expect(getBoxSize(await getTextBox({ fontSizeMm: 100 }))[1]).toBe(20.9);
  });

  test('fits the real outline, not its bounding box', async () => {
    expectMargins(
      await buildValidModel('nameplate', { ...PLAIN, shape: 'oval', text: 'WW\nWW', fontSizeMm: 40 }),
    );
  });

  test('fits thickened descenders and accents', async () => {
    const overrides = { ...PLAIN, text: 'Ågjy', fontId: 'lobster', fontSizeMm: 40, strokeOffsetMm: 1 };
    expectMargins(await buildValidModel('nameplate', overrides));
  });

  test('stops at 4 mm', async () => {
    const result = await buildDesign('plant-label', { widthMm: 10, heightMm: 10, text: 'basil '.repeat(20) });
    expect(result).toMatchObject({ errors: [TOO_LONG] });
  });

  test('turned off, overflow is an error whose fix turns it on', async () => {
    const result = await buildDesign('nameplate', { fontSizeMm: 40, autoFit: false });
    expect(result).toMatchObject({ errors: [{ ...TOO_LONG, fix: { patch: { autoFit: true } } }] });
  });

  test('never scales Braille', async () => {
    expect(await buildDesign('braille-tag', { text: 'abcdefghijklmnop' })).toMatchObject({
      errors: [TOO_LONG],
    });
  });

  test('a resize fix works where smaller letters fit worse than larger ones', async () => {
    const heart = { shape: 'heart', widthMm: 10, heightMm: 151, border: true, mounting: 'none' } as const;
    const caption = {
      text: 'G(F',
      fontId: 'jetbrains-mono',
      fontSizeMm: 50,
      letterSpacingMm: 7.2,
      textAlign: 'left',
    } as const;
    await expectBuildableDesign(
      createParams('qr-stand', { ...heart, ...caption, qrPayload: 'x'.repeat(56) }),
    );
  });

  test('a resize fix grows only the width where that is enough', async () => {
    const params = createParams('nameplate', { text: 'Featherstonehaugh-Cholmondeley' });
    expect(await buildParams(params)).toMatchObject({
      errors: [{ fix: { label: expect.stringMatching(/^Resize to 1\d\d × 25 mm$/) } }],
    });
  });
});

describe('auto-width', () => {
  test('keeps the font size of a long name', async () => {
    const model = await buildValidModel('keychain', { text: 'Alexandrina' });
    expect(model.params.fontSizeMm).toBe(createParams('keychain').fontSizeMm);
  });

  test('follows the length of the text', async () => {
    const [short, long] = await Promise.all(
      ['Al', 'Alexandrina'].map((text) => buildValidModel('keychain', { text })),
    );
    expect(getBoxSize(long.labelBox)[0]).toBeGreaterThan(2 * getBoxSize(short.labelBox)[0]);
  });

  test('stops at 200 mm and then shrinks the text', async () => {
    const { params } = await buildValidModel('keychain', { text: 'Wolfeschlegelsteinhausenbergerdorff' });
    expect([params.widthMm, params.fontSizeMm < 12]).toEqual([200, true]);
  });
});

describe('word wrap', () => {
  const text = 'Please close the gate behind you';

  test('gives larger letters than one line', async () => {
    const [unwrapped, wrapped] = await Promise.all(
      [false, true].map((wordWrap) =>
        buildValidModel('nameplate', { ...PLAIN, text, widthMm: 120, wordWrap }),
      ),
    );
    expect(wrapped.params.fontSizeMm).toBeGreaterThan(1.3 * unwrapped.params.fontSizeMm);
  });

  test('auto-fit finds the same line breaks from any font size', async () => {
    const overrides = {
      ...PLAIN,
      text: 'WWW iiiiii WW iiii W iii',
      letterSpacingMm: 5,
      wordWrap: true,
      heightMm: 50,
    };
    expect(await getTextBox({ ...overrides, fontSizeMm: 100 })).toEqual(
      await getTextBox({ ...overrides, fontSizeMm: 15 }),
    );
  });

  test('leaves a line that fits', async () => {
    expect(await getTextBox({ text: 'A B', wordWrap: true })).toEqual(await getTextBox({ text: 'A B' }));
  });
});

describe('position', () => {
  test('a descender does not move the baseline', async () => {
    expect((await getTextBox({ text: 'Hp' })).max[1]).toBeCloseTo(
      (await getTextBox({ text: 'H' })).max[1],
      1,
    );
  });

  test.each([
    ['left', 'min', -37],
    ['right', 'max', 37],
  ] as const)('%s alignment moves the text to that side', async (textAlign, side, expectedX) => {
    expect((await getTextBox({ textAlign }))[side][0]).toBeCloseTo(expectedX, 1);
  });

  test('an offset moves the text by its amount', async () => {
    const [centered, moved] = [
      await getTextBox({}),
      await getTextBox({ textOffsetXMm: 7, textOffsetYMm: -3 }),
    ];
    expect(moved.min.map((value, axis) => value - centered.min[axis])).toEqual([7, -3, 0]);
  });

  test('an offset stops at the margin', async () => {
    const { max } = await getTextBox({ shape: 'rect', textOffsetXMm: 100, textOffsetYMm: 100 });
    expect(max).toEqual([expect.closeTo(38, 1), expect.closeTo(10.45, 1), expect.closeTo(4.2)]);
  });
});

describe('QR size', () => {
  const LONG_CODE = { text: '', qrPayload: 'x'.repeat(300), shape: 'rect' } as const;

  test('the error names the size needed', async () => {
    expect(await buildDesign('qr-stand', { ...LONG_CODE, widthMm: 76 })).toMatchObject({
      errors: [{ field: 'qrPayload', message: 'This QR code needs a clear area of 77 × 77 mm' }],
    });
  });

  test('the size needed is enough', async () => {
    const model = await buildValidModel('qr-stand', { ...LONG_CODE, widthMm: 77, heightMm: 77 });
    expect(getBoxSize(getPartBox(model, 'text')).slice(0, 2)).toEqual([69, 69]);
  });

  test('the fix makes room for the caption too', async () => {
    const params = createParams('qr-stand', { qrPayload: LONG_CODE.qrPayload, widthMm: 30, heightMm: 30 });
    const result = await buildParams(params);
    const patch = result.ok ? {} : result.errors[0].fix!.patch;
    expect((await buildParams(applyEdit(params, patch))).ok).toBe(true);
  });
});

test('auto-width leaves the letters on a heart as large as a fixed width does', async () => {
  const heart = { text: 'Jo', shape: 'heart', heightMm: 30 } as const;
  const fixedModel = await buildValidModel('keychain', { ...heart, autoWidth: false, widthMm: 40 });

  const model = await buildValidModel('keychain', heart);

  expect(model.params.fontSizeMm).toBeGreaterThanOrEqual(fixedModel.params.fontSizeMm);
});

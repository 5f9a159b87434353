import { SHAPES } from '@label-designer/generator/design/options';
import { describe, expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';
import { expectGuarantees } from './guarantees';
import { getBoxSize, getPartZRange, sliceOutlines } from './measureModel';

describe('shapes', () => {
  const SIZED_SHAPES = SHAPES.filter((shape) => shape !== 'textOutline' && shape !== 'brick');

  test.each(SIZED_SHAPES)('%s measures exactly its width and height', async (shape) => {
    const model = await buildValidModel('nameplate', { shape, heightMm: 40, mounting: 'none' });
    expect(getBoxSize(model.labelBox)).toEqual([80, 40, 4.2]);
  });

  test('empty text gives a blank plate', async () => {
    const model = await buildValidModel('nameplate', { text: ' \n', border: false });
    expect(model.pieces[0].parts.map(({ name }) => name)).toEqual(['base']);
  });

  test('a text outline joins distant words, dots and lines into one piece', async () => {
    const text = 'i    j\n\n. .';
    expectGuarantees(await buildValidModel('name-keychain', { text, fontId: 'inter', heightMm: 120 }));
  });

  test('a text outline stays within its width and height', async () => {
    const model = await buildValidModel('nameplate', {
      shape: 'textOutline',
      mounting: 'none',
      fontSizeMm: 100,
    });
    const [width, height] = getBoxSize(model.labelBox);
    expect(width <= 80 && height <= 25).toBe(true);
  });
});

describe('emboss modes', () => {
  test('raised text and the border stand on the base', async () => {
    const model = await buildValidModel('nameplate');
    expect([getPartZRange(model, 'text'), getPartZRange(model, 'border')]).toEqual([
      [3, 4.2],
      [3, 4.2],
    ]);
  });

  test('engraved text is the top 0.4 of the floor of its recess', async () => {
    const model = await buildValidModel('nameplate', { embossMode: 'engraved' });
    expect(getPartZRange(model, 'text')).toEqual([1.4, 1.8]);
  });

  test('an inlay fills its recess flush', async () => {
    const model = await buildValidModel('nameplate', { embossMode: 'engraved', inlay: true });
    expect(getPartZRange(model, 'text')).toEqual([1.8, 3]);
  });

  test('Braille dots are 0.6 high whatever the relief', async () => {
    const model = await buildValidModel('braille-tag', {
      brailleCaption: false,
      reliefMm: 3,
      baseThicknessMm: 2,
    });
    expect(getPartZRange(model, 'text')).toEqual([2, 2.6]);
  });

  test('a Braille caption is 9.5 above the dots', async () => {
    const model = await buildValidModel('braille-tag', { text: 'l', fontId: 'inter', baseThicknessMm: 2 });
    const [letter, topDot] = sliceOutlines(model.pieces[0], 2.001).sort((a, b) => b.y - a.y);
    expect(letter.y - letter.height / 2 - (topDot.y + topDot.height / 2)).toBeCloseTo(9.5, 1);
  });
});

describe('structure', () => {
  test('the border is as wide as the wall', async () => {
    const model = await buildValidModel('nameplate', { text: '', wallMm: 2 });
    expect(sliceOutlines(model.pieces[0], 4)).toMatchObject([
      { width: 80, height: 25 },
      { width: 76, height: 21 },
    ]);
  });

  test('the chamfer is 0.5 at 45°', async () => {
    const [label] = (await buildValidModel('nameplate', { chamfer: true })).pieces;
    expect([0.001, 0.25, 0.5].map((z) => sliceOutlines(label, z)[0].width)).toEqual([79, 79.5, 80]);
  });

  test('the brim is 5 wide and 0.2 high', async () => {
    const [label] = (await buildValidModel('nameplate', { brim: true })).pieces;
    expect([0.19, 0.21].map((z) => sliceOutlines(label, z)[0].width)).toEqual([90, 80]);
  });

  test('the brim counts in the brim box but not in the label box', async () => {
    const { labelBox, brimBox } = await buildValidModel('nameplate', { brim: true });
    expect([getBoxSize(labelBox), getBoxSize(brimBox!)]).toEqual([
      [80, 25, 4.2],
      [90, 35, 4.2],
    ]);
  });
});

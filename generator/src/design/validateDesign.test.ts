import { describe, expect, test } from 'vitest';
import { applyEdit } from './editDesign';
import type { DesignField, DesignParams } from './params';
import { getTemplate } from './templates';
import { validateDesign } from './validateDesign';

const nameplate = getTemplate('nameplate').defaults;
const BRICK = { shape: 'brick', mounting: 'studs' } as const;

const INVALID_DESIGNS: [string, DesignField, Partial<DesignParams>][] = [
  ['a width under 10', 'widthMm', { widthMm: 9.9 }],
  ['a height over 200', 'heightMm', { heightMm: 201 }],
  ['a thickness that is not a number', 'baseThicknessMm', { baseThicknessMm: NaN }],
  ['an infinite relief', 'reliefMm', { reliefMm: Infinity }],
  ['a hole under 2', 'holeDiameterMm', { holeDiameterMm: 1 }],
  ['a corner radius over half the shorter side', 'cornerRadiusMm', { cornerRadiusMm: 13 }],
  ['a wall between two steps', 'wallMm', { wallMm: 1.3 }],
  ['seven lines', 'text', { text: 'a\nb\nc\nd\ne\nf\ng' }],
  ['121 characters', 'text', { text: 'x'.repeat(121) }],
  ['an unknown font', 'fontId', { fontId: 'comic-sans' }],
  ['a colour name', 'colors', { colors: { ...nameplate.colors, text: 'blue' } }],
  ['studs on a plate', 'mounting', { mounting: 'studs' }],
  ['screws on a brick', 'mounting', { shape: 'brick' }],
  ['an engraving without a floor', 'reliefMm', { embossMode: 'engraved', reliefMm: 2 }],
  ['a pocket deeper than the base', 'magnetHeightMm', { mounting: 'magnet', magnetHeightMm: 3 }],
  [
    'a pocket and an engraving too deep for any base',
    'magnetHeightMm',
    { mounting: 'magnet', magnetHeightMm: 5, embossMode: 'engraved', reliefMm: 5, wallMm: 4 },
  ],
  ['a countersink deeper than the base', 'countersink', { countersink: true, holeDiameterMm: 6 }],
  ['an engraved flat brick', 'embossMode', { ...BRICK, embossMode: 'engraved', reliefMm: 0.4 }],
  ['a brick roof that fills the cavity', 'wallMm', { ...BRICK, border: false, wallMm: 2 }],
  ['a border over the studs', 'wallMm', { ...BRICK, baseThicknessMm: 9.6, wallMm: 1.6 }],
];

describe.each(INVALID_DESIGNS)('%s', (_, field, overrides) => {
  const params = { ...nameplate, ...overrides };

  test(`is an error at ${field}`, () => {
    expect(validateDesign(params).map((issue) => issue.field)).toEqual([field]);
  });

  test('is resolved by its fix', () => {
    const [{ fix }] = validateDesign(params);
    expect(validateDesign(applyEdit(params, fix!.patch))).toEqual([]);
  });
});

test('a range error names the range', () => {
  expect(validateDesign({ ...nameplate, widthMm: 250 })).toEqual([
    {
      field: 'widthMm',
      message: 'Width must be between 10 and 200 mm',
      fix: { label: 'Set to 200 mm', patch: { widthMm: 200 } },
    },
  ]);
});

test('a field that does not apply is not validated', () => {
  expect(validateDesign({ ...nameplate, stakeLengthMm: 0 })).toEqual([]);
});

test('characters are counted as graphemes, without line breaks', () => {
  const line = 'e\u0301'.repeat(60);
  expect(validateDesign({ ...nameplate, text: `${line}\r\n${line}` })).toEqual([]);
});

test('an engraving may leave exactly the wall thickness', () => {
  expect(validateDesign({ ...nameplate, embossMode: 'engraved', reliefMm: 1.8 })).toEqual([]);
});

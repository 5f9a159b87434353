import { roundLength } from '@label-designer/generator/design/length';
import { LIMITS, type NumericField } from '@label-designer/generator/design/limits';
import {
  EMBOSS_MODES,
  KEYRING_POSITIONS,
  MOUNTINGS,
  SCREW_COUNTS,
  SHAPES,
  TEXT_ALIGNMENTS,
} from '@label-designer/generator/design/options';
import type { DesignParams } from '@label-designer/generator/design/params';
import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import fc from 'fast-check';

const CHARACTERS = [
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789.,:!?&@%#"\'-_()/éñÅçßřø',
];

/** Any step of the field's range, with both limits far more likely than the others. */
function createLimitArbitrary(field: NumericField): fc.Arbitrary<number> {
  const { min, max, step } = LIMITS[field];
  const stepCount = Math.round((max - min) / step);
  const anyStep = fc
    .noBias(fc.integer({ min: 0, max: stepCount }))
    .map((index) => roundLength(min + index * step));
  return fc.oneof({ arbitrary: anyStep, weight: 4 }, fc.constantFrom(min, max));
}

/** Mostly `usualValue`, for fields whose extremes make most designs too large for their plate. */
function createUsualArbitrary(field: NumericField, usualValue: number): fc.Arbitrary<number> {
  return fc.oneof({ arbitrary: fc.constant(usualValue), weight: 2 }, createLimitArbitrary(field));
}

const wordArbitrary = fc.string({
  unit: fc.noBias(fc.constantFrom(...CHARACTERS)),
  minLength: 1,
  maxLength: 7,
});
const lineArbitrary = fc.array(wordArbitrary, { maxLength: 3 }).map((words) => words.join(' '));
const textArbitrary = fc.oneof(
  { arbitrary: wordArbitrary, weight: 3 },
  { arbitrary: fc.array(lineArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n')), weight: 3 },
  fc.array(lineArbitrary, { minLength: 4, maxLength: 7 }).map((lines) => lines.join('\n')),
);

/** Designs with every field in its range. Many cannot be built as a whole. */
export const designArbitrary: fc.Arbitrary<DesignParams> = fc.noBias(
  fc.record({
    text: textArbitrary,
    fontId: fc.constantFrom(...LABEL_FONTS.map(({ id }) => id)),
    fontSizeMm: createLimitArbitrary('fontSizeMm'),
    lineSpacing: createUsualArbitrary('lineSpacing', 1),
    textAlign: fc.constantFrom(...TEXT_ALIGNMENTS),
    letterSpacingMm: createUsualArbitrary('letterSpacingMm', 0),
    secondaryLineScale: createUsualArbitrary('secondaryLineScale', 1),
    strokeOffsetMm: createUsualArbitrary('strokeOffsetMm', 0),
    textOffsetXMm: createUsualArbitrary('textOffsetXMm', 0),
    textOffsetYMm: createUsualArbitrary('textOffsetYMm', 0),
    wordWrap: fc.boolean(),
    autoFit: fc.constantFrom(true, true, true, false),

    embossMode: fc.constantFrom(...EMBOSS_MODES),
    reliefMm: createLimitArbitrary('reliefMm'),
    inlay: fc.boolean(),
    brailleCaption: fc.boolean(),
    qrPayload: fc.string({ minLength: 1, maxLength: 60, size: 'max' }).map((suffix) => `q${suffix}`),

    shape: fc.constantFrom(...SHAPES),
    widthMm: createLimitArbitrary('widthMm'),
    heightMm: createLimitArbitrary('heightMm'),
    baseThicknessMm: createLimitArbitrary('baseThicknessMm'),
    cornerRadiusMm: fc.oneof(fc.constantFrom(0, 0.1, 0.5, 4), createLimitArbitrary('cornerRadiusMm')),
    autoWidth: fc.boolean(),
    border: fc.boolean(),

    mounting: fc.constantFrom(...MOUNTINGS),
    holeDiameterMm: createLimitArbitrary('holeDiameterMm'),
    keyringPosition: fc.constantFrom(...KEYRING_POSITIONS),
    screwCount: fc.constantFrom(...SCREW_COUNTS),
    countersink: fc.boolean(),
    stakeLengthMm: createLimitArbitrary('stakeLengthMm'),
    magnetDiameterMm: createLimitArbitrary('magnetDiameterMm'),
    magnetHeightMm: createLimitArbitrary('magnetHeightMm'),
    fitOffsetMm: createLimitArbitrary('fitOffsetMm'),

    chamfer: fc.boolean(),
    brim: fc.boolean(),
    wallMm: createUsualArbitrary('wallMm', 1.2),

    colors: fc.constantFrom(
      { base: '#FFFFFF', text: '#1E3A8A', border: '#D9A441' },
      { base: '#111111', text: '#FFFFFF', border: '#FFFFFF' },
    ),
  }),
);

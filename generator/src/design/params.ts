import { type } from 'arktype';
import { EMBOSS_MODES, KEYRING_POSITIONS, MOUNTINGS, SCREW_COUNTS, SHAPES, TEXT_ALIGNMENTS } from './options';

/**
 * The structure of a design's parameters. It has no ranges, so that a draft with an out-of-range
 * value is restored as typed; `validateDesign` applies the limits.
 */
export const designParamsSchema = type({
  text: 'string',
  fontId: 'string',
  fontSizeMm: 'number',
  lineSpacing: 'number',
  textAlign: type.enumerated(...TEXT_ALIGNMENTS),
  letterSpacingMm: 'number',
  secondaryLineScale: 'number',
  strokeOffsetMm: 'number',
  textOffsetXMm: 'number',
  textOffsetYMm: 'number',
  wordWrap: 'boolean',
  autoFit: 'boolean',

  embossMode: type.enumerated(...EMBOSS_MODES),
  reliefMm: 'number',
  inlay: 'boolean',
  brailleCaption: 'boolean',
  qrPayload: 'string | null',

  shape: type.enumerated(...SHAPES),
  widthMm: 'number',
  heightMm: 'number',
  baseThicknessMm: 'number',
  cornerRadiusMm: 'number',
  autoWidth: 'boolean',
  border: 'boolean',

  mounting: type.enumerated(...MOUNTINGS),
  holeDiameterMm: 'number',
  keyringPosition: type.enumerated(...KEYRING_POSITIONS),
  screwCount: type.enumerated(...SCREW_COUNTS),
  countersink: 'boolean',
  stakeLengthMm: 'number',
  magnetDiameterMm: 'number',
  magnetHeightMm: 'number',
  fitOffsetMm: 'number',

  chamfer: 'boolean',
  brim: 'boolean',
  wallMm: 'number',

  colors: { base: 'string', text: 'string', border: 'string' },
});

export type DesignParams = typeof designParamsSchema.infer;
export type DesignField = keyof DesignParams;

import type { Mounting, Shape } from './options';
import type { DesignField, DesignParams } from './params';

const SHAPES_WITH_CORNER_RADIUS: Shape[] = ['rounded', 'tag', 'stake', 'hexagon'];
const MOUNTINGS_WITH_HOLES: Mounting[] = ['keyring', 'screws', 'tieSlots'];
const MOUNTINGS_WITH_FIT: Mounting[] = ['tieSlots', 'magnet', 'stand', 'studs'];

/** Returns whether `text` is set in a font, as the main content or as a caption. */
export function hasLetters({ embossMode, brailleCaption }: DesignParams): boolean {
  return embossMode !== 'braille' || brailleCaption;
}

const CONDITIONS: Partial<Record<DesignField, (params: DesignParams) => boolean>> = {
  fontId: hasLetters,
  fontSizeMm: hasLetters,
  lineSpacing: hasLetters,
  letterSpacingMm: hasLetters,
  secondaryLineScale: hasLetters,
  strokeOffsetMm: hasLetters,
  wordWrap: hasLetters,
  autoFit: hasLetters,
  textOffsetXMm: ({ shape }) => shape !== 'textOutline',
  textOffsetYMm: ({ shape }) => shape !== 'textOutline',
  reliefMm: (params) => hasLetters(params) || params.border,
  inlay: ({ embossMode }) => embossMode === 'engraved',
  brailleCaption: ({ embossMode }) => embossMode === 'braille',
  qrPayload: ({ embossMode }) => embossMode === 'qr',
  cornerRadiusMm: ({ shape }) => SHAPES_WITH_CORNER_RADIUS.includes(shape),
  holeDiameterMm: ({ mounting }) => MOUNTINGS_WITH_HOLES.includes(mounting),
  keyringPosition: ({ mounting }) => mounting === 'keyring',
  screwCount: ({ mounting }) => mounting === 'screws',
  countersink: ({ mounting }) => mounting === 'screws',
  stakeLengthMm: ({ mounting }) => mounting === 'stake',
  magnetDiameterMm: ({ mounting }) => mounting === 'magnet',
  magnetHeightMm: ({ mounting }) => mounting === 'magnet',
  fitOffsetMm: ({ mounting }) => MOUNTINGS_WITH_FIT.includes(mounting),
};

/** Returns whether `field` can affect the model of `params`. Other fields are neither shown nor validated. */
export function isFieldApplicable(params: DesignParams, field: DesignField): boolean {
  return CONDITIONS[field]?.(params) ?? true;
}

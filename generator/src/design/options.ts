export const EMBOSS_MODES = ['raised', 'engraved', 'braille', 'qr'] as const;
export type EmbossMode = (typeof EMBOSS_MODES)[number];

export const SHAPES = [
  'rect',
  'rounded',
  'oval',
  'tag',
  'strip',
  'stake',
  'hexagon',
  'heart',
  'bone',
  'textOutline',
  'brick',
] as const;
export type Shape = (typeof SHAPES)[number];

export const MOUNTINGS = [
  'none',
  'keyring',
  'screws',
  'stake',
  'tieSlots',
  'magnet',
  'stand',
  'studs',
] as const;
export type Mounting = (typeof MOUNTINGS)[number];

export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];

export const KEYRING_POSITIONS = ['left', 'top'] as const;
export const SCREW_COUNTS = [2, 4] as const;

/** The colour parts, in the order in which exports assign extruders. */
export const PART_NAMES = ['base', 'text', 'border'] as const;
export type PartName = (typeof PART_NAMES)[number];

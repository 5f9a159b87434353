import type { Mounting, PartName, Shape } from '@label-designer/generator/design/options';

export const SHAPE_LABELS: Record<Shape, string> = {
  rect: 'Rectangle',
  rounded: 'Rounded',
  oval: 'Oval',
  tag: 'Tag',
  strip: 'Strip',
  stake: 'Marker',
  hexagon: 'Hexagon',
  heart: 'Heart',
  bone: 'Bone',
  textOutline: 'Letters',
  brick: 'Brick',
};

export const MOUNTING_LABELS: Record<Mounting, string> = {
  none: 'None',
  keyring: 'Keyring',
  screws: 'Screws',
  stake: 'Stake',
  tieSlots: 'Tie slots',
  magnet: 'Magnet',
  stand: 'Stand',
  studs: 'Studs',
};

export const PART_LABELS: Record<PartName, string> = { base: 'Base', text: 'Text', border: 'Border' };

import type { EmbossMode, Mounting, Shape } from '@label-designer/generator/design/options';
import type { DesignParams } from '@label-designer/generator/design/params';
import type { Model } from '@label-designer/generator/model/model';
import { listBoxLengths } from './formatSize';

const SHAPE_PHRASES: Record<Shape, string> = {
  rect: 'a rectangular label',
  rounded: 'a label with rounded corners',
  oval: 'an oval label',
  tag: 'a tag with one tapered end',
  strip: 'a strip with round ends',
  stake: 'a pointed marker',
  hexagon: 'a hexagonal label',
  heart: 'a heart-shaped label',
  bone: 'a bone-shaped label',
  textOutline: 'a label that follows its letters',
  brick: 'a toy brick',
};

const MOUNTING_PHRASES: Record<Mounting, string> = {
  none: '',
  keyring: 'It has a keyring hole.',
  screws: 'It has screw holes.',
  stake: 'It has a stake.',
  tieSlots: 'It has slots for a cable tie.',
  magnet: 'It has a magnet pocket underneath.',
  stand: 'It leans in a stand.',
  studs: 'It has studs on top.',
};

const EMBOSS_PHRASES: Record<EmbossMode, string> = {
  raised: 'Raised text',
  engraved: 'Engraved text',
  braille: 'Braille',
  qr: 'A QR code with the caption',
};

function describeText({ text, embossMode }: DesignParams): string {
  const line = text.trim().replace(/\s*\n\s*/g, ', ');
  if (line !== '') return `${EMBOSS_PHRASES[embossMode]}: ${line}.`;
  return embossMode === 'qr' ? 'A QR code.' : 'No text.';
}

/** Returns what a screen reader says for the viewport. */
export function describeModel({ params, labelBox }: Model): string {
  return [
    `3D preview of ${SHAPE_PHRASES[params.shape]}, ${listBoxLengths(labelBox).join(' by ')} millimetres.`,
    describeText(params),
    MOUNTING_PHRASES[params.mounting],
  ]
    .join(' ')
    .trim();
}

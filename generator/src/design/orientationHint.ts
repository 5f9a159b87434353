import type { EmbossMode, Mounting } from './options';
import type { DesignParams } from './params';

const TOP_FACE_NAMES: Record<EmbossMode, string> = {
  raised: 'text',
  engraved: 'text',
  braille: 'dots',
  qr: 'code',
};

const MOUNTING_HINTS: Partial<Record<Mounting, string>> = {
  stake: 'Lying flat, the layers run along the stake and make it strong.',
  magnet: 'The printer bridges the pocket underneath. Glue the magnet in afterwards.',
  stand: 'The foot prints beside the label, slot up. Push the two together afterwards.',
  studs: 'Keep supports off: the printer bridges the hollow underside, and supports would block it.',
};

/** Returns how to orient the design in a slicer, in the user's words. */
export function getOrientationHint({ embossMode, mounting }: DesignParams): string {
  return [
    `Print it flat with the ${TOP_FACE_NAMES[embossMode]} facing up, as exported. No supports needed.`,
    MOUNTING_HINTS[mounting],
    embossMode === 'braille' && 'Thin layers make the dots smoother to read.',
  ]
    .filter(Boolean)
    .join(' ');
}

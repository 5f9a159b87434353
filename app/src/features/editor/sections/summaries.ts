import { countStuds } from '@label-designer/generator/design/brick';
import type { DesignParams } from '@label-designer/generator/design/params';
import { findLabelFont } from '@label-designer/generator/text/fontCatalog';
import { formatLength } from '../../viewport/formatSize';
import { SHAPE_LABELS } from './optionLabels';

const SEPARATOR = ' · ';

export function summarizeText({ text, embossMode, fontId }: DesignParams): string {
  const fontName = findLabelFont(fontId)?.name;
  const style = { raised: fontName, engraved: fontName, braille: 'Braille', qr: 'QR code' }[embossMode];
  return [text.trim().replace(/\s+/g, ' '), style].filter(Boolean).join(SEPARATOR);
}

export function summarizeShape({ shape, widthMm, heightMm }: DesignParams): string {
  const size =
    shape === 'brick'
      ? `${countStuds(widthMm)} × ${countStuds(heightMm)} studs`
      : `${formatLength(widthMm)} × ${formatLength(heightMm)} mm`;
  return SHAPE_LABELS[shape] + SEPARATOR + size;
}

export function summarizeMounting(params: DesignParams): string {
  return {
    none: 'None',
    keyring: 'Keyring hole',
    screws: `${params.screwCount} screw holes`,
    stake: `${formatLength(params.stakeLengthMm)} mm stake`,
    tieSlots: 'Cable-tie slots',
    magnet: `${formatLength(params.magnetDiameterMm)} × ${formatLength(params.magnetHeightMm)} mm magnet`,
    stand: 'Stand',
    studs: 'Brick studs',
  }[params.mounting];
}

export function summarizeStructure({ chamfer, brim }: DesignParams): string {
  return [chamfer && 'Chamfer', brim && 'Brim'].filter(Boolean).join(SEPARATOR) || 'Plain';
}

import type { DesignParams } from '@label-designer/generator/design/params';

const NEUTRAL_TINT = '#E6E8EC';
/** A colour whose channels differ by less than this counts as grey. */
const MIN_CHROMA = 32;
const TINT_MIN_CHANNEL = 224;
const TINT_MAX_CHANNEL = 249;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns a pastel with the hue of the base or, if the base is grey, of the text, as `#RRGGBB`. */
export function getTileTint({ base, text }: DesignParams['colors']): string {
  for (const channels of [base, text].map(parseChannels)) {
    const minChannel = Math.min(...channels);
    const chroma = Math.max(...channels) - minChannel;
    if (chroma < MIN_CHROMA) continue;
    const scale = (TINT_MAX_CHANNEL - TINT_MIN_CHANNEL) / chroma;
    const tintChannels = channels.map((channel) =>
      Math.round(TINT_MIN_CHANNEL + (channel - minChannel) * scale),
    );
    return `#${tintChannels.map((channel) => channel.toString(16)).join('')}`;
  }
  return NEUTRAL_TINT;
}

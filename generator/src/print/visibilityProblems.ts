import { computeContrastRatio } from '../color/contrast';
import { formatLength, roundLength } from '../design/length';
import type { DesignParams } from '../design/params';
import type { Model } from '../model/model';
import type { Printer } from './printer';
import { type Problem, roundUpToStep } from './problem';

/** Lower than for text on a screen, because relief and hue also set printed letters apart. */
const MIN_CONTRAST_RATIO = 1.5;
/** The colour below shows through a single layer. */
const MIN_RELIEF_LAYER_COUNT = 2;

const WHITE = '#FFFFFF';
const BLACK = '#111111';

function isInlaid({ embossMode, inlay }: DesignParams): boolean {
  return embossMode === 'engraved' && inlay;
}

export function findContrastProblem({ params: { colors }, letters }: Model): Problem | null {
  if (letters.length === 0 || computeContrastRatio(colors.text, colors.base) >= MIN_CONTRAST_RATIO)
    return null;

  const isBaseDark = computeContrastRatio(WHITE, colors.base) > computeContrastRatio(BLACK, colors.base);
  return {
    field: 'colors',
    message: 'The text is too close in colour to the base to stand out',
    candidateFixes: [
      {
        label: `Make the text ${isBaseDark ? 'white' : 'black'}`,
        patch: { colors: { ...colors, text: isBaseDark ? WHITE : BLACK } },
      },
    ],
  };
}

export function findReliefProblem({ params, letters }: Model, printer: Printer): Problem | null {
  const hasRelief = params.embossMode === 'qr' || (letters.length > 0 && !isInlaid(params));
  const minReliefMm = roundLength(MIN_RELIEF_LAYER_COUNT * printer.layerHeightMm);
  if (!hasRelief || params.reliefMm >= minReliefMm) return null;

  const reliefMm = roundUpToStep('reliefMm', minReliefMm);
  const extent = params.embossMode === 'engraved' ? 'deep' : 'high';
  const subject = params.embossMode === 'qr' ? 'code' : 'text';
  return {
    field: 'reliefMm',
    message: `The ${subject} is less than two ${formatLength(printer.layerHeightMm)} layers ${extent}, so it will look faint`,
    candidateFixes: [{ label: `Make it ${formatLength(reliefMm)} ${extent}`, patch: { reliefMm } }],
  };
}

/** An inlay shares its layers with the base, so a change of filament cannot colour it. */
export function findInlayProblem({ params, letters }: Model, printer: Printer): Problem | null {
  if (printer.isMultiColor || letters.length === 0 || !isInlaid(params)) return null;
  return {
    field: 'inlay',
    message: 'Your printer prints one colour at a time, so text that lies flush with the base won’t show',
    candidateFixes: [{ label: 'Leave the text recessed', patch: { inlay: false } }],
  };
}

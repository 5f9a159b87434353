import { computeContrastRatio, computeLuminance } from '../color/contrast';
import type { DesignIssue } from '../design/issue';
import type { DesignParams } from '../design/params';

/** In code points, so that any payload within the limit also fits a level M code. */
export const MAX_QR_PAYLOAD_LENGTH = 300;
export const MIN_QR_MODULE_MM = 1;
const MIN_QR_CONTRAST_RATIO = 3;

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns whether the light modules are the raised ones, so that the code still reads dark on light. */
export function isQrInverted(colors: { base: string; text: string }): boolean {
  return computeLuminance(colors.text) > computeLuminance(colors.base);
}

function validatePayload(payload: string): DesignIssue[] {
  if (payload.trim() === '') return [{ field: 'qrPayload', message: 'Payload required' }];
  const length = Array.from(payload).length;
  if (length <= MAX_QR_PAYLOAD_LENGTH) return [];
  const message = `A QR code holds up to ${MAX_QR_PAYLOAD_LENGTH} characters, and this is ${length}`;
  return [{ field: 'qrPayload', message }];
}

function validateContrast(colors: DesignParams['colors']): DesignIssue[] {
  if (computeContrastRatio(colors.base, colors.text) >= MIN_QR_CONTRAST_RATIO) return [];
  const isBlackBetter = computeContrastRatio(colors.base, BLACK) >= computeContrastRatio(colors.base, WHITE);
  return [
    {
      field: 'colors',
      message: 'The code has too little contrast with the base to scan',
      fix: {
        label: isBlackBetter ? 'Make the code black' : 'Make the code white',
        patch: { colors: { ...colors, text: isBlackBetter ? BLACK : WHITE } },
      },
    },
  ];
}

/** Returns the errors of a design in QR mode that do not depend on its size. */
export function validateQrParams({
  qrPayload,
  colors,
}: Pick<DesignParams, 'qrPayload' | 'colors'>): DesignIssue[] {
  return [...validatePayload(qrPayload ?? ''), ...validateContrast(colors)];
}

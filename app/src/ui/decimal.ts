const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a number typed with a decimal point or a decimal comma. Returns `null` for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Rounds to at most `decimalCount` decimals, which also removes the floating-point error of adding steps. */
export function roundDecimal(value: number, decimalCount = 2): number {
  return Number(value.toFixed(decimalCount));
}

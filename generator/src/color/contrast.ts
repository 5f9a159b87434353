function toLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance of a `#RRGGBB` colour, from 0 to 1. */
export function computeLuminance(hexColor: string): number {
  return (
    0.2126 * toLinearChannel(hexColor, 1) +
    0.7152 * toLinearChannel(hexColor, 3) +
    0.0722 * toLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const first = computeLuminance(firstColor);
  const second = computeLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

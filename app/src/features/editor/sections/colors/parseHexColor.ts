/** Returns `#RRGGBB` for three or six hexadecimal digits, with or without `#`. Otherwise returns `null`. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1].toUpperCase();
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

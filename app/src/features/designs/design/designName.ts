import { splitGraphemes } from '@label-designer/generator/text/normalizeText';

export const MAX_NAME_LENGTH = 60;

const COPY_SUFFIX = ' (copy)';

/** Returns `text` on one line, trimmed, and cut to `MAX_NAME_LENGTH` characters. */
export function normalizeName(text: string): string {
  return truncateName(collapseWhitespace(text), MAX_NAME_LENGTH);
}

export function getNameError(name: string): string | null {
  const characterCount = splitGraphemes(collapseWhitespace(name)).length;
  if (characterCount === 0) return 'Give your design a name';
  if (characterCount > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer`;
  return null;
}

export function createCopyName(name: string): string {
  return truncateName(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function truncateName(name: string, maxLength: number): string {
  return splitGraphemes(name).slice(0, maxLength).join('').trimEnd();
}

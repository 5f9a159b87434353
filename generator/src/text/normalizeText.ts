import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Control characters other than the line feed, the soft hyphen, and the byte order mark. */
const NON_PRINTING_CHARACTERS = /[^\n\u0020-\u007e\u00a0-\uffff]|[\u00ad\ufeff]/g;

/** Returns `text` in NFC, with `\n` for each line break, a space for each tab and no control characters. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(NON_PRINTING_CHARACTERS, '')
    .normalize('NFC');
}

export function splitGraphemes(text: string): string[] {
  return collectGraphemes(text);
}

/** Counts characters as users see them: graphemes, without line breaks. */
export function countCharacters(text: string): number {
  const lines = normalizeText(text).split('\n');
  return lines.reduce((total, line) => total + countGraphemes(line), 0);
}

export function countLines(text: string): number {
  return normalizeText(text).split('\n').length;
}

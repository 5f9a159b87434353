import { getScript } from 'unicode-properties';
import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';

type CodePointRange = readonly [first: number, last: number];

const TEXT_PRESENTATION_SELECTOR = '\ufe0e';
const ENCLOSING_KEYCAP = '\u20e3';

/** The script of spaces, digits, punctuation and symbols, which join a run of any script. */
export const COMMON_SCRIPT = 'Common';

/** The default ignorable code points that steer shaping or direction and need no glyph. */
const INVISIBLE_RANGES: CodePointRange[] = [
  [0x034f, 0x034f], // Combining grapheme joiner
  [0x061c, 0x061c], // Arabic letter mark
  [0x200b, 0x200f], // Zero-width space, joiners and direction marks
  [0x202a, 0x202e], // Direction embeddings and overrides
  [0x2060, 0x206f], // Word joiner and direction isolates
  [0xfe00, 0xfe0f], // Variation selectors
  [0xe0000, 0xe0fff], // Tags and further variation selectors
];

/** Blocks whose punctuation and signs Unicode calls common, although they belong with one script's font. */
const SCRIPT_BLOCKS: { range: CodePointRange; script: string }[] = [
  { range: [0x0600, 0x06ff], script: 'Arabic' },
  { range: [0x0900, 0x097f], script: 'Devanagari' },
  { range: [0x0e00, 0x0e7f], script: 'Thai' },
  { range: [0x3000, 0x303f], script: 'Han' },
  { range: [0x3040, 0x30ff], script: 'Katakana' },
  { range: [0xff00, 0xffef], script: 'Han' },
];

function isInRange(codePoint: number, [first, last]: CodePointRange): boolean {
  return codePoint >= first && codePoint <= last;
}

function getFirstCodePoint(grapheme: string): number {
  return grapheme.codePointAt(0) ?? 0;
}

export function listVisibleCodePoints(grapheme: string): number[] {
  return Array.from(grapheme, getFirstCodePoint).filter(
    (codePoint) => !INVISIBLE_RANGES.some((range) => isInRange(codePoint, range)),
  );
}

/** Returns the Unicode name of the script of `grapheme`, such as `Latin`, or `COMMON_SCRIPT`. */
export function getGraphemeScript(grapheme: string): string {
  const codePoint = getFirstCodePoint(grapheme);
  const block = SCRIPT_BLOCKS.find(({ range }) => isInRange(codePoint, range));
  const script = block?.script ?? getScript(codePoint);
  return script === 'Inherited' ? COMMON_SCRIPT : script;
}

/** Whether a keyboard shows `grapheme` as a picture: `❤️`, `🏠` and `1️⃣`, but not `©` or `1`. */
export function isEmojiGrapheme(grapheme: string): boolean {
  if (grapheme.includes(TEXT_PRESENTATION_SELECTOR)) return false;
  const codePoint = getFirstCodePoint(grapheme);
  const isSequence = grapheme !== String.fromCodePoint(codePoint);
  return (
    isEmojiPresentation(codePoint) ||
    (isExtendedPictographic(codePoint) && isSequence) ||
    grapheme.includes(ENCLOSING_KEYCAP)
  );
}

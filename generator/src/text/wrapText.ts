import { GRID_UNITS_PER_MM } from '../geometry/grid';
import type { FontLibrary } from './FontLibrary';
import { getLineScale, type TextStyle } from './layoutText';
import { splitWords, type Word } from './splitWords';

/** Finds the narrowest wrapping to within 1/4096 of the unwrapped width. */
const BISECTION_STEP_COUNT = 12;

/** Each word is shaped once, however many wrappings are tried. */
interface MeasuredWord extends Word {
  /** In capital heights. */
  advance: number;
  letterCount: number;
}

interface MeasuredText {
  paragraphs: MeasuredWord[][];
  spaceAdvance: number;
}

/** Returns `text` itself, then its narrowest wrapping for each greater line count up to `maxLineCount`. */
export function listWrappings(
  text: string,
  style: TextStyle,
  maxLineCount: number,
  fonts: FontLibrary,
): string[] {
  const measuredText = measureText(text, style, fonts);
  const { paragraphs, spaceAdvance } = measuredText;
  const wordWidths = paragraphs.flat().map((word) => measureWord(word, spaceAdvance, 0, style));
  const totalWidth = wordWidths.reduce((total, width) => total + Math.abs(width), 0);

  const wrappings = [text];
  for (let lineCount = paragraphs.length + 1; lineCount <= maxLineCount; lineCount++) {
    let tooNarrowWidth = 0;
    let sufficientWidth = totalWidth;
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const width = (tooNarrowWidth + sufficientWidth) / 2;
      if (breakLines(measuredText, style, width).length <= lineCount) sufficientWidth = width;
      else tooNarrowWidth = width;
    }
    const lines = breakLines(measuredText, style, sufficientWidth);
    if (lines.length === lineCount) wrappings.push(lines.map(joinWords).join('\n'));
  }
  return wrappings;
}

function measureText(text: string, style: TextStyle, fonts: FontLibrary): MeasuredText {
  const paragraphs = text.split('\n').map((line) => splitWords(line.trim()));
  const shapedWords = fonts.shapeText(
    paragraphs
      .flat()
      .map((word) => word.text)
      .join('\n'),
    style.fontId,
    style.letterSpacingMm !== 0,
  );
  let wordIndex = 0;
  return {
    paragraphs: paragraphs.map((words) =>
      words.map((word) => {
        const { advance, letterCount } = shapedWords[wordIndex++];
        return { ...word, advance, letterCount };
      }),
    ),
    spaceAdvance: fonts.measureSpace(style.fontId),
  };
}

/** Returns the width of `word` and its separator, in grid units, on the line at `lineIndex`. */
function measureWord(word: MeasuredWord, spaceAdvance: number, lineIndex: number, style: TextStyle): number {
  const spaceCount = word.separator.length;
  const spacing = (word.letterCount + spaceCount) * style.letterSpacingMm * GRID_UNITS_PER_MM;
  return (word.advance + spaceCount * spaceAdvance) * getLineScale(lineIndex, style) + spacing;
}

function joinWords(words: Word[]): string {
  return words
    .map(({ text, separator }) => text + separator)
    .join('')
    .trimEnd();
}

/** Breaks greedily between words. A word that is wider than `maxWidth` stays whole. */
function breakLines(
  { paragraphs, spaceAdvance }: MeasuredText,
  style: TextStyle,
  maxWidth: number,
): Word[][] {
  const lines: Word[][] = [];
  for (const words of paragraphs) {
    let lineWords: Word[] = [];
    let lineWidth = 0;
    for (const word of words) {
      // Consecutive spaces give empty words, which stay at the end of their line.
      const canBreak = lineWords.length > 0 && word.text !== '';
      if (canBreak && lineWidth + measureWord(word, 0, lines.length, style) > maxWidth) {
        lines.push(lineWords);
        lineWords = [];
        lineWidth = 0;
      }
      lineWords.push(word);
      lineWidth += measureWord(word, spaceAdvance, lines.length, style);
    }
    lines.push(lineWords);
  }
  return lines;
}

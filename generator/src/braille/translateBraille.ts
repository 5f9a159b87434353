import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { DesignIssue } from '../design/issue';
import { findCapitalIndicators } from './capitals';
import { translateSign } from './punctuation';
import { isLetter, tokenizeGrapheme, type Token } from './tokenize';
import { DIGIT_CELLS, GRADE_1_INDICATOR, NUMERIC_INDICATOR } from './uebSymbols';

export interface BrailleTranslation {
  /** The Unicode Braille cells of each line of the text, without its unmapped characters. */
  lines: string[];
  /** Each character that has no cells, once, in order of appearance. */
  unmappedCharacters: string[];
}

/** The signs that do not end numeric mode. */
const NUMERIC_SIGNS = '.,';

/** A decimal point starts a number, unless it ends an abbreviation, as in "No.5". */
function isNumberStart(tokens: Token[], index: number): boolean {
  if (tokens[index].kind === 'digit') return true;
  const previous: Token | undefined = tokens[index - 1];
  const isDecimalPoint =
    NUMERIC_SIGNS.includes(tokens[index].character) && tokens[index + 1]?.kind === 'digit';
  return isDecimalPoint && !isLetter(previous) && previous?.character !== '.';
}

function translateTokens(tokens: Token[]): string {
  const capitalIndicators = findCapitalIndicators(tokens);
  const output = [];
  let isNumericMode = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (capitalIndicators[index] !== '') {
      output.push(capitalIndicators[index]);
      isNumericMode = false;
    }
    if (!isNumericMode && isNumberStart(tokens, index)) {
      output.push(NUMERIC_INDICATOR);
      isNumericMode = true;
    } else if (isNumericMode && token.kind !== 'digit' && !NUMERIC_SIGNS.includes(token.character)) {
      const wouldReadAsDigit = DIGIT_CELLS.includes(token.cells[0]);
      if (wouldReadAsDigit) output.push(GRADE_1_INDICATOR);
      isNumericMode = false;
    }
    output.push(token.kind === 'sign' ? translateSign(tokens, index) : token.cells);
  }
  output.push(capitalIndicators[tokens.length]);
  return output.join('');
}

/** Translates `text` to uncontracted (Grade 1) Unified English Braille, each line on its own. */
export function translateBraille(text: string): BrailleTranslation {
  const unmappedCharacters = new Set<string>();
  const lines = text
    .normalize('NFC')
    .split(/\r\n?|\n/)
    .map((line) => {
      const tokens: Token[] = [];
      // Braille has one blank cell between words, however many spaces the print has.
      for (const grapheme of splitGraphemes(line.trim().replace(/\s+/g, ' '))) {
        const graphemeTokens = tokenizeGrapheme(grapheme);
        if (graphemeTokens) tokens.push(...graphemeTokens);
        else unmappedCharacters.add(grapheme);
      }
      return translateTokens(tokens);
    });
  return { lines, unmappedCharacters: [...unmappedCharacters] };
}

/** Returns an error that names the characters of `text` that cannot be written in Braille. */
export function validateBrailleText(text: string): DesignIssue[] {
  const { unmappedCharacters } = translateBraille(text);
  if (unmappedCharacters.length === 0) return [];
  const mappedGraphemes = [...splitGraphemes(text.normalize('NFC'))].filter(
    (grapheme) => !unmappedCharacters.includes(grapheme),
  );
  return [
    {
      field: 'text',
      message: `There is no Braille for ${unmappedCharacters.map((character) => `“${character}”`).join(', ')}`,
      fix: {
        label: unmappedCharacters.length === 1 ? 'Remove it' : 'Remove them',
        patch: { text: mappedGraphemes.join('') },
      },
    },
  ];
}

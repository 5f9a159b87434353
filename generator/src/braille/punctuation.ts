import { isLetter, type Token } from './tokenize';
import { APOSTROPHE, CLOSING_QUOTE, GRADE_1_INDICATOR, OPENING_QUOTE } from './uebSymbols';

/** Between two letters, the cells of these marks would read as the groupsigns ea, bb, cc and ff. */
const GROUPSIGN_MARKS = ',;:!';
const OPENING_MARKS = ' ([{"“‘«';

function isAlphanumeric(token: Token | undefined): boolean {
  return token !== undefined && token.kind !== 'sign';
}

function isOpeningPosition(tokens: Token[], index: number): boolean {
  return index === 0 || OPENING_MARKS.includes(tokens[index - 1].character);
}

function isInsideQuotation(tokens: Token[], index: number): boolean {
  for (let quoteIndex = index - 1; quoteIndex >= 0; quoteIndex--) {
    if (tokens[quoteIndex].character === '"') return isOpeningPosition(tokens, quoteIndex);
  }
  return false;
}

/** A straight quote that neither opens nor closes a quotation, such as an inch mark, stays nondirectional. */
function translateStraightQuote(tokens: Token[], index: number): string {
  if (isOpeningPosition(tokens, index)) {
    const isAlone = index === tokens.length - 1 || tokens[index + 1].character === ' ';
    return isAlone ? tokens[index].cells : OPENING_QUOTE;
  }
  const isInchMark = tokens[index - 1].kind === 'digit' && !isInsideQuotation(tokens, index);
  return isInchMark || isAlphanumeric(tokens[index + 1]) ? tokens[index].cells : CLOSING_QUOTE;
}

/** `’` is an apostrophe inside a word, and wherever no `‘` has opened a quotation. */
function isApostrophe(tokens: Token[], index: number): boolean {
  const isInsideWord = isLetter(tokens[index - 1]) && isLetter(tokens[index + 1]);
  return isInsideWord || !tokens.slice(0, index).some((token) => token.character === '‘');
}

/** The question mark shares its cell with the opening quote. */
function couldOpenQuotation(tokens: Token[], index: number): boolean {
  return isOpeningPosition(tokens, index) || isAlphanumeric(tokens[index + 1]);
}

/** Returns the cells of the sign at `index` of a line's `tokens`. */
export function translateSign(tokens: Token[], index: number): string {
  const { character, cells } = tokens[index];
  if (character === '"') return translateStraightQuote(tokens, index);
  if (character === '’') return isApostrophe(tokens, index) ? APOSTROPHE : cells;
  const isAmbiguous =
    character === '?'
      ? couldOpenQuotation(tokens, index)
      : GROUPSIGN_MARKS.includes(character) && isLetter(tokens[index - 1]) && isLetter(tokens[index + 1]);
  return isAmbiguous ? GRADE_1_INDICATOR + cells : cells;
}

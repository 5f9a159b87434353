import { isLetter, type Token } from './tokenize';
import { APOSTROPHE, CLOSING_QUOTE, GRADE_1_INDICATOR, OPENING_QUOTE } from './uebSymbols';

/** Between two letters, the cells of these marks would read as the groupsigns ea, bb, cc and ff. */
const GROUPSIGN_MARKS = ',;:!';
const OPENING_MARKS = ' ([{"“‘«';
const QUOTE_FOLLOWERS = ' ';

function isAlphanumeric(token: Token | undefined): boolean {
  return token !== undefined && token.kind !== 'sign';
}

/** The start and the end of a line count as spaces. */
function getCharacter(tokens: Token[], index: number): string {
  return tokens[index]?.character ?? ' ';
}

/** A straight quote that neither opens nor closes a quotation, such as an inch mark, stays nondirectional. */
function translateStraightQuote(tokens: Token[], index: number): string {
  if (getCharacter(tokens, index - 1) === ' ') return OPENING_QUOTE;
  const isWordEnd = QUOTE_FOLLOWERS.includes(getCharacter(tokens, index + 1));
  return isWordEnd && tokens[index - 1].kind !== 'digit' ? CLOSING_QUOTE : tokens[index].cells;
}

/** `’` is an apostrophe inside a word, and wherever no `‘` has opened a quotation. */
function isApostrophe(tokens: Token[], index: number): boolean {
  const isInsideWord = isLetter(tokens[index - 1]) && isLetter(tokens[index + 1]);
  return isInsideWord || !tokens.slice(0, index).some((token) => token.character === '‘');
}

/** The question mark shares its cell with the opening quote. */
function couldOpenQuotation(tokens: Token[], index: number): boolean {
  return OPENING_MARKS.includes(getCharacter(tokens, index - 1)) || isAlphanumeric(tokens[index + 1]);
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

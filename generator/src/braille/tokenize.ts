import { DIGIT_CELLS, LETTER_CELLS, LIGATURE_CELLS, MODIFIER_CELLS, SIGN_CELLS } from './uebSymbols';

/** One print symbol with its cells, before any indicator is added. */
export interface Token {
  kind: 'lowercase' | 'uppercase' | 'digit' | 'sign';
  character: string;
  cells: string;
}

export function isLetter(token: Token | undefined): boolean {
  return token?.kind === 'lowercase' || token?.kind === 'uppercase';
}

function findLetterCells(lowercaseLetter: string): string | undefined {
  const [baseLetter, ...marks] = lowercaseLetter.normalize('NFD');
  const symbols = [...marks.map((mark) => MODIFIER_CELLS[mark]), LETTER_CELLS[baseLetter]];
  return symbols.includes(undefined) ? undefined : symbols.join('');
}

/** Returns the tokens of one grapheme, or `null` if it has no UEB symbol here. */
export function tokenizeGrapheme(character: string): Token[] | null {
  const signCells = SIGN_CELLS[character];
  if (signCells) return [{ kind: 'sign', character, cells: signCells }];
  if (/^\d$/.test(character)) return [{ kind: 'digit', character, cells: DIGIT_CELLS[Number(character)] }];

  const lowercase = character.toLowerCase();
  const kind = lowercase === character ? 'lowercase' : 'uppercase';
  const letterCells = LETTER_CELLS[lowercase] ?? findLetterCells(lowercase);
  if (letterCells) return [{ kind, character, cells: letterCells }];
  return LIGATURE_CELLS[lowercase]?.map((cells) => ({ kind, character, cells })) ?? null;
}

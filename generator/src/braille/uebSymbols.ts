export const BLANK_CELL = '⠀';
export const NUMERIC_INDICATOR = '⠼';
export const GRADE_1_INDICATOR = '⠰';
export const CAPITAL_LETTER_INDICATOR = '⠠';
export const CAPITAL_WORD_INDICATOR = '⠠⠠';
export const CAPITAL_PASSAGE_INDICATOR = '⠠⠠⠠';
export const CAPITALS_TERMINATOR = '⠠⠄';

export const OPENING_QUOTE = '⠦';
export const CLOSING_QUOTE = '⠴';
export const NONDIRECTIONAL_QUOTE = '⠠⠶';
export const APOSTROPHE = '⠄';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const LATIN_LETTER_CELLS = '⠁⠃⠉⠙⠑⠋⠛⠓⠊⠚⠅⠇⠍⠝⠕⠏⠟⠗⠎⠞⠥⠧⠺⠭⠽⠵';

/** The cells of the digits 0 to 9, which are also those of the letters j and a to i. */
export const DIGIT_CELLS = '⠚⠁⠃⠉⠙⠑⠋⠛⠓⠊';

/** The lowercase letters that Unicode does not decompose. */
export const LETTER_CELLS: Partial<Record<string, string>> = {
  ...Object.fromEntries(Array.from(LATIN_LETTERS, (letter, index) => [letter, LATIN_LETTER_CELLS[index]])),
  ß: '⠨⠮',
  ð: '⠼⠫',
  þ: '⠼⠮',
  ø: '⠈⠡⠕',
  ł: '⠈⠡⠇',
  đ: '⠈⠒⠙',
  ħ: '⠈⠒⠓',
  ŧ: '⠈⠒⠞',
};

/** A ligature is two letters, each capitalised on its own, with an indicator before the second. */
export const LIGATURE_CELLS: Partial<Record<string, string[]>> = {
  æ: ['⠁', '⠘⠖⠑'],
  œ: ['⠕', '⠘⠖⠑'],
};

/** The modifier that precedes a letter, for each combining mark. */
export const MODIFIER_CELLS: Partial<Record<string, string>> = {
  '\u0300': '⠘⠡', // grave
  '\u0301': '⠘⠌', // acute
  '\u0302': '⠘⠩', // circumflex
  '\u0303': '⠘⠻', // tilde
  '\u0304': '⠈⠤', // macron
  '\u0306': '⠈⠬', // breve
  '\u0308': '⠘⠒', // diaeresis
  '\u030A': '⠘⠫', // ring
  '\u030C': '⠘⠬', // caron
  '\u0327': '⠘⠯', // cedilla
};

/** Punctuation and signs. The cells of `"` and `’` also depend on their neighbours. */
export const SIGN_CELLS: Partial<Record<string, string>> = {
  ' ': BLANK_CELL,
  '.': '⠲',
  ',': '⠂',
  ';': '⠆',
  ':': '⠒',
  '!': '⠖',
  '?': '⠦',
  '¡': '⠘⠰⠖',
  '¿': '⠘⠰⠦',
  '…': '⠲⠲⠲',

  "'": APOSTROPHE,
  '"': NONDIRECTIONAL_QUOTE,
  '“': OPENING_QUOTE,
  '”': CLOSING_QUOTE,
  '‘': '⠠⠦',
  '’': '⠠⠴',
  '«': '⠸⠦',
  '»': '⠸⠴',

  '-': '⠤',
  '\u2010': '⠤', // hyphen
  '\u2011': '⠤', // non-breaking hyphen
  '\u2012': '⠠⠤', // figure dash
  '\u2013': '⠠⠤', // en dash
  '\u2014': '⠠⠤', // em dash
  '\u2015': '⠐⠠⠤', // horizontal bar
  '\u2212': '⠐⠤', // minus

  '(': '⠐⠣',
  ')': '⠐⠜',
  '[': '⠨⠣',
  ']': '⠨⠜',
  '{': '⠸⠣',
  '}': '⠸⠜',
  '<': '⠈⠣',
  '>': '⠈⠜',

  '+': '⠐⠖',
  '=': '⠐⠶',
  '*': '⠐⠔',
  '×': '⠐⠦',
  '÷': '⠐⠌',
  '±': '⠸⠖',
  '%': '⠨⠴',
  '°': '⠘⠚',
  '′': '⠶',
  '″': '⠶⠶',
  µ: '⠨⠍',

  $: '⠈⠎',
  '£': '⠈⠇',
  '€': '⠈⠑',
  '¥': '⠈⠽',
  '¢': '⠈⠉',

  '#': '⠸⠹',
  '&': '⠈⠯',
  '@': '⠈⠁',
  '/': '⠸⠌',
  '\\': '⠸⠡',
  '|': '⠸⠳',
  '^': '⠈⠢',
  _: '⠨⠤',
  '`': '⠨⠡',
  '~': '⠈⠔',
  '•': '⠸⠲',
  '§': '⠘⠎',
  '¶': '⠘⠏',
  '©': '⠘⠉',
  '®': '⠘⠗',
  '™': '⠘⠞',

  '←': '⠰⠳⠪',
  '→': '⠰⠳⠕',
  '↑': '⠰⠳⠬',
  '↓': '⠰⠳⠩',
};

/** A part of a line that word wrap keeps whole. */
export interface Word {
  text: string;
  /** What follows the word unless the line breaks there. */
  separator: ' ' | '';
}

const IDEOGRAPHS = '\\u3400-\\u9fff';
const KANA = '\\u3041-\\u3096\\u30a1-\\u30fa';
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ';
const OPENING_SIGNS = '（「『《【';
const CLOSING_SIGNS = '）」』》】、。，：；！？ー々';

/** A line of Chinese or Japanese can break between any two characters, but not start with a closing sign or small kana. */
const IDEOGRAPHIC_BREAK = new RegExp(
  `(?<=[${IDEOGRAPHS}${KANA}${CLOSING_SIGNS}])(?=[${IDEOGRAPHS}${KANA}${OPENING_SIGNS}])(?![${SMALL_KANA}])`,
);

/** A run of up to this many code units may be a name, so it stays whole. */
const MAX_NAME_LENGTH = 6;

/** Splits `line` wherever it may break. Consecutive spaces give empty words. */
export function splitWords(line: string): Word[] {
  return line.split(' ').flatMap((run) => {
    const texts = run.length > MAX_NAME_LENGTH ? run.split(IDEOGRAPHIC_BREAK) : [run];
    return texts.map((text, index): Word => ({ text, separator: index === texts.length - 1 ? ' ' : '' }));
  });
}

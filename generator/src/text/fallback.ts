import type { FontFileId, FontId } from './fontCatalog';
import { COMMON_SCRIPT, getGraphemeScript, isEmojiGrapheme } from './unicode';

/** The fonts that a text prefers, which decide the font of each of its graphemes. */
export interface FontPreference {
  fontId: FontId;
  /** Chinese, Japanese and Korean share code points for ideographs that each writes differently. */
  ideographFontId: FontFileId;
}

/** Kana, and the signs 々 and 〆, which names such as 佐々木 contain. */
const JAPANESE = /[\u3005\u3006\u3041-\u3096\u30a1-\u30fa\uff66-\uff9d]/;
const HANGUL = /[\u1100-\u11ff\u3131-\u318e\uac00-\ud7a3]/;

const IDEOGRAPH_FONT_IDS: FontFileId[] = ['noto-sans-sc', 'noto-sans-jp', 'noto-sans-kr'];

/** The fallback fonts of each script but Han, in the order in which they are tried. */
const SCRIPT_FONT_IDS: Partial<Record<string, FontFileId[]>> = {
  [COMMON_SCRIPT]: ['noto-sans', 'inter', 'noto-emoji', 'noto-sans-symbols-2', 'noto-sans-jp'],
  Latin: ['noto-sans'],
  Greek: ['noto-sans'],
  Cyrillic: ['noto-sans'],
  Arabic: ['noto-sans-arabic'],
  Hebrew: ['noto-sans-hebrew'],
  Devanagari: ['noto-sans-devanagari'],
  Thai: ['noto-sans-thai'],
  Hiragana: ['noto-sans-jp'],
  Katakana: ['noto-sans-jp'],
  Hangul: ['noto-sans-kr'],
  Bopomofo: ['noto-sans-sc'],
};

/** Ideographs take their Japanese form in a text with kana, and their Korean form in one with Hangul. */
export function createFontPreference(text: string, fontId: FontId): FontPreference {
  if (JAPANESE.test(text)) return { fontId, ideographFontId: 'noto-sans-jp' };
  if (HANGUL.test(text)) return { fontId, ideographFontId: 'noto-sans-kr' };
  return { fontId, ideographFontId: 'noto-sans-sc' };
}

/** Returns the fonts that may cover `grapheme`. The first that does is used, and only those up to it load. */
export function listCandidateFonts(grapheme: string, preference: FontPreference): FontFileId[] {
  if (isEmojiGrapheme(grapheme)) return ['noto-emoji'];
  const script = getGraphemeScript(grapheme);
  const fallbackIds =
    script === 'Han' ? [preference.ideographFontId, ...IDEOGRAPH_FONT_IDS] : SCRIPT_FONT_IDS[script];
  return [preference.fontId, ...(fallbackIds ?? [])];
}

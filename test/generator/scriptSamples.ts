import type { FontFileId } from '@label-designer/generator/text/fontCatalog';

/** Words of each script, with the fallback font that must set them. None has a space or a second script. */
export const SCRIPT_SAMPLES: { script: string; fileId: FontFileId; words: string[] }[] = [
  { script: 'extended Latin', fileId: 'noto-sans', words: ['ǅǽȘțŉ', 'ɛɔŋƙɓ', 'ẞǎǚ', 'ɛ̃ɔ́'] },
  { script: 'Vietnamese', fileId: 'noto-sans', words: ['ễịơ', 'ƯỜẶỹ', 'ắằẳẵặ'] },
  { script: 'Greek', fileId: 'noto-sans', words: ['Αθήνα', 'Γιώργος', 'ΤΑΥΡΟΣ', 'ἀρχῇ'] },
  { script: 'Cyrillic', fileId: 'noto-sans', words: ['Жанна', 'Україна', 'Ђорђе', 'Қазақ', 'за́мок'] },
  {
    script: 'Arabic',
    fileId: 'noto-sans-arabic',
    words: ['سلام', 'مُحَمَّد', 'الله', 'لا', 'عائشة', 'می\u200cخواهم', 'پاکستان', 'جمـــيل', '١٢٣'],
  },
  { script: 'Hebrew', fileId: 'noto-sans-hebrew', words: ['שלום', 'שָׁלוֹם', 'יִשְׂרָאֵל', 'צ׳יפס'] },
  {
    script: 'Devanagari',
    fileId: 'noto-sans-devanagari',
    words: ['नमस्ते', 'क्षत्रिय', 'हिन्दी', 'कार्तिक', 'श्री', 'ज़िंदगी', 'कृष्ण', 'द्वार।', 'र्\u200dय'],
  },
  { script: 'Thai', fileId: 'noto-sans-thai', words: ['สวัสดี', 'น้ำ', 'ที่นี่', 'ป่า', 'ญู', 'กรุงเทพฯ'] },
  { script: 'Chinese', fileId: 'noto-sans-sc', words: ['你好，世界', '欢迎光临', '臺灣', '直骨'] },
  { script: 'Japanese', fileId: 'noto-sans-jp', words: ['こんにちは', 'ラーメン', 'がぎぱ', '直す骨'] },
  { script: 'Korean', fileId: 'noto-sans-kr', words: ['안녕하세요', '김민준', '닭값', 'ㅋㅋ'] },
  {
    script: 'emoji',
    fileId: 'noto-emoji',
    words: ['🏠', '🏠\ufe0f', '❤️', '👍🏽', '👨‍👩‍👧', '👩🏿‍🚀', '🏳️‍🌈', '🇬🇧🇯🇵', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣#️⃣', '🐾🌿'],
  },
];

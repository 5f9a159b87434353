import type { DesignIssue } from '../design/issue';
import type { FontLibrary } from './FontLibrary';

const MAX_NAMED_CHARACTER_COUNT = 8;

/** Returns an error that names the characters of `text` that no font covers, if there are any. */
export function validateCharacters(text: string, fontId: string, fonts: FontLibrary): DesignIssue[] {
  const missingCharacters = fonts.findMissingCharacters(text, fontId);
  if (missingCharacters.length === 0) return [];

  const names = missingCharacters.slice(0, MAX_NAMED_CHARACTER_COUNT).map((character) => `“${character}”`);
  const unnamedCount = missingCharacters.length - names.length;
  const list = unnamedCount > 0 ? `${names.join(', ')} and ${unnamedCount} more` : names.join(', ');
  const isSingle = missingCharacters.length === 1;
  const remainingText = fonts.removeMissingCharacters(text, fontId);
  return [
    {
      field: 'text',
      message: `${list} can’t be printed: none of the fonts has ${isSingle ? 'it' : 'them'}`,
      fix: { label: isSingle ? 'Remove it' : 'Remove them', patch: { text: remainingText } },
    },
  ];
}

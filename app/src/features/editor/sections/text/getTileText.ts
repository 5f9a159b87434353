import { splitGraphemes } from '@label-designer/generator/text/normalizeText';

const MAX_CHARACTER_COUNT = 8;

/** Returns as much of the first line of `text` as a font tile shows legibly, cut at a space if possible. */
export function getTileText(text: string): string {
  const graphemes = splitGraphemes(text.trim().split('\n')[0]);
  const lastSpaceIndex = graphemes.lastIndexOf(' ', MAX_CHARACTER_COUNT);
  const cutsAtSpace = graphemes.length > MAX_CHARACTER_COUNT && lastSpaceIndex > 0;
  return graphemes.slice(0, cutsAtSpace ? lastSpaceIndex : MAX_CHARACTER_COUNT).join('');
}

import { splitGraphemes } from '@label-designer/generator/text/normalizeText';

const EMPTY_TEXT_SAMPLE = 'Abc';

/** Returns the start of the first line of `text`, cut at a space if it has over `maxLength` characters. */
export function getSampleText(text: string, maxLength: number): string {
  const graphemes = splitGraphemes(text.trim().split('\n')[0]);
  const lastSpaceIndex = graphemes.lastIndexOf(' ', maxLength);
  const endIndex = graphemes.length > maxLength && lastSpaceIndex > 0 ? lastSpaceIndex : maxLength;
  return graphemes.slice(0, endIndex).join('') || EMPTY_TEXT_SAMPLE;
}

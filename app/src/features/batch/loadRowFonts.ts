import type { LabelRow } from '@label-designer/generator/batch/labelRows';
import type { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import type { FontStore } from '../fonts/FontStore';

/** Returns the font library once it has every font that `rows` need. */
export function loadRowFonts(
  fonts: Pick<FontStore, 'loadLibrary'>,
  rows: LabelRow[],
  fontId: string,
): Promise<FontLibrary> {
  return fonts.loadLibrary(rows.map((row) => row.content.text).join('\n'), fontId);
}

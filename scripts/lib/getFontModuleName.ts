import { FONT_FILES, type FontFileId } from '@label-designer/generator/text/fontCatalog';

/** Returns the path of a font's `.ttf` file, relative to `node_modules`. */
export function getFontModuleName(fileId: FontFileId): string {
  const file = FONT_FILES.find(({ id }) => id === fileId);
  if (!file) throw new Error(`fileId "${fileId}" is not in FONT_FILES`);
  return `@expo-google-fonts/${file.id}/${file.style}/${file.name.replaceAll(' ', '')}_${file.style}.ttf`;
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { FONT_FILES, type FontFileId } from '@label-designer/generator/text/fontCatalog';
import { FontLibrary } from '@label-designer/generator/text/FontLibrary';

const { resolve } = createRequire(import.meta.url);

export function resolveFontPath(fileId: FontFileId): string {
  const file = FONT_FILES.find(({ id }) => id === fileId);
  if (!file) throw new Error(`fileId "${fileId}" is not in FONT_FILES`);
  const fileName = `${file.name.replaceAll(' ', '')}_${file.style}.ttf`;
  return resolve(`@expo-google-fonts/${file.id}/${file.style}/${fileName}`);
}

/** Returns a library that reads the app's font files from `node_modules`. */
export function createNodeFontLibrary(): FontLibrary {
  return new FontLibrary((fileId) => readFile(resolveFontPath(fileId)));
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FontFileId } from '@label-designer/generator/text/fontCatalog';
import { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { getFontModuleName } from './getFontModuleName';

export function resolveFontPath(fileId: FontFileId): string {
  return createRequire(import.meta.url).resolve(getFontModuleName(fileId));
}

/** Returns a library that reads the app's font files from `node_modules`. */
export function createNodeFontLibrary(): FontLibrary {
  return new FontLibrary((fileId) => readFile(resolveFontPath(fileId)));
}

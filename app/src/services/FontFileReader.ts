import type { FontFileId } from '@label-designer/generator/text/fontCatalog';

/** Reads the font files that are bundled with the app. */
export interface FontFileReader {
  readFontFile(fileId: FontFileId): Promise<Uint8Array>;
}

import type { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import type { FontFileReader } from '../../services/FontFileReader';

export async function createFontLibrary(fontFiles: FontFileReader): Promise<FontLibrary> {
  const { FontLibrary } = await import('@label-designer/generator/text/FontLibrary');
  return new FontLibrary((fileId) => fontFiles.readFontFile(fileId));
}

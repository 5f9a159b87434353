import type { FontFileId } from '@label-designer/generator/text/fontCatalog';
import fontLicences from './fontLicences.json';

export interface FontLicence {
  copyright: string;
  name: string;
  paragraphs: string[];
}

/** Written by `npm run font-licences`. */
interface FontLicenceData {
  fonts: Record<FontFileId, { copyright: string; licenceName: string }>;
  paragraphsByLicence: Record<string, string[]>;
}

const { fonts, paragraphsByLicence }: FontLicenceData = fontLicences;

export function getFontLicence(fileId: FontFileId): FontLicence {
  const { copyright, licenceName } = fonts[fileId];
  return { copyright, name: licenceName, paragraphs: paragraphsByLicence[licenceName] };
}

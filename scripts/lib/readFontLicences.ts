import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FONT_FILES, type FontFileId } from '@label-designer/generator/text/fontCatalog';
import { create } from 'fontkit';
import { resolveFontPath } from './createNodeFontLibrary';

interface LicenceKind {
  name: string;
  /** Matches the licence's terms in a font package's `LICENSE_FONT`. */
  termsPattern: RegExp;
  readCopyright: (licenceFileText: string, fileId: FontFileId) => string;
}

const LICENCE_KINDS: LicenceKind[] = [
  {
    name: 'SIL Open Font License 1.1',
    termsPattern: /SIL OPEN FONT LICENSE Version 1\.1[^]*/,
    readCopyright: (text) => text.slice(0, text.indexOf('This Font Software is licensed')),
  },
  {
    name: 'Apache License 2.0',
    termsPattern: /Apache License[^]*END OF TERMS AND CONDITIONS/,
    readCopyright: (_text, fileId) => readEmbeddedCopyright(fileId),
  },
];

function readEmbeddedCopyright(fileId: FontFileId): string {
  const font = create(readFileSync(resolveFontPath(fileId)));
  if (font.type !== 'TTF' || !font.copyright) throw new Error(`The font "${fileId}" names no copyright`);
  return font.copyright;
}

function unwrapLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Splits at blank lines and rules, and gives each heading in capitals a paragraph of its own. */
function splitParagraphs(text: string): string[] {
  const paragraphs = text.replace(/^([A-Z &]+)\n(?=[A-Z"])/gm, (line, heading: string) =>
    heading.length < 30 ? `${line}\n` : line,
  );
  return paragraphs
    .split(/\n[\s-]*\n/)
    .map(unwrapLines)
    .filter(Boolean);
}

/** Reads each font's copyright notice and the terms of its licence from the font's package. */
export function readFontLicences() {
  const fonts: Record<string, { copyright: string; licenceName: string }> = {};
  const paragraphsByLicence: Record<string, string[]> = {};
  for (const { id } of FONT_FILES) {
    const licencePath = join(resolveFontPath(id), '../../LICENSE_FONT');
    const text = readFileSync(licencePath, 'utf8').replaceAll('\r', '');
    const kind = LICENCE_KINDS.find(({ termsPattern }) => termsPattern.test(text));
    const terms = kind?.termsPattern.exec(text);
    if (!kind || !terms) throw new Error(`${licencePath} is none of LICENCE_KINDS`);
    fonts[id] = { copyright: unwrapLines(kind.readCopyright(text, id)), licenceName: kind.name };
    paragraphsByLicence[kind.name] ??= splitParagraphs(terms[0]);
  }
  return { fonts, paragraphsByLicence };
}

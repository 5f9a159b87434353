import { isUnitAmbiguous, type ExportFormat, type ExportUnit } from './options';

const FALLBACK_STEM = 'label';

/** At four UTF-8 bytes each, this leaves room for suffixes within the usual limit of 255 bytes. */
const MAX_STEM_CODE_POINTS = 48;

const FILE_SUFFIXES: Record<ExportFormat, string> = { '3mf': '.3mf', stl: '.stl', obj: '.obj.zip' };

/** Apostrophes, soft hyphens, bidirectional controls, variation selectors and other invisible characters. */
const OMITTED_CHARACTERS = /[\ufe00-\ufe0f'’\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

/** Whitespace, control characters, ASCII punctuation, unpaired surrogates and noncharacters. */
const SEPARATOR_RUNS = /(?:\s|[^\w\u00a1-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}])+/gu;

const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])$/i;

/** Returns a name without an extension that is valid on every file system, in a URI and in an OBJ file. */
export function createFileStem(title: string): string {
  const cleanTitle = title
    .normalize('NFC')
    .replace(OMITTED_CHARACTERS, '')
    .replace(SEPARATOR_RUNS, ' ')
    .trim();
  const stem = Array.from(cleanTitle).slice(0, MAX_STEM_CODE_POINTS).join('').trim().replace(/ /g, '-');
  if (stem === '') return FALLBACK_STEM;
  return WINDOWS_DEVICE_NAME.test(stem) ? `${stem}-${FALLBACK_STEM}` : stem;
}

/** Returns the stem for `title`, followed by `unit` if the file cannot record it. */
export function createStemWithUnit(title: string, format: ExportFormat, unit: ExportUnit): string {
  const stem = createFileStem(title);
  return isUnitAmbiguous(format, unit) ? `${stem}-${unit}` : stem;
}

export function createFileName(title: string, format: ExportFormat, unit: ExportUnit): string {
  return createStemWithUnit(title, format, unit) + FILE_SUFFIXES[format];
}

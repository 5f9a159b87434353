/** What a column holds, as far as its heading tells. */
export type HeadingKind = 'text' | 'namePart' | 'link' | 'quantity' | 'rowNumber';

/** Headings in lowercase, without accents or punctuation: English, then other European languages. */
const HEADING_PATTERNS: [HeadingKind, RegExp][] = [
  ['namePart', /^(?:(?:first|given|middle|last|family|sur|fore) ?names?|first|last)$/],
  ['namePart', /^(?:vorname|nachname|prenom|apellidos?|cognome|voornaam|achternaam)$/],
  ['quantity', /^(?:qty|quantity|count|copies|amount|how many|pcs|pieces|number of \w+)$/],
  ['quantity', /^(?:anzahl|menge|quantite|cantidad|quantita|aantal)$/],
  ['link', /^(?:(?:\w+ )?(?:urls?|links?|payload)|qr(?: code)?|web ?(?:site|address))$/],
  ['rowNumber', /^(?:#|no|nr|id|row|index)$/],
  ['text', /^(?:(?:\w+ )?names?|(?:label )?text|labels?|(?:sub)?title|caption|(?:line|text) ?\d)$/],
  ['text', /^(?:nom|nombre|nome|naam|namen)$/],
];

/** Headings that could also be the text of a label. They count only in a row of several cells. */
const AMBIGUOUS_HEADING =
  /^(?:class|group|team|room|table|role|department|company|student|pupil|teacher|guest|plant|herb|species|latin|variety|item|product|description|notes?|phone|e ?mail|address|city|date|price|colou?r|size|type|category|location|number|code|klasse|classe)$/;

const NUMBER = /^\d+(?:[.,]\d+)?$/;
const LINK_START = /^(?:[a-z]+:\/\/|www\.|WIFI:|[a-z\d.-]+\.[a-z]{2,}[/?])/i;
const BARE_DOMAIN = /^[a-z\d.-]+\.(?:com|org|net|io|app|uk|de|fr|eu)$/i;

export function isLink(cell: string): boolean {
  return LINK_START.test(cell) || BARE_DOMAIN.test(cell);
}

export function isNumberOrLink(cell: string): boolean {
  return NUMBER.test(cell) || isLink(cell);
}

function normalizeHeading(cell: string): string {
  return cell
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_.:*-]+/g, ' ')
    .trim();
}

export function classifyHeading(cell: string): HeadingKind | null {
  const heading = normalizeHeading(cell);
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0] ?? null;
}

/** Returns whether the words of `row` show it to be a header. */
export function hasKnownHeadings(row: string[]): boolean {
  const cells = row.filter((cell) => cell !== '');
  if (cells.some(isNumberOrLink)) return false;
  const kinds = cells.map(classifyHeading);
  // A list of signs can start with "No", "First" or "Count".
  if (cells.length === 1) return kinds[0] === 'text' || kinds[0] === 'link';
  const ambiguousCount = cells.filter((cell) => AMBIGUOUS_HEADING.test(normalizeHeading(cell))).length;
  return kinds.some((kind) => kind !== null) || 2 * ambiguousCount > cells.length;
}

/** Returns whether `row` has words above a column of `rowsBelow` that holds only numbers or links. */
function isAboveTypedColumn(row: string[], rowsBelow: string[][]): boolean {
  if (row.length < 2 || row.some((cell) => cell === '' || /\d/.test(cell) || isLink(cell))) return false;
  return row.some((_, columnIndex) => {
    const values = rowsBelow.map((cells) => cells[columnIndex]).filter((cell) => cell !== '');
    return values.length >= 2 && values.every(isNumberOrLink);
  });
}

/** `row` and `rowsBelow` must have the same number of cells. */
export function isHeader(row: string[], rowsBelow: string[][]): boolean {
  return hasKnownHeadings(row) || isAboveTypedColumn(row, rowsBelow);
}

import Papa from 'papaparse';
import { normalizeText } from '../text/normalizeText';
import { ListError } from './ListError';

/** ASCII's unit separator. No list holds it, so it reads each line as one cell. */
export const NO_DELIMITER = '\u001f';

/** Spreadsheet exports write `="007"` to keep leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

function cleanCell(cell: string): string {
  return normalizeText(cell)
    .replace(/\u200b/g, '')
    .replace(/\u00a0/g, ' ')
    .trim()
    .replace(TEXT_FORMULA, '$1');
}

export function isBlankRow(row: string[]): boolean {
  return row.every((cell) => cell === '');
}

/** Papa Parse recognises a quoted cell only if no space precedes its opening quote. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|${delimiter})[ \u00a0]*("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** Returns `null` if a quoted cell is malformed. A run of blank rows becomes one. */
function parseRows(text: string, delimiter: string, maxRowCount: number): string[][] | null {
  const rows: string[][] = [];
  let filledRowCount = 0;
  let isMalformed = false;
  Papa.parse<string[]>(`${removeSpacesBeforeQuotes(text, delimiter)}\n`, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const row = data.map(cleanCell);
      const isBlank = isBlankRow(row);
      if (!isBlank) filledRowCount++;
      if (!isBlank || (rows.length > 0 && !isBlankRow(rows[rows.length - 1]))) rows.push(row);
      isMalformed = errors.length > 0;
      if (isMalformed || filledRowCount >= maxRowCount) parser.abort();
    },
  });
  return isMalformed ? null : rows;
}

/** Reads a line whose quotes are part of its text, such as `"Big" Jim`. */
function parseLiteralLine(line: string, lineIndex: number, delimiter: string): string[][] {
  const quoteCount = line.split('"').length - 1;
  if (quoteCount % 2 === 1) {
    throw new ListError(
      `Line ${lineIndex + 1} opens a quotation mark (") and never closes it. Close it or remove it.`,
    );
  }
  return [line.split(delimiter).map(cleanCell)];
}

/**
 * Splits `text`, whose line breaks are `\n`, into rows of trimmed cells. It stops at `maxRowCount`
 * rows that are not blank. A stray quote never merges the lines after it into one cell.
 */
export function splitCells(text: string, delimiter: string, maxRowCount: number): string[][] {
  const parsedRows = parseRows(text, delimiter, maxRowCount);
  if (parsedRows) return parsedRows;

  const rows: string[][] = [];
  for (const [lineIndex, line] of text.split('\n').entries()) {
    if (rows.length >= maxRowCount) break;
    if (line === '') continue;
    const lineRows = parseRows(line, delimiter, 1) ?? parseLiteralLine(line, lineIndex, delimiter);
    rows.push(...lineRows.filter((row) => !isBlankRow(row)));
  }
  return rows;
}

import { getDataRows, MAX_LABEL_COUNT, type BatchList } from './batchList';
import { assertListSize, decodeList } from './decodeList';
import { detectDelimiter } from './detectDelimiter';
import { isHeader, isNumberOrLink } from './header';
import { ListError, TOO_MANY_LABELS_MESSAGE } from './ListError';
import { isBlankRow, splitCells } from './splitCells';

/** The part of a `BatchList` that comes from its source. */
export type ListTable = Pick<BatchList, 'skippedRows' | 'rows' | 'hasHeader'>;

const MAX_TITLE_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 50;

/** One row more than a list at the limit has with its titles, a header and a total. */
const MAX_PARSED_ROW_COUNT = MAX_LABEL_COUNT + MAX_TITLE_ROW_COUNT + 3;

/** Excel reads a first line of `sep=;` as the file's delimiter. */
const DELIMITER_DECLARATION = /^"?sep=([\t;,])"?\n/i;

/** The Markdown lines around a list that was copied from a chat. */
const CODE_FENCE = /^```\w*$/gm;

const TOTAL_LABEL = /^(?:(?:grand )?total|sum):?$/i;

function countFilledCells(row: string[]): number {
  return row.filter((cell) => cell !== '').length;
}

/** Returns `rows` with the same number of cells each, and without the columns that are empty in all of them. */
function removeEmptyColumns(rows: string[][]): string[][] {
  const filledColumns = new Set<number>();
  for (const row of rows) row.forEach((cell, columnIndex) => cell !== '' && filledColumns.add(columnIndex));
  if (filledColumns.size > MAX_COLUMN_COUNT) {
    throw new ListError(`A list can have up to ${MAX_COLUMN_COUNT} columns. Keep only those that you need.`);
  }
  const columnIndices = [...filledColumns].sort((first, second) => first - second);
  return rows.map((row) => columnIndices.map((columnIndex) => row[columnIndex] ?? ''));
}

/**
 * Counts the title rows above the table. `isSetApart` tells of each row whether the source sets it
 * apart from the row above: by a blank row, or by having delimiters where that row has none.
 */
function countTitleRows(rows: string[][], isSetApart: boolean[]): number {
  const widths = rows.map(countFilledCells);
  const isSingleColumn = rows[0].length === 1;
  if (isHeader(rows[0], rows.slice(1)) && widths[0] === Math.max(...widths)) return 0;

  for (let index = 1; index <= MAX_TITLE_ROW_COUNT && index < rows.length - 1; index++) {
    const titleWidth = Math.max(...widths.slice(0, index));
    const isTableStart = isHeader(rows[index], rows.slice(index + 1))
      ? isSingleColumn || widths[index] > titleWidth || (widths[index] === titleWidth && isSetApart[index])
      : titleWidth === 1 && isSetApart[index] && isFullTable(rows.slice(index));
    if (isTableStart) return index;
  }
  return 0;
}

/** Returns whether `rows` all have several cells, the first of them only words, as an unknown header has. */
function isFullTable(rows: string[][]): boolean {
  return !rows[0].some(isNumberOrLink) && rows.every((row) => countFilledCells(row) > 1);
}

function isTotalRow(row: string[]): boolean {
  return row.some((cell) => TOTAL_LABEL.test(cell)) && row.some(isNumberOrLink);
}

/** Separates the table in `sourceRows` from its blank rows, its titles and its total. */
function extractTable(sourceRows: string[][]): ListTable {
  const filledIndices = sourceRows.flatMap((row, index) => (isBlankRow(row) ? [] : index));
  if (filledIndices.length === 0) throw new ListError('This list is empty. Put each label on its own line.');
  const allRows = removeEmptyColumns(filledIndices.map((index) => sourceRows[index]));
  const isSetApart = filledIndices.map((index) => {
    const rowAbove = sourceRows[index - 1] ?? [];
    return isBlankRow(rowAbove) || (rowAbove.length === 1 && sourceRows[index].length > 1);
  });

  const startIndex = countTitleRows(allRows, isSetApart);
  const hasTotal = allRows.length > startIndex + 1 && isTotalRow(allRows[allRows.length - 1]);
  const endIndex = hasTotal ? allRows.length - 1 : allRows.length;
  const rows = removeEmptyColumns(allRows.slice(startIndex, endIndex));
  const skippedRows = [...allRows.slice(0, startIndex), ...allRows.slice(endIndex)].map((row) =>
    row.filter((cell) => cell !== ''),
  );
  return { skippedRows, rows, hasHeader: isHeader(rows[0], rows.slice(1)) };
}

/** Reads a typed, pasted or decoded list. Throws a `ListError` if it is empty, malformed or over a limit. */
export function parseListText(sourceText: string): ListTable {
  assertListSize(sourceText.length);
  const text = sourceText
    .replace(/^\ufeff/, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(CODE_FENCE, '');
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  const table = extractTable(
    splitCells(text.replace(DELIMITER_DECLARATION, '\n'), delimiter, MAX_PARSED_ROW_COUNT),
  );
  if (getDataRows(table).length > MAX_LABEL_COUNT) throw new ListError(TOO_MANY_LABELS_MESSAGE);
  return table;
}

/** Reads a CSV, TSV or text file. Throws a `ListError` if it cannot. */
export function parseListFile(bytes: Uint8Array): ListTable {
  return parseListText(decodeList(bytes));
}

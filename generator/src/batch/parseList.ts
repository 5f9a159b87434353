import { getDataRows, MAX_LABEL_COUNT, type BatchList } from './batchList';
import { assertListSize, decodeList } from './decodeList';
import { detectDelimiter } from './detectDelimiter';
import { isHeader } from './header';
import { ListError, TOO_MANY_LABELS_MESSAGE } from './ListError';
import { isBlankRow, splitCells } from './splitCells';

/** The part of a `BatchList` that comes from its source. */
export type ListTable = Pick<BatchList, 'titleRows' | 'rows' | 'hasHeader'>;

const MAX_TITLE_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 50;

/** Enough rows to tell that a list with a title and a header is over the limit. */
const MAX_PARSED_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_LABEL_COUNT + 1;

/** Excel reads a first line of `sep=;` as the file's delimiter. */
const DELIMITER_DECLARATION = /^"?sep=([\t;,])"?\n/i;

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
 * Counts the rows above the table. They are titles only if the table is wider than they are and
 * starts with a header or after a blank row, or if a header follows them in a list of one column.
 */
function countTitleRows(rows: string[][], followsBlankRow: boolean[]): number {
  const widths = rows.map(countFilledCells);
  const isSingleColumn = rows[0].length === 1;
  if (isHeader(rows[0], rows.slice(1)) && widths[0] === Math.max(...widths)) return 0;

  for (let index = 1; index <= MAX_TITLE_ROW_COUNT && index < rows.length - 1; index++) {
    const titleWidth = Math.max(...widths.slice(0, index));
    const isWider = widths[index] > titleWidth;
    if (isHeader(rows[index], rows.slice(index + 1))) {
      if (isWider || isSingleColumn || (followsBlankRow[index] && widths[index] === titleWidth)) return index;
    } else if (
      titleWidth === 1 &&
      followsBlankRow[index] &&
      widths.slice(index).every((width) => width > 1)
    ) {
      return index;
    }
  }
  return 0;
}

/** Reads a typed, pasted or decoded list. Throws a `ListError` if it is empty, malformed or over a limit. */
export function parseListText(sourceText: string): ListTable {
  assertListSize(sourceText.length);
  const text = sourceText.replace(/^\ufeff/, '').replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  const sourceRows = splitCells(text.replace(DELIMITER_DECLARATION, '\n'), delimiter, MAX_PARSED_ROW_COUNT);

  const filledIndices = sourceRows.flatMap((row, index) => (isBlankRow(row) ? [] : index));
  if (filledIndices.length === 0) throw new ListError('This list is empty. Put each label on its own line.');
  const allRows = removeEmptyColumns(filledIndices.map((index) => sourceRows[index]));
  const followsBlankRow = filledIndices.map((index) => index > 0 && isBlankRow(sourceRows[index - 1]));

  const titleRowCount = countTitleRows(allRows, followsBlankRow);
  const titleRows = allRows.slice(0, titleRowCount).map((row) => row.filter((cell) => cell !== ''));
  const rows = removeEmptyColumns(allRows.slice(titleRowCount));
  const table = { titleRows, rows, hasHeader: rows.length > 1 && isHeader(rows[0], rows.slice(1)) };
  if (getDataRows(table).length > MAX_LABEL_COUNT) throw new ListError(TOO_MANY_LABELS_MESSAGE);
  return table;
}

/** Reads a CSV, TSV or text file. Throws a `ListError` if it cannot. */
export function parseListFile(bytes: Uint8Array): ListTable {
  return parseListText(decodeList(bytes));
}

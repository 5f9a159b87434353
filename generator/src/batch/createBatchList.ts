import type { DesignParams } from '../design/params';
import { countLines } from '../text/normalizeText';
import { getDataRows, TEXT_LINE_ROLES, type BatchList, type ColumnRole } from './batchList';
import { classifyHeading, isLink, type HeadingKind } from './header';
import type { ListTable } from './parseList';

type Design = Pick<DesignParams, 'text' | 'embossMode'>;

/** A list with more text columns than this is a register, whose other columns were not meant for the label. */
const MAX_GUESSED_LINE_COUNT = 3;

const LINE_HEADING = /^(?:line|text)\W?([1-6])$/i;

function classifyColumns(table: ListTable): HeadingKind[] {
  const dataRows = getDataRows(table);
  const kinds = table.rows[0].map((heading, columnIndex) => {
    const values = dataRows.map((row) => row[columnIndex]).filter((cell) => cell !== '');
    if (values.length > 0 && values.every(isLink)) return 'link';
    return (table.hasHeader && classifyHeading(heading)) || 'text';
  });
  const hasText = kinds.includes('text') || kinds.includes('namePart');
  return kinds.map((kind) => (kind === 'rowNumber' && !hasText ? 'text' : kind));
}

function guessColumnRoles(table: ListTable, design: Design): ColumnRole[] {
  const kinds = classifyColumns(table).map((kind) =>
    kind === 'link' && design.embossMode !== 'qr' ? 'text' : kind,
  );
  const firstNamePartIndex = kinds.indexOf('namePart');
  // The parts of a name share the line of the first of them.
  const lineColumns = kinds.flatMap((kind, index) =>
    kind === 'text' || index === firstNamePartIndex ? index : [],
  );
  const lineCount =
    lineColumns.length > MAX_GUESSED_LINE_COUNT ? countLines(design.text) : lineColumns.length;

  return kinds.map((kind, columnIndex) => {
    const isFirstOfKind = kinds.indexOf(kind) === columnIndex;
    if (kind === 'quantity' && isFirstOfKind) return 'quantity';
    if (kind === 'link' && isFirstOfKind) return 'qrPayload';

    const lineNumber = table.hasHeader && LINE_HEADING.exec(table.rows[0][columnIndex])?.[1];
    if (lineNumber) return TEXT_LINE_ROLES[Number(lineNumber) - 1];
    const lineIndex = lineColumns.indexOf(kind === 'namePart' ? firstNamePartIndex : columnIndex);
    return TEXT_LINE_ROLES.slice(0, lineCount)[lineIndex] ?? 'ignored';
  });
}

/** Returns a list of `table`'s rows, with each column's role guessed from its heading and its values. */
export function createBatchList(table: ListTable, design: Design): BatchList {
  return {
    ...table,
    columnRoles: guessColumnRoles(table, design),
    keepsDesignLines: false,
    letterSizing: 'same',
  };
}

import { type } from 'arktype';

export const MAX_LABEL_COUNT = 1000;

export const TEXT_LINE_ROLES = ['line1', 'line2', 'line3', 'line4', 'line5', 'line6'] as const;

/** What a column supplies. Columns that share a text line are joined with a space. */
export const COLUMN_ROLES = [...TEXT_LINE_ROLES, 'qrPayload', 'quantity', 'ignored'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** `same` gives every label the largest font size that fits all of them; `fitted` sizes each on its own. */
export const LETTER_SIZINGS = ['same', 'fitted'] as const;
export type LetterSizing = (typeof LETTER_SIZINGS)[number];

/** The list that a design is repeated for. It is stored with the draft and with the saved design. */
export const batchListSchema = type({
  /** The source's titles and total. They make no label, and are kept so that the user can restore them. */
  skippedRows: 'string[][]',
  /** The table, header included. Each row has one cell per entry of `columnRoles`. */
  rows: 'string[][]',
  hasHeader: 'boolean',
  columnRoles: type.enumerated(...COLUMN_ROLES).array(),
  /** Whether the design's own lines of text, where no column replaces them, appear on every label. */
  keepsDesignLines: 'boolean',
  letterSizing: type.enumerated(...LETTER_SIZINGS),
});

export type BatchList = typeof batchListSchema.infer;

/** Returns the rows that make labels. A row index counts these, from 0. */
export function getDataRows({ rows, hasHeader }: Pick<BatchList, 'rows' | 'hasHeader'>): string[][] {
  return hasHeader ? rows.slice(1) : rows;
}

import type { DesignParams } from '../design/params';
import { encodeQrPayload } from '../qr/qrPayload';
import { getDataRows, TEXT_LINE_ROLES, type BatchList, type ColumnRole } from './batchList';
import { isLink } from './header';

/** The parameters that differ between the labels of a batch. */
export type LabelContent = Pick<DesignParams, 'text' | 'qrPayload'>;

/** What one data row asks for. */
export interface LabelRow {
  content: LabelContent;
  /** 0 if the row's quantity is invalid. */
  quantity: number;
  /** An error in the cells themselves, in the user's words. */
  error: string | null;
  /** The index of an earlier row with the same content, ignoring case. */
  duplicateOfIndex: number | null;
}

type Design = Pick<DesignParams, 'text' | 'qrPayload' | 'embossMode'>;

/** A spreadsheet may format a whole number as "2.0" or "2,00". "1,000" is ambiguous, so it does not match. */
const QUANTITY = /^(\d+)(?:[.,]00?)?$/;

export function hasTextColumn(list: BatchList): boolean {
  return TEXT_LINE_ROLES.some((role) => list.columnRoles.includes(role));
}

/** Returns the lines of `designText` that no column of `list` replaces, with '' for the others. */
export function findUnmappedLines(list: BatchList, designText: string): string[] {
  const lines = designText.split('\n');
  return TEXT_LINE_ROLES.map((role, index) => (list.columnRoles.includes(role) ? '' : (lines[index] ?? '')));
}

function readRole(list: BatchList, cells: string[], role: ColumnRole): string {
  return cells
    .filter((_, columnIndex) => list.columnRoles[columnIndex] === role)
    .map((cell) => cell.trim())
    .filter((cell) => cell !== '')
    .join(' ');
}

/** A link typed without its scheme would scan as plain text. */
function toQrPayload(cell: string): string {
  return isLink(cell) && !/^WIFI:/i.test(cell) ? encodeQrPayload({ kind: 'link', url: cell }) : cell;
}

export function getContentKey({ text, qrPayload }: LabelContent): string {
  return JSON.stringify([text, qrPayload]);
}

/** Applies the column roles of `list` to each of its data rows. */
export function readLabelRows(list: BatchList, design: Design): LabelRow[] {
  const hasPayloadColumn = design.embossMode === 'qr' && list.columnRoles.includes('qrPayload');
  const sharedLines =
    list.keepsDesignLines || !hasTextColumn(list) ? findUnmappedLines(list, design.text) : [];
  const firstIndexByKey = new Map<string, number>();

  return getDataRows(list).map((cells, rowIndex) => {
    const ownLines = TEXT_LINE_ROLES.map((role) => readRole(list, cells, role));
    const lines = ownLines.map((line, index) => line || sharedLines[index]).filter(Boolean);
    const qrPayload = hasPayloadColumn ? toQrPayload(readRole(list, cells, 'qrPayload')) : design.qrPayload;
    const content = { text: lines.join('\n'), qrPayload };

    const quantityMatch = QUANTITY.exec(readRole(list, cells, 'quantity').normalize('NFKC') || '1');
    if (!quantityMatch) {
      return { content, quantity: 0, error: 'The quantity must be a whole number', duplicateOfIndex: null };
    }
    const quantity = Number(quantityMatch[1]);
    if (quantity === 0) return { content, quantity, error: null, duplicateOfIndex: null };
    if (!hasPayloadColumn && ownLines.every((line) => line === '')) {
      return { content, quantity, error: 'This row has no text', duplicateOfIndex: null };
    }

    const key = getContentKey({ text: content.text.toLowerCase(), qrPayload });
    const duplicateOfIndex = firstIndexByKey.get(key) ?? null;
    if (duplicateOfIndex === null) firstIndexByKey.set(key, rowIndex);
    return { content, quantity, error: null, duplicateOfIndex };
  });
}

export function countLabels(rows: LabelRow[]): number {
  return rows.reduce((total, row) => total + row.quantity, 0);
}

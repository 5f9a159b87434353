import { TEXT_LINE_ROLES, type BatchList, type ColumnRole } from './batchList';

/** The roles that only one column can have. */
const EXCLUSIVE_ROLES: ColumnRole[] = ['qrPayload', 'quantity'];

/** Converts the index of a data row to its index in `list.rows`. */
function toTableIndex(list: BatchList, rowIndex: number): number {
  return list.hasHeader ? rowIndex + 1 : rowIndex;
}

export function setCell(list: BatchList, rowIndex: number, columnIndex: number, value: string): BatchList {
  const tableIndex = toTableIndex(list, rowIndex);
  const rows = [...list.rows];
  rows[tableIndex] = rows[tableIndex].map((cell, index) => (index === columnIndex ? value : cell));
  return { ...list, rows };
}

export function insertRow(list: BatchList, rowIndex: number, cells: string[] = []): BatchList {
  const row = list.columnRoles.map((_, columnIndex) => cells[columnIndex] ?? '');
  const rows = [...list.rows];
  rows.splice(toTableIndex(list, rowIndex), 0, row);
  return { ...list, rows };
}

export function removeRows(list: BatchList, rowIndices: number[]): BatchList {
  const tableIndices = new Set(rowIndices.map((rowIndex) => toTableIndex(list, rowIndex)));
  return { ...list, rows: list.rows.filter((_, index) => !tableIndices.has(index)) };
}

export function setColumnRole(list: BatchList, columnIndex: number, role: ColumnRole): BatchList {
  const columnRoles = list.columnRoles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && EXCLUSIVE_ROLES.includes(role) ? 'ignored' : currentRole;
  });
  return { ...list, columnRoles };
}

/** Makes the skipped rows the first data rows, each with its text in the first column that supplies a line. */
export function restoreSkippedRows(list: BatchList): BatchList {
  const textColumnIndex = Math.max(0, list.columnRoles.indexOf('line1'));
  const restoredRows = list.skippedRows.map((cells) =>
    list.columnRoles.map((_, index) => (index === textColumnIndex ? cells.join(' ') : '')),
  );
  const rows = [...list.rows];
  rows.splice(toTableIndex(list, 0), 0, ...restoredRows);
  return { ...list, skippedRows: [], rows };
}

/** Returns whether `list` is one column with commas in it, which may have been meant as two. */
export function canSplitAtCommas(list: BatchList): boolean {
  return list.columnRoles.length === 1 && list.rows.some(([cell]) => cell.includes(','));
}

/** Splits the only column of `list` at each cell's first comma, into two lines of text. */
export function splitAtCommas(list: BatchList): BatchList {
  const rows = list.rows.map(([cell]) => {
    const [first, ...rest] = cell.split(',');
    return [first.trim(), rest.join(',').trim()];
  });
  return { ...list, rows, columnRoles: TEXT_LINE_ROLES.slice(0, 2) };
}

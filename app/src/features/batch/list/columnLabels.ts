import { COLUMN_ROLES, type BatchList, type ColumnRole } from '@label-designer/generator/batch/batchList';
import type { EmbossMode } from '@label-designer/generator/design/options';

export const ROLE_LABELS: Record<ColumnRole, string> = {
  line1: 'Line 1',
  line2: 'Line 2',
  line3: 'Line 3',
  line4: 'Line 4',
  line5: 'Line 5',
  line6: 'Line 6',
  qrPayload: 'QR code',
  quantity: 'Quantity',
  ignored: 'Not used',
};

/** A column that each row shows as an input. */
export interface RowField {
  columnIndex: number;
  role: ColumnRole;
}

/** A column that was mapped to the code has no effect once the design has none. */
export function getEffectiveRole(role: ColumnRole, embossMode: EmbossMode): ColumnRole {
  return role === 'qrPayload' && embossMode !== 'qr' ? 'ignored' : role;
}

/** Returns the columns in use, in the order of the label's lines. */
export function listRowFields(columnRoles: ColumnRole[], embossMode: EmbossMode): RowField[] {
  return columnRoles
    .map((role, columnIndex) => ({ columnIndex, role: getEffectiveRole(role, embossMode) }))
    .filter(({ role }) => role !== 'ignored')
    .sort((first, second) => COLUMN_ROLES.indexOf(first.role) - COLUMN_ROLES.indexOf(second.role));
}

export function getColumnName(list: BatchList, columnIndex: number): string {
  return (list.hasHeader && list.rows[0]?.[columnIndex]) || `Column ${columnIndex + 1}`;
}

/** Returns a summary such as "Name → Line 1 · Qty → Quantity · 2 not used". */
export function describeColumns(list: BatchList, embossMode: EmbossMode): string {
  const mappings = listRowFields(list.columnRoles, embossMode).map(
    ({ columnIndex, role }) => `${getColumnName(list, columnIndex)}\u00a0→\u00a0${ROLE_LABELS[role]}`,
  );
  const unusedCount = list.columnRoles.length - mappings.length;
  return [...mappings, ...(unusedCount > 0 ? [`${unusedCount} not used`] : [])].join(' · ');
}

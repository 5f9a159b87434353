import type { EditorDocument } from '../EditorDocument';

export interface PrintStatus {
  kind: 'checking' | 'ready' | 'warning' | 'error';
  label: string;
}

function countThings(count: number): string {
  return count === 1 ? '1 thing' : `${count} things`;
}

export function getPrintStatus({ preview, printCheck }: EditorDocument): PrintStatus {
  if (preview.hasFailed) return { kind: 'error', label: 'Couldn’t build' };
  if (preview.errors.length > 0)
    return { kind: 'error', label: `${countThings(preview.errors.length)} to fix` };
  if (printCheck.warnings === null) return { kind: 'checking', label: 'Checking…' };
  if (printCheck.warnings.length === 0) return { kind: 'ready', label: 'Ready to print' };
  return { kind: 'warning', label: `${countThings(printCheck.warnings.length)} to check` };
}

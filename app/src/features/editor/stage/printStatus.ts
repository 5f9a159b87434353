import { formatCount } from '../../../ui/formatCount';
import type { EditorDocument } from '../EditorDocument';

export interface PrintStatus {
  kind: 'checking' | 'unchecked' | 'ready' | 'warning' | 'error';
  label: string;
}

export function getPrintStatus({ preview, printCheck }: EditorDocument): PrintStatus {
  if (preview.hasFailed) return { kind: 'error', label: 'Couldn’t build' };
  if (preview.errors.length > 0)
    return { kind: 'error', label: `${formatCount(preview.errors.length, 'thing')} to fix` };
  if (printCheck.hasFailed) return { kind: 'unchecked', label: 'Couldn’t check' };
  if (printCheck.warnings === null) return { kind: 'checking', label: 'Checking…' };
  if (printCheck.warnings.length === 0) return { kind: 'ready', label: 'Ready to print' };
  return { kind: 'warning', label: `${formatCount(printCheck.warnings.length, 'thing')} to check` };
}

import type { SyncState } from '../../designs/design/design';

const SAVED_LABELS: Record<SyncState, string> = {
  synced: 'Saved',
  syncing: 'Saved · Syncing',
  local: 'Saved · Pending',
  failed: 'Saved · Couldn’t sync',
};

interface SaveStatus {
  /** `null` if the document has no saved design. */
  syncState: SyncState | null;
  hasUnsavedChanges: boolean;
  hasDraftWriteFailed: boolean;
}

export function describeSaveStatus({
  syncState,
  hasUnsavedChanges,
  hasDraftWriteFailed,
}: SaveStatus): string {
  if (!hasUnsavedChanges) return syncState ? SAVED_LABELS[syncState] : 'Not saved yet';
  return syncState || hasDraftWriteFailed ? 'Unsaved changes' : 'Draft kept on this device';
}

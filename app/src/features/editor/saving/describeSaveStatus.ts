import type { SyncState } from '../../designs/design/design';

const SAVED_LABELS: Record<SyncState, string> = {
  synced: 'Saved',
  syncing: 'Saved · Syncing',
  local: 'Saved · Pending',
  failed: 'Saved · Couldn’t sync',
};

interface SaveStatus {
  hasSavedDesign: boolean;
  /** `null` if it is unknown, as after the session has expired. */
  syncState: SyncState | null;
  hasUnsavedChanges: boolean;
  hasDraftWriteFailed: boolean;
}

export function describeSaveStatus(status: SaveStatus): string {
  const { hasSavedDesign, syncState, hasUnsavedChanges, hasDraftWriteFailed } = status;
  if (hasUnsavedChanges) return hasSavedDesign || hasDraftWriteFailed ? 'Unsaved changes' : 'Kept as a draft';
  if (!hasSavedDesign) return 'Not saved yet';
  return syncState ? SAVED_LABELS[syncState] : 'Saved';
}

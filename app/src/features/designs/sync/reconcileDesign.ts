import type { Design } from '../design/design';
import { addExports } from '../design/deriveDesign';
import { computeContentHash, computeRevision } from '../design/revision';
import {
  createSyncedRecord,
  type DesignRecord,
  hasUnsyncedEdits,
  rebaseRecord,
  type RemoteDesign,
  replaceBody,
} from '../storage/designRecord';
import type { DesignRepository } from '../storage/DesignRepository';

/**
 * Merges the server's version into `record`, whose precondition failed.
 * Returns the server's version if it lost a conflict: the caller must store a copy, then rebase on it.
 */
export function reconcileDesign(
  repository: DesignRepository,
  record: DesignRecord,
  remote: RemoteDesign,
): Design | null {
  const local = repository.parseBody(record);
  if (!local.ok || !remote.parseResult.ok) {
    adoptRemoteDesign(repository, record, remote);
    return null;
  }

  const localDesign = local.design;
  const remoteDesign = remote.parseResult.design;
  const remoteRevision = computeRevision(remoteDesign);
  const mergedRecord = replaceBody(record, addExports(localDesign, remoteDesign.exports));

  const isOwnRevision = [...record.replacedRevisions, computeRevision(localDesign)].includes(remoteRevision);
  if (isOwnRevision) {
    repository.writeRecord(rebaseRecord(mergedRecord, remote.etag, remoteRevision));
    return null;
  }

  if (record.pendingOperation === 'put' && isSupersedingEdit(localDesign, remoteDesign)) {
    repository.writeRecord(mergedRecord);
    return remoteDesign;
  }

  if (hasUnsyncedEdits(record) && !isSameWork(localDesign, remoteDesign))
    repository.writeConflictCopy(localDesign, 'edited');
  adoptRemoteDesign(repository, record, remote);
  return null;
}

/** Replaces `record` with the server's version, and keeps whatever of `record` that would lose. */
export function adoptRemoteDesign(
  repository: DesignRepository,
  record: DesignRecord,
  remote: RemoteDesign,
): void {
  const isDeleted = record.pendingOperation === 'delete';
  const local = repository.parseBody(record);
  const { parseResult } = remote;
  let adoptedRecord: DesignRecord = {
    ...createSyncedRecord(remote),
    notice: isDeleted ? 'restored' : record.notice,
  };

  if (local.ok && parseResult.ok) {
    const mergedDesign = addExports(parseResult.design, local.design.exports);
    if (mergedDesign !== parseResult.design) adoptedRecord = replaceBody(adoptedRecord, mergedDesign);
  }
  if (local.ok && !parseResult.ok) {
    const isLastReadableVersion = parseResult.cause === 'corrupt' && !isDeleted;
    if (isLastReadableVersion || hasUnsyncedEdits(record))
      repository.writeConflictCopy(local.design, 'unreadable');
  }
  repository.writeRecord(adoptedRecord);
}

/**
 * Whether `local` wins a conflict with `remote`. Each version on the server is newer than the one that it
 * replaces, so this holds for a synced `local` only if the server was restored from a backup.
 */
export function isSupersedingEdit(local: Design, remote: Design): boolean {
  return local.updatedAt > remote.updatedAt && !isSameWork(local, remote);
}

function isSameWork(first: Design, second: Design): boolean {
  return first.name === second.name && computeContentHash(first) === computeContentHash(second);
}

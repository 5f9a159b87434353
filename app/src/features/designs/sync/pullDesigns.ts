import { computeEtag } from '@label-designer/api/etag';
import { getFilePrefix, parseFileKey } from '@label-designer/api/fileKeys';
import type { FileEntry } from '@label-designer/api/files';
import { runInAction } from 'mobx';
import pMap from 'p-map';
import {
  applyEdit,
  createSyncedRecord,
  type DesignRecord,
  hasUnsyncedEdits,
  type RemoteDesign,
} from '../storage/designRecord';
import type { DesignRepository } from '../storage/DesignRepository';
import { adoptRemoteDesign, isSupersedingEdit } from './reconcileDesign';
import type { SyncContext } from './SyncContext';

const DOWNLOAD_CONCURRENCY = 6;
/** The list is sorted and rendered once for each batch, not for each design. */
const DOWNLOAD_BATCH_SIZE = 30;

/** Applies the server's tombstones, then downloads the designs whose ETags changed, newest first. */
export async function pullDesigns(
  { repository, files }: SyncContext,
  shouldStop: () => boolean,
): Promise<void> {
  const entries = await files.listFiles(getFilePrefix(files.userId, 'designs'));
  const changedIds = runInAction(() => applyListing(repository, entries));

  for (let start = 0; start < changedIds.length && !shouldStop(); start += DOWNLOAD_BATCH_SIZE) {
    const batchIds = changedIds.slice(start, start + DOWNLOAD_BATCH_SIZE);
    const downloads = await pMap(batchIds, (id) => files.downloadDesign(id), {
      concurrency: DOWNLOAD_CONCURRENCY,
    });
    runInAction(() => {
      for (const remote of downloads) if (remote) applyDownload(repository, remote);
    });
  }
}

/** Returns the ids of the designs to download. */
function applyListing(repository: DesignRepository, entries: FileEntry[]): string[] {
  const changedEntries: { id: string; time: number }[] = [];
  const unlistedIds = new Set(repository.listRecords().map(({ id }) => id));
  for (const entry of entries) {
    const id = parseFileKey(entry.key)?.id;
    if (id === undefined) continue;
    unlistedIds.delete(id);
    const record = repository.getRecord(id);
    if (entry.deleted) {
      if (record && record.pendingOperation !== 'delete') applyTombstone(repository, record, entry.etag);
    } else if (!record || (record.baseEtag !== entry.etag && !record.pendingOperation)) {
      changedEntries.push({ id, time: Date.parse(entry.updatedAt) });
    }
  }
  for (const id of unlistedIds) requeueLostDesign(repository, id);
  return changedEntries.sort((first, second) => second.time - first.time).map(({ id }) => id);
}

/** Queues a deletion, which also removes any export that only this device knows of. */
function applyTombstone(repository: DesignRepository, record: DesignRecord, tombstoneEtag: string): void {
  // With an equal ETag, the edits did arrive, and the other device deleted them with the design.
  if (hasUnsyncedEdits(record) && computeEtag(new TextEncoder().encode(record.body)) !== tombstoneEtag) {
    const design = repository.getDesign(record.id);
    if (!design) return;
    repository.writeConflictCopy(design, 'deleted');
  }
  repository.writeRecord({ ...record, pendingOperation: 'delete' });
}

/** Queues a synced design that the server lacks, which means that it was restored from a backup. */
function requeueLostDesign(repository: DesignRepository, id: string): void {
  const record = repository.getRecord(id);
  const design = repository.getDesign(id);
  if (!record || !design || record.pendingOperation) return;
  // It counts as an edit, so that any other version on the server makes a conflict.
  repository.writeRecord({ ...applyEdit(record, design, design), baseEtag: null, notice: record.notice });
}

function applyDownload(repository: DesignRepository, remote: RemoteDesign): void {
  const record = repository.getRecord(remote.id);
  if (!record) {
    const isConflictCopy = remote.parseResult.ok && remote.parseResult.design.conflict !== null;
    repository.writeRecord({ ...createSyncedRecord(remote), notice: isConflictCopy ? 'conflictCopy' : null });
    return;
  }
  if (record.pendingOperation) return;

  const localDesign = repository.getDesign(remote.id);
  if (localDesign && remote.parseResult.ok && isSupersedingEdit(localDesign, remote.parseResult.design)) {
    requeueLostDesign(repository, remote.id);
  } else {
    adoptRemoteDesign(repository, record, remote);
  }
}

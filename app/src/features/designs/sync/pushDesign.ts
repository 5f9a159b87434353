import { ApiError, hasErrorCode } from '@label-designer/api/errors';
import { getDesignKey, getExportKey } from '@label-designer/api/fileKeys';
import type { Precondition } from '@label-designer/api/files';
import { computeRevision } from '../design/revision';
import { type DesignRecord, rebaseRecord } from '../storage/designRecord';
import { reconcileDesign } from './reconcileDesign';
import type { SyncContext } from './SyncContext';

/** Each attempt after the second means that another device wrote the design between two requests. */
const MAX_ATTEMPT_COUNT = 8;

/** Sends the pending operation of the design `id`, if it has one, and resolves any conflict. */
export async function pushDesign(context: SyncContext, id: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const record = context.repository.getRecord(id);
    if (!record?.pendingOperation) return;
    try {
      return await (record.pendingOperation === 'put' ? putDesign : deleteDesign)(context, record);
    } catch (error) {
      // The pull handles a deleted design, because only the listing has the tombstone's ETag.
      if (hasErrorCode(error, 'gone')) return;
      if (!hasErrorCode(error, 'precondition_failed')) throw error;
    }
    await resolveFailedPrecondition(context, id);
  }
  throw new ApiError(
    'precondition_failed',
    `Design ${id} changed during each of ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

async function putDesign(
  { repository, files, thumbnails }: SyncContext,
  sentRecord: DesignRecord,
): Promise<void> {
  const { id, body } = sentRecord;
  const design = repository.getDesign(id);
  // A later release of the app saved it on this device. It waits for that release.
  if (!design) return;
  const key = getDesignKey(files.userId, id);
  const etag = await files.putFile(key, new TextEncoder().encode(body), getPrecondition(sentRecord));
  await thumbnails.uploadThumbnail(design);

  const record = rebaseRecord(repository.getRecord(id) ?? sentRecord, etag, computeRevision(design));
  const isUnchanged = record.body === body && record.pendingOperation === 'put';
  repository.writeRecord(isUnchanged ? { ...record, pendingOperation: null, replacedRevisions: [] } : record);
}

/** The record goes last, so that an interrupted deletion is repeated. */
async function deleteDesign(
  { repository, files, thumbnails }: SyncContext,
  record: DesignRecord,
): Promise<void> {
  const parseResult = repository.parseBody(record);
  await files.deleteFile(getDesignKey(files.userId, record.id), getPrecondition(record));
  for (const { id, extension } of parseResult.ok ? parseResult.design.exports : []) {
    await files.deleteFile(getExportKey(files.userId, id, extension));
  }
  await thumbnails.deleteThumbnail(record.id);
  repository.removeRecord(record.id);
}

async function resolveFailedPrecondition(context: SyncContext, id: string): Promise<void> {
  const { repository, files } = context;
  const remote = await files.downloadDesign(id);
  const record = repository.getRecord(id);
  if (!record) return;
  if (!remote) return repository.writeRecord({ ...record, baseEtag: null });

  const losingDesign = reconcileDesign(repository, record, remote);
  if (!losingDesign) return;
  // The copy reaches the server first, so that the losing version never exists on this device alone.
  await pushDesign(context, repository.writeConflictCopy(losingDesign, 'edited'));
  repository.writeRecord({ ...(repository.getRecord(id) ?? record), baseEtag: remote.etag });
}

function getPrecondition({ baseEtag }: DesignRecord): Precondition {
  return baseEtag === null ? { ifAbsent: true } : { ifMatch: baseEtag };
}

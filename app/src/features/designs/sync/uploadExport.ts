import { getExportKey } from '@label-designer/api/fileKeys';
import { addExports } from '../design/deriveDesign';
import { replaceBody } from '../storage/designRecord';
import type { ExportQueue, QueuedExport } from '../storage/ExportQueue';
import type { SyncContext } from './SyncContext';

/**
 * Uploads the file, then lists it in its design, then dequeues it. Each step can be repeated.
 * A design whose deletion is pending lists it too: the deletion either removes the file or is undone.
 * The export of an unreadable design stays queued, since an update of the app may make it readable.
 */
export async function uploadExport(
  { repository, files }: SyncContext,
  exportQueue: ExportQueue,
  { designId, file }: QueuedExport,
): Promise<void> {
  const key = getExportKey(files.userId, file.id, file.extension);
  const initialRecord = repository.getRecord(designId);
  if (initialRecord && !repository.parseBody(initialRecord).ok) return;
  const data = initialRecord ? await exportQueue.readData(file.id) : null;
  if (data) await files.putFile(key, data);

  const record = repository.getRecord(designId);
  const parseResult = record && repository.parseBody(record);
  if (!record || !parseResult?.ok) {
    // No design can list the file, which this or an earlier attempt may have uploaded.
    await files.deleteFile(key);
  } else if (data) {
    repository.writeRecord(replaceBody(record, addExports(parseResult.design, [file])));
  }
  await exportQueue.removeExport(file.id);
}

import { getExportKey } from '@label-designer/api/fileKeys';
import { addExports } from '../design/deriveDesign';
import { replaceBody } from '../storage/designRecord';
import type { ExportQueue, QueuedExport } from '../storage/ExportQueue';
import type { SyncContext } from './SyncContext';

/** Uploads the file, then lists it in its design, then dequeues it. Each step can be repeated. */
export async function uploadExport(
  { repository, files }: SyncContext,
  exportQueue: ExportQueue,
  { designId, file }: QueuedExport,
): Promise<void> {
  const key = getExportKey(files.userId, file.id, file.extension);
  const data = repository.getDesign(designId) ? await exportQueue.readData(file.id) : null;
  if (data) await files.putFile(key, data);

  const record = repository.getRecord(designId);
  const design = repository.getDesign(designId);
  if (data && record && design) {
    repository.writeRecord(replaceBody(record, addExports(design, [file])));
  } else if (!design) {
    // This or an earlier attempt may have uploaded the file before its design was deleted.
    await files.deleteFile(key);
  }
  await exportQueue.removeExport(file.id);
}

import { getExportKey } from '@label-designer/api/fileKeys';
import { MAX_FILE_BYTES } from '@label-designer/api/files';
import type { DesignExport } from './design/design';
import type { ExportQueue } from './storage/ExportQueue';
import { describeSyncError } from './sync/describeSyncError';
import type { SyncContext } from './sync/SyncContext';
import type { SyncEngine } from './sync/SyncEngine';

export interface ExportJob extends DesignExport {
  designId: string;
  /** `waiting`: queued until the device is online. */
  status: 'waiting' | 'uploading' | 'done' | 'failed';
  error: string | null;
}

export interface ExportUpload extends Pick<DesignExport, 'format' | 'extension' | 'fileName' | 'triangles'> {
  designId: string;
  data: Uint8Array;
}

interface ExportUploadsDependencies extends Pick<SyncContext, 'repository' | 'files'> {
  queue: ExportQueue;
  sync: SyncEngine;
  createId: () => string;
  getTime: () => number;
}

const MEGABYTE = 1024 * 1024;

/** The exports of saved designs. Its methods reject with messages in the user's words. */
export class ExportUploads {
  constructor(private readonly dependencies: ExportUploadsDependencies) {}

  /** Resolves to the id of the job once `data` is stored on the device. */
  async queueUpload({ designId, data, ...details }: ExportUpload): Promise<string> {
    const { queue, sync, createId, getTime } = this.dependencies;
    if (data.length > MAX_FILE_BYTES) {
      throw new Error(`Files over ${MAX_FILE_BYTES / MEGABYTE} MB can’t be kept in your account`);
    }
    const file = {
      ...details,
      id: createId(),
      bytes: data.length,
      createdAt: new Date(getTime()).toISOString(),
    };
    await queue.addExport({ designId, file }, data).catch(throwDescribedError);
    void sync.requestSync();
    return file.id;
  }

  /** The queued and the uploaded exports of a design, newest first. */
  listJobs(designId: string): ExportJob[] {
    const { repository, queue } = this.dependencies;
    const jobs = new Map<string, ExportJob>();
    for (const { designId: queuedDesignId, file } of queue.listExports()) {
      if (queuedDesignId === designId)
        jobs.set(file.id, { ...file, designId, ...this.getQueuedState(file.id) });
    }
    for (const file of repository.getDesign(designId)?.exports ?? []) {
      jobs.set(file.id, { ...file, designId, status: 'done', error: null });
    }
    return [...jobs.values()].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }

  getJob(designId: string, jobId: string): ExportJob | undefined {
    return this.listJobs(designId).find(({ id }) => id === jobId);
  }

  async readFile({ id, extension }: DesignExport): Promise<Uint8Array> {
    const { queue, files } = this.dependencies;
    const queuedData = await queue.readData(id).catch(throwDescribedError);
    if (queuedData) return queuedData;
    const storedFile = await files
      .getFile(getExportKey(files.userId, id, extension))
      .catch(throwDescribedError);
    if (!storedFile) throw new Error('This file is no longer in your account');
    return storedFile.body;
  }

  private getQueuedState(jobId: string): Pick<ExportJob, 'status' | 'error'> {
    const { sync } = this.dependencies;
    const error = sync.getError(jobId);
    if (error !== null) return { status: 'failed', error };
    return { status: sync.isSyncing ? 'uploading' : 'waiting', error: null };
  }
}

function throwDescribedError(cause: unknown): never {
  throw new Error(describeSyncError(cause), { cause });
}

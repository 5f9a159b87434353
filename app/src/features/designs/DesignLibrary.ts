import { MAX_DESIGN_BYTES } from '@label-designer/api/files';
import { action, computed, makeObservable } from 'mobx';
import type { BlobStore } from '../../services/BlobStore';
import type { FileStore } from '../../services/FileStore';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { NetworkStatus } from '../../services/NetworkStatus';
import type { SessionStore } from '../auth/SessionStore';
import type { Design, DesignContent, DesignRef, SyncState } from './design/design';
import { createDesign, editDesign } from './design/deriveDesign';
import { parseDesign } from './design/designJson';
import { createCopyName, getNameError, normalizeName } from './design/designName';
import { computeContentHash, createDesignRef } from './design/revision';
import { ExportUploads } from './ExportUploads';
import { applyEdit, createPendingRecord, type DesignRecord } from './storage/designRecord';
import { DesignRepository } from './storage/DesignRepository';
import { ExportQueue } from './storage/ExportQueue';
import { SyncEngine } from './sync/SyncEngine';
import { UserFiles } from './sync/UserFiles';
import { type ThumbnailRenderer, ThumbnailStore } from './thumbnails/ThumbnailStore';

export interface LibraryDependencies {
  keyValueStore: KeyValueStore;
  blobStore: BlobStore;
  fileStore: FileStore;
  networkStatus: NetworkStatus;
  session: Pick<SessionStore, 'authorize'>;
  renderThumbnail: ThumbnailRenderer;
  createId: () => string;
  getTime: () => number;
}

export interface SaveRequest {
  /** Used only if a design is created. */
  name: string;
  content: DesignContent;
  /** The design to update. Null creates one. */
  ref: DesignRef | null;
}

/** `message` and `notice` are in the user's words. */
export type WriteFailure = { ok: false; message: string };
export type SaveResult = { ok: true; design: Design; ref: DesignRef; notice: string | null } | WriteFailure;

const STORAGE_FAILURE: WriteFailure = {
  ok: false,
  message: 'Couldn’t save on this device. Free up some space and try again.',
};
const MISSING_DESIGN_FAILURE: WriteFailure = { ok: false, message: 'This design is no longer here' };

/** One user's saved designs. Every change is stored on the device before it returns, and synced later. */
export class DesignLibrary {
  readonly repository: DesignRepository;
  readonly thumbnails: ThumbnailStore;
  readonly sync: SyncEngine;
  readonly exports: ExportUploads;
  private readonly exportQueue: ExportQueue;

  constructor(
    readonly userId: string,
    private readonly dependencies: LibraryDependencies,
  ) {
    const { keyValueStore, blobStore, fileStore, session, networkStatus } = dependencies;
    const files = new UserFiles(userId, fileStore, session);
    this.repository = new DesignRepository(keyValueStore, userId);
    this.thumbnails = new ThumbnailStore({ ...dependencies, files });
    this.exportQueue = new ExportQueue(keyValueStore, blobStore, userId);
    const context = { repository: this.repository, files, thumbnails: this.thumbnails };
    this.sync = new SyncEngine(context, this.exportQueue, networkStatus);
    this.exports = new ExportUploads({
      ...dependencies,
      ...context,
      queue: this.exportQueue,
      sync: this.sync,
    });
    makeObservable(this, { records: computed, unsyncedCount: computed, saveDesign: action });
  }

  /** What My Designs lists, newest first. */
  get records(): DesignRecord[] {
    return this.repository
      .listRecords()
      .filter(({ pendingOperation }) => pendingOperation !== 'delete')
      .sort(compareNewestFirst);
  }

  /** The number of saves, deletions and exports that exist on this device only. */
  get unsyncedCount(): number {
    const pendingRecords = this.repository.listRecords().filter(({ pendingOperation }) => pendingOperation);
    return pendingRecords.length + this.exportQueue.listExports().length;
  }

  getDesign(id: string): Design | undefined {
    return this.repository.getDesign(id);
  }

  getSyncState(id: string): SyncState {
    if (!this.repository.getRecord(id)?.pendingOperation) return 'synced';
    if (this.sync.getError(id) !== null) return 'failed';
    return this.sync.isSyncing ? 'syncing' : 'local';
  }

  saveDesign({ name, content, ref }: SaveRequest): SaveResult {
    if (!ref) return this.addDesign(name, content);
    const storedDesign = ref.ownerId === this.userId ? this.getDesign(ref.id) : undefined;
    if (!storedDesign) {
      return addNotice(
        this.addDesign(name, content),
        'The original is gone, so this was saved as a new design',
      );
    }

    const storedRef = createDesignRef(storedDesign);
    // A new `updatedAt` on unchanged content would win a conflict against another device's edit.
    if (computeContentHash(content) === storedRef.contentHash) {
      void this.sync.requestSync();
      return { ok: true, design: storedDesign, ref: storedRef, notice: null };
    }

    const { templateId, params, batchList } = content;
    const isConflict = ref.contentHash !== storedRef.contentHash;
    const result = this.updateDesign(ref.id, { templateId, params, batchList }, isConflict);
    const notice = `Saved. The version from your other device is kept as “${createCopyName(storedDesign.name)}”`;
    return isConflict ? addNotice(result, notice) : result;
  }

  renameDesign(id: string, name: string): SaveResult {
    const message = getNameError(name);
    return message === null
      ? this.updateDesign(id, { name: normalizeName(name) }, false)
      : { ok: false, message };
  }

  duplicateDesign(id: string): SaveResult {
    const design = this.getDesign(id);
    return design ? this.addDesign(createCopyName(design.name), design) : MISSING_DESIGN_FAILURE;
  }

  deleteDesign(id: string): { ok: true } | WriteFailure {
    const result = this.patchRecord(id, { pendingOperation: 'delete', notice: null });
    if (result.ok) void this.sync.requestSync();
    return result;
  }

  dismissNotice(id: string): void {
    this.patchRecord(id, { notice: null });
  }

  private addDesign(name: string, content: DesignContent): SaveResult {
    const message = getNameError(name);
    if (message !== null) return { ok: false, message };
    const design = createDesign(content, {
      id: this.dependencies.createId(),
      ownerId: this.userId,
      name: normalizeName(name),
      createdAt: new Date(this.dependencies.getTime()).toISOString(),
    });
    return this.storeRecord(createPendingRecord(design), null);
  }

  private updateDesign(
    id: string,
    changes: DesignContent | Pick<Design, 'name'>,
    isConflict: boolean,
  ): SaveResult {
    const record = this.repository.getRecord(id);
    const design = this.getDesign(id);
    if (!record || !design) return MISSING_DESIGN_FAILURE;
    const editedDesign = editDesign(design, changes, this.dependencies.getTime());
    return this.storeRecord(applyEdit(record, design, editedDesign), isConflict ? design : null);
  }

  /** Refuses a body that the server would not take, or that could not be read back. */
  private storeRecord(record: DesignRecord, losingDesign: Design | null): SaveResult {
    if (new TextEncoder().encode(record.body).length > MAX_DESIGN_BYTES) {
      return { ok: false, message: 'This design’s list is too long to save. Remove some rows.' };
    }
    const parseResult = parseDesign(record.body, { id: record.id, ownerId: this.userId });
    if (!parseResult.ok) return { ok: false, message: 'One of this design’s settings can’t be saved' };

    try {
      if (losingDesign) this.repository.writeConflictCopy(losingDesign, 'edited');
      this.repository.writeRecord(record);
    } catch {
      return STORAGE_FAILURE;
    }
    const { design } = parseResult;
    void this.thumbnails.prepareThumbnail(design);
    void this.sync.requestSync();
    return { ok: true, design, ref: createDesignRef(design), notice: null };
  }

  private patchRecord(id: string, patch: Partial<DesignRecord>): { ok: true } | WriteFailure {
    const record = this.repository.getRecord(id);
    try {
      if (record) this.repository.writeRecord({ ...record, ...patch });
      return { ok: true };
    } catch {
      return STORAGE_FAILURE;
    }
  }
}

function addNotice(result: SaveResult, notice: string): SaveResult {
  return result.ok ? { ...result, notice } : result;
}

/** ISO timestamps in UTC sort as strings. */
function compareNewestFirst(first: DesignRecord, second: DesignRecord): number {
  if (first.updatedAt === second.updatedAt) return first.id < second.id ? -1 : 1;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

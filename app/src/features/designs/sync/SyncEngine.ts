import { hasErrorCode, isTransientError } from '@label-designer/api/errors';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { NetworkStatus } from '../../../services/NetworkStatus';
import type { ExportQueue } from '../storage/ExportQueue';
import { describeSyncError } from './describeSyncError';
import { pullDesigns } from './pullDesigns';
import { pushDesign } from './pushDesign';
import type { SyncContext } from './SyncContext';
import { uploadExport } from './uploadExport';

/** Runs sync passes, one at a time, and holds their outcome. The FileStore retries each request. */
export class SyncEngine {
  isSyncing = false;
  /** Whether a pass has downloaded every design since the app started. */
  hasPulled = false;
  /** Why the last pass ended early, in the user's words. */
  passError: string | null = null;
  /** The failures that concern one design or one export, by its id. */
  private readonly itemErrors = observable.map<string, string>();
  private runningPasses: Promise<void> | null = null;
  private isPassRequested = false;
  private isPaused = false;

  constructor(
    private readonly context: SyncContext,
    private readonly exportQueue: ExportQueue,
    private readonly networkStatus: NetworkStatus,
  ) {
    makeObservable(this, {
      isSyncing: observableRef,
      hasPulled: observableRef,
      passError: observableRef,
    });
  }

  /** Resolves after a pass that began after this call, or at once when offline. Never rejects. */
  requestSync(): Promise<void> {
    this.isPassRequested = true;
    if (!this.runningPasses && this.canRun()) {
      // The passes start after this assignment, so that nothing they call can start a second series.
      this.runningPasses = Promise.resolve().then(() => this.runRequestedPasses());
      runInAction(() => (this.isSyncing = true));
    }
    return this.runningPasses ?? Promise.resolve();
  }

  /** Resolves once no pass is running. No other starts before `resume`. */
  async pause(): Promise<void> {
    this.isPaused = true;
    await this.runningPasses;
  }

  resume(): void {
    this.isPaused = false;
    void this.requestSync();
  }

  /** Why the pending design or export `id` was not uploaded by the last pass. */
  getError(id: string): string | null {
    return this.itemErrors.get(id) ?? this.passError;
  }

  /** Turns failed items back into pending ones. */
  clearErrors(): void {
    runInAction(() => {
      this.passError = null;
      this.itemErrors.clear();
    });
  }

  private canRun(): boolean {
    return !this.isPaused && this.networkStatus.isOnline();
  }

  private async runRequestedPasses(): Promise<void> {
    do {
      this.isPassRequested = false;
      this.clearErrors();
      await this.runPass().catch((error: unknown) => this.reportPassError(error));
    } while (this.isPassRequested && this.canRun());
    this.runningPasses = null;
    runInAction(() => (this.isSyncing = false));
  }

  private async runPass(): Promise<void> {
    await this.pushDesigns();
    await pullDesigns(this.context, () => this.isPaused);
    runInAction(() => (this.hasPulled = true));
    for (const queuedExport of this.exportQueue.listExports()) {
      await this.runItem(queuedExport.file.id, () =>
        uploadExport(this.context, this.exportQueue, queuedExport),
      );
    }
    // The pull queues conflict copies and deletions, and each upload adds to a design's list of exports.
    await this.pushDesigns();
  }

  private async pushDesigns(): Promise<void> {
    const attemptedIds = new Set(this.itemErrors.keys());
    const listPendingIds = () =>
      this.context.repository
        .listRecords()
        .filter(({ id, pendingOperation }) => pendingOperation && !attemptedIds.has(id))
        .map(({ id }) => id);

    // A push can queue a conflict copy, which the next round sends.
    for (let ids = listPendingIds(); ids.length > 0; ids = listPendingIds()) {
      for (const id of ids) {
        attemptedIds.add(id);
        await this.runItem(id, () => pushDesign(this.context, id));
      }
    }
  }

  /** A failure that would recur for every item ends the pass. Any other fails this item alone. */
  private async runItem(id: string, run: () => Promise<void>): Promise<void> {
    if (this.isPaused) return;
    try {
      await run();
    } catch (error) {
      if (isTransientError(error) || isSessionError(error)) throw error;
      runInAction(() => this.itemErrors.set(id, describeSyncError(error)));
    }
  }

  /** Going offline and signing out are not failures: the queue waits. */
  private reportPassError(error: unknown): void {
    if (isSessionError(error) || !this.networkStatus.isOnline()) return;
    runInAction(() => (this.passError = describeSyncError(error)));
  }
}

function isSessionError(error: unknown): boolean {
  return hasErrorCode(error, 'signed_out', 'account_deleted');
}

import { hasErrorCode } from '@label-designer/api/errors';
import { getUserPrefix } from '@label-designer/api/fileKeys';
import { type } from 'arktype';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import type { BlobStore } from '../../services/BlobStore';
import type { FileStore } from '../../services/FileStore';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { SessionStore } from '../auth/SessionStore';
import type { DesignsStore } from '../designs/DesignsStore';
import { describeSyncError } from '../designs/sync/describeSyncError';

const KEY_PREFIX = 'accountDeletions/';

const storedDeletionSchema = type('string.json.parse').to({
  version: '1',
  step: "'files' | 'account' | 'device'",
});

/** What a deletion removes next. */
type DeletionStep = (typeof storedDeletionSchema.infer)['step'];

/** `unconfirmed`: the files are gone, but the session ended before the server confirmed the account's removal. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

interface DeletionDependencies {
  keyValueStore: KeyValueStore;
  blobStore: BlobStore;
  fileStore: FileStore;
  session: Pick<SessionStore, 'user' | 'authorize' | 'deleteAccount' | 'signOut' | 'dismissExpiry'>;
  designs: Pick<DesignsStore, 'getLibrary' | 'closeLibrary'>;
  /** Removes what other features keep on the device for the user. */
  clearFeatureData: (userId: string) => void;
}

/** Deletes the stored files, then the account, then the device's data. The step reached survives a restart. */
export class AccountDeletionStore {
  isDeleting = false;
  /** Why the last attempt stopped, in the user's words. */
  error: string | null = null;
  outcome: DeletionOutcome | null = null;
  private readonly stepsByUserId = observable.map<string, DeletionStep>();

  constructor(private readonly dependencies: DeletionDependencies) {
    makeObservable(this, { isDeleting: observableRef, error: observableRef, outcome: observableRef });
    const { keyValueStore, designs, session } = dependencies;
    // One user's failure must not be shown to the next.
    reaction(
      () => session.user,
      (user) => {
        if (user) this.error = null;
      },
    );
    for (const key of keyValueStore.listKeys().filter((key) => key.startsWith(KEY_PREFIX))) {
      const deletion = storedDeletionSchema(keyValueStore.getString(key));
      if (deletion instanceof type.errors) continue;
      const userId = key.slice(KEY_PREFIX.length);
      runInAction(() => this.stepsByUserId.set(userId, deletion.step));
      void designs.getLibrary(userId).sync.pause();
      // Past the first step, the server holds nothing that the user could still choose to keep.
      if (deletion.step !== 'files') void this.runDeletion(userId);
    }
  }

  /** Whether the signed-in user began a deletion that has not finished. Their designs do not sync meanwhile. */
  get isUnfinished(): boolean {
    const { user } = this.dependencies.session;
    return user !== null && this.stepsByUserId.has(user.userId);
  }

  /** Starts or finishes the deletion of the signed-in user. Never rejects: see `error` and `outcome`. */
  async deleteAccount(): Promise<void> {
    const { user } = this.dependencies.session;
    if (user && !this.isDeleting) await this.runDeletion(user.userId);
  }

  /** Abandons an unfinished deletion. Files that it has already removed stay removed. */
  keepAccount(): void {
    const { session, designs } = this.dependencies;
    runInAction(() => (this.error = null));
    if (!session.user || !this.isUnfinished || this.isDeleting) return;
    this.removeStep(session.user.userId);
    designs.getLibrary(session.user.userId).sync.resume();
  }

  dismissOutcome(): void {
    runInAction(() => (this.outcome = null));
  }

  private async runDeletion(userId: string): Promise<void> {
    runInAction(() => {
      this.isDeleting = true;
      this.error = null;
    });
    try {
      if (!this.stepsByUserId.has(userId)) this.writeStep(userId, 'files');
      if (this.stepsByUserId.get(userId) === 'files') await this.deleteFiles(userId);
      const outcome =
        this.stepsByUserId.get(userId) === 'account' ? await this.deleteServerAccount(userId) : 'deleted';
      this.writeStep(userId, 'device');
      await this.deleteDeviceData(userId);
      this.removeStep(userId);
      runInAction(() => (this.outcome = outcome));
    } catch (error) {
      runInAction(() => (this.error = describeSyncError(error)));
    }
    runInAction(() => (this.isDeleting = false));
  }

  private async deleteFiles(userId: string): Promise<void> {
    const { session, fileStore, designs } = this.dependencies;
    await designs.getLibrary(userId).sync.pause();
    try {
      await session.authorize(userId, (idToken) => fileStore.deleteFiles(idToken, getUserPrefix(userId)));
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
      return this.writeStep(userId, 'device');
    }
    this.writeStep(userId, 'account');
  }

  private async deleteServerAccount(userId: string): Promise<DeletionOutcome> {
    const { session } = this.dependencies;
    if (session.user?.userId !== userId) return 'unconfirmed';
    try {
      await session.deleteAccount();
      return 'deleted';
    } catch (error) {
      if (hasErrorCode(error, 'signed_out')) return 'unconfirmed';
      throw error;
    }
  }

  /** Another account's data stays: it may hold that user's unsynced saves. */
  private async deleteDeviceData(userId: string): Promise<void> {
    const { session, designs, keyValueStore, blobStore, clearFeatureData } = this.dependencies;
    const userPrefix = getUserPrefix(userId);
    if (session.user?.userId === userId) await session.signOut();
    session.dismissExpiry();
    await designs.closeLibrary(userId);
    clearFeatureData(userId);
    for (const key of keyValueStore.listKeys()) {
      if (key.startsWith(userPrefix)) keyValueStore.remove(key);
    }
    await blobStore.removeDirectory(userPrefix);
  }

  private writeStep(userId: string, step: DeletionStep): void {
    this.dependencies.keyValueStore.setString(KEY_PREFIX + userId, JSON.stringify({ version: 1, step }));
    runInAction(() => this.stepsByUserId.set(userId, step));
  }

  private removeStep(userId: string): void {
    this.dependencies.keyValueStore.remove(KEY_PREFIX + userId);
    runInAction(() => this.stepsByUserId.delete(userId));
  }
}

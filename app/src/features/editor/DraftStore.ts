import { action, makeAutoObservable, observable } from 'mobx';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { type Draft, parseDraft, serializeDraft } from './draft';

const KEY_PREFIX = 'drafts/';

/** The drafts on this device. One that cannot be parsed is skipped and left as it is. */
export class DraftStore {
  /** Whether the last write failed, which leaves that draft in memory only. */
  hasWriteFailed = false;
  private readonly draftsById = observable.map<string, Draft>({}, { deep: false });

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly getUserId: () => string | null,
  ) {
    for (const key of this.listKeys()) {
      const draft = parseDraft(keyValueStore.getString(key) ?? '');
      if (draft) this.draftsById.set(draft.id, draft);
    }
    makeAutoObservable<this, 'keyValueStore' | 'getUserId'>(this, {
      keyValueStore: false,
      getUserId: false,
      put: action,
      remove: action,
    });
  }

  /** The signed-in user's drafts and those made as a guest, newest first. */
  get visibleDrafts(): Draft[] {
    const userId = this.getUserId();
    return [...this.draftsById.values()]
      .filter(({ ownerId }) => ownerId === null || ownerId === userId)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  }

  put(draft: Draft): void {
    this.draftsById.set(draft.id, draft);
    try {
      this.keyValueStore.setString(KEY_PREFIX + draft.id, serializeDraft(draft));
      this.hasWriteFailed = false;
    } catch {
      this.hasWriteFailed = true;
    }
  }

  remove(draftId: string): void {
    this.draftsById.delete(draftId);
    this.keyValueStore.remove(KEY_PREFIX + draftId);
  }

  /** Removes every draft that `userId` can see, and keeps those of other accounts. */
  clear(userId: string): void {
    for (const { id, ownerId } of [...this.draftsById.values()]) {
      if (ownerId === null || ownerId === userId) this.remove(id);
    }
  }

  private listKeys(): string[] {
    return this.keyValueStore.listKeys().filter((key) => key.startsWith(KEY_PREFIX));
  }
}

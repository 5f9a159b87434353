import { action, compareStructural, computed, makeObservable, observable } from 'mobx';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { type Draft, parseDraft, serializeDraft } from './draft';

const KEY_PREFIX = 'drafts/';

interface DraftDependencies {
  keyValueStore: KeyValueStore;
  createId: () => string;
  getUserId: () => string | null;
}

/** The drafts on this device. One that cannot be parsed is skipped and left as it is. */
export class DraftStore {
  private readonly draftsById = observable.map<string, Draft>({}, { deep: false });
  /** The drafts whose write failed, which are in memory only. Each later change writes them again. */
  private readonly unwrittenDraftsById = observable.map<string, Draft>({}, { deep: false });
  /** What this store last read or wrote. Storage differs from it only after another browser tab's write. */
  private readonly knownJsonById = new Map<string, string>();

  constructor(private readonly dependencies: DraftDependencies) {
    makeObservable(this, {
      visibleDrafts: computed,
      hasWriteFailed: computed,
      put: action,
      remove: action,
      clear: action,
    });
    this.readDrafts();
  }

  /** The signed-in user's drafts and those made as a guest, newest first. */
  get visibleDrafts(): Draft[] {
    return this.listDrafts(this.dependencies.getUserId()).sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
  }

  get hasWriteFailed(): boolean {
    return this.unwrittenDraftsById.size > 0;
  }

  put(draft: Draft): void {
    this.preserveStoredDraft(draft.id);
    this.addDraft(draft);
    this.writeDrafts();
  }

  remove(draftId: string): void {
    this.preserveStoredDraft(draftId);
    this.draftsById.delete(draftId);
    this.unwrittenDraftsById.delete(draftId);
    this.knownJsonById.delete(draftId);
    this.dependencies.keyValueStore.remove(KEY_PREFIX + draftId);
    this.writeDrafts();
  }

  /** Removes every draft that `userId` can see, and keeps those of other accounts. */
  clear(userId: string): void {
    this.readDrafts();
    for (const { id } of this.listDrafts(userId)) this.remove(id);
  }

  private listDrafts(userId: string | null): Draft[] {
    return [...this.draftsById.values()].filter(({ ownerId }) => ownerId === null || ownerId === userId);
  }

  private readDrafts(): void {
    const { keyValueStore } = this.dependencies;
    for (const key of keyValueStore.listKeys().filter((key) => key.startsWith(KEY_PREFIX))) {
      const json = keyValueStore.getString(key) ?? '';
      const draft = parseDraft(json);
      if (!draft) continue;
      this.draftsById.set(draft.id, draft);
      this.knownJsonById.set(draft.id, json);
    }
  }

  private addDraft(draft: Draft): void {
    this.draftsById.set(draft.id, draft);
    this.unwrittenDraftsById.set(draft.id, draft);
  }

  private writeDrafts(): void {
    for (const draft of [...this.unwrittenDraftsById.values()]) {
      const json = serializeDraft(draft);
      try {
        this.dependencies.keyValueStore.setString(KEY_PREFIX + draft.id, json);
      } catch {
        continue;
      }
      this.knownJsonById.set(draft.id, json);
      this.unwrittenDraftsById.delete(draft.id);
    }
  }

  /** Keeps, as a draft of its own, any content that another browser tab has stored under `draftId`. */
  private preserveStoredDraft(draftId: string): void {
    const storedJson = this.dependencies.keyValueStore.getString(KEY_PREFIX + draftId);
    const knownJson = this.knownJsonById.get(draftId) ?? '';
    if (storedJson === undefined || storedJson === knownJson) return;
    this.knownJsonById.set(draftId, storedJson);
    const storedDraft = parseDraft(storedJson);
    if (storedDraft && !compareStructural(storedDraft.content, parseDraft(knownJson)?.content)) {
      this.addDraft({ ...storedDraft, id: this.dependencies.createId() });
    }
  }
}

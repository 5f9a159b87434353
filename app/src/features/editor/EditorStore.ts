import { getTemplate } from '@label-designer/generator/design/templates';
import { autorun, makeAutoObservable, observableRef, reaction } from 'mobx';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { SessionStore } from '../auth/SessionStore';
import type { Design } from '../designs/design/design';
import { createDesignRef } from '../designs/design/revision';
import type { DesignsStore } from '../designs/DesignsStore';
import type { PrinterStore } from '../printer/PrinterStore';
import type { Draft } from './draft';
import { DraftStore } from './DraftStore';
import { type DocumentSource, EditorDocument } from './EditorDocument';
import type { GeneratorClient } from './GeneratorClient';
import { SavedDesignLink } from './SavedDesignLink';

interface EditorDependencies {
  keyValueStore: KeyValueStore;
  createId: () => string;
  generator: GeneratorClient;
  session: Pick<SessionStore, 'user' | 'expiry'>;
  designs: Pick<DesignsStore, 'library'>;
  printer: Pick<PrinterStore, 'printer'>;
}

/**
 * Opens and closes documents. Each document with unsaved changes is kept as a draft of its own, so
 * opening another one discards nothing.
 */
export class EditorStore {
  readonly drafts: DraftStore;
  document: EditorDocument | null = null;
  /** The link of `document` to its saved design. */
  link: SavedDesignLink | null = null;
  private readonly reactionDisposers: (() => void)[];

  constructor(private readonly dependencies: EditorDependencies) {
    this.drafts = new DraftStore({ ...dependencies, getUserId: () => this.userId });
    makeAutoObservable<this, 'dependencies' | 'reactionDisposers'>(this, {
      document: observableRef,
      link: observableRef,
      dependencies: false,
      reactionDisposers: false,
    });
    this.reactionDisposers = [
      reaction(
        () => this.userId,
        () => this.handleUserChange(),
      ),
      autorun(() => this.writeDraft()),
    ];
  }

  private get userId(): string | null {
    return this.dependencies.session.user?.userId ?? null;
  }

  openTemplate(templateId: string): void {
    const content = { templateId, params: getTemplate(templateId).defaults, batchList: null };
    this.open({ id: this.dependencies.createId(), savedDesign: null, content, baseline: content });
  }

  /** Resumes the unsaved changes to `design`, if there are any. */
  openDesign(design: Design): void {
    const draft = this.drafts.visibleDrafts.find(({ savedDesign }) => savedDesign?.ref.id === design.id);
    if (draft) return this.openDraft(draft);
    const content = { templateId: design.templateId, params: design.params, batchList: design.batchList };
    const savedDesign = { ref: createDesignRef(design), name: design.name };
    this.open({ id: this.dependencies.createId(), savedDesign, content, baseline: content });
  }

  openDraft(draft: Draft): void {
    // The open document still has its undo history.
    if (draft.id !== this.document?.id) this.open({ ...draft, baseline: null });
  }

  discardDraft(draftId: string): void {
    if (draftId === this.document?.id) this.close();
    this.drafts.remove(draftId);
  }

  /** Forgets everything that `userId` could see in the Editor. */
  clear(userId: string): void {
    this.close();
    this.drafts.clear(userId);
  }

  dispose(): void {
    for (const disposeReaction of this.reactionDisposers) disposeReaction();
    this.close();
  }

  private open(source: Omit<DocumentSource, 'ownerId'>): void {
    const { generator, printer, designs } = this.dependencies;
    this.close();
    const opened = new EditorDocument({ ...source, ownerId: this.userId }, generator, () => printer.printer);
    this.document = opened;
    this.link = new SavedDesignLink(opened, () => (opened.ownerId === this.userId ? designs.library : null));
  }

  private close(): void {
    this.link?.dispose();
    this.document?.dispose();
    this.link = null;
    this.document = null;
  }

  private writeDraft(): void {
    if (!this.document) return;
    const { id, ownerId, savedDesign, content, hasUnsavedChanges } = this.document;
    if (!hasUnsavedChanges) return this.drafts.remove(id);
    this.drafts.put({ id, ownerId, savedDesign, content, updatedAt: new Date().toISOString() });
  }

  /** A guest's document passes to whoever signs in. An account's outlasts only the expiry of its session. */
  private handleUserChange(): void {
    const { userId } = this;
    if (!this.document || this.document.ownerId === userId) return;
    if (userId === null) {
      if (!this.dependencies.session.expiry) this.close();
    } else if (this.document.ownerId === null) {
      this.document.setOwner(userId);
    } else {
      this.close();
    }
  }
}

import { compareShallow, makeAutoObservable, reaction } from 'mobx';
import type { SyncState } from '../designs/design/design';
import { computeContentHash } from '../designs/design/revision';
import type { DesignLibrary, SaveResult } from '../designs/DesignLibrary';
import type { EditorDocument } from './EditorDocument';

/**
 * What happened to the saved design while it was open: `updated` if another device's edit was
 * loaded, `conflict` if that edit met unsaved changes, which stay.
 */
export type RemoteChange = 'updated' | 'conflict' | 'deleted';

/** Saves a document, and follows the renames, edits and deletion of its saved design. */
export class SavedDesignLink {
  remoteChange: RemoteChange | null = null;
  private readonly stopObserving: () => void;

  /** `getLibrary` returns the library of the document's owner, or `null` while they are signed out. */
  constructor(
    private readonly document: EditorDocument,
    private readonly getLibrary: () => DesignLibrary | null,
  ) {
    makeAutoObservable<this, 'getLibrary'>(this, { getLibrary: false });
    this.stopObserving = reaction(
      () => [getLibrary(), document.designId && getLibrary()?.getDesign(document.designId)],
      () => this.followSavedDesign(),
      { equals: compareShallow, fireImmediately: true },
    );
  }

  get syncState(): SyncState | null {
    const { designId } = this.document;
    return designId === null ? null : (this.getLibrary()?.getSyncState(designId) ?? null);
  }

  /** `name` applies only if the save creates a design. */
  save(name = this.document.name): SaveResult {
    const library = this.getLibrary();
    if (!library) return { ok: false, message: 'Sign in to save this design.' };
    const { content, savedDesign } = this.document;
    const result = library.saveDesign({ name, content, ref: savedDesign?.ref ?? null });
    if (result.ok) {
      this.document.loadDesign(result.design);
      this.remoteChange = null;
    }
    return result;
  }

  dismissRemoteChange(): void {
    this.remoteChange = null;
  }

  dispose(): void {
    this.stopObserving();
  }

  private followSavedDesign(): void {
    const { document } = this;
    const library = this.getLibrary();
    const ref = document.savedDesign?.ref;
    if (!library || !ref) return;

    const design = library.getDesign(ref.id);
    if (!design) {
      document.setSavedDesign(null);
      this.remoteChange = 'deleted';
      return;
    }
    document.setSavedDesign({ ref, name: design.name });
    if (computeContentHash(design) === ref.contentHash) return;
    this.remoteChange = document.hasUnsavedChanges ? 'conflict' : 'updated';
    if (this.remoteChange === 'updated') document.loadDesign(design);
  }
}

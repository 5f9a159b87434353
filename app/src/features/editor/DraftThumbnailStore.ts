import { reaction } from 'mobx';
import pLimit from 'p-limit';
import type { BlobStore } from '../../services/BlobStore';
import { computeHash } from '../designs/design/revision';
import type { ThumbnailRenderer } from '../designs/thumbnails/ThumbnailStore';
import type { Draft } from './draft';
import type { DraftStore } from './DraftStore';

/** Rendering evaluates the generator, so it waits until the Gallery is on the screen. */
export const RENDER_DELAY_MS = 400;

function getDirectory(draftId: string): string {
  return `draftThumbnails/${draftId}/`;
}

function getPath({ id, content }: Draft): string {
  return `${getDirectory(id)}${computeHash(content.params)}.png`;
}

/**
 * Pictures of the visible drafts, cached on the device. A picture can always be rendered again, so a
 * failure to read, render or cache one is not an error.
 */
export class DraftThumbnailStore {
  private readonly limitRendering = pLimit(1);
  private readonly stopObserving: () => void;

  constructor(
    private readonly drafts: Pick<DraftStore, 'visibleDrafts'>,
    private readonly blobStore: BlobStore,
    private readonly renderThumbnail: ThumbnailRenderer,
  ) {
    this.stopObserving = reaction(
      () => this.listDraftIds(),
      (draftIds, previousDraftIds) => {
        for (const id of previousDraftIds) if (!draftIds.includes(id)) void this.removeCache(id);
      },
    );
  }

  /** Resolves to `null` if the draft builds no model, or if `signal` is aborted before rendering starts. */
  async loadThumbnail(draft: Draft, signal: AbortSignal): Promise<Uint8Array | null> {
    const cachedPng = await this.blobStore.readFile(getPath(draft)).catch(() => null);
    if (cachedPng) return cachedPng;
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    return this.limitRendering(() => (signal.aborted ? null : this.renderAndCache(draft)));
  }

  dispose(): void {
    this.stopObserving();
  }

  private async renderAndCache(draft: Draft): Promise<Uint8Array | null> {
    const png = await this.renderThumbnail(draft.content.params).catch(() => null);
    await this.removeCache(draft.id);
    if (png && this.listDraftIds().includes(draft.id)) {
      await this.blobStore.writeFile(getPath(draft), png).catch(() => undefined);
    }
    return png;
  }

  private removeCache(draftId: string): Promise<void> {
    return this.blobStore.removeDirectory(getDirectory(draftId)).catch(() => undefined);
  }

  private listDraftIds(): string[] {
    return this.drafts.visibleDrafts.map(({ id }) => id);
  }
}

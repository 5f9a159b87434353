import { getThumbnailKey, getUserPrefix } from '@label-designer/api/fileKeys';
import type { DesignParams } from '@label-designer/generator/design/params';
import pLimit from 'p-limit';
import type { BlobStore } from '../../../services/BlobStore';
import type { NetworkStatus } from '../../../services/NetworkStatus';
import type { Design } from '../design/design';
import { computeHash } from '../design/revision';
import type { UserFiles } from '../sync/UserFiles';
import { addSourceTag, hasSourceTag } from './pngSourceTag';

const DOWNLOAD_CONCURRENCY = 4;

/** Resolves to a PNG of the model, or to null if `params` build none. */
export type ThumbnailRenderer = (params: DesignParams) => Promise<Uint8Array | null>;

interface ThumbnailDependencies {
  blobStore: BlobStore;
  files: UserFiles;
  networkStatus: NetworkStatus;
  renderThumbnail: ThumbnailRenderer;
}

/**
 * One user's thumbnails. A thumbnail can always be rendered again from its design, so failing to read,
 * render or cache one gives no picture and is not an error.
 */
export class ThumbnailStore {
  private readonly limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  private readonly limitRendering = pLimit(1);
  private isClosed = false;

  constructor(private readonly dependencies: ThumbnailDependencies) {}

  /** Reads the picture from the device, else downloads it, else renders it. `signal` drops queued work. */
  async loadThumbnail(design: Design, isOnServer: boolean, signal: AbortSignal): Promise<Uint8Array | null> {
    const cachedPng = await this.readCache(design);
    if (cachedPng) return cachedPng;
    if (isOnServer && this.dependencies.networkStatus.isOnline()) {
      const png = await this.limitDownloads(() => (signal.aborted ? null : this.download(design)));
      if (png) return png;
    }
    return this.limitRendering(() => (signal.aborted ? null : this.render(design)));
  }

  /** Makes sure that the device holds the picture. */
  async prepareThumbnail(design: Design): Promise<Uint8Array | null> {
    return (await this.readCache(design)) ?? this.limitRendering(() => this.render(design));
  }

  async uploadThumbnail(design: Design): Promise<void> {
    const png = await this.prepareThumbnail(design);
    if (png) await this.dependencies.files.putFile(design.thumbnailKey, png);
  }

  async deleteThumbnail(designId: string): Promise<void> {
    const { blobStore, files } = this.dependencies;
    await files.deleteFile(getThumbnailKey(files.userId, designId));
    await blobStore.removeDirectory(this.getDirectory(designId));
  }

  /** Stops work in progress from writing to the device. */
  close(): void {
    this.isClosed = true;
  }

  private async download(design: Design): Promise<Uint8Array | null> {
    const file = await this.dependencies.files.getFile(design.thumbnailKey).catch(() => null);
    if (!file || !hasSourceTag(file.body, computeHash(design.params))) return null;
    await this.writeCache(design, file.body);
    return file.body;
  }

  private async render(design: Design): Promise<Uint8Array | null> {
    // A request that was ahead in the queue may have rendered the same picture.
    const cachedPng = await this.readCache(design);
    if (cachedPng) return cachedPng;
    const renderedPng = await this.dependencies.renderThumbnail(design.params).catch(() => null);
    if (!renderedPng) return null;
    const png = addSourceTag(renderedPng, computeHash(design.params));
    await this.writeCache(design, png);
    return png;
  }

  private readCache(design: Design): Promise<Uint8Array | null> {
    return this.dependencies.blobStore.readFile(this.getPath(design)).catch(() => null);
  }

  private async writeCache(design: Design, png: Uint8Array): Promise<void> {
    const { blobStore } = this.dependencies;
    if (this.isClosed) return;
    await blobStore
      .removeDirectory(this.getDirectory(design.id))
      .then(() => blobStore.writeFile(this.getPath(design), png))
      .catch(() => undefined);
  }

  private getDirectory(designId: string): string {
    return `${getUserPrefix(this.dependencies.files.userId)}thumbnails/${designId}/`;
  }

  private getPath({ id, params }: Design): string {
    return `${this.getDirectory(id)}${computeHash(params)}.png`;
  }
}

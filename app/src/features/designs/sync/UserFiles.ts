import { getDesignKey } from '@label-designer/api/fileKeys';
import type { FileEntry, Precondition } from '@label-designer/api/files';
import type { FileStore, StoredFile } from '../../../services/FileStore';
import type { SessionStore } from '../../auth/SessionStore';
import { parseDesign } from '../design/designJson';
import type { RemoteDesign } from '../storage/designRecord';

/** One user's files on the server. Every request rejects with `signed_out` once that user has left. */
export class UserFiles {
  constructor(
    readonly userId: string,
    private readonly fileStore: FileStore,
    private readonly session: Pick<SessionStore, 'authorize'>,
  ) {}

  putFile(key: string, body: Uint8Array, precondition?: Precondition): Promise<string> {
    return this.authorize((idToken) => this.fileStore.putFile(idToken, key, body, precondition));
  }

  getFile(key: string): Promise<StoredFile | null> {
    return this.authorize((idToken) => this.fileStore.getFile(idToken, key));
  }

  listFiles(prefix: string): Promise<FileEntry[]> {
    return this.authorize((idToken) => this.fileStore.listFiles(idToken, prefix));
  }

  deleteFile(key: string, precondition?: Precondition): Promise<void> {
    return this.authorize((idToken) => this.fileStore.deleteFile(idToken, key, precondition));
  }

  /** Resolves to null if the design is absent or deleted. */
  async downloadDesign(id: string): Promise<RemoteDesign | null> {
    const file = await this.getFile(getDesignKey(this.userId, id));
    if (!file) return null;
    const body = new TextDecoder().decode(file.body);
    return { id, body, etag: file.etag, parseResult: parseDesign(body, { id, ownerId: this.userId }) };
  }

  private authorize<Result>(request: (idToken: string) => Promise<Result>): Promise<Result> {
    return this.session.authorize(this.userId, request);
  }
}

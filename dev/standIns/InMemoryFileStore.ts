import { ApiError } from '@label-designer/api/errors';
import { computeEtag } from '@label-designer/api/etag';
import { assertOwnedPrefix, parseOwnedFileKey, parseValidFileKey } from '@label-designer/api/fileKeys';
import {
  assertPrecondition,
  assertWithinSizeLimit,
  type FileEntry,
  type Precondition,
} from '@label-designer/api/files';
import type { FileStore, StoredFile } from '@label-designer/app/src/services/FileStore';

interface FileRecord {
  /** Null for a tombstone. */
  body: Uint8Array | null;
  etag: string;
  updatedAt: string;
}

/** A FileStore with the server's access rules, size limits, preconditions and tombstones. It has no quota. */
export class InMemoryFileStore implements FileStore {
  private readonly records = new Map<string, FileRecord>();

  /** `getUserId` returns undefined for an ID token that is not valid. */
  constructor(private readonly getUserId: (idToken: string) => string | undefined) {}

  async putFile(
    idToken: string,
    key: string,
    body: Uint8Array,
    precondition?: Precondition,
  ): Promise<string> {
    const { kind } = parseOwnedFileKey(key, await this.authenticate(idToken));
    assertWithinSizeLimit(kind, body.length);
    const record = this.records.get(key);
    if (record?.body === null) throw new ApiError('gone', 'The design was deleted');
    const etag = computeEtag(body);
    if (record?.etag === etag) return etag;
    assertPrecondition(precondition, record?.etag);
    this.setRecord(key, new Uint8Array(body), etag);
    return etag;
  }

  async getFile(idToken: string, key: string): Promise<StoredFile | null> {
    parseOwnedFileKey(key, await this.authenticate(idToken));
    const record = this.records.get(key);
    return record?.body ? { body: new Uint8Array(record.body), etag: record.etag } : null;
  }

  async listFiles(idToken: string, prefix: string): Promise<FileEntry[]> {
    assertOwnedPrefix(prefix, await this.authenticate(idToken));
    return this.listEntries(prefix);
  }

  async deleteFile(idToken: string, key: string, precondition?: Precondition): Promise<void> {
    parseOwnedFileKey(key, await this.authenticate(idToken));
    const record = this.records.get(key);
    if (record?.body) assertPrecondition(precondition, record.etag);
    this.deleteRecord(key);
  }

  async deleteFiles(idToken: string, prefix: string): Promise<void> {
    assertOwnedPrefix(prefix, await this.authenticate(idToken));
    for (const { key } of this.listEntries(prefix)) this.deleteRecord(key);
  }

  private authenticate(idToken: string): Promise<string> {
    const userId = this.getUserId(idToken);
    return userId === undefined
      ? Promise.reject(new ApiError('unauthorized', 'The ID token is not valid'))
      : Promise.resolve(userId);
  }

  private listEntries(prefix: string): FileEntry[] {
    return [...this.records]
      .filter(([key]) => key.startsWith(prefix))
      .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
      .map(([key, { body, etag, updatedAt }]) => ({
        key,
        etag,
        sizeBytes: body?.length ?? 0,
        updatedAt,
        deleted: body === null,
      }));
  }

  private deleteRecord(key: string): void {
    const record = this.records.get(key);
    if (parseValidFileKey(key).kind !== 'designs') this.records.delete(key);
    else if (record?.body !== null) this.setRecord(key, null, record?.etag ?? computeEtag(new Uint8Array()));
  }

  private setRecord(key: string, body: Uint8Array | null, etag: string): void {
    this.records.set(key, { body, etag, updatedAt: new Date().toISOString() });
  }
}

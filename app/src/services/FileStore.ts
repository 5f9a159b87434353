import type { FileEntry, Precondition } from '@label-designer/api/files';

export interface StoredFile {
  body: Uint8Array;
  etag: string;
}

/** A user's files on the server. Every failure is an `ApiError`, reported after any retries. */
export interface FileStore {
  /**
   * Resolves with the ETag of `body`. Repeating an identical write succeeds, whatever its precondition.
   * Rejects with `gone` (a tombstone), `precondition_failed`, `file_too_large` or `quota_exceeded`.
   */
  putFile(idToken: string, key: string, body: Uint8Array, precondition?: Precondition): Promise<string>;
  /** Resolves with null if the key is absent or deleted. */
  getFile(idToken: string, key: string): Promise<StoredFile | null>;
  /** Every file and tombstone whose key starts with `prefix`, ordered by key. */
  listFiles(idToken: string, prefix: string): Promise<FileEntry[]>;
  /**
   * A design leaves a tombstone, even if its key is absent.
   * Rejects with `precondition_failed` only if a stored file fails `precondition`.
   */
  deleteFile(idToken: string, key: string, precondition?: Precondition): Promise<void>;
  /** Deletes every file whose key starts with `prefix`. Designs leave tombstones. */
  deleteFiles(idToken: string, prefix: string): Promise<void>;
}

/**
 * Persistent binary storage on the device. A path is relative, with `/` between its segments.
 * A write is atomic, and every method rejects if the storage fails.
 */
export interface BlobStore {
  writeFile(path: string, data: Uint8Array): Promise<void>;
  /** Resolves to null if there is no file at `path`. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Removes every file under `path`, which ends with `/`. */
  removeDirectory(path: string): Promise<void>;
}

import type { BlobStore } from '@label-designer/app/src/services/BlobStore';

export class InMemoryBlobStore implements BlobStore {
  private readonly files = new Map<string, Uint8Array>();

  writeFile(path: string, data: Uint8Array): Promise<void> {
    this.files.set(path, new Uint8Array(data));
    return Promise.resolve();
  }

  readFile(path: string): Promise<Uint8Array | null> {
    return Promise.resolve(this.files.get(path) ?? null);
  }

  removeDirectory(path: string): Promise<void> {
    for (const filePath of this.listPaths()) {
      if (filePath.startsWith(path)) this.files.delete(filePath);
    }
    return Promise.resolve();
  }

  listPaths(): string[] {
    return [...this.files.keys()];
  }
}

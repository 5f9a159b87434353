import type { BlobStore } from '@label-designer/app/src/services/BlobStore';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

export function createBrowserBlobStore(): BlobStore {
  const store = createStore('label-designer', 'blobs');
  return {
    writeFile: (path, data) => set(path, data, store),
    readFile: async (path) => (await get<Uint8Array>(path, store)) ?? null,
    async removeDirectory(path) {
      const filePaths = (await keys<string>(store)).filter((filePath) => filePath.startsWith(path));
      await delMany(filePaths, store);
    },
  };
}

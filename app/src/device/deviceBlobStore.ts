import { Directory, File, Paths } from 'expo-file-system';
import type { BlobStore } from '../services/BlobStore';

/** Not the cache directory: the system may empty that before a queued export is uploaded. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'blobs');
}

export const deviceBlobStore: BlobStore = {
  async writeFile(path, data) {
    const temporaryFile = new File(getRootDirectory(), `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(data);
    await temporaryFile.move(new File(getRootDirectory(), path), { overwrite: true });
  },

  async readFile(path) {
    const file = new File(getRootDirectory(), path);
    return file.exists ? await file.bytes() : null;
  },

  removeDirectory(path) {
    return new Promise((resolve) => {
      const directory = new Directory(getRootDirectory(), path);
      if (directory.exists) directory.delete();
      resolve();
    });
  },
};

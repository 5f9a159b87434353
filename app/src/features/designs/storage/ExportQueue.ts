import { getUserPrefix } from '@label-designer/api/fileKeys';
import { type } from 'arktype';
import { observable, type ObservableMap, runInAction } from 'mobx';
import type { BlobStore } from '../../../services/BlobStore';
import type { KeyValueStore } from '../../../services/KeyValueStore';
import { type DesignExport, designExportSchema } from '../design/design';

export interface QueuedExport {
  designId: string;
  file: DesignExport;
}

const storedExportSchema = type('string.json.parse').to({
  version: '1',
  designId: 'string',
  file: designExportSchema,
});

/** One user's exports that wait for upload, observable. An entry exists only while its data does. */
export class ExportQueue {
  private readonly entries: ObservableMap<string, QueuedExport>;
  private readonly prefix: string;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly blobStore: BlobStore,
    userId: string,
  ) {
    this.prefix = `${getUserPrefix(userId)}exportQueue/`;
    const entries = new Map<string, QueuedExport>();
    for (const key of keyValueStore.listKeys()) {
      if (!key.startsWith(this.prefix)) continue;
      const entry = storedExportSchema(keyValueStore.getString(key));
      if (!(entry instanceof type.errors)) entries.set(entry.file.id, entry);
    }
    this.entries = observable.map(entries, { deep: false });
  }

  listExports(): QueuedExport[] {
    return [...this.entries.values()];
  }

  /** Rejects, and leaves no data behind, if the device's storage fails. */
  async addExport(entry: QueuedExport, data: Uint8Array): Promise<void> {
    const { id } = entry.file;
    try {
      await this.blobStore.writeFile(`${this.prefix}${id}/data`, data);
      this.keyValueStore.setString(this.prefix + id, JSON.stringify({ version: 1, ...entry }));
    } catch (error) {
      await this.blobStore.removeDirectory(`${this.prefix}${id}/`);
      throw error;
    }
    runInAction(() => this.entries.set(id, entry));
  }

  readData(id: string): Promise<Uint8Array | null> {
    return this.blobStore.readFile(`${this.prefix}${id}/data`);
  }

  async removeExport(id: string): Promise<void> {
    this.keyValueStore.remove(this.prefix + id);
    runInAction(() => this.entries.delete(id));
    await this.blobStore.removeDirectory(`${this.prefix}${id}/`);
  }
}

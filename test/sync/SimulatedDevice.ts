import type { DesignRef } from '@label-designer/app/src/features/designs/design/design';
import type { DesignLibrary } from '@label-designer/app/src/features/designs/DesignLibrary';
import { InMemoryBlobStore } from '../../dev/standIns/InMemoryBlobStore';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { ManualNetworkStatus } from '../../dev/standIns/ManualNetworkStatus';
import { createTestLibrary } from './createTestLibrary';
import type { SimulatedNetwork } from './SimulatedNetwork';

interface DeviceOptions {
  network: SimulatedNetwork;
  createId: () => string;
  getTime: () => number;
  /** Changes each value on its way to storage, to break the protocol on purpose. */
  transformStoredValue: (value: string) => string;
}

/** The real library on storage that outlives a restart. A crash stops the app between two writes. */
export class SimulatedDevice {
  readonly networkStatus = new ManualNetworkStatus();
  library: DesignLibrary;
  /** The design that is open in the Editor, and the text that the Editor loaded. */
  openDesign: { ref: DesignRef; text: string } | null = null;
  private readonly keyValueStore = new InMemoryKeyValueStore();
  private readonly blobStore = new InMemoryBlobStore();
  private process = { remainingWriteCount: Infinity };

  constructor(private readonly options: DeviceOptions) {
    this.restart();
  }

  get hasCrashed(): boolean {
    return this.process.remainingWriteCount < 0;
  }

  scheduleCrash(remainingWriteCount: number): void {
    this.process.remainingWriteCount = remainingWriteCount;
  }

  restart(): void {
    const { network, createId, getTime, transformStoredValue } = this.options;
    const { keyValueStore, blobStore, networkStatus } = this;
    this.process.remainingWriteCount = -1;
    const process = (this.process = { remainingWriteCount: Infinity });
    const runWrite = (write) => {
      if (--process.remainingWriteCount < 0) throw new Error('Simulated crash');
      return write();
    };

    this.library = createTestLibrary({
      keyValueStore: {
        getString: (key) => keyValueStore.getString(key),
        listKeys: () => keyValueStore.listKeys(),
        setString: (key, value) => runWrite(() => keyValueStore.setString(key, transformStoredValue(value))),
        remove: (key) => runWrite(() => keyValueStore.remove(key)),
      },
      blobStore: {
        readFile: (path) => blobStore.readFile(path),
        writeFile: async (path, data) => runWrite(() => blobStore.writeFile(path, data)),
        removeDirectory: async (path) => runWrite(() => blobStore.removeDirectory(path)),
      },
      fileStore: network.createClient(() => process.remainingWriteCount >= 0),
      networkStatus,
      createId,
      getTime,
    }).library;
  }
}

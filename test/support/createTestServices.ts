import { randomUUID } from 'node:crypto';
import { createStandInServices } from '../../dev/app/createStandInServices';
import { InMemoryBlobStore } from '../../dev/standIns/InMemoryBlobStore';
import { InMemoryFileDelivery } from '../../dev/standIns/InMemoryFileDelivery';
import { InMemoryFilePicker } from '../../dev/standIns/InMemoryFilePicker';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { InMemoryTokenStore } from '../../dev/standIns/InMemoryTokenStore';
import { ManualNetworkStatus } from '../../dev/standIns/ManualNetworkStatus';
import { createRecordingSurface } from './createRecordingSurface';
import { nodeFontFileReader } from './nodeFontFileReader';

/** The services of a fresh install, all in memory. */
export function createTestServices() {
  return {
    ...createStandInServices(),
    blobStore: new InMemoryBlobStore(),
    createId: randomUUID,
    fileDelivery: new InMemoryFileDelivery(),
    filePicker: new InMemoryFilePicker(),
    fontFiles: nodeFontFileReader,
    keyValueStore: new InMemoryKeyValueStore(),
    networkStatus: new ManualNetworkStatus(),
    RenderSurface: createRecordingSurface(),
    tokenStore: new InMemoryTokenStore(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

import { createNetworkStatus } from '@label-designer/app/src/device/createNetworkStatus';
import { LazyGlSurface } from '@label-designer/app/src/device/LazyGlSurface';
import { createServerClients } from '@label-designer/app/src/services/http/createServerClients';
import type { Services } from '@label-designer/app/src/services/Services';
import { v4 as createUuid } from 'uuid';
import { browserFileDelivery } from './browserFileDelivery';
import { browserFilePicker } from './browserFilePicker';
import { browserFontFileReader } from './browserFontFileReader';
import { browserTokenStore } from './browserTokenStore';
import { createBrowserBlobStore } from './createBrowserBlobStore';
import { localStorageStore } from './localStorageStore';

export function createBrowserServices(serverUrl: string): Services {
  return {
    ...createServerClients(serverUrl),
    blobStore: createBrowserBlobStore(),
    createId: () => createUuid(),
    fileDelivery: browserFileDelivery,
    filePicker: browserFilePicker,
    fontFiles: browserFontFileReader,
    keyValueStore: localStorageStore,
    networkStatus: createNetworkStatus(),
    RenderSurface: LazyGlSurface,
    tokenStore: browserTokenStore,
  };
}

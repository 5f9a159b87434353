import { randomUUID } from 'expo-crypto';
import { createServerClients } from '../services/http/createServerClients';
import type { Services } from '../services/Services';
import { createMmkvStore } from './createMmkvStore';
import { createNetworkStatus } from './createNetworkStatus';
import { deviceBlobStore } from './deviceBlobStore';
import { deviceFileDelivery } from './deviceFileDelivery';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFontFileReader } from './deviceFontFileReader';
import { installTextDecoder } from './installTextDecoder';
import { LazyGlSurface } from './LazyGlSurface';
import { secureTokenStore } from './secureTokenStore';

export function createDeviceServices(serverUrl: string): Services {
  installTextDecoder();
  return {
    ...createServerClients(serverUrl),
    blobStore: deviceBlobStore,
    createId: randomUUID,
    fileDelivery: deviceFileDelivery,
    filePicker: deviceFilePicker,
    fontFiles: deviceFontFileReader,
    keyValueStore: createMmkvStore(),
    networkStatus: createNetworkStatus(),
    RenderSurface: LazyGlSurface,
    tokenStore: secureTokenStore,
  };
}

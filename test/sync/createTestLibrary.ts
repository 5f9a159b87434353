import {
  DesignLibrary,
  type LibraryDependencies,
} from '@label-designer/app/src/features/designs/DesignLibrary';
import { getTemplate } from '@label-designer/generator/design/templates';
import { InMemoryBlobStore } from '../../dev/standIns/InMemoryBlobStore';
import { InMemoryFileStore } from '../../dev/standIns/InMemoryFileStore';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { ManualNetworkStatus } from '../../dev/standIns/ManualNetworkStatus';

export const USER_ID = 'maker';

/** A transparent PNG of one pixel. */
export const PIXEL_PNG = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
    'base64',
  ),
);

let lastId = 0;

/** A server that takes a user's id as their ID token. */
export function createTestFileStore() {
  return new InMemoryFileStore((idToken) => idToken);
}

export function createContent(text: string) {
  return { templateId: 'nameplate', params: { ...getTemplate('nameplate').defaults, text }, batchList: null };
}

/** One device's library. Pass the `dependencies` of an earlier one to simulate a restart. */
export function createTestLibrary(overrides: Partial<LibraryDependencies> = {}, userId = USER_ID) {
  const dependencies = {
    keyValueStore: new InMemoryKeyValueStore(),
    blobStore: new InMemoryBlobStore(),
    fileStore: createTestFileStore(),
    networkStatus: new ManualNetworkStatus(),
    session: { authorize: (requestUserId, request) => request(requestUserId) },
    renderThumbnail: async () => PIXEL_PNG,
    createId: () => `id-${++lastId}`,
    getTime: () => Date.now(),
    ...overrides,
  };
  return { ...dependencies, dependencies, library: new DesignLibrary(userId, dependencies) };
}

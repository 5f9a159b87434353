import { createDesignRef } from '@label-designer/app/src/features/designs/design/revision';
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

/** Saves a new design whose text is its name, and returns the result. */
export function saveNewDesign(library: DesignLibrary, name = 'Desk sign') {
  return library.saveDesign({ name, content: createContent(name), ref: null });
}

export function saveText(library: DesignLibrary, designId: string, text: string) {
  const ref = createDesignRef(library.getDesign(designId));
  return library.saveDesign({ name: text, content: createContent(text), ref });
}

export const EXPORT_DATA = Uint8Array.of(1, 2, 3);

export function queueExport({ library }, designId: string, data = EXPORT_DATA) {
  const details = { format: 'stl', extension: 'stl', fileName: 'Desk sign.stl', triangles: 12 };
  return library.exports.queueUpload({ ...details, designId, data });
}

/** "name: text" for each listed design, sorted. */
export function listDesigns(library: DesignLibrary): string[] {
  return library.records.map(({ id, name }) => `${name}: ${library.getDesign(id)?.params.text}`).sort();
}

/** Goes online, syncs, and goes offline again, so that the test decides the order of requests. */
export async function syncOnce({ library, networkStatus }): Promise<void> {
  networkStatus.setOnline(true);
  await library.sync.requestSync();
  networkStatus.setOnline(false);
}

/** Two offline devices that hold the same synced design. The tablet's clock is an hour ahead. */
export async function createSyncedDevices() {
  const phone = createTestLibrary();
  const { fileStore } = phone;
  const tablet = createTestLibrary({ fileStore, getTime: () => Date.now() + 3_600_000 });
  const designId = saveNewDesign(phone.library).design.id;
  await syncOnce(phone);
  await syncOnce(tablet);
  return { phone, tablet, fileStore, designId };
}

export async function listServerKeys(fileStore): Promise<string[]> {
  const entries = await fileStore.listFiles(USER_ID, `users/${USER_ID}/`);
  return entries.filter(({ deleted }) => !deleted).map(({ key }) => key);
}

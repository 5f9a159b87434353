import { ApiError } from '@label-designer/api/errors';
import { getDesignKey } from '@label-designer/api/fileKeys';
import { MAX_FILE_BYTES } from '@label-designer/api/files';
import { describe, expect, it, vi } from 'vitest';
import {
  createSyncedDevices,
  createTestLibrary,
  EXPORT_DATA,
  listDesigns,
  listServerKeys,
  queueExport,
  saveText,
  syncOnce,
  USER_ID,
} from './createTestLibrary';

describe('an export of a saved design', () => {
  it('waits while offline, also across a restart', async () => {
    const { phone, designId } = await createSyncedDevices();
    await queueExport(phone, designId);
    const { library } = createTestLibrary(phone.dependencies);
    expect(library.exports.listJobs(designId)).toMatchObject([
      { status: 'waiting', bytes: EXPORT_DATA.length },
    ]);
  });

  it('can be shared again before it is uploaded', async () => {
    const { phone, designId } = await createSyncedDevices();
    const { exports } = phone.library;
    expect(await exports.readFile(exports.getJob(designId, await queueExport(phone, designId)))).toEqual(
      EXPORT_DATA,
    );
  });

  it('can be downloaded on another device', async () => {
    const { phone, tablet, designId } = await createSyncedDevices();
    await queueExport(phone, designId);
    await syncOnce(phone);
    await syncOnce(tablet);
    const [job] = tablet.library.exports.listJobs(designId);
    expect(await tablet.library.exports.readFile(job)).toEqual(EXPORT_DATA);
  });

  it('does not change updatedAt', async () => {
    const { phone, designId } = await createSyncedDevices();
    const { updatedAt } = phone.library.getDesign(designId);
    await queueExport(phone, designId);
    await syncOnce(phone);
    expect(phone.library.getDesign(designId)).toMatchObject({ updatedAt, exports: [{ format: 'stl' }] });
  });

  it('merges with another device’s edit and export, without a copy', async () => {
    const { phone, tablet, designId } = await createSyncedDevices();
    saveText(phone.library, designId, 'Edited');
    for (const device of [tablet, phone]) {
      await queueExport(device, designId);
      await syncOnce(device);
    }
    expect(listDesigns(phone.library)).toEqual(['Desk sign: Edited']);
    expect(phone.library.exports.listJobs(designId)).toHaveLength(2);
  });

  it('survives a deletion that is made during its upload and then yields to an edit', async () => {
    const { phone, tablet, fileStore, designId } = await createSyncedDevices();
    await queueExport(phone, designId);
    const putFile = fileStore.putFile.bind(fileStore);
    vi.spyOn(fileStore, 'putFile').mockImplementationOnce(async (...parameters) => {
      phone.library.deleteDesign(designId);
      saveText(tablet.library, designId, 'Edited');
      await syncOnce(tablet);
      return putFile(...parameters);
    });
    await syncOnce(phone);
    expect(phone.library.exports.listJobs(designId)).toMatchObject([{ status: 'done' }]);
  });

  it('stays queued while its design is from a newer release', async () => {
    const { phone, fileStore, designId } = await createSyncedDevices();
    await queueExport(phone, designId);
    const newerBody = new TextEncoder().encode('{"schemaVersion":2,"name":"Hologram"}');
    await fileStore.putFile(USER_ID, getDesignKey(USER_ID, designId), newerBody);
    await syncOnce(phone);
    expect(phone.library.exports.listJobs(designId)).toMatchObject([{ status: 'waiting' }]);
  });

  it('fails with the cause if the account is full', async () => {
    const { phone, fileStore, designId } = await createSyncedDevices();
    const jobId = await queueExport(phone, designId);
    vi.spyOn(fileStore, 'putFile').mockRejectedValue(new ApiError('quota_exceeded', 'Full'));
    await syncOnce(phone);
    const expectedState = { status: 'failed', error: 'Your online storage is full' };
    expect(phone.library.exports.getJob(designId, jobId)).toMatchObject(expectedState);
  });

  it('leaves no file on the device if it cannot be queued', async () => {
    const { phone, designId } = await createSyncedDevices();
    const initialPaths = phone.blobStore.listPaths();
    vi.spyOn(phone.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(queueExport(phone, designId)).rejects.toThrow('storage is full');
    expect(phone.blobStore.listPaths()).toEqual(initialPaths);
  });

  it('is refused at once if the server would not take its size', async () => {
    const { phone, designId } = await createSyncedDevices();
    await expect(queueExport(phone, designId, new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toThrow('32 MB');
  });
});

describe('deleting a design', () => {
  it('removes its thumbnail and its uploaded and queued exports from the server and the device', async () => {
    const { phone, fileStore, designId } = await createSyncedDevices();
    await queueExport(phone, designId);
    await syncOnce(phone);
    await queueExport(phone, designId);
    phone.library.deleteDesign(designId);
    await syncOnce(phone);
    const remainingFiles = [
      await listServerKeys(fileStore),
      phone.keyValueStore.listKeys(),
      phone.blobStore.listPaths(),
    ];
    expect(remainingFiles).toEqual([[], [], []]);
  });
});

import { ApiError } from '@label-designer/api/errors';
import { createDesignRef } from '@label-designer/app/src/features/designs/design/revision';
import { describe, expect, it, vi } from 'vitest';
import {
  createContent,
  createSyncedDevices,
  createTestLibrary,
  listDesigns,
  listServerKeys,
  saveNewDesign,
  saveText,
  syncOnce,
  USER_ID,
} from './createTestLibrary';

function createOfflineDevice() {
  const device = createTestLibrary();
  device.networkStatus.setOnline(false);
  return device;
}

describe('a save', () => {
  it('is pending after a restart', () => {
    const device = createOfflineDevice();
    const { design } = saveNewDesign(device.library);
    const { library } = createTestLibrary(device.dependencies);
    expect([library.getDesign(design.id), library.getSyncState(design.id)]).toEqual([design, 'local']);
  });

  it('uploads the design and its thumbnail', async () => {
    const { fileStore, designId } = await createSyncedDevices();
    expect(await listServerKeys(fileStore)).toEqual([
      `users/${USER_ID}/designs/${designId}.json`,
      `users/${USER_ID}/thumbs/${designId}.png`,
    ]);
  });

  it('is reported, and not listed, if the device’s write fails', () => {
    const { library, keyValueStore } = createOfflineDevice();
    vi.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('No space left');
    });
    expect(saveNewDesign(library)).toEqual({ ok: false, message: expect.stringContaining('Couldn’t save') });
    expect(library.records).toEqual([]);
  });

  it('is refused if it could not be read back', () => {
    const content = createContent('Desk');
    content.params.widthMm = NaN;
    expect(createOfflineDevice().library.saveDesign({ name: 'Desk', content, ref: null }).ok).toBe(false);
  });

  it('is refused if it is larger than the server allows', () => {
    const content = createContent('a'.repeat(2 * 1024 * 1024));
    expect(createOfflineDevice().library.saveDesign({ name: 'Desk', content, ref: null }).ok).toBe(false);
  });

  it('is not visible to another account on the device', () => {
    const device = createOfflineDevice();
    saveNewDesign(device.library);
    expect(createTestLibrary(device.dependencies, 'second').library.records).toEqual([]);
  });

  it('that changes nothing does not displace another device’s edit', async () => {
    const { phone, tablet, designId } = await createSyncedDevices();
    saveText(phone.library, designId, 'Edited');
    saveText(tablet.library, designId, 'Desk sign');
    await syncOnce(phone);
    await syncOnce(tablet);
    expect(listDesigns(tablet.library)).toEqual(['Desk sign: Edited']);
  });

  it('stays pending if it is made during an upload', async () => {
    const { phone, fileStore, designId } = await createSyncedDevices();
    const putFile = fileStore.putFile.bind(fileStore);
    saveText(phone.library, designId, 'First');
    vi.spyOn(fileStore, 'putFile').mockImplementationOnce((...parameters) => {
      saveText(phone.library, designId, 'Second');
      return putFile(...parameters);
    });
    vi.spyOn(fileStore, 'listFiles').mockRejectedValue(new ApiError('timeout', 'No response'));
    phone.networkStatus.setOnline(true);
    const pass = phone.library.sync.requestSync();
    phone.networkStatus.setOnline(false);
    await pass;
    expect(phone.library.getSyncState(designId)).toBe('local');
  });
});

describe('a save from an Editor that opened an earlier version', () => {
  async function openThenChange(changeOnTablet) {
    const { phone, tablet, designId } = await createSyncedDevices();
    const ref = createDesignRef(phone.library.getDesign(designId));
    changeOnTablet(tablet.library, designId);
    await syncOnce(tablet);
    await syncOnce(phone);
    const result = phone.library.saveDesign({ name: 'Desk sign', content: createContent('Phone'), ref });
    return { designs: listDesigns(phone.library), notice: result.notice };
  }

  it('keeps the other device’s edit as a copy', async () => {
    expect(await openThenChange((library, id) => saveText(library, id, 'Tablet'))).toEqual({
      designs: ['Desk sign (copy): Tablet', 'Desk sign: Phone'],
      notice: expect.stringContaining('Desk sign (copy)'),
    });
  });

  it('keeps the other device’s new name, without a copy', async () => {
    expect(await openThenChange((library, id) => library.renameDesign(id, 'Door'))).toEqual({
      designs: ['Door: Phone'],
      notice: null,
    });
  });

  it('creates a design if the other device deleted the original', async () => {
    expect(await openThenChange((library, id) => library.deleteDesign(id))).toEqual({
      designs: ['Desk sign: Phone'],
      notice: expect.stringContaining('new design'),
    });
  });
});

describe('a failed upload', () => {
  it('marks the design as failed until a retry succeeds', async () => {
    const { library, fileStore } = createTestLibrary();
    const putFile = vi.spyOn(fileStore, 'putFile').mockRejectedValue(new ApiError('unavailable', 'Down'));
    const { id } = saveNewDesign(library).design;
    await library.sync.requestSync();
    expect(library.getSyncState(id)).toBe('failed');

    putFile.mockRestore();
    await library.sync.requestSync();
    expect(library.getSyncState(id)).toBe('synced');
  });

  it('does not hold up other designs if the server refuses only this one', async () => {
    const device = createOfflineDevice();
    const ids = ['First', 'Second'].map((name) => saveNewDesign(device.library, name).design.id);
    vi.spyOn(device.fileStore, 'putFile').mockRejectedValueOnce(new ApiError('quota_exceeded', 'Full'));
    await syncOnce(device);
    expect(ids.map((id) => device.library.getSyncState(id))).toEqual(['failed', 'synced']);
  });
});

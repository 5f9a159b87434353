import { getDesignKey } from '@label-designer/api/fileKeys';
import { describe, expect, it } from 'vitest';
import {
  createSyncedDevices,
  createTestLibrary,
  listDesigns,
  queueExport,
  saveText,
  syncOnce,
  USER_ID,
} from './createTestLibrary';

/** The phone has synced an edit that the server's backup predates. */
async function editAfterBackup() {
  const devices = await createSyncedDevices();
  const { phone, fileStore, designId } = devices;
  const key = getDesignKey(USER_ID, designId);
  const { body } = await fileStore.getFile(USER_ID, key);
  saveText(phone.library, designId, 'After the backup');
  await syncOnce(phone);
  return { ...devices, restoreBackup: () => fileStore.putFile(USER_ID, key, body) };
}

describe('a server that was restored from a backup', () => {
  it('gets back a design that it has lost', async () => {
    const { phone } = await createSyncedDevices();
    const newDevice = createTestLibrary();
    await syncOnce(createTestLibrary({ ...phone.dependencies, fileStore: newDevice.fileStore }));
    await syncOnce(newDevice);
    expect(listDesigns(newDevice.library)).toEqual(['Desk sign: Desk sign']);
  });

  it('gets back an edit that it has lost', async () => {
    const { phone, tablet, restoreBackup } = await editAfterBackup();
    await restoreBackup();
    await syncOnce(phone);
    await syncOnce(tablet);
    expect(listDesigns(tablet.library)).toContain('Desk sign: After the backup');
  });

  it('does not undo the edit of a design that has an export to upload', async () => {
    const { phone, designId, restoreBackup } = await editAfterBackup();
    await queueExport(phone, designId);
    await restoreBackup();
    await syncOnce(phone);
    expect(listDesigns(phone.library)).toContain('Desk sign: After the backup');
  });
});

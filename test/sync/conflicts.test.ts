import { ApiError } from '@label-designer/api/errors';
import { getDesignKey } from '@label-designer/api/fileKeys';
import { describe, expect, it, vi } from 'vitest';
import {
  createSyncedDevices,
  createTestLibrary,
  listDesigns,
  saveNewDesign,
  saveText,
  syncOnce,
  USER_ID,
} from './createTestLibrary';

async function syncInOrder(...devices) {
  for (const device of devices) await syncOnce(device);
}

function listNotices({ library }) {
  return library.records.map(({ notice }) => notice).filter(Boolean);
}

function loseNextPutResponse(fileStore) {
  const putFile = fileStore.putFile.bind(fileStore);
  vi.spyOn(fileStore, 'putFile').mockImplementationOnce(async (...parameters) => {
    await putFile(...parameters);
    throw new ApiError('timeout', 'The response was lost');
  });
}

describe('edits on two devices', () => {
  async function editOnBoth() {
    const devices = await createSyncedDevices();
    saveText(devices.phone.library, devices.designId, 'Older');
    saveText(devices.tablet.library, devices.designId, 'Newer');
    return devices;
  }

  it.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('keep the older as a copy if the %s syncs first', async (first, second) => {
    const devices = await editOnBoth();
    await syncInOrder(devices[first], devices[second], devices[first]);
    const expectedDesigns = ['Desk sign (copy): Older', 'Desk sign: Newer'];
    expect([devices.phone, devices.tablet].map(({ library }) => listDesigns(library))).toEqual([
      expectedDesigns,
      expectedDesigns,
    ]);
  });

  it('are reported on both devices', async () => {
    const { phone, tablet } = await editOnBoth();
    await syncInOrder(phone, tablet, phone);
    expect([listNotices(phone), listNotices(tablet)]).toEqual([['conflictCopy'], ['conflictCopy']]);
  });

  it('leave the loser on the server until its copy is there', async () => {
    const { phone, tablet, fileStore } = await editOnBoth();
    await syncOnce(phone);
    const putFile = fileStore.putFile.bind(fileStore);
    vi.spyOn(fileStore, 'putFile').mockImplementation((idToken, key, body, precondition) =>
      precondition?.ifAbsent
        ? Promise.reject(new ApiError('timeout', 'No response'))
        : putFile(idToken, key, body, precondition),
    );
    await syncInOrder(tablet, phone);
    expect(listDesigns(phone.library)).toEqual(['Desk sign: Older']);
  });

  it('let the server’s version win a tie', async () => {
    const getTime = () => Date.UTC(2026, 0, 1);
    const phone = createTestLibrary({ getTime });
    const tablet = createTestLibrary({ getTime, fileStore: phone.fileStore });
    const { id } = saveNewDesign(phone.library).design;
    await syncInOrder(phone, tablet);
    saveText(phone.library, id, 'First');
    saveText(tablet.library, id, 'Second');
    await syncInOrder(phone, tablet);
    expect(listDesigns(tablet.library)).toEqual(['Desk sign (copy): Second', 'Desk sign: First']);
  });

  it('make no copy if they are the same', async () => {
    const { phone, tablet, designId } = await createSyncedDevices();
    for (const { library } of [phone, tablet]) saveText(library, designId, 'Same');
    await syncInOrder(phone, tablet);
    expect(listDesigns(tablet.library)).toEqual(['Desk sign: Same']);
  });
});

describe('a lost response', () => {
  it('makes no copy when the same device edits again', async () => {
    const { phone, fileStore, designId } = await createSyncedDevices();
    saveText(phone.library, designId, 'First');
    loseNextPutResponse(fileStore);
    await syncOnce(phone);
    saveText(phone.library, designId, 'Second');
    await syncOnce(phone);
    expect(listDesigns(phone.library)).toEqual(['Desk sign: Second']);
  });

  it('makes no copy of an edit that another device then deleted', async () => {
    const { phone, tablet, fileStore, designId } = await createSyncedDevices();
    saveText(phone.library, designId, 'Edited');
    loseNextPutResponse(fileStore);
    await syncInOrder(phone, tablet);
    tablet.library.deleteDesign(designId);
    await syncInOrder(tablet, phone);
    expect(listDesigns(phone.library)).toEqual([]);
  });
});

describe('a deletion and an edit', () => {
  async function deleteAndEdit() {
    const devices = await createSyncedDevices();
    devices.phone.library.deleteDesign(devices.designId);
    saveText(devices.tablet.library, devices.designId, 'Edited');
    return devices;
  }

  it('keep the edit as a copy if the deletion syncs first', async () => {
    const { phone, tablet } = await deleteAndEdit();
    await syncInOrder(phone, tablet, phone);
    expect(listDesigns(phone.library)).toEqual(['Desk sign (copy): Edited']);
  });

  it('restore the design, with a notice, if the edit syncs first', async () => {
    const { phone, tablet } = await deleteAndEdit();
    await syncInOrder(tablet, phone);
    expect([listDesigns(phone.library), listNotices(phone)]).toEqual([['Desk sign: Edited'], ['restored']]);
  });
});

describe('an unreadable design', () => {
  const NEWER_BODY = new TextEncoder().encode('{"schemaVersion":2,"name":"Hologram"}');
  const CORRUPT_BODY = Uint8Array.of(0xff, 0x00, 0x7b);

  async function replaceOnServer(body) {
    const devices = await createSyncedDevices();
    const key = getDesignKey(USER_ID, devices.designId);
    await devices.fileStore.putFile(USER_ID, key, body);
    return { ...devices, key };
  }

  it('does not hide the others', async () => {
    const { phone, tablet, fileStore } = await createSyncedDevices();
    await fileStore.putFile(USER_ID, getDesignKey(USER_ID, 'corrupt'), CORRUPT_BODY);
    saveNewDesign(tablet.library, 'Door');
    await syncInOrder(tablet, phone);
    expect(phone.library.records.map(({ name }) => name)).toEqual(['Unreadable design', 'Door', 'Desk sign']);
  });

  it.each([
    ['newer', NEWER_BODY],
    ['corrupt', CORRUPT_BODY],
  ])('that is %s is not overwritten by a pending edit', async (_, body) => {
    const { phone, fileStore, designId, key } = await replaceOnServer(body);
    saveText(phone.library, designId, 'Edited');
    await syncOnce(phone);
    expect((await fileStore.getFile(USER_ID, key)).body).toEqual(body);
    expect(listDesigns(phone.library)).toContain('Desk sign (copy): Edited');
  });

  it('that is corrupt on the server leaves the last readable version as a copy', async () => {
    const { phone } = await replaceOnServer(CORRUPT_BODY);
    await syncOnce(phone);
    expect(listDesigns(phone.library)).toContain('Desk sign (copy): Desk sign');
  });

  it('that is damaged on the device is backed up, then repaired from the server', async () => {
    const { phone, designId } = await createSyncedDevices();
    phone.keyValueStore.setString(`users/${USER_ID}/designs/${designId}`, '{"vers');
    const restartedPhone = createTestLibrary(phone.dependencies);
    await syncOnce(restartedPhone);
    expect(listDesigns(restartedPhone.library)).toEqual(['Desk sign: Desk sign']);
    expect(phone.keyValueStore.getString(`users/${USER_ID}/damagedDesigns/${designId}`)).toBe('{"vers');
  });
});

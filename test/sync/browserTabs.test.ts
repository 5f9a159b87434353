import { describe, expect, it, vi } from 'vitest';
import { createSyncedDevices, createTestLibrary, listDesigns, saveText, syncOnce } from './createTestLibrary';

/** Two libraries on one storage, which have both read the same synced design. */
async function openTwoTabs() {
  const { phone: firstTab, fileStore, designId } = await createSyncedDevices();
  const secondTab = createTestLibrary(firstTab.dependencies);
  secondTab.library.getDesign(designId);
  const listDesignsAfterReload = () => listDesigns(createTestLibrary(firstTab.dependencies).library);
  return { firstTab, secondTab, fileStore, designId, listDesignsAfterReload };
}

describe('two browser tabs', () => {
  it('keep both of their offline edits', async () => {
    const { firstTab, secondTab, designId, listDesignsAfterReload } = await openTwoTabs();
    saveText(secondTab.library, designId, 'Second tab');
    saveText(firstTab.library, designId, 'First tab');
    expect(listDesignsAfterReload()).toEqual(['Desk sign (copy): Second tab', 'Desk sign: First tab']);
  });

  it('make no copy if one downloads an edit that the other is still uploading', async () => {
    const { firstTab, secondTab, fileStore, designId, listDesignsAfterReload } = await openTwoTabs();
    saveText(firstTab.library, designId, 'Edited');
    const putFile = fileStore.putFile.bind(fileStore);
    vi.spyOn(fileStore, 'putFile').mockImplementationOnce(async (...parameters) => {
      const etag = await putFile(...parameters);
      await secondTab.library.sync.requestSync();
      return etag;
    });
    await syncOnce(firstTab);
    expect(listDesignsAfterReload()).toEqual(['Desk sign: Edited']);
  });
});

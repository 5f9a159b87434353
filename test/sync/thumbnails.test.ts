import { decode } from 'fast-png';
import { describe, expect, it, vi } from 'vitest';
import { createContent, createSyncedDevices, createTestLibrary, PIXEL_PNG } from './createTestLibrary';

/** A new device on the server of a synced design. */
async function createNewDevice() {
  const { phone, fileStore, designId } = await createSyncedDevices();
  const device = createTestLibrary({ fileStore, renderThumbnail: vi.fn(async () => PIXEL_PNG) });
  const loadThumbnail = (design, signal = new AbortController().signal) =>
    device.library.thumbnails.loadThumbnail(design, true, signal);
  return { ...device, loadThumbnail, design: phone.library.getDesign(designId) };
}

describe('a thumbnail', () => {
  it('is still a valid PNG with its tag', async () => {
    const { loadThumbnail, design } = await createNewDevice();
    expect(decode(await loadThumbnail(design), { checkCrc: true }).text.Source).toMatch(/^[0-9a-f]{64}$/);
  });

  it('is downloaded once, and not rendered', async () => {
    const { loadThumbnail, design, fileStore, renderThumbnail } = await createNewDevice();
    const getFile = vi.spyOn(fileStore, 'getFile');
    await loadThumbnail(design);
    await loadThumbnail(design);
    expect([getFile.mock.calls.length, renderThumbnail.mock.calls.length]).toEqual([1, 0]);
  });

  it('is rendered if the server’s shows another version', async () => {
    const { loadThumbnail, design, renderThumbnail } = await createNewDevice();
    const content = createContent('Edited');
    await loadThumbnail({ ...design, ...content });
    expect(renderThumbnail).toHaveBeenCalledExactlyOnceWith(content.params);
  });

  it('is skipped once its row has scrolled away', async () => {
    const { loadThumbnail, design } = await createNewDevice();
    expect(await loadThumbnail(design, AbortSignal.abort())).toBeNull();
  });
});

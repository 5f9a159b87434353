import { setImmediate } from 'node:timers/promises';
import { reaction } from 'mobx';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createTestFileStore, createTestLibrary } from './createTestLibrary';
import { putServerDesigns } from './numberedDesigns';

const DESIGN_COUNT = 2000;

describe('with 2,000 designs', () => {
  const fileStore = createTestFileStore();
  const device = createTestLibrary({ fileStore });
  const listedCounts = [];
  let maxConcurrentCount = 0;

  beforeAll(async () => {
    await putServerDesigns(fileStore, DESIGN_COUNT);
    const getFile = fileStore.getFile.bind(fileStore);
    let concurrentCount = 0;
    fileStore.getFile = async (...parameters) => {
      maxConcurrentCount = Math.max(maxConcurrentCount, ++concurrentCount);
      await setImmediate();
      concurrentCount--;
      return getFile(...parameters);
    };
    reaction(
      () => device.library.records.length,
      (count) => listedCounts.push(count),
    );
    await device.library.sync.requestSync();
  });

  it('the first sync downloads several designs at a time', () => {
    expect(maxConcurrentCount).toBe(6);
  });

  it('the first sync lists designs in batches as they arrive', () => {
    expect([listedCounts[0], listedCounts[1], listedCounts.at(-1)]).toEqual([30, 60, DESIGN_COUNT]);
  });

  it('a sync with no changes downloads and writes nothing, also after a restart', async () => {
    const { library, keyValueStore } = createTestLibrary(device.dependencies);
    const spies = [
      vi.spyOn(fileStore, 'getFile'),
      vi.spyOn(fileStore, 'putFile'),
      vi.spyOn(keyValueStore, 'setString'),
    ];
    await library.sync.requestSync();
    expect(library.sync.hasPulled).toBe(true);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('the list opens newest first without parsing a design', () => {
    const { library } = createTestLibrary(device.dependencies);
    const parseBody = vi.spyOn(library.repository, 'parseBody');
    expect(library.records.slice(0, 2).map(({ name }) => name)).toEqual(['Design 2000', 'Design 1999']);
    expect(parseBody).not.toHaveBeenCalled();
  });
});

import { observable, runInAction } from 'mobx';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { InMemoryBlobStore } from '../../../../dev/standIns/InMemoryBlobStore';
import { DraftThumbnailStore, RENDER_DELAY_MS } from './DraftThumbnailStore';

const createDraft = (text) => ({ id: 'draft', content: { params: { text } } });
const DRAFT = createDraft('Anna');

function createStore() {
  const drafts = observable({ visibleDrafts: [DRAFT] }, {}, { deep: false });
  const render = vi.fn(async ({ text }) => new TextEncoder().encode(text));
  const blobStore = new InMemoryBlobStore();
  const writeFile = vi.spyOn(blobStore, 'writeFile');
  const store = new DraftThumbnailStore(drafts, blobStore, render);
  return {
    render,
    removeDraft: () => runInAction(() => (drafts.visibleDrafts = [])),
    writeFile,
    readLastWrittenFile: () => blobStore.readFile(writeFile.mock.lastCall[0]),
    async loadThumbnail(draft, signal = new AbortController().signal) {
      const png = store.loadThumbnail(draft, signal);
      await vi.advanceTimersByTimeAsync(RENDER_DELAY_MS);
      return png;
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('renders an unchanged draft once', async () => {
  const { loadThumbnail, render } = createStore();
  await loadThumbnail(DRAFT);
  await loadThumbnail(DRAFT);
  expect(render).toHaveBeenCalledOnce();
});

it('shows the latest edit', async () => {
  const { loadThumbnail } = createStore();
  await loadThumbnail(DRAFT);
  expect(await loadThumbnail(createDraft('Ben'))).toEqual(new TextEncoder().encode('Ben'));
});

it('renders nothing for an aborted request', async () => {
  const { loadThumbnail, render } = createStore();
  await loadThumbnail(DRAFT, AbortSignal.abort());
  expect(render).not.toHaveBeenCalled();
});

it('removes the picture with its draft', async () => {
  const { loadThumbnail, removeDraft, readLastWrittenFile } = createStore();
  await loadThumbnail(DRAFT);
  removeDraft();
  expect(await readLastWrittenFile()).toBeNull();
});

it('caches no picture of a draft that was removed during rendering', async () => {
  const { loadThumbnail, removeDraft, writeFile } = createStore();
  const png = loadThumbnail(DRAFT);
  removeDraft();
  await png;
  expect(writeFile).not.toHaveBeenCalled();
});

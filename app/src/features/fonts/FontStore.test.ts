import { expect, test, vi } from 'vitest';
import { createNodeFontLibrary } from '../../../../scripts/lib/createNodeFontLibrary';
import { FontStore } from './FontStore';

function createStore() {
  const createLibrary = vi.fn(async () => createNodeFontLibrary());
  return { createLibrary, store: new FontStore(createLibrary) };
}

test('creates no library until one is needed', () => {
  expect(createStore().createLibrary).not.toHaveBeenCalled();
});

test('every caller gets the same library', async () => {
  const { store } = createStore();

  const [first, second] = await Promise.all([
    store.loadLibrary('A', 'inter'),
    store.loadLibrary('B', 'lora'),
  ]);

  expect(second).toBe(first);
});

test('a failure to create the library is retried', async () => {
  const { createLibrary, store } = createStore();
  createLibrary.mockRejectedValueOnce(new Error('Import failed'));

  await expect(store.loadLibrary('A', 'inter')).rejects.toThrow('Import failed');

  expect((await store.loadLibrary('A', 'inter')).findMissingCharacters('A', 'inter')).toEqual([]);
});

test('a failed job does not stop the queue', async () => {
  const { store } = createStore();

  const results = await Promise.allSettled([
    store.runQueued(() => Promise.reject(new Error('Read failed'))),
    store.runQueued(() => 'done'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

import { observable, runInAction } from 'mobx';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { BUILD_DEBOUNCE_MS, PreviewStore, SPINNER_DELAY_MS } from './PreviewStore';

const TEXT_ERROR = { field: 'text', message: 'Text too long for this size' };

/** A preview whose first build has completed. Each later build waits until the test settles it. */
async function createPreview() {
  const params = observable.box({ text: 'first' }, { deep: false });
  const builds = [];
  const preview = new PreviewStore(
    () => params.get(),
    (buildParams, signal) =>
      new Promise((resolve, reject) => {
        const settle = (action) => {
          action();
          return vi.advanceTimersByTimeAsync(0);
        };
        builds.push({
          text: buildParams.text,
          signal,
          succeed: () => settle(() => resolve({ ok: true, model: { params: buildParams } })),
          refuse: () => settle(() => resolve({ ok: false, errors: [TEXT_ERROR] })),
          fail: () => settle(() => reject(new Error('The font could not be read'))),
        });
      }),
  );
  await builds.pop().succeed();
  const typeText = (text) => runInAction(() => params.set({ text }));
  const startBuild = (text) => {
    typeText(text);
    vi.advanceTimersByTime(BUILD_DEBOUNCE_MS);
    return builds.at(-1);
  };
  return { preview, builds, typeText, startBuild };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('builds the first model without a debounce', async () => {
  const { preview } = await createPreview();
  expect(preview.model.params.text).toBe('first');
});

it('builds once, 150 ms after the last edit', async () => {
  const { builds, typeText } = await createPreview();
  typeText('A');
  vi.advanceTimersByTime(149);
  typeText('AB');
  vi.advanceTimersByTime(149);
  expect(builds).toEqual([]);
  vi.advanceTimersByTime(1);
  expect(builds.map(({ text }) => text)).toEqual(['AB']);
});

it('is slow from 300 ms into a build until it ends', async () => {
  const { preview, startBuild } = await createPreview();
  const build = startBuild('A');
  vi.advanceTimersByTime(299);
  expect(preview.isSlow).toBe(false);
  vi.advanceTimersByTime(1);
  expect(preview.isSlow).toBe(true);
  await build.succeed();
  expect(preview.isSlow).toBe(false);
});

it('is never slow after a quick build', async () => {
  const { preview, startBuild } = await createPreview();
  await startBuild('A').succeed();
  vi.advanceTimersByTime(SPINNER_DELAY_MS);
  expect(preview.isSlow).toBe(false);
});

it('cancels the running build on an edit', async () => {
  const { startBuild, typeText } = await createPreview();
  const build = startBuild('A');
  typeText('AB');
  expect(build.signal.aborted).toBe(true);
});

it('ignores a cancelled build that ends after its successor', async () => {
  const { preview, startBuild } = await createPreview();
  const cancelledBuild = startBuild('A');
  await startBuild('AB').succeed();
  await cancelledBuild.succeed();
  expect(preview.model.params.text).toBe('AB');
});

it('keeps the last valid model while there are errors', async () => {
  const { preview, startBuild } = await createPreview();
  await startBuild('A').refuse();
  expect(preview.errors).toEqual([TEXT_ERROR]);
  expect(preview.model.params.text).toBe('first');
});

it('recovers from a build that threw', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { preview, builds, startBuild } = await createPreview();
  await startBuild('A').fail();
  expect(preview.hasFailed).toBe(true);
  preview.retry();
  await builds.at(-1).succeed();
  expect(preview).toMatchObject({ hasFailed: false, model: { params: { text: 'A' } } });
});

it('returns the current result without waiting for the debounce', async () => {
  const { preview, builds, typeText } = await createPreview();
  typeText('A');
  const result = preview.getCurrentResult();
  await builds[0].succeed();
  expect((await result).model.params.text).toBe('A');
});

it('returns the result of an edit that was made during the wait', async () => {
  const { preview, builds, typeText } = await createPreview();
  typeText('A');
  const result = preview.getCurrentResult();
  typeText('AB');
  await builds[0].fail();
  await builds[1].succeed();
  expect((await result).model.params.text).toBe('AB');
});

it('returns the errors as the current result, not the last valid model', async () => {
  const { preview, startBuild } = await createPreview();
  await startBuild('A').refuse();
  expect(await preview.getCurrentResult()).toEqual({ ok: false, errors: [TEXT_ERROR] });
});

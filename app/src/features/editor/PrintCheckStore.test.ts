import { observable, runInAction } from 'mobx';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CHECK_DELAY_MS, PrintCheckStore } from './PrintCheckStore';

const CHECK = { warnings: [{ field: 'strokeOffsetMm', message: 'Thin strokes' }], marks: [{ z: 1 }] };

async function createCheckedPreview() {
  const state = observable({ model: null, isPending: true, printer: { nozzleMm: 0.4 } }, {}, { deep: false });
  const checkModel = vi.fn(async () => CHECK);
  const printCheck = new PrintCheckStore(state, () => state.printer, checkModel);
  const setState = (patch) => runInAction(() => Object.assign(state, patch));
  setState({ model: { name: 'first' }, isPending: false });
  await vi.advanceTimersByTimeAsync(CHECK_DELAY_MS);
  return { printCheck, checkModel, setState };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('gives the warnings and marks of the previewed model', async () => {
  const { printCheck } = await createCheckedPreview();
  expect(printCheck).toMatchObject(CHECK);
});

it('lets the viewport draw a new model before checking it', async () => {
  const { checkModel, setState } = await createCheckedPreview();
  setState({ model: { name: 'second' } });
  await vi.advanceTimersByTimeAsync(CHECK_DELAY_MS - 1);
  expect(checkModel).toHaveBeenCalledOnce();
});

it('cancels the check when an edit is pending', async () => {
  const { checkModel, setState } = await createCheckedPreview();
  const [, , signal] = checkModel.mock.lastCall;
  setState({ isPending: true });
  expect(signal.aborted).toBe(true);
});

it('never puts the marks of one model on the next', async () => {
  const { printCheck, setState } = await createCheckedPreview();
  setState({ model: { name: 'second' } });
  expect(printCheck.marks).toBeUndefined();
});

it('checks again for another printer', async () => {
  const { checkModel, setState } = await createCheckedPreview();
  setState({ printer: { nozzleMm: 0.6 } });
  await vi.advanceTimersByTimeAsync(CHECK_DELAY_MS);
  expect(checkModel.mock.lastCall[1]).toEqual({ nozzleMm: 0.6 });
});

async function createFailedCheck() {
  const checkedPreview = await createCheckedPreview();
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  checkedPreview.checkModel.mockRejectedValueOnce(new Error('The font cannot be read'));
  checkedPreview.setState({ model: { name: 'second' } });
  await vi.advanceTimersByTimeAsync(CHECK_DELAY_MS);
  return checkedPreview.printCheck;
}

it('reports a check that throws', async () => {
  expect(await createFailedCheck()).toMatchObject({ hasFailed: true, warnings: null });
});

it('checks again on a retry', async () => {
  const printCheck = await createFailedCheck();
  printCheck.retry();
  await vi.advanceTimersByTimeAsync(CHECK_DELAY_MS);
  expect(printCheck).toMatchObject({ ...CHECK, hasFailed: false });
});

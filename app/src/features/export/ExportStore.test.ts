import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { when } from 'mobx';
import { expect, onTestFinished, test, vi } from 'vitest';
import { InMemoryFileDelivery } from '../../../../dev/standIns/InMemoryFileDelivery';
import { ExportSettingsStore } from './ExportSettingsStore';
import { ExportStore } from './ExportStore';

const ESTIMATE = { triangleCount: 12, sizeBytes: 684, weightGrams: 1 };
const BLOCKED = { ok: false, message: 'The text is not closed' };

function createSource(overrides = {}) {
  return {
    getEstimate: () => ESTIMATE,
    *writeFile({ format }) {
      yield 0.5;
      return {
        ok: true,
        triangleCount: 12,
        file: { name: `a.${format}`, extension: format, bytes: new Uint8Array(1) },
      };
    },
    ...overrides,
  };
}

async function openStore(dependencies = {}) {
  const settings = new ExportSettingsStore();
  const fileDelivery = new InMemoryFileDelivery(['share', 'save']);
  const store = new ExportStore({
    prepareSource: async () => createSource(),
    getOptions: () => ({ format: settings.format, unit: settings.unit, printer: DEFAULT_PRINTER }),
    fileDelivery,
    queueUpload: null,
    ...dependencies,
  });
  onTestFinished(() => store.dispose());
  await when(() => store.state.status !== 'building');
  return { store, settings, fileDelivery };
}

function silenceWarnings() {
  const spy = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => spy.mockRestore());
}

function* writeForever() {
  while (true) yield 0.5;
}

test('a file in the chosen format goes to the chosen target', async () => {
  const { store, settings, fileDelivery } = await openStore();
  settings.setFormat('stl');

  await store.exportTo('save');

  expect(fileDelivery.deliveries).toMatchObject([{ target: 'save', file: { name: 'a.stl' } }]);
  expect(store.state).toEqual({ status: 'done', fileName: 'a.stl', target: 'save' });
});

test('a second press during an export delivers no second file', async () => {
  const { store, fileDelivery } = await openStore();

  await Promise.all([store.exportTo('share'), store.exportTo('share')]);

  expect(fileDelivery.deliveries).toHaveLength(1);
});

test('choosing another format clears the outcome', async () => {
  const { store, settings } = await openStore();
  await store.exportTo('share');

  settings.setFormat('obj');

  expect(store.state.status).toBe('ready');
});

test('a cancelled save picker is neither done nor failed', async () => {
  const { store, fileDelivery } = await openStore();
  vi.spyOn(fileDelivery, 'deliverFile').mockResolvedValue('cancelled');

  await store.exportTo('save');

  expect(store.state.status).toBe('ready');
});

test('a blocked source delivers nothing', async () => {
  const { store, fileDelivery } = await openStore({ prepareSource: async () => BLOCKED });

  await store.exportTo('share');

  expect(store.state).toEqual({ status: 'blocked', message: BLOCKED.message });
  expect(fileDelivery.deliveries).toEqual([]);
});

test('a defect in one format leaves the others available', async () => {
  const source = createSource({ getEstimate: ({ format }) => (format === '3mf' ? BLOCKED : ESTIMATE) });
  const { store, settings } = await openStore({ prepareSource: async () => source });
  expect(store.state.status).toBe('blocked');

  settings.setFormat('stl');

  expect(store.state.status).toBe('ready');
});

test('a defect that is found while writing blocks the export', async () => {
  function* writeFile() {
    yield 0.5;
    return BLOCKED;
  }
  const { store } = await openStore({ prepareSource: async () => createSource({ writeFile }) });

  await store.exportTo('share');

  expect(store.state).toEqual({ status: 'blocked', message: BLOCKED.message });
});

test('a failed build is tried again by the next export', async () => {
  silenceWarnings();
  const prepareSource = vi.fn().mockRejectedValueOnce(new Error('No font')).mockResolvedValue(createSource());
  const { store } = await openStore({ prepareSource });
  expect(store.state.status).toBe('failed');

  await store.exportTo('share');

  expect(store.state.status).toBe('done');
});

test('a failed delivery is never shown as done', async () => {
  silenceWarnings();
  const { store, fileDelivery } = await openStore();
  vi.spyOn(fileDelivery, 'deliverFile').mockRejectedValue(new Error('ENOSPC'));

  await store.exportTo('share');

  expect(store.state).toEqual({ status: 'failed', message: expect.stringContaining('free space') });
});

test.each(['cancelWriting', 'dispose'])('%s stops the writing and delivers nothing', async (methodName) => {
  const source = createSource({ writeFile: writeForever });
  const { store, fileDelivery } = await openStore({ prepareSource: async () => source });
  const exporting = store.exportTo('share');
  await when(() => store.state.fraction === 0.5);

  store[methodName]();
  await exporting;

  expect(fileDelivery.deliveries).toEqual([]);
  expect(store.state.status).not.toBe('failed');
});

test('a file that is shared and then saved is uploaded once', async () => {
  const queueUpload = vi.fn().mockResolvedValue('job-1');
  const { store } = await openStore({ queueUpload });

  await store.exportTo('share');
  await store.exportTo('save');

  expect(queueUpload).toHaveBeenCalledOnce();
  expect(store.upload).toEqual({ jobId: 'job-1' });
});

test('a file that cannot be uploaded is still delivered', async () => {
  const { store } = await openStore({ queueUpload: () => Promise.reject(new Error('Too large')) });

  await store.exportTo('share');

  expect(store.state.status).toBe('done');
  expect(store.upload).toEqual({ error: 'Too large' });
});

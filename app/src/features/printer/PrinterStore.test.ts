import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { PRINTER_PRESETS } from '@label-designer/generator/print/printerPresets';
import { expect, test, vi } from 'vitest';
import { InMemoryKeyValueStore } from '../../../../dev/standIns/InMemoryKeyValueStore';
import { PrinterStore } from './PrinterStore';

function createStore() {
  const keyValueStore = new InMemoryKeyValueStore();
  return { keyValueStore, store: new PrinterStore(keyValueStore) };
}

test.each(PRINTER_PRESETS)('the $id preset survives a restart', ({ id, settings }) => {
  const { keyValueStore, store } = createStore();

  store.selectPreset(id);

  expect(new PrinterStore(keyValueStore).printer).toMatchObject({ presetId: id, ...settings });
});

test.each(['{', '{"bedWidthMm":-1}'])('the stored value %s gives the default printer', (storedValue) => {
  const keyValueStore = new InMemoryKeyValueStore();
  keyValueStore.setString('printer.v1', storedValue);

  expect(new PrinterStore(keyValueStore).printer).toEqual(DEFAULT_PRINTER);
});

test('another bed size makes a preset a custom printer without its excluded corner', () => {
  const { store } = createStore();
  store.selectPreset('bambu-p1');

  store.resizeBed(300, 256);

  expect(store.printer).toMatchObject({ presetId: null, bedWidthMm: 300, excludedCorner: null });
});

test('retyping the same bed size keeps the preset', () => {
  const { store } = createStore();
  store.selectPreset('bambu-p1');

  store.resizeBed(256, 256);

  expect(store.printer.presetId).toBe('bambu-p1');
});

test.each([
  [0.6, 0.2],
  [0.2, 0.1],
])('a %d mm nozzle gets a layer height of %d mm', (nozzleMm, expectedLayerHeightMm) => {
  const { store } = createStore();

  store.selectNozzle(nozzleMm);

  expect(store.printer.layerHeightMm).toBe(expectedLayerHeightMm);
});

test('a value out of range is refused', () => {
  expect(() => createStore().store.update({ bedWidthMm: 5 })).toThrow(/bedWidthMm/);
});

test('a failed write keeps the change in memory and is reported', () => {
  const { keyValueStore, store } = createStore();
  vi.spyOn(keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('Disk full');
  });

  store.update({ isMultiColor: false });

  expect(store).toMatchObject({ hasSaveFailed: true, printer: { isMultiColor: false } });
});

test('reset removes the stored printer', () => {
  const { keyValueStore, store } = createStore();
  store.selectPreset('prusa-mini');

  store.reset();

  expect([store.printer, keyValueStore.listKeys()]).toEqual([DEFAULT_PRINTER, []]);
});

import {
  DEFAULT_PRINTER,
  getLayerHeightLimit,
  type Printer,
  printerSchema,
} from '@label-designer/generator/print/printer';
import { findPrinterPreset, getPrinterName } from '@label-designer/generator/print/printerPresets';
import { type } from 'arktype';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { KeyValueStore } from '../../services/KeyValueStore';

const PRINTER_KEY = 'printer.v1';

const storedPrinterSchema = type('string.json.parse').to(printerSchema);

/** The user's printer. It belongs to the device, so guests have one too. */
export class PrinterStore {
  printer: Printer = DEFAULT_PRINTER;
  /** Whether the last change is in memory only, because the device's write failed. */
  hasSaveFailed = false;

  constructor(private readonly keyValueStore: KeyValueStore) {
    const storedPrinter = storedPrinterSchema(keyValueStore.getString(PRINTER_KEY));
    if (!(storedPrinter instanceof type.errors)) this.printer = storedPrinter;
    makeObservable(this, {
      printer: observableRef,
      hasSaveFailed: observableRef,
      name: computed,
      summary: computed,
      update: action,
      reset: action,
    });
  }

  get name(): string {
    return getPrinterName(this.printer);
  }

  get summary(): string {
    const { presetId, bedWidthMm, bedDepthMm, nozzleMm } = this.printer;
    const bed = findPrinterPreset(presetId) ? this.name : `${bedWidthMm} × ${bedDepthMm} mm bed`;
    return `${bed} · ${nozzleMm} mm nozzle`;
  }

  /** Throws if `patch` has a value out of range, which the next start could not read back. */
  update(patch: Partial<Printer>): void {
    this.printer = printerSchema.assert({ ...this.printer, ...patch });
    try {
      this.keyValueStore.setString(PRINTER_KEY, JSON.stringify(this.printer));
      this.hasSaveFailed = false;
    } catch {
      this.hasSaveFailed = true;
    }
  }

  /** Takes the preset's settings. `null` keeps the bed's size, for the user to change. */
  selectPreset(presetId: string | null): void {
    const preset = findPrinterPreset(presetId);
    this.update(preset ? { presetId, ...preset.settings } : { presetId: null, excludedCorner: null });
  }

  /** A bed of another size than the preset's makes the printer a custom one. */
  resizeBed(bedWidthMm: number, bedDepthMm: number): void {
    if (bedWidthMm === this.printer.bedWidthMm && bedDepthMm === this.printer.bedDepthMm) return;
    this.update({ bedWidthMm, bedDepthMm, presetId: null, excludedCorner: null });
  }

  /** Keeps the layer height if the new nozzle can print it, and otherwise takes the usual half of its size. */
  selectNozzle(nozzleMm: number): void {
    const { layerHeightMm } = this.printer;
    const { min, max } = getLayerHeightLimit(nozzleMm);
    const isPrintable = layerHeightMm >= min && layerHeightMm <= max;
    this.update({ nozzleMm, layerHeightMm: isPrintable ? layerHeightMm : Math.floor(nozzleMm * 50) / 100 });
  }

  reset(): void {
    this.keyValueStore.remove(PRINTER_KEY);
    this.printer = DEFAULT_PRINTER;
    this.hasSaveFailed = false;
  }
}

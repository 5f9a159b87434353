import type { ExportFormat, ExportUnit } from '@label-designer/generator/export/options';
import { makeAutoObservable } from 'mobx';

/** The format and unit of the next export. Each start returns to 3MF in mm, which every slicer reads at its true size. */
export class ExportSettingsStore {
  format: ExportFormat = '3mf';
  unit: ExportUnit = 'mm';

  constructor() {
    makeAutoObservable(this);
  }

  setFormat(format: ExportFormat): void {
    this.format = format;
  }

  setUnit(unit: ExportUnit): void {
    this.unit = unit;
  }
}

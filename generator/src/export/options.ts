import type { Printer } from '../print/printer';

export const EXPORT_FORMATS = ['3mf', 'stl', 'obj'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_UNITS = ['mm', 'cm', 'inch'] as const;
export type ExportUnit = (typeof EXPORT_UNITS)[number];

export const MM_PER_UNIT: Record<ExportUnit, number> = { mm: 1, cm: 10, inch: 25.4 };

export interface ExportOptions {
  format: ExportFormat;
  unit: ExportUnit;
  /** Selects the 3MF variant, the extruders and the height of the filament change. */
  printer: Printer;
  /** The picture that file managers and slicers show for a 3MF file. */
  thumbnailPng?: Uint8Array;
}

/** Returns whether slicers would misread the file's size: only 3MF records its unit, and they assume mm. */
export function isUnitAmbiguous(format: ExportFormat, unit: ExportUnit): boolean {
  return format !== '3mf' && unit !== 'mm';
}

import type { Part } from '../../model/model';
import type { FilamentChange } from '../oneNozzlePlan';
import type { ExportUnit } from '../options';
import type { PrintObject } from '../printObject';

/** What every 3MF variant is written from. */
export interface PrintJob {
  title: string;
  objects: PrintObject[];
  unit: ExportUnit;
  /** The distinct colours, in the order base, text, border. */
  palette: string[];
  isMultiColor: boolean;
  /** `null` unless the printer has one nozzle and the model needs a change. */
  filamentChange: FilamentChange | null;
}

/** The files that differ between variants. */
export interface VariantFiles {
  model: Iterable<string>;
  /** The slicer's own XML files, by their path in the package. */
  settings: Record<string, string>;
}

/** Counts from 0. Parts of the same colour share an extruder. */
export function getExtruderIndex(job: PrintJob, part: Part): number {
  return job.isMultiColor ? job.palette.indexOf(part.color) : 0;
}
